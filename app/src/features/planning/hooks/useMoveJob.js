import { formatSlot, instantAt } from '@zonebook/domain/time';
import { showDone, showFailure } from '../../../components/toasts';
import useConfirm from '../../../components/useConfirm';
import useClock from '../../auth/hooks/useClock';
import {
  useChangeInterventionMutation,
  useFindClashMutation,
} from '../api/planningApi';
import { describeMove } from '../describeMove';
import useOverlapQuestion from './useOverlapQuestion';

/** Gives `move(job, column, minutes)`, which asks once and then saves a drop. */
export default function useMoveJob() {
  const clock = useClock();
  const confirm = useConfirm();
  const saveAsking = useOverlapQuestion();
  const [findClash] = useFindClashMutation();
  const [changeIntervention] = useChangeInterventionMutation();

  function describe(job, slot, technicianName) {
    const when = `${clock.day(slot.start)}, ${formatSlot(slot, clock.timeZone)}`;
    const effects = describeMove({
      job,
      slot,
      customer: job.customer,
      now: clock.now,
    });

    return `${when}, with ${technicianName}. ${effects}`;
  }

  async function move(job, { day, technicianId, technicianName }, minutes) {
    const start = instantAt(day, minutes, clock.timeZone).toISOString();
    const slot = {
      id: job.id,
      technicianId,
      start,
      durationMin: job.durationMin,
    };
    const { clash } = await findClash(slot).unwrap();

    const isSure = await confirm({
      title: `Move ${job.site.label}?`,
      message: describe(job, slot, technicianName),
      warning: clash,
      yes: clash ? 'Move anyway' : 'Move',
    });
    if (
      isSure &&
      (await saveAsking(changeIntervention, {
        ...slot,
        allowOverlap: Boolean(clash),
      }))
    )
      showDone('Intervention moved');
  }

  return (...drop) => move(...drop).catch(showFailure);
}
