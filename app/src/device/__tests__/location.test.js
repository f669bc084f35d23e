import * as Location from 'expo-location';
import { location, LOCATION_TASK } from '../location';

test('a refused permission is an answer, not a failure', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({
    granted: false,
  });

  expect(await location.ask()).toBe(false);
});

test.each([
  { granted: true, isOn: true, expected: true },
  { granted: true, isOn: false, expected: false },
  { granted: false, isOn: true, expected: false },
])(
  'permission $granted with location services $isOn counts as $expected',
  async ({ granted, isOn, expected }) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
    Location.hasServicesEnabledAsync.mockResolvedValue(isOn);

    expect(await location.isGranted()).toBe(expected);
  },
);

test('updates run as a foreground service, which needs no background permission', async () => {
  await location.start();

  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toHaveProperty(
    'foregroundService',
  );
});

test('a task that the phone has restored is started again', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await location.start();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test('running updates are stopped', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await location.stop();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(LOCATION_TASK);
});

test('updates that never began are not stopped, which would throw', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await location.stop();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
