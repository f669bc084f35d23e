import { and, isNotNull, isNull } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  companyRowKey,
  instant,
  optionalText,
  primaryId,
  sameCompanyKey,
} from '../columns.js';
import { companyId } from './companies.js';
import { interventions } from './interventions.js';
import { members } from './members.js';
import { systems } from './systems.js';

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    companyId: companyId(),
    interventionId: uuid().notNull(),
    systemId: uuid().notNull(),
    technicianId: uuid().notNull(),
    workDone: optionalText(),
    checklist: jsonb().notNull().default([]),
    parts: jsonb().notNull().default([]),
    minutesSpent: integer(),
    photoIds: uuid().array().notNull().default([]),
    omittedPhotoCount: integer().notNull().default(0),
    signerName: optionalText(),
    signatureKey: text().unique(),
    editedAt: instant().notNull(),
    submittedAt: instant(),
    // Only the report that completed its intervention has a number.
    number: integer(),
    dismissedAt: instant(),
    pdfKey: text().unique(),
    linkIssuedAt: instant(),
  },
  table => [
    companyRowKey(table),
    sameCompanyKey(
      'reports_intervention',
      table,
      table.interventionId,
      interventions,
    ),
    sameCompanyKey('reports_system', table, table.systemId, systems),
    sameCompanyKey('reports_technician', table, table.technicianId, members),
    unique('reports_one_per_technician').on(
      table.interventionId,
      table.technicianId,
    ),
    unique('reports_number_unique').on(table.companyId, table.number),
    uniqueIndex('reports_one_numbered')
      .on(table.interventionId)
      .where(isNotNull(table.number)),
    index('reports_held')
      .on(table.companyId)
      .where(and(isNotNull(table.submittedAt), isNull(table.number))),
    index('reports_by_technician').on(table.technicianId, table.submittedAt),
    index('reports_by_photo').using('gin', table.photoIds),
    index('reports_by_system')
      .on(table.systemId, table.submittedAt, table.id)
      .where(isNotNull(table.number)),
  ],
);

/** Signed for a job that was cancelled or reassigned meanwhile, and not accepted since. */
export const isHeldReport = and(
  isNotNull(reports.submittedAt),
  isNull(reports.number),
);
