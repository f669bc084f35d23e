import { File, Paths } from 'expo-file-system';
import { files } from '../files';

const write = (path, text) => files.writeBase64(path, btoa(text));
const read = async path => atob(await files.readBase64(path));

afterEach(() => files.removeFolder('queue'));

test('a picked file leaves the temporary folder for a new one of ours', async () => {
  const picked = new File(Paths.cache, 'picked');
  picked.write('plan');

  await files.takeIn(picked.uri, 'queue/amira/1.pdf');

  expect(await read('queue/amira/1.pdf')).toBe('plan');
  expect(picked.exists).toBe(false);
});

test('a picked file that has vanished is a rejection', async () => {
  await expect(
    files.takeIn(`${Paths.cache.uri}gone`, 'queue/1.pdf'),
  ).rejects.toThrow('does not exist');
});

test('a move replaces the file in its way', async () => {
  await write('queue/new', 'second');
  await write('queue/kept', 'first');

  await files.move('queue/new', 'queue/kept');

  expect(await read('queue/kept')).toBe('second');
});

test.each([
  ['in the middle', 2, '2345'],
  ['that runs past the end', 8, '89'],
])('a part %s is read', async (_where, offset, part) => {
  await write('queue/digits', '0123456789');

  const bytes = await files.readBytes('queue/digits', offset, 4);

  expect(String.fromCharCode(...bytes)).toBe(part);
});

test('a missing file is told from an empty one', async () => {
  await write('queue/empty', '');

  expect(await files.sizeOf('queue/empty')).toBe(0);
  expect(await files.sizeOf('queue/missing')).toBeNull();
});

test('a folder lists its files by relative path', async () => {
  await write('queue/1.pdf', 'plan');

  expect(await files.list('queue')).toEqual([
    {
      name: '1.pdf',
      path: 'queue/1.pdf',
      sizeBytes: 4,
      savedAt: expect.any(Number),
    },
  ]);
});

test('a missing folder lists nothing', async () => {
  expect(await files.list('missing')).toEqual([]);
});

test('a file can be removed twice', async () => {
  await write('queue/1.pdf', 'plan');

  await files.remove('queue/1.pdf');
  await files.remove('queue/1.pdf');

  expect(await files.list('queue')).toEqual([]);
});
