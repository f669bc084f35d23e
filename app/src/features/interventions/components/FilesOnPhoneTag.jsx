import { useSelector } from 'react-redux';
import Tag from '../../../components/Tag';
import { isOnPhone } from '../../offline/copies';
import { currentFilesOf } from '../../offline/snapshotFiles';

export default function FilesOnPhoneTag({ job }) {
  const snapshot = useSelector(state => state.sync.snapshot);
  const files = currentFilesOf(snapshot, job.systemId) ?? [];
  const savedCount = useSelector(
    state => files.filter(file => isOnPhone(state.downloads, file)).length,
  );

  if (files.length === 0) return null;
  if (savedCount === files.length)
    return (
      <Tag
        tone="success"
        icon="arrow-down-circle"
        label="Files on this phone"
      />
    );
  return (
    <Tag
      icon="cloud-download-outline"
      label={`${savedCount} of ${files.length} files saved`}
    />
  );
}
