import { BatteryState, getPowerStateAsync } from 'expo-battery';
import { readBattery } from '../battery';

jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery'),
  getPowerStateAsync: jest.fn(),
}));

test.each([
  [0.074, BatteryState.UNPLUGGED, { batteryPercent: 7, charging: false }],
  [1, BatteryState.FULL, { batteryPercent: 100, charging: true }],
  [-1, BatteryState.UNKNOWN, {}],
])('a level of %s in state %s', async (batteryLevel, batteryState, health) => {
  getPowerStateAsync.mockResolvedValue({ batteryLevel, batteryState, lowPowerMode: true });
  expect(await readBattery()).toEqual({ ...health, powerSaving: true });
});

test('a battery that cannot be read is left out', async () => {
  getPowerStateAsync.mockRejectedValue(new Error('Unavailable'));
  expect(await readBattery()).toEqual({});
});
