import { INTERVENTION_TYPE_LABELS } from '@zonebook/domain/interventions';
import { statusAllows } from '@zonebook/domain/statuses';
import { SYSTEM_TYPE_LABELS } from '@zonebook/domain/systems';
import { dayOf, formatInstant, formatTime } from '@zonebook/domain/time';
import { formatDuration, joinFacts } from '@zonebook/domain/words';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Hint from '../../../components/Hint';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import FilesOnPhoneTag from './FilesOnPhoneTag';
import StatusTag from './StatusTag';

export default function ScheduleCard({
  job,
  clock: { today, timeZone },
  onPress,
}) {
  const isWaiting = statusAllows(job.status, 'start') && !job.signedOnPhone;
  const isFromEarlierDay = dayOf(job.start, timeZone) < today;

  const when = (
    <Column gap={1} style={{ minWidth: 46, alignSelf: 'flex-start' }}>
      <Text variant="strong">{formatTime(job.start, timeZone)}</Text>
      <Hint>
        {isFromEarlierDay
          ? formatInstant(job.start, timeZone, 'd MMM')
          : formatDuration(job.durationMin)}
      </Hint>
    </Column>
  );

  return (
    <Card onPress={onPress}>
      <ListRow
        flush
        leading={when}
        title={job.site.label}
        detail={joinFacts(
          INTERVENTION_TYPE_LABELS[job.type],
          SYSTEM_TYPE_LABELS[job.system.type],
          job.site.city,
        )}
        trailing={<Icon name="chevron-forward" size={18} color="muted" />}
      >
        <Row style={{ marginTop: 4 }}>
          {isWaiting ? <FilesOnPhoneTag job={job} /> : <StatusTag job={job} />}
        </Row>
      </ListRow>
    </Card>
  );
}
