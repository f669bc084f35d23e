import { attachmentTitle } from '@zonebook/domain/attachments';
import { typeLabel } from '@zonebook/domain/fileTypes';
import { formatDate } from '@zonebook/domain/time';
import { formatBytes, joinFacts } from '@zonebook/domain/words';
import { useSelector } from 'react-redux';
import Hint from '../../../components/Hint';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import ProgressBar from '../../../components/ProgressBar';
import Tag from '../../../components/Tag';
import { useCompany } from '../../auth/hooks/useSession';
import { isOnPhone } from '../../offline/copies';
import useUploadState from '../../uploads/hooks/useUploadState';
import useOpenViewer from '../hooks/useOpenViewer';
import Thumbnail from './Thumbnail';

export default function FileRow({ file, among }) {
  const { timeZone } = useCompany();
  const openViewer = useOpenViewer();
  const upload = useUploadState(file);
  const isSaved = useSelector(state => isOnPhone(state.downloads, file));

  const whereabouts = isSaved ? (
    <Icon name="arrow-down-circle" color="success" label="On this phone" />
  ) : (
    <Icon name="cloud-outline" color="muted" label="Not on this phone" />
  );

  return (
    <ListRow
      leading={<Thumbnail file={file} />}
      title={attachmentTitle(file)}
      detail={joinFacts(
        typeLabel(file.mime),
        formatBytes(file.sizeBytes),
        file.version > 1 && `version ${file.version}`,
      )}
      tag={upload && <Tag {...upload} />}
      trailing={!upload && whereabouts}
      onPress={() => openViewer(file, among)}
    >
      {upload?.isSending && (
        <ProgressBar fraction={upload.fraction} label="Sent so far" />
      )}
      {!upload && (
        <Hint>
          {joinFacts(file.uploaderName, formatDate(file.uploadedAt, timeZone))}
        </Hint>
      )}
    </ListRow>
  );
}
