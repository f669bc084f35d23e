import { hash, randomBytes } from 'node:crypto';
import { and, eq, ne } from 'drizzle-orm';
import { companies } from '../../db/schema/companies.js';
import { members, sessions } from '../../db/schema/members.js';
import { getProfile, memberFields } from './profile.js';

const TOKEN_BYTES = 32;

const hashToken = token => hash('sha256', token);

/** Gives the reply of every way to sign in: `{ token, member, company }`. */
export async function openSession(db, member) {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');

  await db.insert(sessions).values({
    tokenHash: hashToken(token),
    companyId: member.companyId,
    memberId: member.id,
  });

  return { token, ...(await getProfile(db, member.id)) };
}

export async function findSessionMember(db, token) {
  const [member] = await db
    .select({
      ...memberFields,
      timeZone: companies.timeZone,
      tokenHash: sessions.tokenHash,
    })
    .from(sessions)
    .innerJoin(members, eq(members.id, sessions.memberId))
    .innerJoin(companies, eq(companies.id, members.companyId))
    .where(
      and(eq(sessions.tokenHash, hashToken(token)), eq(members.active, true)),
    );

  return member;
}

export async function endSession(db, tokenHash) {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function endSessionsOf(db, memberId, { except } = {}) {
  await db
    .delete(sessions)
    .where(
      and(
        eq(sessions.memberId, memberId),
        except && ne(sessions.tokenHash, except),
      ),
    );
}
