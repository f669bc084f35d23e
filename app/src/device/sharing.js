import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';

// A name holds 255 bytes, and a character takes up to 4.
const LONGEST_NAME = 63;

const safeName = fileName =>
  [...fileName.replace(/[/\\:*?"<>|%#[\]{}^`]/g, '_')]
    .slice(-LONGEST_NAME)
    .join('');

const handedOut = () => new Directory(Paths.cache, 'handed-out');

/** Other apps get a copy under the file's real name, and so cannot alter ours. */
async function namedCopy(path, fileName) {
  handedOut().create({ idempotent: true });

  const copy = new File(handedOut(), safeName(fileName));
  await new File(Paths.document, path).copy(copy, { overwrite: true });
  return copy.uri;
}

export const sharing = {
  async share(path, { fileName, mime }) {
    try {
      await shareAsync(await namedCopy(path, fileName), { mimeType: mime });
    } catch (cause) {
      throw new Error('This file could not be shared.', { cause });
    }
  },

  shareText: message => Share.share({ message }),

  async openElsewhere(path, { fileName, mime }) {
    try {
      const copyPath = decodeURIComponent(
        (await namedCopy(path, fileName)).replace('file://', ''),
      );

      if (Platform.OS === 'ios') await BlobUtil.ios.presentPreview(copyPath);
      else await BlobUtil.android.actionViewIntent(copyPath, mime);
    } catch (cause) {
      throw new Error(
        'No app on this phone opens this kind of file. Share it instead.',
        { cause },
      );
    }
  },

  async forgetCopies() {
    if (handedOut().exists) handedOut().delete();
  },
};
