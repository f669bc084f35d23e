import { eq } from 'drizzle-orm';
import { companies } from '../../db/schema/companies.js';
import { interventions } from '../../db/schema/interventions.js';
import { members } from '../../db/schema/members.js';
import { customers, sites } from '../../db/schema/sites.js';
import { systems } from '../../db/schema/systems.js';
import { companyFields } from '../auth/profile.js';
import { customerFields } from '../sites/customers.js';
import { siteFields } from '../sites/listSites.js';
import { systemSummaryFields } from './summaries.js';

/** All that a notice, an event or a PDF may say of a visit. No note is among it. */
export async function loadVisitFacts(db, interventionId) {
  const [visit] = await db
    .select({
      id: interventions.id,
      type: interventions.type,
      status: interventions.status,
      start: interventions.start,
      durationMin: interventions.durationMin,
      startedAt: interventions.startedAt,
      company: companyFields,
      customer: customerFields,
      site: siteFields,
      system: { ...systemSummaryFields, serial: systems.serial },
      technicianName: members.name,
    })
    .from(interventions)
    .innerJoin(companies, eq(companies.id, interventions.companyId))
    .innerJoin(sites, eq(sites.id, interventions.siteId))
    .innerJoin(customers, eq(customers.id, sites.customerId))
    .innerJoin(systems, eq(systems.id, interventions.systemId))
    .innerJoin(members, eq(members.id, interventions.technicianId))
    .where(eq(interventions.id, interventionId));

  return visit;
}
