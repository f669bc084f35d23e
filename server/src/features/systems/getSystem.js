import { and, eq, isNotNull, max, sql } from 'drizzle-orm';
import { systemNotesFor, visibleSystems } from '../../access/conditions.js';
import { requireSystem } from '../../access/records.js';
import {
  attachments,
  isCurrentAttachment,
} from '../../db/schema/attachments.js';
import { reports } from '../../db/schema/reports.js';
import { sites } from '../../db/schema/sites.js';
import { systems, zones } from '../../db/schema/systems.js';
import { notFound } from '../../http/errors.js';

export const systemCounts = db => ({
  zoneCount: db.$count(zones, eq(zones.systemId, systems.id)),
  fileCount: db.$count(
    attachments,
    and(eq(attachments.systemId, systems.id), isCurrentAttachment),
  ),
});

export function loadSystems(db, member, condition) {
  const lastVisit = db
    .select({ at: max(reports.submittedAt) })
    .from(reports)
    .where(and(eq(reports.systemId, systems.id), isNotNull(reports.number)));

  const lastZone = db
    .select({ number: max(zones.number) })
    .from(zones)
    .where(eq(zones.systemId, systems.id));

  return db
    .select({
      id: systems.id,
      siteId: systems.siteId,
      type: systems.type,
      brand: systems.brand,
      model: systems.model,
      serial: systems.serial,
      installedOn: systems.installedOn,
      notes: systemNotesFor(member),
      lastVisitAt: sql`${lastVisit}`.mapWith(reports.submittedAt),
      lastZoneNumber: sql`coalesce(${lastZone}, 0)`,
      ...systemCounts(db),
      site: { id: sites.id, label: sites.label, archived: sites.archived },
    })
    .from(systems)
    .innerJoin(sites, eq(sites.id, systems.siteId))
    .where(and(visibleSystems(member), condition))
    .orderBy(systems.createdAt, systems.id);
}

export async function getSystem(db, member, id) {
  await requireSystem(db, member, id);

  const [system] = await loadSystems(db, member, eq(systems.id, id));
  if (!system) throw notFound();
  return system;
}
