import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, optionalText, primaryId } from '../columns.js';

export const companies = pgTable('companies', {
  id: primaryId(),
  name: text().notNull(),
  timeZone: text().notNull(),
  logoPath: text(),
  brandColor: text().notNull().default('#0B6672'),
  reportFooter: optionalText(),
  calendarId: text(),
  lastReportNumber: integer().notNull().default(0),
  createdAt: instant().notNull().defaultNow(),
});

export const companyId = () =>
  uuid()
    .notNull()
    .references(() => companies.id, { onDelete: 'cascade' });
