import { and, eq, inArray, sql } from 'drizzle-orm';
import { visibleSites, visibleSystems } from '../../access/conditions.js';
import { pageBy, toPage } from '../../db/paging.js';
import { customers, sites } from '../../db/schema/sites.js';
import { systems } from '../../db/schema/systems.js';
import { holdsWords } from '../../db/search.js';
import { customerFields } from './customers.js';

/** The columns of a site that anyone who can see it may read. */
export const siteFields = {
  id: sites.id,
  customerId: sites.customerId,
  label: sites.label,
  address: sites.address,
  city: sites.city,
  lat: sites.lat,
  lng: sites.lng,
  archived: sites.archived,
};

export async function listSites(db, member, { search, archived, cursor }) {
  const page = pageBy(sites.searchText, cursor);
  const systemTypes = db
    .select({ type: sql`${systems.type}::text` })
    .from(systems)
    .where(and(eq(systems.siteId, sites.id), visibleSystems(member)))
    .orderBy(systems.type);

  // The index alone finds the page. Only its rows are then read and joined.
  const onPage = db
    .select({ id: sites.id })
    .from(sites)
    .where(
      and(
        visibleSites(member),
        eq(sites.archived, archived),
        holdsWords(sites.searchText, search),
        page.after,
      ),
    )
    .orderBy(...page.order)
    .limit(page.limit);

  const rows = await db
    .select({
      ...siteFields,
      searchText: sites.searchText,
      customer: customerFields,
      systemTypes: sql`array${systemTypes}`,
    })
    .from(sites)
    .innerJoin(customers, eq(customers.id, sites.customerId))
    .where(inArray(sites.id, onPage))
    .orderBy(...page.order);

  return toPage(rows, row => row.searchText, {
    present: ({ searchText, ...site }) => ({
      ...site,
      systemCount: site.systemTypes.length,
    }),
  });
}
