import { useSelector } from 'react-redux';
import { announce } from '../../../components/toasts';
import { useWorkspace } from '../../../runtime/useRuntime';
import { fileOfItem } from '../../attachments/queuedFiles';
import useJob from '../../interventions/hooks/useJob';
import { stepId } from '../../interventions/myJobs';
import { selectQueueItems } from '../../uploads/queueSlice';
import { editDraft, latestDraft } from '../steps';

/** A job's `draft`, its queue `step`, its `photos`, and `edit(draft => changes)`. */
export default function useDraft(jobId) {
  const { queue } = useWorkspace();
  const known = useJob(jobId).currentData;
  const items = useSelector(selectQueueItems);

  const itemWithId = id => items.find(item => item.id === id);
  const step = itemWithId(stepId('draft', jobId));
  const job = known ?? (step && { ...step.job, isTakenAway: true });
  if (!job) return {};

  const photoWithId = id =>
    job.report?.photos.find(photo => photo.id === id) ??
    (itemWithId(id) && fileOfItem(itemWithId(id)));

  const draft = latestDraft(job, step);

  return {
    job,
    step,
    draft,
    photos: draft.photoIds.map(photoWithId).filter(Boolean),
    edit: changesTo => announce(editDraft(queue, job, changesTo)),
  };
}
