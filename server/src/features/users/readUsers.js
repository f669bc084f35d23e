import { OPEN_STATUSES } from '@zonebook/domain/statuses';
import { and, count, desc, eq, inArray, isNull, sql } from 'drizzle-orm';
import { inCompany } from '../../access/conditions.js';
import { requireRecord } from '../../access/records.js';
import { wholeList } from '../../db/paging.js';
import { invites } from '../../db/schema/codes.js';
import { interventions } from '../../db/schema/interventions.js';
import { members } from '../../db/schema/members.js';
import { sites } from '../../db/schema/sites.js';
import { notFound } from '../../http/errors.js';
import { memberFields } from '../auth/profile.js';
import { inviteFields } from './invites.js';

const userFields = {
  ...memberFields,
  status: sql`case when ${members.active} then 'active' else 'deactivated' end`,
};

export async function requireUser(db, admin, id) {
  const user = await requireRecord(db, admin, { table: members, id });
  if (user.deletedAt) throw notFound();

  return user;
}

export async function listUsers(db, admin) {
  const [invited, joined] = await Promise.all([
    db
      .select(inviteFields)
      .from(invites)
      .where(inCompany(admin, invites))
      .orderBy(invites.email),
    db
      .select(userFields)
      .from(members)
      .where(and(inCompany(admin, members), isNull(members.deletedAt)))
      .orderBy(desc(members.active), members.name),
  ]);

  return wholeList([...invited, ...joined]);
}

/** A member, with the sites they are limited to and their open jobs counted by site. */
export async function getUser(db, admin, id) {
  const { siteScope } = await requireUser(db, admin, id);

  const [[user], scopeSites, openJobs] = await Promise.all([
    db.select(userFields).from(members).where(eq(members.id, id)),
    db
      .select({ id: sites.id, label: sites.label, city: sites.city })
      .from(sites)
      .where(and(inCompany(admin, sites), inArray(sites.id, siteScope ?? [])))
      .orderBy(sites.searchText),
    db
      .select({ siteId: interventions.siteId, count: count() })
      .from(interventions)
      .where(
        and(
          eq(interventions.technicianId, id),
          inArray(interventions.status, OPEN_STATUSES),
        ),
      )
      .groupBy(interventions.siteId),
  ]);

  return { ...user, scopeSites, openJobs };
}
