import { addAttachment, download } from '@zonebook/dev/testing/actions';
import { pdf, picture } from '@zonebook/dev/testing/files';
import { givenSystem } from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';
import sharp from 'sharp';

async function store(bytes) {
  const { manager, system } = await givenSystem();
  const { id, storageKey } = await addAttachment(manager, system, {
    kind: 'plan',
    bytes,
  });
  await server.runJobs();

  return {
    attachment: (await manager.get(`/attachments/${id}`)).body,
    read: async size =>
      (await download(manager, `/files/${storageKey}`, { size })).body,
  };
}

const thumbnailOf = async bytes =>
  sharp(await (await store(bytes)).read('thumbnail')).metadata();

test.each(['jpeg', 'png', 'webp', 'tiff'])(
  'a %s gets a thumbnail',
  async format => {
    const thumbnail = await thumbnailOf(
      await picture().toFormat(format).toBuffer(),
    );

    expect(thumbnail).toMatchObject({
      format: 'jpeg',
      width: 400,
      height: 300,
    });
  },
);

test('a PDF gets a thumbnail of its first page', async () => {
  const thumbnail = await thumbnailOf(await pdf({ size: [800, 400] }));

  expect(thumbnail).toMatchObject({ width: 400, height: 200 });
});

test('a photo taken sideways is turned upright', async () => {
  const thumbnail = await thumbnailOf(
    await picture().withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );

  expect(thumbnail).toMatchObject({ width: 300, height: 400 });
});

test('a CMYK picture becomes sRGB', async () => {
  const thumbnail = await thumbnailOf(
    await picture().toColourspace('cmyk').jpeg().toBuffer(),
  );

  expect(thumbnail.space).toBe('srgb');
});

test('a preview holds no GPS position', async () => {
  const located = picture().withExif({
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 27/1 0/1' },
  });

  const preview = await (
    await store(await located.jpeg().toBuffer())
  ).read('preview');

  expect((await sharp(preview).metadata()).exif).toBeUndefined();
});

test.each([
  ['a locked PDF', () => pdf({ userPassword: 'secret' })],
  [
    'an image past the pixel limit',
    () =>
      picture({ width: 10_001, height: 10_000 })
        .jpeg({ optimiseCoding: false })
        .toBuffer(),
  ],
])('%s is stored whole, with no preview', async (_case, makeBytes) => {
  const bytes = await makeBytes();

  const { attachment, read } = await store(bytes);

  expect([attachment.previewState, bytes.equals(await read())]).toEqual([
    'none',
    true,
  ]);
});
