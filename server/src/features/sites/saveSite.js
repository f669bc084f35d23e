import { randomUUID } from 'node:crypto';
import { customerSchema, siteSchema } from '@zonebook/domain/sites';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { requireSite } from '../../access/records.js';
import { members } from '../../db/schema/members.js';
import { sites } from '../../db/schema/sites.js';
import { parse } from '../../http/parse.js';
import { asRepeat } from '../../http/repeats.js';
import { getProfile } from '../auth/profile.js';
import { lockCompany } from '../company/company.js';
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
  await tx
    .update(members)
    .set({ siteScope: sql`array_append(${members.siteScope}, ${siteId})` })
    .where(and(eq(members.id, member.id), isNotNull(members.siteScope)));
}

const withLatestScope = async (db, member) =>
  (await getProfile(db, member.id)).member;

async function requireSameSite(
  tx,
  member,
  id,
  { customerId, customer = {}, ...fields },
) {
  const saved = await requireSite(tx, member, id);

  asRepeat(saved, { ...fields, customerId: customerId ?? saved.customerId });
  asRepeat(await requireCustomer(tx, member, saved.customerId), customer);
}

/** Sent again with the same `id`, it gives the first site and makes no second. */
export async function createSite(db, member, { id = randomUUID(), ...site }) {
  await db.transaction(async tx => {
    await lockCompany(tx, member);
    if (await tx.$count(sites, eq(sites.id, id)))
      return requireSameSite(tx, await withLatestScope(tx, member), id, site);

    await tx
      .insert(sites)
      .values({ ...(await toSiteRow(tx, member, site)), id });
    await widenScope(tx, member, id);
  });

  return getSite(db, await withLatestScope(db, member), id);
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
  const hasDetails =
    changes.customer && customerSchema.isType(changes.customer);
  const customer = hasDetails
    ? { ...current, ...changes.customer }
    : changes.customer;

  return parse(siteSchema, { ...site, ...changes, id: site.id, customer });
}

export async function updateSite(db, member, id, changes = {}) {
  await db.transaction(async tx => {
    // A customer's new name is written to all their sites, which others may be editing.
    await lockCompany(tx, member);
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
