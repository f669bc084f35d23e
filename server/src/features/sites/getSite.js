import { OPEN_STATUSES } from '@zonebook/domain/statuses';
import { and, eq, exists, inArray } from 'drizzle-orm';
import { accessNotesFor, visibleSites } from '../../access/conditions.js';
import { requireSite } from '../../access/records.js';
import { interventions } from '../../db/schema/interventions.js';
import { customers, sites } from '../../db/schema/sites.js';
import { systems } from '../../db/schema/systems.js';
import { notFound } from '../../http/errors.js';
import { selectInterventions } from '../interventions/summaries.js';
import { loadSystems } from '../systems/getSystem.js';
import { customerFields } from './customers.js';
import { siteFields } from './listSites.js';

/** Reads any number of sites, with their systems and open jobs, in three queries. */
export async function loadSites(db, member, siteIds) {
  const theirInterventions = db
    .select({ id: interventions.id })
    .from(interventions)
    .where(eq(interventions.siteId, sites.id));
  const isOpenThere = and(
    inArray(interventions.siteId, siteIds),
    inArray(interventions.status, OPEN_STATUSES),
  );

  const [found, theirSystems, openJobs] = await Promise.all([
    db
      .select({
        ...siteFields,
        accessNotes: accessNotesFor(member),
        customer: customerFields,
        hasInterventions: exists(theirInterventions),
      })
      .from(sites)
      .innerJoin(customers, eq(customers.id, sites.customerId))
      .where(and(visibleSites(member), inArray(sites.id, siteIds)))
      .orderBy(sites.searchText, sites.id),
    loadSystems(db, member, inArray(systems.siteId, siteIds)),
    selectInterventions(db, member, isOpenThere).orderBy(
      interventions.start,
      interventions.id,
    ),
  ]);

  return found.map(site => {
    const ownSystems = theirSystems.filter(system => system.siteId === site.id);

    return {
      ...site,
      systems: ownSystems,
      systemCount: ownSystems.length,
      upcoming: openJobs.filter(job => job.siteId === site.id),
    };
  });
}

export async function getSite(db, member, id) {
  await requireSite(db, member, id);

  const [site] = await loadSites(db, member, [id]);
  if (!site) throw notFound();
  return site;
}
