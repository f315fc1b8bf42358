import * as Location from 'expo-location';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { permissions } from '../permissions';

jest.spyOn(PermissionsAndroid, 'check');
jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
// There is no background permission here, so asking for "Always" would throw.
jest.mock('expo-location', () => ({
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

function phoneWith({ OS = 'android', Version = 35, switchedOn = true, notices = true, ...reply }) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', OS);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Version);
  Location.hasServicesEnabledAsync.mockResolvedValue(switchedOn);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...reply });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...reply });
  PermissionsAndroid.check.mockResolvedValue(notices);
}

test.each([
  [{}, null],
  [{ granted: false }, 'location_denied'],
  [{ switchedOn: false }, 'location_off'],
  [{ OS: 'ios', switchedOn: false, granted: false }, 'location_off'],
  [{ Version: 33, notices: false }, 'notice_denied'],
  [{ Version: 32, notices: false }, null],
  [{ OS: 'ios', notices: false }, null],
])('%j has the obstacle %s', async (phone, obstacle) => {
  phoneWith(phone);
  expect(await permissions.request()).toMatchObject({ obstacle });
});

test.each([
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
  [{ OS: 'ios', ios: { accuracy: 'full' } }, true],
  [{ OS: 'ios', ios: { accuracy: 'reduced' } }, false],
])('%j is allowed, and precise: %s', async (phone, precise) => {
  phoneWith(phone);
  expect(await permissions.read()).toEqual({ obstacle: null, precise });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [true, [['android.permission.POST_NOTIFICATIONS']]],
  [false, []],
])('notifications are asked for only after location was granted (%s)', async (granted, calls) => {
  phoneWith({ granted });
  await permissions.request();
  expect(PermissionsAndroid.request.mock.calls).toEqual(calls);
});

test("Android opens its location switch, and iOS the app's own settings", async () => {
  phoneWith({});
  await permissions.openSettings('location');
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  phoneWith({ OS: 'ios' });
  await permissions.openSettings('location');
  expect(Linking.openSettings).toHaveBeenCalled();
});
