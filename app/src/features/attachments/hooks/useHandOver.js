import { announce } from '../../../components/toasts';
import { useDevice, useWorkspace } from '../../../runtime/useRuntime';
import { originalOf, readingCopyOf } from '../../offline/copies';

/** Hands a file to the phone's other apps: the original or, with no signal, its saved preview. */
export default function useHandOver() {
  const { sharing } = useDevice();
  const { downloads } = useWorkspace();

  async function obtain(file) {
    if (file.filePath) return [file.filePath, file];

    const [original, reading] = [originalOf(file), readingCopyOf(file)];
    try {
      return [await downloads.ensure(original), file];
    } catch (failure) {
      if (reading.name === original.name) throw failure;
      return [
        await downloads.ensure(reading),
        {
          fileName: file.fileName.replace(/(\.\w+)?$/, '.jpg'),
          mime: 'image/jpeg',
        },
      ];
    }
  }

  return {
    share: file => announce(obtain(file).then(copy => sharing.share(...copy))),
    openElsewhere: file =>
      announce(obtain(file).then(copy => sharing.openElsewhere(...copy))),
  };
}
