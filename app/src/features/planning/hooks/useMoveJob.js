import { formatSlot, instantAt } from '@zonebook/domain/time';
import { isEqual } from 'date-fns/isEqual';
import { showDone, showFailure } from '../../../components/toasts';
import useConfirm from '../../../components/useConfirm';
import useClock from '../../auth/hooks/useClock';
import {
  useChangeInterventionMutation,
  useFindClashMutation,
} from '../api/planningApi';
import { noticePromise } from '../noticePromise';
import useOverlapQuestion from './useOverlapQuestion';

/** Gives `move(job, column, minutes)`, which asks once and then saves a drop. */
export default function useMoveJob() {
  const clock = useClock();
  const confirm = useConfirm();
  const saveAsking = useOverlapQuestion();
  const [findClash] = useFindClashMutation();
  const [changeIntervention] = useChangeInterventionMutation();

  function describe(job, slot, technicianName) {
    const sentences = [
      `${clock.day(slot.start)}, ${formatSlot(slot, clock.timeZone)}, with ${technicianName}.`,
      isEqual(slot.start, job.start)
        ? 'The time is the same, so the customer gets no notice.'
        : noticePromise(job.customer),
      job.status === 'in_progress' &&
        'It has been started, and goes back to planned.',
    ];

    return sentences.filter(Boolean).join(' ');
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
