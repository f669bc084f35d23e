import { NOTICE_CHANNELS } from '@zonebook/domain/sites';
import { and, eq, getTableColumns, ne } from 'drizzle-orm';
import { notifications } from '../../db/schema/notifications.js';
import { customers, sites } from '../../db/schema/sites.js';
import { conflict } from '../../http/errors.js';
import { addJob } from '../../jobs/addJob.js';
import { moveStatus } from '../interventions/moveStatus.js';

const { companyId, ...publicColumns } = getTableColumns(notifications);
export const noticeFields = publicColumns;

export const wantsNoNotices = () =>
  conflict(
    'no_notices',
    'This customer has chosen to get no notices. A manager can change that on the site.',
  );

export const sendNoticeLater = (tx, id, runAt) =>
  addJob(tx, 'send_notice', { id }, { runAt });

export async function channelsFor(tx, { siteId }) {
  const [{ notifyBy }] = await tx
    .select({ notifyBy: customers.notifyBy })
    .from(sites)
    .innerJoin(customers, eq(customers.id, sites.customerId))
    .where(eq(sites.id, siteId));

  return NOTICE_CHANNELS[notifyBy];
}

async function addNotices(tx, intervention, kind, channels) {
  for (const channel of channels) {
    const [notice] = await tx
      .insert(notifications)
      .values({
        companyId: intervention.companyId,
        interventionId: intervention.id,
        kind,
        channel,
      })
      .returning();
    await sendNoticeLater(tx, notice.id);
  }
}

/** A change makes every earlier notice untrue, so those that have not gone never will. */
export async function dropUnsentNotices(tx, intervention) {
  await tx
    .delete(notifications)
    .where(
      and(
        eq(notifications.interventionId, intervention.id),
        ne(notifications.status, 'sent'),
      ),
    );
}

/** Queues a notice on each channel that the customer chose. False when they chose none. */
export async function queueNotice(tx, intervention, kind) {
  const channels = await channelsFor(tx, intervention);

  await dropUnsentNotices(tx, intervention);
  await addNotices(tx, intervention, kind, channels);
  return channels.length > 0;
}

export async function announceVisit(tx, intervention) {
  if (await queueNotice(tx, intervention, 'visit'))
    await moveStatus(tx, intervention, 'notify');
}
