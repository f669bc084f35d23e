import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';
import { companyId } from './companies.js';
import { ownedByMember } from './members.js';

export const calendarGrants = pgTable('calendar_grants', {
  companyId: companyId().primaryKey(),
  encryptedRefreshToken: text().notNull(),
  revokedAt: instant(),
});

/** A consent that an administrator has begun and not finished. */
export const calendarConsents = pgTable(
  'calendar_consents',
  {
    memberId: uuid().primaryKey(),
    companyId: companyId(),
    state: text().notNull(),
    codeVerifier: text().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [ownedByMember('calendar_consents_member', table)],
);
