import { attachmentTitle } from '@zonebook/domain/attachments';
import ListRow from '../../../components/ListRow';
import Thumbnail from '../../attachments/components/Thumbnail';
import { fileOfItem } from '../../attachments/queuedFiles';
import { isFile } from '../queue/turns';

const STEPS = {
  start: { title: 'Start of the visit', icon: 'play-outline' },
  draft: { title: 'Report draft', icon: 'create-outline' },
  submit: { title: 'Signed report', icon: 'document-text-outline' },
};

export default function ItemRow({ item, ...row }) {
  const subject = isFile(item)
    ? {
        title: attachmentTitle(item.payload),
        leading: <Thumbnail file={fileOfItem(item)} />,
      }
    : STEPS[item.type];

  return <ListRow {...subject} detail={item.place} {...row} />;
}
