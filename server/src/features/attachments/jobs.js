import { and, eq } from 'drizzle-orm';
import { attachments } from '../../db/schema/attachments.js';
import { addJob } from '../../jobs/addJob.js';
import { renditionKey } from '../../rendering/renditions.js';
import { removeFilesLater } from '../files/jobs.js';

// A batch of photos never delays a customer's notice.
const AFTER_OTHER_JOBS = 1;

export const makePreviewsLater = (tx, id) =>
  addJob(tx, 'make_previews', { id }, { priority: AFTER_OTHER_JOBS });

/** A file that cannot be pictured, such as a locked PDF, simply has no preview. */
export async function makePreviews({ db, storage, renderer, logger }, { id }) {
  const isThisOne = eq(attachments.id, id);
  const [attachment] = await db
    .select()
    .from(attachments)
    .where(and(isThisOne, eq(attachments.previewState, 'pending')));
  if (!attachment) return;

  const { storageKey, mime } = attachment;
  const renditions = await renderer
    .makeRenditions({ path: storage.pathOf(storageKey), mime })
    .catch(err => logger.info({ err, attachmentId: id }, 'no preview'));

  for (const [name, bytes] of Object.entries(renditions ?? {})) {
    await storage.save(renditionKey(storageKey, name), bytes);
  }

  const [stillThere] = await db
    .update(attachments)
    .set({ previewState: renditions ? 'ready' : 'none' })
    .where(isThisOne)
    .returning();
  if (!stillThere) await removeFilesLater(db, [storageKey]);
}

export const attachmentJobs = [{ name: 'make_previews', run: makePreviews }];
