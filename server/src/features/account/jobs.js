import { LIFETIME } from '@zonebook/domain/limits';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq } from 'drizzle-orm';
import { mailCard } from '../../branding/mail.js';
import { passwordResets } from '../../db/schema/codes.js';
import { members } from '../../db/schema/members.js';
import { addJob } from '../../jobs/addJob.js';

export const mailResetCodeLater = (db, request) =>
  addJob(db, 'mail_reset_code', request, { key: `reset:${request.email}` });

async function mailResetCode(services, { email, codeSeed }) {
  const { db, clock, secrets } = services;
  const [member] = await db
    .select()
    .from(members)
    .where(and(eq(members.email, email), eq(members.active, true)));
  if (!member) return;

  const reset = {
    codeSeed,
    expiresAt: addMinutes(clock.now(), LIFETIME.resetCodeMinutes),
  };
  await db
    .insert(passwordResets)
    .values({ ...reset, memberId: member.id, companyId: member.companyId })
    .onConflictDoUpdate({ target: passwordResets.memberId, set: reset });

  await mailCard(services, {
    to: email,
    subject: 'Your code to reset your Zonebook password',
    title: 'Reset your password',
    lead: 'Enter this code in the Zonebook app to choose a new password.',
    code: secrets.codeFrom(codeSeed),
    note: `It works once, for ${LIFETIME.resetCodeMinutes} minutes. If you didn’t ask for it, your password stays as it is.`,
  });
}

export const accountJobs = [{ name: 'mail_reset_code', run: mailResetCode }];
