import { RATES } from '@zonebook/domain/limits';
import { NOTICE_CHANNELS } from '@zonebook/domain/sites';
import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, isNotNull, lt } from 'drizzle-orm';
import { mailCard } from '../../branding/mail.js';
import { notifications } from '../../db/schema/notifications.js';
import { reports } from '../../db/schema/reports.js';
import { ApiError } from '../../http/errors.js';
import { SendError } from '../../services/sendError.js';
import { linkTo } from '../delivery/links.js';
import { loadVisitFacts } from '../interventions/visitFacts.js';
import { sendNoticeLater } from './queueNotice.js';
import {
  bookedWording,
  cancelledWording,
  movedWording,
  reportWording,
} from './wording.js';

const RETRY_AFTER_SECONDS = [30, 120, 600];

const finalError = reason => new SendError(reason, { isFinal: true });

async function wordingOf(services, notice, visit) {
  const { db } = services;
  if (notice.kind === 'cancellation') return cancelledWording(visit);

  if (notice.kind === 'report') {
    const [report] = await db
      .select()
      .from(reports)
      .where(
        and(eq(reports.interventionId, visit.id), isNotNull(reports.number)),
      );
    return reportWording(visit, report, linkTo(services, report));
  }

  const wasToldBefore = await db.$count(
    notifications,
    and(
      eq(notifications.interventionId, visit.id),
      eq(notifications.status, 'sent'),
      lt(notifications.createdAt, notice.createdAt),
    ),
  );
  return wasToldBefore ? movedWording(visit) : bookedWording(visit);
}

async function spendDailyAllowance(attempts, companyId) {
  try {
    await attempts.spend('messagesPerCompany', companyId);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    throw finalError(
      `Your company has reached its limit of ${RATES.messagesPerCompany.attempts} messages a day.`,
    );
  }
}

async function deliver(services, notice) {
  const visit = await loadVisitFacts(services.db, notice.interventionId);
  const { customer, company } = visit;
  const { sms, ...card } = await wordingOf(services, notice, visit);

  if (!NOTICE_CHANNELS[customer.notifyBy].includes(notice.channel))
    throw finalError('The customer no longer wants notices this way.');
  if (notice.failedTries === 0)
    await spendDailyAllowance(services.attempts, company.id);

  if (notice.channel === 'sms') {
    if (!customer.mobile)
      throw finalError('The customer has no mobile number.');
    await services.sms.send({ to: customer.mobile, text: sms });
  } else {
    if (!customer.email)
      throw finalError('The customer has no e-mail address.');
    await mailCard(services, { ...card, to: customer.email, company });
  }
}

function recordFailure(db, notice, error) {
  const retryAfter = error.isFinal
    ? undefined
    : RETRY_AFTER_SECONDS[notice.failedTries];

  return db.transaction(async tx => {
    await tx
      .update(notifications)
      .set({
        status: retryAfter ? 'queued' : 'failed',
        failedTries: notice.failedTries + 1,
        error: error.message,
      })
      .where(eq(notifications.id, notice.id));
    if (retryAfter)
      await sendNoticeLater(tx, notice.id, addSeconds(new Date(), retryAfter));
  });
}

/** Reads the visit and the customer's details as they are now, so a corrected address is used. */
export async function sendNotice(services, { id }) {
  const { db, clock, logger } = services;

  const [notice] = await db
    .select()
    .from(notifications)
    .where(eq(notifications.id, id));
  if (notice?.status !== 'queued') return;

  try {
    await deliver(services, notice);
  } catch (err) {
    if (!(err instanceof SendError)) throw err;

    logger.warn({ err, noticeId: id }, 'notice not sent');
    await recordFailure(db, notice, err);
    return;
  }

  // A change to the visit may have dropped the row meanwhile, but the customer has the message.
  const sent = { status: 'sent', sentAt: clock.now(), error: null };
  await db
    .insert(notifications)
    .values({ ...notice, ...sent })
    .onConflictDoUpdate({ target: notifications.id, set: sent });
}
