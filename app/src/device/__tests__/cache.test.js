import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';

let cache;

// The module keeps its open database, so each test loads it anew.
beforeEach(() => {
  jest.resetModules();
  ({ cache } = require('../cache'));
});

test('a value comes back as it was saved', async () => {
  await cache.set('site', { label: 'Dvořák', lat: null });

  expect(await cache.get('site')).toEqual({ label: 'Dvořák', lat: null });
});

test('an unknown key gives null', async () => {
  expect(await cache.get('unknown')).toBeNull();
});

test('reads that come together open the database once', async () => {
  await Promise.all([cache.get('snapshot'), cache.get('syncedAt')]);

  expect(require('expo-sqlite').openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test('on iOS alone, its folder is marked to stay out of backups', async () => {
  await cache.get('snapshot');

  const { excludeFromBackupKey } = require('react-native-blob-util').ios;
  expect(excludeFromBackupKey.mock.calls).toEqual(
    isIos ? [[expect.stringMatching(/^\/.*\/offline\/?$/)]] : [],
  );
});
