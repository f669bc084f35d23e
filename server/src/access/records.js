import { isId } from '@zonebook/domain/fields';
import { and, eq, sql } from 'drizzle-orm';
import { attachments } from '../db/schema/attachments.js';
import { interventions } from '../db/schema/interventions.js';
import { reports } from '../db/schema/reports.js';
import { sites } from '../db/schema/sites.js';
import { systems } from '../db/schema/systems.js';
import { forbidden, notFound } from '../http/errors.js';
import {
  inCompany,
  visibleAttachments,
  visibleInterventions,
  visibleReports,
  visibleSites,
  visibleSystems,
} from './conditions.js';

/**
 * Reads one whole row for the server's own use, notes included.
 * Another company's row is a 404; one that `allowed` leaves out is a 403.
 * With `lock`, other writers wait until the transaction ends.
 */
export async function requireRecord(
  db,
  member,
  { table, id, allowed = sql`true`, refusal, lock = false },
) {
  if (!isId(id)) throw notFound();

  const query = db
    .select({ record: table, isAllowed: sql`${allowed}` })
    .from(table)
    .where(and(inCompany(member, table), eq(table.id, id)));
  const [row] = await (lock ? query.for('no key update') : query);

  if (!row) throw notFound();
  if (!row.isAllowed) throw forbidden(refusal);
  return row.record;
}

export const requireSite = (db, member, id, options) =>
  requireRecord(db, member, {
    table: sites,
    id,
    allowed: visibleSites(member),
    ...options,
  });

export const requireSystem = (db, member, id, options) =>
  requireRecord(db, member, {
    table: systems,
    id,
    allowed: visibleSystems(member),
    ...options,
  });

export const requireIntervention = (db, member, id, options) =>
  requireRecord(db, member, {
    table: interventions,
    id,
    allowed: visibleInterventions(member),
    ...options,
  });

export const requireAttachment = (db, member, id) =>
  requireRecord(db, member, {
    table: attachments,
    id,
    allowed: visibleAttachments(member),
  });

export const requireReport = (db, member, id, options) =>
  requireRecord(db, member, {
    table: reports,
    id,
    allowed: visibleReports(member),
    ...options,
  });
