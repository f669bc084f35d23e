import { SYSTEM_TYPES } from '@zonebook/domain/systems';
import {
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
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

export const systemType = pgEnum('system_type', SYSTEM_TYPES);

export const systems = pgTable(
  'systems',
  {
    id: primaryId(),
    companyId: companyId(),
    siteId: uuid().notNull(),
    type: systemType().notNull(),
    brand: optionalText(),
    model: optionalText(),
    serial: optionalText(),
    installedOn: date(),
    notes: optionalText(),
    createdAt: instant().notNull().defaultNow(),
  },
  table => [
    companyRowKey(table),
    sameCompanyKey('systems_site', table, table.siteId, sites).onDelete(
      'cascade',
    ),
    index('systems_by_site').on(table.siteId),
  ],
);

export const zones = pgTable(
  'zones',
  {
    id: primaryId(),
    companyId: companyId(),
    systemId: uuid().notNull(),
    number: integer().notNull(),
    name: text().notNull(),
    detector: optionalText(),
    // The folded number, name and detector.
    searchText: text().notNull(),
  },
  table => [
    sameCompanyKey('zones_system', table, table.systemId, systems).onDelete(
      'cascade',
    ),
    unique('zones_number_unique').on(table.systemId, table.number),
  ],
);

/** Edits that one member made to a technical file in a row. */
export const editRuns = pgTable(
  'edit_runs',
  {
    id: primaryId(),
    companyId: companyId(),
    systemId: uuid().notNull(),
    memberId: uuid().notNull(),
    editCount: integer().notNull(),
    lastEditAt: instant().notNull(),
  },
  table => [
    companyRowKey(table),
    sameCompanyKey('edit_runs_system', table, table.systemId, systems).onDelete(
      'cascade',
    ),
    sameCompanyKey('edit_runs_member', table, table.memberId, members),
    index('edit_runs_in_order').on(table.systemId, table.lastEditAt, table.id),
  ],
);

export const edits = pgTable(
  'edits',
  {
    id: primaryId(),
    companyId: companyId(),
    runId: uuid().notNull(),
    position: integer().notNull(),
    subject: text().notNull(),
    action: text().notNull(),
    name: text().notNull(),
    changes: jsonb().notNull(),
  },
  table => [
    sameCompanyKey('edits_run', table, table.runId, editRuns).onDelete(
      'cascade',
    ),
    unique('edits_in_order').on(table.runId, table.position),
  ],
);
