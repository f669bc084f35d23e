import { randomUUID } from 'node:crypto';
import { hash as hashPassword } from '@node-rs/argon2';
import { LIFETIME } from '@zonebook/domain/limits';
import { addDays } from 'date-fns/addDays';
import { eq, sql } from 'drizzle-orm';
import { requireRecord } from '../../access/records.js';
import { invites } from '../../db/schema/codes.js';
import { members } from '../../db/schema/members.js';
import { conflict, invalid } from '../../http/errors.js';
import { isSameSecret } from '../../services/secrets.js';
import { addMember } from '../auth/register.js';
import { openSession } from '../auth/sessions.js';
import { mailInviteLater } from './jobs.js';

const HAS_ACCOUNT = 'This e-mail already has a Zonebook account.';

export const inviteFields = {
  id: invites.id,
  email: invites.email,
  role: invites.role,
  expiresAt: invites.expiresAt,
  status: sql`'invited'`,
};

/** Inviting the same address again replaces the earlier invite and its code. */
export async function invite({ db, clock, attempts }, admin, { email, role }) {
  if (await db.$count(members, eq(members.email, email))) {
    throw conflict('email_in_use', HAS_ACCOUNT, { email: HAS_ACCOUNT });
  }
  await attempts.spend('messagesPerCompany', admin.companyId);

  const terms = {
    role,
    codeSeed: randomUUID(),
    expiresAt: addDays(clock.now(), LIFETIME.inviteDays),
  };
  return db.transaction(async tx => {
    const [sent] = await tx
      .insert(invites)
      .values({ ...terms, email, companyId: admin.companyId })
      .onConflictDoUpdate({
        target: [invites.email, invites.companyId],
        set: terms,
      })
      .returning(inviteFields);

    await mailInviteLater(tx, sent.id, admin.name);
    return sent;
  });
}

export async function resendInvite(services, admin, id) {
  return invite(
    services,
    admin,
    await requireRecord(services.db, admin, { table: invites, id }),
  );
}

export async function revokeInvite(db, admin, id) {
  await requireRecord(db, admin, { table: invites, id });
  await db.delete(invites).where(eq(invites.id, id));
}

export async function acceptInvite(
  { db, clock, secrets, attempts },
  { email, code, name, password },
) {
  await attempts.spend('codeGuessesPerEmail', email);

  return db.transaction(async tx => {
    const offered = await tx
      .delete(invites)
      .where(eq(invites.email, email))
      .returning();
    const taken = offered.find(({ codeSeed }) =>
      isSameSecret(code, secrets.codeFrom(codeSeed)),
    );

    if (!taken)
      throw invalid({
        code: 'That code and e-mail don’t match an invite. Check the latest one you got.',
      });
    if (taken.expiresAt < clock.now()) {
      throw invalid({
        code: 'This invite has expired. Ask your administrator to send it again.',
      });
    }

    const { companyId, role } = taken;
    const passwordHash = await hashPassword(password);
    return openSession(
      tx,
      await addMember(tx, { companyId, role, name, email, passwordHash }),
    );
  });
}
