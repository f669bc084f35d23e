import { boolean, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns.js';
import { companyId } from './companies.js';
import { ownedByMember } from './members.js';

/** Who began each resumable upload, and which request may write to it now. */
export const uploads = pgTable(
  'uploads',
  {
    id: primaryId(),
    companyId: companyId(),
    memberId: uuid().notNull(),
    createdAt: instant().notNull().defaultNow(),
    lockHolder: uuid(),
    lockedUntil: instant(),
    lockWanted: boolean().notNull().default(false),
  },
  table => [ownedByMember('uploads_member', table)],
);
