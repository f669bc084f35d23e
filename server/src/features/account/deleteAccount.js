import { and, eq, ne } from 'drizzle-orm';
import { inCompany } from '../../access/conditions.js';
import { attachments } from '../../db/schema/attachments.js';
import { passwordResets } from '../../db/schema/codes.js';
import { companies } from '../../db/schema/companies.js';
import { members } from '../../db/schema/members.js';
import { reports } from '../../db/schema/reports.js';
import { conflict } from '../../http/errors.js';
import { updateMember } from '../auth/profile.js';
import { endSessionsOf } from '../auth/sessions.js';
import { lockCompany } from '../company/company.js';
import { removeFilesLater } from '../files/jobs.js';
import { endDuty } from '../team/tracking.js';
import { requireAnAdministrator } from '../users/changeAccess.js';
import { requirePassword } from './passwords.js';

/** The name stays, since signed reports and history show it. */
async function eraseMember(tx, member, now) {
  await updateMember(tx, member.id, {
    email: null,
    phone: null,
    passwordHash: null,
    active: false,
    locationSharing: false,
    deletedAt: now,
  });
  await requireAnAdministrator(tx, member);

  await tx.delete(passwordResets).where(eq(passwordResets.memberId, member.id));
  await endSessionsOf(tx, member.id);
  await endDuty(tx, member.id);
}

async function eraseCompany(tx, member, company) {
  const files = await tx
    .select({ key: attachments.storageKey })
    .from(attachments)
    .where(inCompany(member, attachments));
  const signed = await tx
    .select({ signatureKey: reports.signatureKey, pdfKey: reports.pdfKey })
    .from(reports)
    .where(inCompany(member, reports));

  await removeFilesLater(tx, [
    company.logoPath,
    ...[...files, ...signed].flatMap(Object.values),
  ]);
  await tx.delete(companies).where(eq(companies.id, company.id));
}

export async function deleteAccount(
  services,
  member,
  { password, deleteCompany },
) {
  await requirePassword(services, member, 'password', password);

  await services.db.transaction(async tx => {
    const company = await lockCompany(tx, member);
    const colleagues = await tx.$count(
      members,
      and(
        inCompany(member, members),
        eq(members.active, true),
        ne(members.id, member.id),
      ),
    );

    if (colleagues > 0) return eraseMember(tx, member, services.clock.now());
    if (deleteCompany) return eraseCompany(tx, member, company);

    throw conflict(
      'only_member',
      `You are the only active member, so this deletes ${company.name} with all its sites, files and reports. It can’t be undone.`,
    );
  });
}
