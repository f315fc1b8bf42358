import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';
import { capture } from '../capture';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

function defineTask(handler = jest.fn()) {
  capture.deliverTo(handler);
  const [name, task] = TaskManager.defineTask.mock.calls[0];
  return { name, task, handler };
}

async function startOptions() {
  await capture.start();
  return Location.startLocationUpdatesAsync.mock.calls[0][1];
}

test('the task that is started is the one that was defined, under its lasting name', async () => {
  const { name } = defineTask();
  await capture.start();
  expect([name, Location.startLocationUpdatesAsync.mock.calls[0][0]]).toEqual([
    'shift-location',
    'shift-location',
  ]);
});

test('a standing phone still gets fixes on both systems', async () => {
  expect(await startOptions()).toMatchObject({
    accuracy: Location.Accuracy.High,
    distanceInterval: 0,
    timeInterval: 15_000,
    pausesUpdatesAutomatically: false,
  });
});

test('both systems show that the location is shared', async () => {
  expect(await startOptions()).toMatchObject({
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'On shift',
      notificationBody: expect.stringContaining('Sharing your location'),
      killServiceOnDestroy: false,
    },
  });
});

test.each([
  [12, 12],
  [0, null],
  [-1, null],
  [null, null],
])('an accuracy of %s reads as %s', async (accuracy, accuracyM) => {
  const { task, handler } = defineTask();
  const coords = { latitude: 41.01, longitude: 28.98, accuracy };
  await task({ data: { locations: [{ coords, timestamp: 5, mocked: true }] }, error: null });
  expect(handler).toHaveBeenCalledWith([
    { lat: 41.01, lng: 28.98, accuracyM, stamp: 5, mocked: true },
  ]);
});

test('an error from the system is an empty delivery, and the task waits for its handling', async () => {
  const { task, handler } = defineTask(jest.fn().mockResolvedValue('handled'));
  await expect(task({ data: null, error: { code: 1, message: 'Denied' } })).resolves.toBe(
    'handled',
  );
  expect(handler).toHaveBeenCalledWith([]);
});

test.each([true, false])(
  'only a registered task is stopped (registered: %s)',
  async (registered) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(registered);
    await capture.stop();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(Number(registered));
  },
);

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('while the app is %s, starting is possible: %s', (state, possible) => {
  AppState.currentState = state;
  expect(capture.canStart()).toBe(possible);
});
