// A mailed code is worked out from `codeSeed` and the secret key, and never stored.
import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns.js';
import { companyId } from './companies.js';
import { ownedByMember, role } from './members.js';

export const invites = pgTable(
  'invites',
  {
    id: primaryId(),
    companyId: companyId(),
    email: text().notNull(),
    role: role().notNull(),
    codeSeed: uuid().notNull().unique(),
    expiresAt: instant().notNull(),
  },
  table => [unique('invites_one_per_company').on(table.email, table.companyId)],
);

export const passwordResets = pgTable(
  'password_resets',
  {
    memberId: uuid().primaryKey(),
    companyId: companyId(),
    codeSeed: uuid().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [ownedByMember('password_resets_member', table)],
);
