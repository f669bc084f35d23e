import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { sharing } from '../sharing';

const PLAN = { fileName: 'Ground floor.pdf', mime: 'application/pdf' };

const viewer = Platform.select({
  ios: BlobUtil.ios.presentPreview,
  android: BlobUtil.android.actionViewIntent,
});

async function shareAs(fileName) {
  await sharing.share('stored', { ...PLAN, fileName });

  return new File(shareAsync.mock.lastCall[0]);
}

beforeAll(() => new File(Paths.document, 'stored').write('plan'));

test('another app gets a copy under the file’s real name', async () => {
  const copy = await shareAs('Dvořák plan.pdf');

  expect([copy.name, await copy.text()]).toEqual(['Dvořák plan.pdf', 'plan']);
});

test('a name is never read as a path or an address', async () => {
  expect((await shareAs('../50% #2.pdf')).name).toBe('.._50_ _2.pdf');
});

test('a long name is cut to what a phone can store, and keeps its extension', async () => {
  const { name } = await shareAs(`${'🔥'.repeat(120)}.docx`);

  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  expect(name).toMatch(/^🔥+\.docx$/u);
});

test('a file that is gone cannot be shared', async () => {
  await expect(sharing.share('gone', PLAN)).rejects.toThrow(
    'This file could not be shared.',
  );
});

test('the phone’s viewer is given a plain path', async () => {
  await sharing.openElsewhere('stored', PLAN);

  expect(viewer.mock.lastCall[0]).toMatch(
    /^\/.*\/handed-out\/Ground floor\.pdf$/,
  );
});

test('with no app for the file, sharing is suggested', async () => {
  viewer.mockRejectedValueOnce({ code: 'ENOAPP' });

  await expect(sharing.openElsewhere('stored', PLAN)).rejects.toThrow(
    'Share it instead.',
  );
});

test('the copies that were handed out can be erased', async () => {
  const copy = await shareAs(PLAN.fileName);

  await sharing.forgetCopies();

  expect(copy.exists).toBe(false);
});
