// Each picker gives `[{ uri, fileName, mime, sizeBytes?, error? }]`, and nothing on cancel.
// A refused permission throws an error with `needsSettings`.
import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { MAX_BYTES } from '@zonebook/domain/limits';
import { format } from 'date-fns/format';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

const PHOTO_EDGE = 2560;

const imageOptions = ({ fullSize }) => ({
  mediaType: 'photo',
  // Without both of these, iOS hands over HEIC bytes and calls them a JPEG.
  assetRepresentationMode: 'compatible',
  quality: fullSize ? 0.9 : 0.8,
  ...(!fullSize && { maxWidth: PHOTO_EDGE, maxHeight: PHOTO_EDGE }),
});

function toPicks({ errorCode, assets = [] }, source) {
  if (errorCode === 'permission') {
    throw Object.assign(
      new Error(
        `Zonebook is not allowed to use the ${source}. Allow it in Settings.`,
      ),
      { needsSettings: true },
    );
  }
  if (errorCode) throw new Error(`The ${source} could not be opened.`);

  const takenAt = format(new Date(), 'yyyy-MM-dd HH.mm.ss');

  return assets.map((asset, index) => ({
    uri: asset.uri,
    // The picker names its copies with random ids.
    fileName: `Photo ${takenAt}${index > 0 ? ` (${index + 1})` : ''}.${asset.uri?.match(/\.(\w+)$/)?.[1] ?? 'jpg'}`,
    mime: asset.type,
    error: !asset.uri,
  }));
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
  camera: async options =>
    toPicks(await launchCamera(imageOptions(options)), 'camera'),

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
