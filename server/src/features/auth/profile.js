import { eq } from 'drizzle-orm';
import { companies } from '../../db/schema/companies.js';
import { members } from '../../db/schema/members.js';

/** The columns of a member that may leave the server. */
export const memberFields = {
  id: members.id,
  companyId: members.companyId,
  name: members.name,
  email: members.email,
  phone: members.phone,
  role: members.role,
  active: members.active,
  siteScope: members.siteScope,
  locationSharing: members.locationSharing,
  locationDenied: members.locationDenied,
  onDutySince: members.onDutySince,
};

export const companyFields = {
  id: companies.id,
  name: companies.name,
  timeZone: companies.timeZone,
  logoPath: companies.logoPath,
  brandColor: companies.brandColor,
  reportFooter: companies.reportFooter,
  calendarId: companies.calendarId,
  createdAt: companies.createdAt,
};

export async function getProfile(db, memberId) {
  const [profile] = await db
    .select({ member: memberFields, company: companyFields })
    .from(members)
    .innerJoin(companies, eq(companies.id, members.companyId))
    .where(eq(members.id, memberId));

  return profile;
}

export async function updateMember(db, id, changes) {
  const [member] = await db
    .update(members)
    .set({ ...changes, id })
    .where(eq(members.id, id))
    .returning(memberFields);

  return member;
}
