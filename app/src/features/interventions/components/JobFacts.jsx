import { useNavigation } from '@react-navigation/native';
import { INTERVENTION_TYPE_LABELS } from '@zonebook/domain/interventions';
import { isManager, isTechnician } from '@zonebook/domain/roles';
import { fullAddress } from '@zonebook/domain/sites';
import { systemName } from '@zonebook/domain/systems';
import { formatSlot } from '@zonebook/domain/time';
import { countOf, joinFacts } from '@zonebook/domain/words';
import Card from '../../../components/Card';
import Fact from '../../../components/Fact';
import Hint from '../../../components/Hint';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import SecretNote from '../../../components/SecretNote';
import useClock from '../../auth/hooks/useClock';
import { useMember } from '../../auth/hooks/useSession';
import ReachButtons from '../../sites/components/ReachButtons';
import { SYSTEM_ICONS } from '../../systems/icons';
import { WORK_ICONS } from '../looks';
import JobProgress from './JobProgress';
import StatusTag from './StatusTag';

export default function JobFacts({ job }) {
  const navigation = useNavigation();
  const member = useMember();
  const clock = useClock();
  const { site, system, customer } = job;

  const isCancelled = job.status === 'cancelled';
  const readsFile = isManager(member) || (isTechnician(member) && !isCancelled);

  return (
    <>
      <Card>
        <ListRow
          flush
          icon={WORK_ICONS[job.type]}
          title={INTERVENTION_TYPE_LABELS[job.type]}
          detail={`${clock.day(job.start)}, ${formatSlot(job, clock.timeZone)}`}
          tag={<StatusTag job={job} />}
        />
        {!isCancelled && (
          <JobProgress status={job.signedOnPhone ? 'completed' : job.status} />
        )}
      </Card>

      <Card>
        <ListRow
          flush
          icon="business-outline"
          title={site.label}
          detail={customer.name}
          onPress={
            readsFile
              ? () => navigation.navigate('Site', { id: site.id })
              : undefined
          }
        >
          <Hint>{fullAddress(site)}</Hint>
        </ListRow>
        <ReachButtons site={site} customer={customer} />
      </Card>

      <RowGroup>
        {readsFile && (
          <ListRow
            icon={SYSTEM_ICONS[system.type]}
            title="System file"
            detail={joinFacts(
              systemName(system),
              system.zoneCount > 0 && countOf(system.zoneCount, 'zone'),
              system.fileCount > 0 && countOf(system.fileCount, 'file'),
            )}
            onPress={() => navigation.navigate('SystemFile', { id: system.id })}
          />
        )}
        {!readsFile && <Fact label="System" value={systemName(system)} />}
        {!isTechnician(member) && (
          <Fact label="Technician" value={job.technician.name} />
        )}
        {job.invoiceRef && <Fact label="Invoice" value={job.invoiceRef} />}
      </RowGroup>

      <RowGroup>
        {job.notes && <SecretNote label="Job notes" text={job.notes} />}
        {site.accessNotes && (
          <SecretNote label="Site access" text={site.accessNotes} masked />
        )}
      </RowGroup>
    </>
  );
}
