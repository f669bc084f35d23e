import { hash as hashPassword, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { members } from '../../db/schema/members.js';
import { ApiError } from '../../http/errors.js';
import { openSession } from './sessions.js';

const NO_MATCH = 'That e-mail and password don’t match.';
const DEACTIVATED = 'This account is deactivated. Ask your administrator.';

const noMatch = () =>
  new ApiError(401, 'wrong_credentials', NO_MATCH, { password: NO_MATCH });

async function isPasswordOf(member, password) {
  if (member) return verify(member.passwordHash, password);

  // Takes as long as a real check, so timing does not reveal who has an account.
  await hashPassword(password);
  return false;
}

/** A new password or a deactivation ends every session, so none may open behind it. */
function openSessionIfUnchanged(db, { id, passwordHash }) {
  return db.transaction(async tx => {
    const [member] = await tx
      .select()
      .from(members)
      .where(eq(members.id, id))
      .for('share');

    if (member?.passwordHash !== passwordHash) throw noMatch();
    if (!member.active) throw new ApiError(401, 'deactivated', DEACTIVATED);
    return openSession(tx, member);
  });
}

export async function signIn({ db, attempts }, { email, password }, address) {
  await attempts.spend('passwordPerAddress', address);
  await attempts.spend('passwordPerAccount', email);

  const [member] = await db
    .select()
    .from(members)
    .where(eq(members.email, email));
  if (!(await isPasswordOf(member, password))) throw noMatch();

  await attempts.refund('passwordPerAddress', address);
  await attempts.reset('passwordPerAccount', email);
  return openSessionIfUnchanged(db, member);
}
