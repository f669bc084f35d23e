import { POSITION_EVERY_MINUTES } from '@zonebook/domain/tracking';
import * as Location from 'expo-location';

export const LOCATION_TASK = 'share-position';

const UPDATES = {
  accuracy: Location.Accuracy.Balanced,
  timeInterval: POSITION_EVERY_MINUTES * 60_000,
  // Without these two, a technician who stands still goes grey on the map.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Sharing your position',
    notificationBody: 'Your managers see where you are until you go off duty.',
  },
};

/** Updates begun on screen go on from a pocket, so "while using the app" is permission enough. */
export const location = {
  ask: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  isGranted: async () =>
    (await Location.getForegroundPermissionsAsync()).granted &&
    Location.hasServicesEnabledAsync(),

  // A task that the phone restored in the background counts as started, yet gets no fix
  // until it is started again on screen.
  start: () => Location.startLocationUpdatesAsync(LOCATION_TASK, UPDATES),

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK))
      await Location.stopLocationUpdatesAsync(LOCATION_TASK);
  },
};
