import { doublePrecision, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';
import { companyId } from './companies.js';
import { ownedByMember } from './members.js';

/** One row a technician: no trail is kept. */
export const positions = pgTable(
  'positions',
  {
    memberId: uuid().primaryKey(),
    companyId: companyId(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    accuracyM: doublePrecision().notNull(),
    at: instant().notNull(),
  },
  table => [ownedByMember('positions_member', table)],
);
