import { useNavigation } from '@react-navigation/native';
import { INTERVENTION_TYPE_LABELS } from '@zonebook/domain/interventions';
import { fullAddress } from '@zonebook/domain/sites';
import { SYSTEM_TYPE_LABELS } from '@zonebook/domain/systems';
import { dayOf, formatSlot } from '@zonebook/domain/time';
import { joinFacts } from '@zonebook/domain/words';
import ActionButton from '../../../components/ActionButton';
import LeadCard from '../../../components/LeadCard';
import useClock from '../../auth/hooks/useClock';
import ReachButtons from '../../sites/components/ReachButtons';
import FilesOnPhoneTag from './FilesOnPhoneTag';
import StatusTag from './StatusTag';
import WorkButton from './WorkButton';

export default function LeadJob({ job }) {
  const navigation = useNavigation();
  const clock = useClock();

  const isToday = dayOf(job.start, clock.timeZone) === clock.today;
  const turn = job.status === 'in_progress' ? 'Now' : 'Next';

  return (
    <LeadCard
      eyebrow={joinFacts(
        isToday ? turn : clock.day(job.start),
        formatSlot(job, clock.timeZone),
      )}
      tag={<StatusTag job={job} />}
      title={job.site.label}
      detail={joinFacts(
        INTERVENTION_TYPE_LABELS[job.type],
        SYSTEM_TYPE_LABELS[job.system.type],
        fullAddress(job.site),
      )}
      footnote={<FilesOnPhoneTag job={job} />}
      onPress={() => navigation.navigate('Intervention', { id: job.id })}
    >
      <ReachButtons site={job.site} onLead>
        <ActionButton
          icon="folder-open-outline"
          title="System file"
          onLead
          onPress={() =>
            navigation.navigate('SystemFile', { id: job.systemId })
          }
        />
      </ReachButtons>
      <WorkButton job={job} onLead />
    </LeadCard>
  );
}
