/** Runs react-native-maps' own JavaScript, and stands in for the native side that it talks to. */
import { act, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import MapView from 'react-native-maps';

const nativeView = () => screen.UNSAFE_root.findByType('RNMapsGoogleMapView');

export const googleMap = {
  emit: (handler, nativeEvent = {}) =>
    act(async () => nativeView().props[handler]({ nativeEvent })),
};

export function fakeGoogleMap() {
  beforeEach(() => {
    Constants.expoConfig.extra = { mapsKeyFor: { android: true, ios: true } };
    googleMap.setCamera = jest.spyOn(MapView.prototype, 'setCamera').mockReset();
    googleMap.animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockReset();
    googleMap.getCamera = jest.spyOn(MapView.prototype, 'getCamera').mockResolvedValue({});
    googleMap.setCamera.mockImplementation(() => {});
    googleMap.animateCamera.mockImplementation(() => {});
  });
}

export async function startGoogleMap(layout = { width: 390, height: 800 }) {
  await googleMap.emit('onLayout', { layout });
  await googleMap.emit('onMapReady');
}
