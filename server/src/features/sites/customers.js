import { foldForSearch } from '@zonebook/domain/search';
import { and, eq, not, notExists } from 'drizzle-orm';
import { visibleCustomers, visibleSites } from '../../access/conditions.js';
import { requireRecord } from '../../access/records.js';
import { pageBy, toPage } from '../../db/paging.js';
import { holdsWords } from '../../db/search.js';
import { customers, sites } from '../../db/schema/sites.js';
import { forbidden } from '../../http/errors.js';
import { holdsAll } from '../../http/repeats.js';

export const customerFields = {
  id: customers.id,
  name: customers.name,
  email: customers.email,
  mobile: customers.mobile,
  notifyBy: customers.notifyBy,
};

export const siteSearchText = (site, customer) =>
  foldForSearch(`${site.label} ${customer.name} ${site.city}`);

export const requireCustomer = (db, member, id) =>
  requireRecord(db, member, {
    table: customers,
    id,
    allowed: visibleCustomers(member),
  });

export async function listCustomers(db, member, { search, cursor }) {
  const page = pageBy(customers.searchText, cursor);
  const rows = await db
    .select({
      id: customers.id,
      searchText: customers.searchText,
      customer: customerFields,
    })
    .from(customers)
    .where(
      and(
        visibleCustomers(member),
        holdsWords(customers.searchText, search),
        page.after,
      ),
    )
    .orderBy(...page.order)
    .limit(page.limit);

  return toPage(rows, row => row.searchText, { present: row => row.customer });
}

async function createCustomer(tx, member, details) {
  const [customer] = await tx
    .insert(customers)
    .values({
      ...details,
      companyId: member.companyId,
      searchText: foldForSearch(details.name),
    })
    .returning();

  return customer;
}

async function updateCustomer(tx, before, details) {
  const [customer] = await tx
    .update(customers)
    .set({ ...details, searchText: foldForSearch(details.name) })
    .where(eq(customers.id, before.id))
    .returning();
  if (customer.name === before.name) return customer;

  const theirSites = await tx
    .select()
    .from(sites)
    .where(eq(sites.customerId, customer.id));
  for (const site of theirSites) {
    await tx
      .update(sites)
      .set({ searchText: siteSearchText(site, customer) })
      .where(eq(sites.id, site.id));
  }
  return customer;
}

/** Reports go to the customer's address, so changing it reaches every site of theirs. */
async function requireAllTheirSites(tx, member, customerId) {
  const isHidden = and(
    eq(sites.customerId, customerId),
    not(visibleSites(member)),
  );

  if (await tx.$count(sites, isHidden))
    throw forbidden(
      'This customer also has sites that you have no access to. Ask an administrator to change their details.',
    );
}

/** Gives a site's customer: a new one, a chosen one, or a chosen one with new details. */
export async function saveCustomer(tx, member, customerId, details) {
  if (!customerId) return createCustomer(tx, member, details);

  const customer = await requireCustomer(tx, member, customerId);
  if (!details || holdsAll(customer, details)) return customer;

  await requireAllTheirSites(tx, member, customerId);
  return updateCustomer(tx, customer, details);
}

/** Customers are reached through their sites, so one with none left is forgotten. */
export async function forgetCustomerWithoutSites(tx, customerId) {
  const theirSites = tx
    .select()
    .from(sites)
    .where(eq(sites.customerId, customerId));

  await tx
    .delete(customers)
    .where(and(eq(customers.id, customerId), notExists(theirSites)));
}
