import { NOTIFY_BY } from '@zonebook/domain/sites';
import {
  boolean,
  doublePrecision,
  index,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  companyRowKey,
  optionalText,
  primaryId,
  sameCompanyKey,
} from '../columns.js';
import { companyId } from './companies.js';

export const notifyBy = pgEnum('notify_by', NOTIFY_BY);

export const customers = pgTable(
  'customers',
  {
    id: primaryId(),
    companyId: companyId(),
    name: text().notNull(),
    email: text(),
    mobile: text(),
    notifyBy: notifyBy().notNull(),
    // The folded name, which lists search and sort by.
    searchText: text().notNull(),
  },
  table => [
    companyRowKey(table),
    index('customers_in_order').on(table.companyId, table.searchText, table.id),
    index('customers_search').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

export const sites = pgTable(
  'sites',
  {
    id: primaryId(),
    companyId: companyId(),
    customerId: uuid().notNull(),
    label: text().notNull(),
    address: text().notNull(),
    city: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accessNotes: optionalText(),
    archived: boolean().notNull().default(false),
    // The folded label, customer and city, which lists search and sort by.
    searchText: text().notNull(),
  },
  table => [
    companyRowKey(table),
    sameCompanyKey('sites_customer', table, table.customerId, customers),
    index('sites_by_customer').on(table.customerId),
    index('sites_in_order').on(
      table.companyId,
      table.archived,
      table.searchText,
      table.id,
    ),
    index('sites_search').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);
