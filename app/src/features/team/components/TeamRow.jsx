import { useNavigation } from '@react-navigation/native';
import { INTERVENTION_TYPE_LABELS } from '@zonebook/domain/interventions';
import { formatSlot } from '@zonebook/domain/time';
import { formatPhone, joinFacts } from '@zonebook/domain/words';
import ActionButton from '../../../components/ActionButton';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Hint from '../../../components/Hint';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import Tag from '../../../components/Tag';
import Tile from '../../../components/Tile';
import { announce } from '../../../components/toasts';
import { useDevice } from '../../../runtime/useRuntime';
import { useTheme } from '../../../theme/useTheme';
import { useCompany } from '../../auth/hooks/useSession';
import StatusTag from '../../interventions/components/StatusTag';

function CurrentJob({ technician: { intervention: job, busyElsewhere } }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { timeZone } = useCompany();

  if (!job)
    return (
      <Hint>
        {busyElsewhere
          ? 'On a job at a site that you can’t see.'
          : 'No job in progress.'}
      </Hint>
    );

  return (
    <Card
      onPress={() => navigation.navigate('Intervention', { id: job.id })}
      style={{ paddingVertical: 8, backgroundColor: colors.page }}
    >
      <ListRow
        flush
        title={job.site.label}
        detail={joinFacts(
          INTERVENTION_TYPE_LABELS[job.type],
          formatSlot(job, timeZone),
        )}
        tag={<StatusTag job={job} />}
      />
    </Card>
  );
}

export default function TeamRow({ technician, isOpen, onPress }) {
  const { links } = useDevice();
  const { name, phone, onDuty, locationOff, age, isStale } = technician;
  const waiting = onDuty && !locationOff && 'no position yet';

  return (
    <Column gap={10} style={{ paddingVertical: 12 }}>
      <ListRow
        flush
        leading={
          <Tile name={name} tone={age && !isStale ? 'accent' : 'neutral'} />
        }
        title={name}
        detail={joinFacts(onDuty ? 'On duty' : 'Off duty', age ?? waiting)}
        trailing={
          locationOff ? (
            <Tag label="location off" />
          ) : (
            <Icon
              name={isOpen ? 'chevron-up' : 'chevron-down'}
              size={18}
              color="muted"
            />
          )
        }
        aria-expanded={isOpen}
        onPress={onPress}
      />
      {isOpen && <CurrentJob technician={technician} />}
      {isOpen && phone && (
        <Row>
          <ActionButton
            icon="call-outline"
            title={`Call ${formatPhone(phone)}`}
            onPress={() => announce(links.call(phone))}
          />
        </Row>
      )}
    </Column>
  );
}
