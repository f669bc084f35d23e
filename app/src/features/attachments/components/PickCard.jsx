import { MAX_LENGTH } from '@zonebook/domain/limits';
import { formatBytes } from '@zonebook/domain/words';
import Card from '../../../components/Card';
import KeptInput from '../../../components/fields/KeptInput';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import { announce } from '../../../components/toasts';
import { useWorkspace } from '../../../runtime/useRuntime';
import { describePick } from '../../uploads/queue/picks';
import { fileOfItem } from '../queuedFiles';
import Thumbnail from './Thumbnail';

export default function PickCard({ pick }) {
  const { queue } = useWorkspace();
  const { fileName, sizeBytes, caption } = pick.payload;

  return (
    <Card>
      <ListRow
        flush
        leading={<Thumbnail file={fileOfItem(pick)} />}
        title={fileName}
        detail={formatBytes(sizeBytes)}
        trailing={
          <IconButton
            bare
            icon="close"
            label={`Remove ${fileName}`}
            onPress={() => announce(queue.discard(pick.id))}
          />
        }
      />
      <KeptInput
        label={`Caption for ${fileName}`}
        placeholder="Add a caption"
        initialValue={caption}
        maxLength={MAX_LENGTH.caption}
        enterKeyHint="done"
        onKeep={typed =>
          announce(describePick(queue, pick.id, { caption: typed }))
        }
      />
    </Card>
  );
}
