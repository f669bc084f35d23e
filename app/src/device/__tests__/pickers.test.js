import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { MAX_BYTES } from '@zonebook/domain/limits';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { pickers } from '../pickers';

const photo = (extension, type = `image/${extension}`) => ({
  uri: `file:///tmp/4F1C.${extension}`,
  type,
});

function pickFromGallery(...assets) {
  launchImageLibrary.mockResolvedValue({ assets });

  return pickers.gallery({ limit: 5 });
}

describe('the camera', () => {
  beforeEach(() => {
    request.mockResolvedValue('granted');
    launchCamera.mockResolvedValue({ didCancel: true });
  });

  test('gives nothing on cancel', async () => {
    expect(await pickers.camera({})).toEqual([]);
  });

  test('scales a photo down to 2560 pixels', async () => {
    await pickers.camera({});

    expect(launchCamera.mock.lastCall[0]).toMatchObject({
      maxWidth: 2560,
      maxHeight: 2560,
    });
  });

  test('keeps every pixel of a plan', async () => {
    await pickers.camera({ fullSize: true });

    expect(launchCamera.mock.lastCall[0]).not.toHaveProperty('maxWidth');
  });

  test('needs our own permission on iOS alone', async () => {
    request.mockResolvedValue('blocked');

    const [outcome] = await Promise.allSettled([pickers.camera({})]);

    expect(outcome).toMatchObject(
      Platform.select({
        ios: { reason: { needsSettings: true } },
        android: { value: [] },
      }),
    );
  });

  test('does not point to Settings on a phone that has none', async () => {
    request.mockResolvedValue('unavailable');
    launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

    await expect(pickers.camera({})).rejects.toThrow(
      'The camera could not be opened.',
    );
  });
});

describe('the gallery', () => {
  test('points to Settings when it is refused', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

    await expect(pickers.gallery({ limit: 1 })).rejects.toMatchObject({
      needsSettings: true,
    });
  });

  test('gives each photo a name of its own', async () => {
    const [first, second] = await pickFromGallery(photo('jpg'), photo('jpg'));

    expect(first.fileName).toMatch(/^Photo [\d-]{10} [\d.]{8}\.jpg$/);
    expect(second.fileName).toBe(first.fileName.replace('.jpg', ' (2).jpg'));
  });

  test.each([
    ['jpg', 'image/jpeg'],
    ['heic', 'image/jpeg'],
    ['webp', 'image/jpeg'],
    ['png', 'image/png'],
  ])('knows that what the picker calls %s is %s', async (extension, mime) => {
    expect(await pickFromGallery(photo(extension))).toMatchObject([{ mime }]);
  });

  test('marks a photo that came without a file', async () => {
    expect(await pickFromGallery({}, photo('jpg'))).toMatchObject([
      { error: true },
      { error: false },
    ]);
  });
});

describe('the file picker', () => {
  const PLAN = {
    uri: 'content://downloads/17',
    name: 'Ground floor.pdf',
    type: 'application/pdf',
    size: 900,
  };

  async function pickPlan(fields) {
    pick.mockResolvedValue([{ ...PLAN, ...fields }]);
    const [picked] = await pickers.files({ limit: 1 });

    return picked;
  }

  beforeEach(() => {
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///cache/picked' },
    ]);
  });

  test('gives a copy that the app can read', async () => {
    expect(await pickPlan()).toEqual({
      uri: 'file:///cache/picked',
      fileName: 'Ground floor.pdf',
      mime: 'application/pdf',
      sizeBytes: 900,
      error: false,
    });
  });

  test('takes a file with no name or size', async () => {
    expect(await pickPlan({ name: null, size: null })).toMatchObject({
      fileName: 'File',
      sizeBytes: undefined,
      error: false,
    });
  });

  test('marks a file that could not be copied', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'offline' },
    ]);

    expect(await pickPlan()).toMatchObject({ error: true });
  });

  test('does not copy a file that is too large', async () => {
    await pickPlan({ size: MAX_BYTES.attachment + 1 });

    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
    'gives nothing on %s',
    async code => {
      pick.mockRejectedValue({ code });

      expect(await pickers.files({ limit: 1 })).toEqual([]);
    },
  );

  test('words any other failure itself', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(pickers.files({ limit: 1 })).rejects.toThrow(
      'The phone’s files could not be opened.',
    );
  });
});
