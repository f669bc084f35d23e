import { LIFETIME } from '@zonebook/domain/limits';
import { ROLE_LABELS } from '@zonebook/domain/roles';
import { eq } from 'drizzle-orm';
import { mailCard } from '../../branding/mail.js';
import { invites } from '../../db/schema/codes.js';
import { companies } from '../../db/schema/companies.js';
import { addJob } from '../../jobs/addJob.js';

export const mailInviteLater = (tx, id, inviterName) =>
  addJob(tx, 'mail_invite', { id, inviterName }, { key: `invite:${id}` });

async function mailInvite(services, { id, inviterName }) {
  const [found] = await services.db
    .select({ invite: invites, companyName: companies.name })
    .from(invites)
    .innerJoin(companies, eq(companies.id, invites.companyId))
    .where(eq(invites.id, id));
  if (!found) return;

  const { invite, companyName } = found;
  await mailCard(services, {
    to: invite.email,
    subject: `Join ${companyName} on Zonebook`,
    title: `Join ${companyName}`,
    lead: `${inviterName} has invited you to join ${companyName}. Open the Zonebook app, tap “I have an invite” and enter this code.`,
    facts: [
      ['E-mail', invite.email],
      ['Role', ROLE_LABELS[invite.role]],
    ],
    code: services.secrets.codeFrom(invite.codeSeed),
    note: `The code works once, for ${LIFETIME.inviteDays} days.`,
  });
}

export const userJobs = [{ name: 'mail_invite', run: mailInvite }];
