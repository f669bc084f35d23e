import { and, eq } from 'drizzle-orm';
import {
  invoiceRefFor,
  visibleInterventions,
} from '../../access/conditions.js';
import { interventions } from '../../db/schema/interventions.js';
import { members } from '../../db/schema/members.js';
import { customers, sites } from '../../db/schema/sites.js';
import { systems } from '../../db/schema/systems.js';
import { customerFields } from '../sites/customers.js';
import { siteFields } from '../sites/listSites.js';

export const systemSummaryFields = {
  id: systems.id,
  type: systems.type,
  brand: systems.brand,
  model: systems.model,
};

/** Selects the interventions that a member may see, as lists show them: without notes. */
export const selectInterventions = (db, member, condition, extraFields = {}) =>
  db
    .select({
      id: interventions.id,
      siteId: interventions.siteId,
      systemId: interventions.systemId,
      technicianId: interventions.technicianId,
      type: interventions.type,
      start: interventions.start,
      durationMin: interventions.durationMin,
      status: interventions.status,
      startedAt: interventions.startedAt,
      invoiceRef: invoiceRefFor(member),
      calendarEventId: interventions.calendarEventId,
      calendarState: interventions.calendarState,
      site: siteFields,
      customer: customerFields,
      system: systemSummaryFields,
      technician: { id: members.id, name: members.name },
      ...extraFields,
    })
    .from(interventions)
    .innerJoin(sites, eq(sites.id, interventions.siteId))
    .innerJoin(customers, eq(customers.id, sites.customerId))
    .innerJoin(systems, eq(systems.id, interventions.systemId))
    .innerJoin(members, eq(members.id, interventions.technicianId))
    .where(and(visibleInterventions(member), condition));
