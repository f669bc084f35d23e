// Each picker gives `[{ uri, fileName, mime, sizeBytes?, error? }]`, and nothing on cancel.
// A refused permission throws an error with `needsSettings`.
import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { mimeByName } from '@zonebook/domain/fileTypes';
import { MAX_BYTES } from '@zonebook/domain/limits';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const PHOTO_EDGE = 2560;

const KEPT_TYPES = Platform.select({
  ios: { 'image/png': 'png', 'image/gif': 'gif' },
  android: { 'image/png': 'png' },
});

const imageOptions = ({ fullSize }) => ({
  mediaType: 'photo',
  // Without both of these, iOS hands over HEIC bytes and calls them a JPEG.
  assetRepresentationMode: 'compatible',
  quality: fullSize ? 0.9 : 0.8,
  ...(!fullSize && { maxWidth: PHOTO_EDGE, maxHeight: PHOTO_EDGE }),
});

const notAllowed = source =>
  Object.assign(
    new Error(
      `Zonebook is not allowed to use the ${source}. Allow it in Settings.`,
    ),
    { needsSettings: true },
  );

/**
 * On iOS the picker opens a refused camera all the same, as a black screen. Android hands
 * over to the camera app, which takes no permission of ours.
 */
const isCameraRefused = async () =>
  Platform.OS === 'ios' &&
  (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED;

function toPhotoPick({ uri, type }, name) {
  // The picker makes a JPEG of any other type, but on Android goes on calling it HEIC or WebP.
  const fileName = `${name}.${KEPT_TYPES[type] ?? 'jpg'}`;

  return { uri, fileName, mime: mimeByName(fileName), error: !uri };
}

function toPicks({ errorCode, assets = [] }, source) {
  if (errorCode === 'permission') throw notAllowed(source);
  if (errorCode) throw new Error(`The ${source} could not be opened.`);

  // The picker names its copies with random ids.
  const name = `Photo ${format(new Date(), 'yyyy-MM-dd HH.mm.ss')}`;

  return assets.map((asset, index) =>
    toPhotoPick(asset, index > 0 ? `${name} (${index + 1})` : name),
  );
}

async function toLocalPick({ uri, name, type, size }) {
  const picked = {
    fileName: name ?? 'File',
    mime: type,
    sizeBytes: size || undefined,
  };
  // It will be refused by its size, so it is not worth copying.
  if (size > MAX_BYTES.attachment) return picked;

  // This resolves even when the copy fails.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  return { ...picked, uri: copy.localUri, error: copy.status !== 'success' };
}

export const pickers = {
  async camera(options) {
    if (await isCameraRefused()) throw notAllowed('camera');

    return toPicks(await launchCamera(imageOptions(options)), 'camera');
  },

  gallery: async options =>
    toPicks(
      await launchImageLibrary({
        ...imageOptions(options),
        selectionLimit: options.limit,
      }),
      'photo library',
    ),

  async files({ limit }) {
    try {
      const documents = await pick({ allowMultiSelection: limit > 1 });
      return await Promise.all(documents.map(toLocalPick));
    } catch (cause) {
      if (
        [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS].includes(
          cause.code,
        )
      )
        return [];
      throw new Error('The phone’s files could not be opened.', { cause });
    }
  },
};
