import { randomUUID } from 'node:crypto';
import { hash as hashPassword, verify } from '@node-rs/argon2';
import { and, eq, gt } from 'drizzle-orm';
import { passwordResets } from '../../db/schema/codes.js';
import { members } from '../../db/schema/members.js';
import { invalid, signedOut } from '../../http/errors.js';
import { isSameSecret } from '../../services/secrets.js';
import { endSessionsOf, openSession } from '../auth/sessions.js';
import { mailResetCodeLater } from './jobs.js';

/** Refuses with a 422 on `field`, since a 401 would sign the member out. */
export async function requirePassword(
  { db, attempts },
  member,
  field,
  password,
) {
  await attempts.spend('passwordPerAccount', member.email);

  const [account] = await db
    .select()
    .from(members)
    .where(eq(members.id, member.id));
  if (!account?.passwordHash) throw signedOut();
  if (!(await verify(account.passwordHash, password)))
    throw invalid({ [field]: 'That is not your password.' });

  await attempts.reset('passwordPerAccount', member.email);
}

async function setPassword(tx, member, password) {
  await tx
    .update(members)
    .set({ passwordHash: await hashPassword(password) })
    .where(eq(members.id, member.id));
  await tx.delete(passwordResets).where(eq(passwordResets.memberId, member.id));
  await endSessionsOf(tx, member.id, { except: member.tokenHash });
}

export async function changePassword(
  services,
  member,
  { currentPassword, newPassword },
) {
  await requirePassword(services, member, 'currentPassword', currentPassword);
  await services.db.transaction(tx => setPassword(tx, member, newPassword));
}

/** Only the job looks the address up, so neither reply nor timing tells who has an account. */
export async function askForResetCode({ db, attempts }, email, address) {
  await attempts.spend('resetMailsPerAddress', address);
  await attempts.spend('resetMailsPerEmail', email);
  await mailResetCodeLater(db, { email, codeSeed: randomUUID() });
}

export async function resetPassword(
  { db, clock, secrets, attempts },
  { email, code, password },
) {
  await attempts.spend('codeGuessesPerEmail', email);

  const session = await db.transaction(async tx => {
    const [reset] = await tx
      .select({ codeSeed: passwordResets.codeSeed, member: members })
      .from(passwordResets)
      .innerJoin(members, eq(members.id, passwordResets.memberId))
      .where(
        and(
          eq(members.email, email),
          eq(members.active, true),
          gt(passwordResets.expiresAt, clock.now()),
        ),
      )
      .for('no key update');
    if (!reset || !isSameSecret(code, secrets.codeFrom(reset.codeSeed))) {
      throw invalid({
        code: 'That code is wrong or has expired. Check it, or ask for a new one.',
      });
    }

    await setPassword(tx, reset.member, password);
    return openSession(tx, reset.member);
  });

  await attempts.reset('passwordPerAccount', email);
  return session;
}
