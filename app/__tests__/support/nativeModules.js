// Stand-ins for the libraries that need native code and that jest-expo leaves empty.
// None of the app's own files is mocked.
import { ScrollView } from 'react-native';
import FormData from 'react-native/Libraries/Network/FormData';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

// A phone installs these as it starts, and Jest skips that step.
Object.assign(globalThis, { FormData, XMLHttpRequest });

// Reanimated listens to a scroll view by its native tag.
ScrollView.prototype.getScrollableNode = () => 1;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

jest.mock('react-native-blob-util', () => ({
  android: { actionViewIntent: jest.fn() },
  ios: { excludeFromBackupKey: jest.fn(), presentPreview: jest.fn() },
}));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { hasMapsKey: { android: true, ios: true } } },
}));

jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  hasServicesEnabledAsync: jest.fn(async () => true),
  hasStartedLocationUpdatesAsync: jest.fn(async () => false),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

jest.mock('expo-secure-store', () => {
  const values = new Map();

  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    deleteItemAsync: jest.fn(async key => values.delete(key)),
    getItemAsync: jest.fn(async key => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
  };
});

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// It keeps one table of JSON by key, and reads no more of a statement than its verb.
jest.mock('expo-sqlite', () => {
  const rows = new Map();
  const database = {
    execAsync: async () => {},
    getFirstAsync: async (_sql, key) => rows.get(key) ?? null,
    async runAsync(sql, key, json) {
      if (sql.startsWith('insert')) rows.set(key, { json });
      else if (key) rows.delete(key);
      else rows.clear();
    },
  };

  return { openDatabaseAsync: jest.fn(async () => database) };
});

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
