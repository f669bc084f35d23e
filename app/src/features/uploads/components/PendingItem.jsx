import { countOf, formatBytes } from '@zonebook/domain/words';
import { useSelector } from 'react-redux';
import Hint from '../../../components/Hint';
import ProgressBar from '../../../components/ProgressBar';
import Tag from '../../../components/Tag';
import useMenu from '../../../components/useMenu';
import { fileOfItem } from '../../attachments/queuedFiles';
import useItemActions from '../hooks/useItemActions';
import useUploadState from '../hooks/useUploadState';
import { itemTitle } from '../itemTitle';
import { isFile, unsentPhotosOf } from '../queue/turns';
import { selectQueueItems } from '../queueSlice';
import ItemRow from './ItemRow';

function PendingFile({ item, onPress }) {
  const { sizeBytes } = item.payload;
  const size = formatBytes(sizeBytes);
  const upload = useUploadState(fileOfItem(item));

  return (
    <ItemRow item={item} tag={<Tag {...upload} />} onPress={onPress}>
      {upload.isSending && (
        <ProgressBar fraction={upload.fraction} label="Sent so far" />
      )}
      <Hint>
        {upload.isSending
          ? `${formatBytes(upload.fraction * sizeBytes)} of ${size}`
          : size}
      </Hint>
    </ItemRow>
  );
}

function PendingStep({ item, onPress }) {
  const photos = unsentPhotosOf(item, useSelector(selectQueueItems));
  const waitsForYou = photos.some(photo => photo.state === 'failed');

  return (
    <ItemRow
      item={item}
      tag={<Tag icon="time-outline" label="Waiting" />}
      onPress={onPress}
    >
      {waitsForYou && (
        <Hint color="danger">
          Goes once you retry or discard its refused photo
        </Hint>
      )}
      {!waitsForYou && photos.length > 0 && (
        <Hint>Goes after its {countOf(photos.length, 'photo')}</Hint>
      )}
    </ItemRow>
  );
}

export default function PendingItem({ item }) {
  const openMenu = useMenu();
  const actions = useItemActions(item);
  const Item = isFile(item) ? PendingFile : PendingStep;

  return (
    <Item item={item} onPress={() => openMenu(itemTitle(item), actions)} />
  );
}
