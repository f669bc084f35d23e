import { useNavigation } from '@react-navigation/native';
import { sortChecks } from '@zonebook/domain/checklists';
import { INTERVENTION_TYPE_LABELS } from '@zonebook/domain/interventions';
import { countOf, formatDuration, joinFacts } from '@zonebook/domain/words';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import Thumbnail from '../../attachments/components/Thumbnail';
import StatusTag from '../../interventions/components/StatusTag';

const PHOTOS_SHOWN = 3;

export default function VisitEntry({ report }) {
  const navigation = useNavigation();
  const { failed } = sortChecks(report.checklist);

  return (
    <Card
      onPress={() => navigation.navigate('SignedReport', { id: report.id })}
      style={{ gap: 8 }}
    >
      <ListRow
        flush
        title={INTERVENTION_TYPE_LABELS[report.visit.type]}
        detail={joinFacts(
          report.technicianName,
          formatDuration(report.minutesSpent),
        )}
        tag={<StatusTag job={report.visit} />}
      />
      <Text numberOfLines={3}>{report.workDone}</Text>
      <Row gap={6} wrap>
        {report.photos.slice(0, PHOTOS_SHOWN).map(photo => (
          <Thumbnail key={photo.id} file={photo} />
        ))}
        {failed.length > 0 && (
          <Tag
            tone="danger"
            label={`${countOf(failed.length, 'check')} failed`}
          />
        )}
        <Text
          variant="smallStrong"
          color="accent"
          style={{ marginLeft: 'auto' }}
        >
          Open report
        </Text>
      </Row>
    </Card>
  );
}
