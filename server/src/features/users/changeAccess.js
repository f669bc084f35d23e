import { isTechnician } from '@zonebook/domain/roles';
import { and, eq, inArray } from 'drizzle-orm';
import { inCompany } from '../../access/conditions.js';
import { distinct } from '../../db/grouping.js';
import { members } from '../../db/schema/members.js';
import { sites } from '../../db/schema/sites.js';
import { conflict, invalid } from '../../http/errors.js';
import { endSessionsOf } from '../auth/sessions.js';
import { lockCompany } from '../company/company.js';
import { endDuty } from '../team/tracking.js';
import { getUser, requireUser } from './readUsers.js';

/** Call it after a change, while holding the company's lock. */
export async function requireAnAdministrator(tx, member) {
  const isActiveAdmin = and(
    inCompany(member, members),
    eq(members.role, 'admin'),
    eq(members.active, true),
  );
  if (await tx.$count(members, isActiveAdmin)) return;

  throw conflict(
    'last_admin',
    'A company needs an active administrator. Make someone else an administrator first.',
  );
}

async function scopeFor(tx, admin, { role, siteScope }) {
  if (role === 'admin' || !siteScope) return null;

  const siteIds = distinct(siteScope);
  const found = await tx.$count(
    sites,
    and(inCompany(admin, sites), inArray(sites.id, siteIds)),
  );
  if (found < siteIds.length)
    throw invalid({ siteScope: 'One of these sites no longer exists.' });

  return siteIds;
}

export async function changeAccess(db, admin, id, changes) {
  await db.transaction(async tx => {
    await lockCompany(tx, admin);
    const user = { ...(await requireUser(tx, admin, id)), ...changes };
    const { role, active } = user;

    await tx
      .update(members)
      .set({ role, active, siteScope: await scopeFor(tx, admin, user) })
      .where(eq(members.id, id));
    await requireAnAdministrator(tx, admin);

    if (!active) await endSessionsOf(tx, id);
    if (!active || !isTechnician(user)) await endDuty(tx, id);
  });

  return getUser(db, admin, id);
}
