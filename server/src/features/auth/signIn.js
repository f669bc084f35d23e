import { hash as hashPassword, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { members } from '../../db/schema/members.js';
import { ApiError } from '../../http/errors.js';
import { openSession } from './sessions.js';

const NO_MATCH = 'That e-mail and password don’t match.';
const DEACTIVATED = 'This account is deactivated. Ask your administrator.';

async function isPasswordOf(member, password) {
  if (member) return verify(member.passwordHash, password);

  // Takes as long as a real check, so timing does not reveal who has an account.
  await hashPassword(password);
  return false;
}

export async function signIn({ db, attempts }, { email, password }, address) {
  await attempts.spend('passwordPerAddress', address);
  await attempts.spend('passwordPerAccount', email);

  const [member] = await db
    .select()
    .from(members)
    .where(eq(members.email, email));
  if (!(await isPasswordOf(member, password))) {
    throw new ApiError(401, 'wrong_credentials', NO_MATCH, {
      password: NO_MATCH,
    });
  }

  await attempts.refund('passwordPerAddress', address);
  await attempts.reset('passwordPerAccount', email);

  if (!member.active) throw new ApiError(401, 'deactivated', DEACTIVATED);
  return openSession(db, member);
}
