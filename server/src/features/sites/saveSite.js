import { randomUUID } from 'node:crypto';
import { siteSchema } from '@zonebook/domain/sites';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { requireSite } from '../../access/records.js';
import { members } from '../../db/schema/members.js';
import { sites } from '../../db/schema/sites.js';
import { parse } from '../../http/parse.js';
import {
  forgetCustomerWithoutSites,
  requireCustomer,
  saveCustomer,
  siteSearchText,
} from './customers.js';
import { getSite } from './getSite.js';

async function toSiteRow(
  tx,
  member,
  { customerId, customer: details, ...site },
) {
  const customer = await saveCustomer(tx, member, customerId, details);

  return {
    ...site,
    companyId: member.companyId,
    customerId: customer.id,
    searchText: siteSearchText(site, customer),
  };
}

/** A manager limited to some sites gains the ones they create. */
async function widenScope(tx, member, siteId) {
  const [widened] = await tx
    .update(members)
    .set({ siteScope: sql`array_append(${members.siteScope}, ${siteId})` })
    .where(and(eq(members.id, member.id), isNotNull(members.siteScope)))
    .returning({ siteScope: members.siteScope });

  return { ...member, ...widened };
}

/** Sent again with the same `id`, it gives the first site and makes no second. */
export async function createSite(db, member, { id = randomUUID(), ...site }) {
  const creator = await db.transaction(async tx => {
    const row = await toSiteRow(tx, member, site);
    const [created] = await tx
      .insert(sites)
      .values({ ...row, id })
      .onConflictDoNothing()
      .returning();
    if (created) return widenScope(tx, member, id);

    await forgetCustomerWithoutSites(tx, row.customerId);
    return member;
  });

  return getSite(db, creator, id);
}

/** Rules such as notifyBy span fields, so changes are checked as part of the whole site. */
async function applyChanges(tx, member, site, changes) {
  const { customerId } = parse(siteSchema.pick(['customerId']), {
    ...site,
    ...changes,
  });
  const current = customerId
    ? await requireCustomer(tx, member, customerId)
    : {};
  const customer = changes.customer && { ...current, ...changes.customer };

  return parse(siteSchema, { ...site, ...changes, id: site.id, customer });
}

export async function updateSite(db, member, id, changes = {}) {
  await db.transaction(async tx => {
    const before = await requireSite(tx, member, id, { lock: true });
    const after = await applyChanges(tx, member, before, changes);

    await tx
      .update(sites)
      .set(await toSiteRow(tx, member, after))
      .where(eq(sites.id, id));
    await forgetCustomerWithoutSites(tx, before.customerId);
  });

  return getSite(db, member, id);
}
