import { hash as hashPassword } from '@node-rs/argon2';
import { companies } from '../../db/schema/companies.js';
import { members } from '../../db/schema/members.js';
import { conflict } from '../../http/errors.js';
import { openSession } from './sessions.js';

const EMAIL_IN_USE = 'This e-mail is already in use. Sign in instead.';

export async function addMember(tx, values) {
  const [member] = await tx
    .insert(members)
    .values(values)
    .onConflictDoNothing({ target: members.email })
    .returning();

  if (!member)
    throw conflict('email_in_use', EMAIL_IN_USE, { email: EMAIL_IN_USE });
  return member;
}

export async function registerCompany(
  db,
  { companyName, timeZone, name, email, password },
) {
  const passwordHash = await hashPassword(password);

  return db.transaction(async tx => {
    const [company] = await tx
      .insert(companies)
      .values({ name: companyName, timeZone })
      .returning();
    const admin = await addMember(tx, {
      companyId: company.id,
      role: 'admin',
      name: name || email.split('@')[0],
      email,
      passwordHash,
    });

    return openSession(tx, admin);
  });
}
