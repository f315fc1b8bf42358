/* global jest */
// The library's own JavaScript runs in tests. Only its link to the phone is replaced.
const { UIManager } = require('react-native');

jest.doMock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.spyOn(UIManager, 'hasViewManagerConfig').mockReturnValueOnce(true);

module.exports = jest.requireActual('react-native-maps');
