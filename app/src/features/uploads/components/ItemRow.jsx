import ListRow from '../../../components/ListRow';
import Thumbnail from '../../attachments/components/Thumbnail';
import { fileOfItem } from '../../attachments/queuedFiles';
import { itemTitle } from '../itemTitle';
import { isFile } from '../queue/turns';

const STEP_ICONS = {
  start: 'play-outline',
  draft: 'create-outline',
  submit: 'document-text-outline',
};

export default function ItemRow({ item, ...row }) {
  return (
    <ListRow
      icon={STEP_ICONS[item.type]}
      leading={isFile(item) && <Thumbnail file={fileOfItem(item)} />}
      title={itemTitle(item)}
      detail={item.place}
      {...row}
    />
  );
}
