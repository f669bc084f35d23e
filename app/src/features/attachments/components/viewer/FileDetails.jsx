import { useNavigation } from '@react-navigation/native';
import { KIND_LABELS } from '@zonebook/domain/attachments';
import { typeLabel } from '@zonebook/domain/fileTypes';
import { isManager } from '@zonebook/domain/roles';
import { formatBytes, joinFacts } from '@zonebook/domain/words';
import { ScrollView } from 'react-native';
import Banner from '../../../../components/Banner';
import Footer from '../../../../components/Footer';
import ListRow from '../../../../components/ListRow';
import Tag from '../../../../components/Tag';
import useClock from '../../../auth/hooks/useClock';
import { useMember } from '../../../auth/hooks/useSession';
import FileActions from './FileActions';

/** Who added the file and when, its versions, and what a manager can do with it. */
export default function FileDetails({ file, onShowVersion }) {
  const navigation = useNavigation();
  const member = useMember();
  const clock = useClock();
  const { versions = [] } = file;

  const credit = ({ uploadedAt, uploaderName }) =>
    joinFacts(
      uploadedAt ? clock.moment(uploadedAt) : 'Not sent yet',
      uploaderName,
    );

  const renderVersion = version => (
    <ListRow
      key={version.id}
      icon={version.replacedAt ? 'time-outline' : 'layers-outline'}
      tone={version.id === file.id ? 'accent' : 'neutral'}
      title={`Version ${version.version}`}
      detail={credit(version)}
      tag={
        version.replacedAt ? (
          <Tag label="Old" />
        ) : (
          <Tag label="Current" tone="success" />
        )
      }
      aria-selected={version.id === file.id}
      onPress={() => onShowVersion(version)}
    />
  );

  return (
    <Footer>
      <Banner
        message={file.uploadState === 'failed' && file.refusal}
        action={{
          title: 'Review',
          onPress: () => navigation.replace('UploadQueue'),
        }}
      />
      {versions.length > 1 ? (
        <ScrollView style={{ maxHeight: 168, marginTop: -8 }}>
          {versions.map(renderVersion)}
        </ScrollView>
      ) : (
        <ListRow
          flush
          title={file.caption || KIND_LABELS[file.kind].one}
          detail={joinFacts(
            credit(file),
            typeLabel(file.mime),
            formatBytes(file.sizeBytes),
          )}
        />
      )}
      {isManager(member) && file.uploadedAt && !file.replacedAt && (
        <FileActions file={file} />
      )}
    </Footer>
  );
}
