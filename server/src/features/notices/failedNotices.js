import { eq } from 'drizzle-orm';
import { requireIntervention, requireRecord } from '../../access/records.js';
import { notifications } from '../../db/schema/notifications.js';
import { conflict } from '../../http/errors.js';
import {
  channelsFor,
  noticeFields,
  sendNoticeLater,
  wantsNoNotices,
} from './queueNotice.js';

async function lockFailedNotice(tx, member, id) {
  const read = () => requireRecord(tx, member, { table: notifications, id });
  const intervention = await requireIntervention(
    tx,
    member,
    (await read()).interventionId,
    { lock: true },
  );

  const notice = await read();
  if (notice.status !== 'failed')
    throw conflict('not_failed', 'This notice is already sent or on its way.');
  return { notice, intervention };
}

async function updateNotice(tx, id, fields) {
  const [notice] = await tx
    .update(notifications)
    .set(fields)
    .where(eq(notifications.id, id))
    .returning(noticeFields);

  return notice;
}

/** Goes by another channel when the customer no longer takes the one that failed. */
export function resendNotice(db, member, id) {
  return db.transaction(async tx => {
    const { notice, intervention } = await lockFailedNotice(tx, member, id);
    const channels = await channelsFor(tx, intervention);
    if (channels.length === 0) throw wantsNoNotices();

    await sendNoticeLater(tx, id);
    return updateNotice(tx, id, {
      channel: channels.includes(notice.channel) ? notice.channel : channels[0],
      status: 'queued',
      failedTries: 0,
      error: null,
      dismissedAt: null,
    });
  });
}

/** Takes a failed notice off the banner, once the customer has been told another way. */
export function dismissNotice({ db, clock }, member, id) {
  return db.transaction(async tx => {
    await lockFailedNotice(tx, member, id);

    return updateNotice(tx, id, { dismissedAt: clock.now() });
  });
}
