import { INTERVENTION_TYPES } from '@zonebook/domain/interventions';
import { STATUSES } from '@zonebook/domain/statuses';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgEnum,
  pgTable,
  text,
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
import { members } from './members.js';
import { sites } from './sites.js';
import { systems } from './systems.js';

export const interventionType = pgEnum('intervention_type', INTERVENTION_TYPES);
export const interventionStatus = pgEnum('intervention_status', STATUSES);
export const calendarState = pgEnum('calendar_state', [
  'pending',
  'synced',
  'not_synced',
]);

export const interventions = pgTable(
  'interventions',
  {
    id: primaryId(),
    companyId: companyId(),
    siteId: uuid().notNull(),
    systemId: uuid().notNull(),
    technicianId: uuid().notNull(),
    // They may have worked offline, so their photos and report are still taken.
    formerTechnicianIds: uuid().array().notNull().default([]),
    type: interventionType().notNull(),
    start: instant().notNull(),
    // The earliest start it had before a move, which an offline phone may still show.
    formerStart: instant(),
    durationMin: integer().notNull(),
    status: interventionStatus().notNull().default('planned'),
    notes: optionalText(),
    startedAt: instant(),
    invoiceRef: text(),
    calendarEventId: text(),
    // Null while the company has no calendar connected.
    calendarState: calendarState(),
    createdAt: instant().notNull().defaultNow(),
  },
  table => [
    companyRowKey(table),
    sameCompanyKey('interventions_site', table, table.siteId, sites),
    sameCompanyKey('interventions_system', table, table.systemId, systems),
    sameCompanyKey(
      'interventions_technician',
      table,
      table.technicianId,
      members,
    ),
    index('interventions_by_start').on(table.companyId, table.start, table.id),
    index('interventions_by_status').on(
      table.companyId,
      table.status,
      table.start,
      table.id,
    ),
    index('interventions_by_technician').on(
      table.technicianId,
      table.start,
      table.id,
    ),
    index('interventions_by_technician_status').on(
      table.technicianId,
      table.status,
    ),
    index('interventions_not_synced')
      .on(table.companyId)
      .where(sql`${table.calendarState} = 'not_synced'`),
    index('interventions_by_site').on(table.siteId, table.start),
    index('interventions_by_system').on(
      table.systemId,
      table.technicianId,
      table.status,
    ),
  ],
);
