// A technician's steps through a visit. Each is saved on the phone, and sent by the queue.
import { startingChecklist } from '@zonebook/domain/checklists';
import { DURATION_MINUTES } from '@zonebook/domain/limits';
import { SIGNATURE_PREFIX } from '@zonebook/domain/reports';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { stepId } from '../interventions/myJobs';

const TYPING_PAUSE_MS = 1500;

const newStep = (type, job, payload) => ({
  id: stepId(type, job.id),
  type,
  state: 'pending',
  createdAt: Date.now(),
  interventionId: job.id,
  place: job.site.label,
  payload,
});

/** Enough to finish the report if the job is taken away. It outlives a sign-out, so it holds no notes. */
const outlineOf = ({
  id,
  type,
  start,
  durationMin,
  startedAt,
  systemId,
  site,
  system,
}) => ({
  id,
  type,
  start,
  durationMin,
  startedAt,
  systemId,
  site: { label: site.label },
  system: { type: system.type },
});

const blankDraft = job => ({
  workDone: '',
  checklist: startingChecklist(job.system.type),
  parts: [],
  minutesSpent: null,
  photoIds: [],
  signerName: '',
  editedAt: null,
});

/** The newer of the phone's draft and the server's, or a blank one. */
export function latestDraft(job, step) {
  const { report } = job;
  if (step && !(report?.editedAt > step.payload.editedAt)) return step.payload;

  const blank = blankDraft(job);
  return report
    ? Object.fromEntries(
        Object.keys(blank).map(field => [field, report[field]]),
      )
    : blank;
}

/** The time since Start, rounded up to five minutes. For a job left open overnight, the time planned. */
export function proposedMinutes(job, now) {
  const elapsed = job.startedAt
    ? differenceInMinutes(now, job.startedAt)
    : Infinity;

  return elapsed > DURATION_MINUTES.max
    ? job.durationMin
    : Math.max(1, Math.ceil(elapsed / 5)) * 5;
}

export const startJob = (queue, job) =>
  queue.add(newStep('start', job, { startedAt: new Date().toISOString() }));

/** `changesTo(draft)` gives the fields to change. Any edit clears the signature. */
export function editDraft(queue, job, changesTo, { signaturePath } = {}) {
  const id = stepId('draft', job.id);
  queue.hold(id, TYPING_PAUSE_MS);

  return queue.change(id, step => {
    const draft = latestDraft(job, step);
    // Later than the last edit, even if the phone's clock was put back since.
    const editedAt = new Date(
      Math.max(Date.now(), new Date(draft.editedAt).getTime() + 1),
    ).toISOString();

    return {
      ...newStep('draft', job, {
        ...draft,
        ...changesTo(draft),
        omittedPhotoCount: 0,
        editedAt,
      }),
      job: outlineOf(job),
      filePath: signaturePath,
    };
  });
}

const storeSignature = ({ queue, device }, base64) =>
  queue.storeFile('png', path => device.files.writeBase64(path, base64));

export async function signDraft(tools, job, dataUrl) {
  const signaturePath = await storeSignature(
    tools,
    dataUrl.slice(SIGNATURE_PREFIX.length),
  );

  await editDraft(tools.queue, job, () => ({}), { signaturePath });
}

/** The report gets its own copy of the signature, so discarding one item never harms the other. */
export async function submitDraft(tools, job) {
  const { queue, device } = tools;
  const draft = queue.get(stepId('draft', job.id));
  const filePath = await storeSignature(
    tools,
    await device.files.readBase64(draft.filePath),
  );

  await queue.add({
    ...newStep('submit', job, {
      ...draft.payload,
      submittedAt: new Date().toISOString(),
    }),
    filePath,
  });
  queue.wake();
}

function withoutPhoto(step, photoId) {
  if (!step?.payload.photoIds.includes(photoId)) return step;

  const { photoIds, omittedPhotoCount = 0 } = step.payload;
  const isSigned = Boolean(step.filePath);

  return {
    ...step,
    payload: {
      ...step.payload,
      photoIds: photoIds.filter(id => id !== photoId),
      omittedPhotoCount: omittedPhotoCount + (isSigned ? 1 : 0),
    },
  };
}

/** Discards a queue item. A signed report keeps its signature, and notes the missing photo. */
export async function discardItem(queue, { id, interventionId }) {
  // It arrived while the member was being asked, and its report may have followed.
  if (queue.get(id)?.state === 'done') return;

  for (const type of ['draft', 'submit']) {
    await queue.change(stepId(type, interventionId), step =>
      withoutPhoto(step, id),
    );
  }
  await queue.discard(id);
}
