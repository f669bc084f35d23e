import { givenPhone, photoBytes } from '../../../runtime/__tests__/testPhone';
import { describePick, sendPick } from '../queue/picks';

test.each([
  [
    'Panorama.tif',
    30 * 1024 * 1024,
    'Panorama.tif is 30 MB. The limit is 25 MB.',
  ],
  [
    'Panorama.tif',
    25 * 1024 * 1024 + 1,
    'Panorama.tif is just over the limit of 25 MB.',
  ],
  ['Blank.jpg', 0, 'Blank.jpg is empty.'],
  ['Setup.exe', 10, 'Setup.exe is not an image, a PDF or an office file.'],
  ['Plan.pdf', 10, 'Plan.pdf is not a photo.'],
])(
  '%s of %d bytes is refused by name, and leaves no copy',
  async (fileName, size, message) => {
    const phone = await givenPhone();

    await expect(phone.pick(fileName, Buffer.alloc(size))).rejects.toThrow(
      message,
    );
    expect(phone.pathsIn('outbox')).toEqual([]);
  },
);

test('a pick outlives a kill, and is not sent until it is added', async () => {
  const phone = await givenPhone();
  const bytes = await photoBytes();
  const id = await phone.pick('Panel.jpg', bytes);

  await phone.restart();
  await phone.reconnect();

  expect([await phone.bytesOf(id), await phone.filesOnServer()]).toEqual([
    bytes,
    [],
  ]);
});

test('a caption cut through an emoji arrives without the broken half', async () => {
  const phone = await givenPhone();
  const id = await phone.pick('Panel.jpg', await photoBytes());
  await describePick(phone.queue, id, { caption: 'Fixed 👍'.slice(0, -1) });

  await sendPick(phone.queue, id);
  await phone.queue.whenIdle();

  expect(await phone.filesOnServer()).toMatchObject([{ caption: 'Fixed' }]);
});

test('a full phone says so, and nothing counts as queued', async () => {
  const phone = await givenPhone();
  phone.isFull = true;

  await expect(phone.addPhoto()).rejects.toThrow('It may be full');
  expect(phone.queue.all()).toEqual([]);
});

test('a kill between the copy and its record leaves no stray bytes', async () => {
  const phone = await givenPhone();
  phone.dieAfterWrites(1);
  await phone.addPhoto().catch(() => {});
  const strays = phone.pathsIn('outbox');

  await phone.restart();

  expect([strays.length, phone.pathsIn('outbox')]).toEqual([1, []]);
});

test('a record in format 1 is sent by this release', async () => {
  const phone = await givenPhone();
  const { technician, system } = phone.world;
  const id = phone.device.newId();
  const filePath = `outbox/${technician.id}/kept.jpg`;
  const payload = {
    systemId: system.id,
    kind: 'photo',
    fileName: 'Kept.jpg',
    mime: 'image/jpeg',
    sizeBytes: 2000,
  };
  phone.disk.files.set(filePath, { blob: new Blob([await photoBytes(2000)]) });
  phone.disk.settings.set(
    `queue/${technician.id}/${id}`,
    JSON.stringify({
      format: 1,
      id,
      type: 'attachment',
      state: 'pending',
      createdAt: 1,
      payload,
      filePath,
    }),
  );

  await phone.restart();
  await phone.queue.whenIdle();

  expect(await phone.filesOnServer()).toMatchObject([
    { id, fileName: 'Kept.jpg' },
  ]);
});
