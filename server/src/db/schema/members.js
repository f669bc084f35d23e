import { ROLES } from '@zonebook/domain/roles';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  companyRowKey,
  instant,
  primaryId,
  sameCompanyKey,
} from '../columns.js';
import { companyId } from './companies.js';

export const role = pgEnum('role', ROLES);

export const members = pgTable(
  'members',
  {
    id: primaryId(),
    companyId: companyId(),
    name: text().notNull(),
    // A deleted account keeps its row, for its reports, but not these three.
    email: text().unique(),
    phone: text(),
    passwordHash: text(),
    role: role().notNull(),
    active: boolean().notNull().default(true),
    // Null is every site; an empty list is none.
    siteScope: uuid().array(),
    locationSharing: boolean().notNull().default(false),
    locationDenied: boolean().notNull().default(false),
    onDutySince: instant(),
    createdAt: instant().notNull().defaultNow(),
    deletedAt: instant(),
  },
  table => [companyRowKey(table)],
);

export const ownedByMember = (name, table) =>
  sameCompanyKey(name, table, table.memberId, members).onDelete('cascade');

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    companyId: companyId(),
    memberId: uuid().notNull(),
    createdAt: instant().notNull().defaultNow(),
  },
  table => [
    ownedByMember('sessions_member', table),
    index('sessions_by_member').on(table.memberId),
  ],
);
