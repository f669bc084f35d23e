import { useNavigation } from '@react-navigation/native';
import { earliestStart } from '@zonebook/domain/statuses';
import { dayOf, formatInstant } from '@zonebook/domain/time';
import Button from '../../../components/Button';
import Hint from '../../../components/Hint';
import { announce } from '../../../components/toasts';
import { useWorkspace } from '../../../runtime/useRuntime';
import useClock from '../../auth/hooks/useClock';
import { startJob } from '../../reports/steps';

/** A technician's next step on a job: Start, or Open report. */
export default function WorkButton({ job, onLead }) {
  const navigation = useNavigation();
  const { queue } = useWorkspace();
  const { now, today, timeZone } = useClock();
  const look = onLead ? 'highlight' : 'main';

  const openReport = () => navigation.navigate('ReportEditor', { id: job.id });

  async function start() {
    if (await announce(startJob(queue, job))) openReport();
  }

  if (job.status === 'in_progress' || job.status === 'cancelled')
    return <Button title="Open report" look={look} onPress={openReport} />;

  const opensAt = earliestStart(job);
  const isTooEarly = now < opensAt;
  const opening = formatInstant(
    opensAt,
    timeZone,
    dayOf(opensAt, timeZone) === today ? 'HH:mm' : "HH:mm 'on' EEE d MMM",
  );

  return (
    <>
      {!(isTooEarly && onLead) && (
        <Button
          title="Start"
          icon="play"
          look={look}
          disabled={isTooEarly}
          onPress={start}
        />
      )}
      {isTooEarly && (
        <Hint center color={onLead ? 'onLeadMuted' : 'muted'}>
          You can start from {opening}
        </Hint>
      )}
    </>
  );
}
