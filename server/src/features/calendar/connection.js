import { randomUUID } from 'node:crypto';
import { LIFETIME } from '@zonebook/domain/limits';
import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt, isNotNull, or } from 'drizzle-orm';
import { inCompany } from '../../access/conditions.js';
import { calendarConsents, calendarGrants } from '../../db/schema/calendar.js';
import { companies } from '../../db/schema/companies.js';
import { interventions } from '../../db/schema/interventions.js';
import { conflict, invalid } from '../../http/errors.js';
import { getProfile } from '../auth/profile.js';
import { findGrant, syncEventLater } from './syncEvent.js';

export async function getCalendarStatus({ db, calendar }, member) {
  const grant = await findGrant(db, member.companyId);

  if (grant) return { status: grant.revokedAt ? 'revoked' : 'connected' };
  return { status: calendar.isAvailable ? 'disconnected' : 'unavailable' };
}

export async function beginConsent({ db, calendar, clock }, member) {
  if (!calendar.isAvailable)
    throw conflict(
      'calendar_unavailable',
      'Google Calendar is not set up on this server.',
    );

  const state = randomUUID();
  const { url, codeVerifier } = await calendar.beginConsent(state);
  const consent = {
    state,
    codeVerifier,
    expiresAt: addMinutes(clock.now(), LIFETIME.calendarConsentMinutes),
  };

  await db
    .insert(calendarConsents)
    .values({ ...consent, memberId: member.id, companyId: member.companyId })
    .onConflictDoUpdate({ target: calendarConsents.memberId, set: consent });
  return { url, state };
}

async function spendConsent({ db, clock }, member, state) {
  const [consent] = await db
    .delete(calendarConsents)
    .where(
      and(
        eq(calendarConsents.memberId, member.id),
        eq(calendarConsents.state, state),
        gt(calendarConsents.expiresAt, clock.now()),
      ),
    )
    .returning();

  if (!consent)
    throw invalid({
      state:
        'This connection took too long, or was already used. Connect again.',
    });
  return consent;
}

/** Reconnecting the same account finds its calendar again, with the events in it. */
async function obtainCalendar(calendar, company, code, { codeVerifier }) {
  const refreshToken = await calendar.finishConsent(code, codeVerifier);
  if (!refreshToken) return null;

  const account = calendar.accountOf(refreshToken);
  const isStillThere =
    company.calendarId && (await account.hasCalendar(company.calendarId));
  const calendarId = isStillThere
    ? company.calendarId
    : await account.createCalendar({
        summary: `${company.name} interventions`,
        timeZone: company.timeZone,
      });

  return { refreshToken, calendarId };
}

async function bringUpcomingAcross(tx, member, now) {
  const isDue = or(
    gt(interventions.start, subDays(now, 1)),
    eq(interventions.calendarState, 'not_synced'),
  );
  const upcoming = await tx
    .select()
    .from(interventions)
    .where(and(inCompany(member, interventions), isDue))
    .orderBy(interventions.start);

  for (const intervention of upcoming) await syncEventLater(tx, intervention);
}

export async function connectCalendar(services, member, { code, state }) {
  const { db, calendar, secrets, clock, logger } = services;
  const consent = await spendConsent(services, member, state);
  const { company } = await getProfile(db, member.id);

  const obtained = await obtainCalendar(calendar, company, code, consent).catch(
    err => logger.warn({ err }, 'calendar not connected'),
  );
  if (!obtained)
    throw invalid({
      code: 'Google did not give access to the calendar. Connect again, and allow it.',
    });

  const grant = {
    encryptedRefreshToken: secrets.encrypt(obtained.refreshToken),
    revokedAt: null,
  };
  await db.transaction(async tx => {
    await tx
      .insert(calendarGrants)
      .values({ ...grant, companyId: company.id })
      .onConflictDoUpdate({ target: calendarGrants.companyId, set: grant });
    await bringUpcomingAcross(tx, member, clock.now());
    await tx
      .update(companies)
      .set({ calendarId: obtained.calendarId })
      .where(eq(companies.id, company.id));
  });

  return getCalendarStatus(services, member);
}

export async function disconnectCalendar(services, member) {
  const { db, calendar, secrets, logger } = services;

  const [grant] = await db.transaction(async tx => {
    await tx
      .update(interventions)
      .set({ calendarState: null })
      .where(
        and(
          inCompany(member, interventions),
          isNotNull(interventions.calendarState),
        ),
      );
    return tx
      .delete(calendarGrants)
      .where(inCompany(member, calendarGrants))
      .returning();
  });

  try {
    if (grant)
      await calendar
        .accountOf(secrets.decrypt(grant.encryptedRefreshToken))
        .revoke();
  } catch (err) {
    // Our copy of the token is gone, whether or not Google can be told.
    logger.warn({ err }, 'grant not revoked at Google');
  }
  return getCalendarStatus(services, member);
}
