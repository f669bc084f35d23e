import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/** The database shares `offline/` with the downloads. Android's backup is off for the whole app. */
async function open() {
  const folder = new Directory(Paths.document, 'offline');
  folder.create({ idempotent: true });

  const path = folder.uri.replace('file://', '');
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(path);

  const database = await openDatabaseAsync('cache.db', {}, decodeURI(path));
  await database.execAsync(`
    pragma secure_delete = on;
    create table if not exists replies (key text primary key, json text not null);`);
  return database;
}

let opening;
const database = () => (opening ??= open());

/** JSON values by key, in SQLite. */
export const cache = {
  async get(key) {
    const row = await (
      await database()
    ).getFirstAsync('select json from replies where key = ?', key);

    return row ? JSON.parse(row.json) : null;
  },

  set: async (key, value) =>
    (await database()).runAsync(
      'insert or replace into replies values (?, ?)',
      key,
      JSON.stringify(value),
    ),

  remove: async key =>
    (await database()).runAsync('delete from replies where key = ?', key),

  clear: async () => (await database()).runAsync('delete from replies'),
};
