import { INTERVENTION_TYPE_LABELS } from '@zonebook/domain/interventions';
import { fullAddress } from '@zonebook/domain/sites';
import { systemName } from '@zonebook/domain/systems';
import { endOf } from '@zonebook/domain/time';
import { joinFacts } from '@zonebook/domain/words';
import { and, eq } from 'drizzle-orm';
import escapeHtml from 'escape-html';
import { calendarGrants } from '../../db/schema/calendar.js';
import { interventions } from '../../db/schema/interventions.js';
import { addJob } from '../../jobs/addJob.js';
import { isRevokedGrant } from '../../services/calendar.js';
import { loadVisitFacts } from '../interventions/visitFacts.js';

export async function findGrant(db, companyId) {
  const [grant] = await db
    .select()
    .from(calendarGrants)
    .where(eq(calendarGrants.companyId, companyId));

  return grant;
}

const record = (db, id, fields) =>
  db.update(interventions).set(fields).where(eq(interventions.id, id));

/** A company's events go one at a time, so an older state never lands after a newer one. */
export async function syncEventLater(tx, { id, companyId }) {
  if (!(await findGrant(tx, companyId))) return;

  await record(tx, id, { calendarState: 'pending' });
  await addJob(
    tx,
    'sync_event',
    { id },
    { key: `event:${id}`, queue: `calendar:${companyId}` },
  );
}

const toEvent = visit => ({
  // Made from the intervention's id, so that no retry can make a second event.
  id: visit.id.replaceAll('-', ''),
  summary: joinFacts(
    visit.site.label,
    INTERVENTION_TYPE_LABELS[visit.type],
    visit.technicianName,
  ),
  location: fullAddress(visit.site),
  description: escapeHtml(
    `Technician: ${visit.technicianName}\nCustomer: ${visit.customer.name}\nSystem: ${systemName(visit.system)}`,
  ),
  start: {
    dateTime: visit.start.toISOString(),
    timeZone: visit.company.timeZone,
  },
  end: {
    dateTime: endOf(visit).toISOString(),
    timeZone: visit.company.timeZone,
  },
});

/** Leaves alone a grant that an administrator has replaced meanwhile. */
async function markRevoked({ db, clock }, grant) {
  await db
    .update(calendarGrants)
    .set({ revokedAt: clock.now() })
    .where(
      and(
        eq(calendarGrants.companyId, grant.companyId),
        eq(calendarGrants.encryptedRefreshToken, grant.encryptedRefreshToken),
      ),
    );
}

async function pushEvent(services, grant, visit) {
  const { calendar, secrets, logger } = services;
  const { calendarId } = visit.company;
  const event = toEvent(visit);

  try {
    const account = calendar.accountOf(
      secrets.decrypt(grant.encryptedRefreshToken),
    );
    if (visit.status === 'cancelled')
      await account.deleteEvent(calendarId, event.id);
    else await account.putEvent(calendarId, event);

    return { calendarState: 'synced', calendarEventId: event.id };
  } catch (err) {
    logger.warn({ err, interventionId: visit.id }, 'event not synced');

    // A 404 means that the calendar itself was deleted. Reconnecting makes a new one.
    if (isRevokedGrant(err) || err.status === 404)
      await markRevoked(services, grant);
    return { calendarState: 'not_synced' };
  }
}

/** Brings the event to the intervention's current state, whatever changed. */
export async function syncEvent(services, { id }) {
  const { db } = services;
  const visit = await loadVisitFacts(db, id);
  const grant = visit && (await findGrant(db, visit.company.id));
  if (!grant) return;

  const outcome = grant.revokedAt
    ? { calendarState: 'not_synced' }
    : await pushEvent(services, grant, visit);
  await record(db, id, outcome);
}
