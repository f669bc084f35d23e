import { foreignKey, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const optionalText = () => text().notNull().default('');

/** What `sameCompanyKey` points at. */
export const companyRowKey = table => unique().on(table.companyId, table.id);

/** A foreign key that includes the company, so that no row can point into another. */
export const sameCompanyKey = (name, table, column, parent) =>
  foreignKey({
    name,
    columns: [table.companyId, column],
    foreignColumns: [parent.companyId, parent.id],
  });
