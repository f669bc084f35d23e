import { and, arrayContains, eq, sql } from 'drizzle-orm';
import { inCompany } from '../../access/conditions.js';
import { requireSite } from '../../access/records.js';
import { attachments } from '../../db/schema/attachments.js';
import { interventions } from '../../db/schema/interventions.js';
import { members } from '../../db/schema/members.js';
import { sites } from '../../db/schema/sites.js';
import { systems } from '../../db/schema/systems.js';
import { lockCompany } from '../company/company.js';
import { removeFilesLater } from '../files/jobs.js';
import { forgetCustomerWithoutSites } from './customers.js';

async function deleteSite(tx, member, site) {
  // Waits for uploads that are being saved, so that their files are listed too.
  await tx
    .select({ id: systems.id })
    .from(systems)
    .where(eq(systems.siteId, site.id))
    .for('update');

  const files = await tx
    .select({ key: attachments.storageKey })
    .from(attachments)
    .innerJoin(systems, eq(systems.id, attachments.systemId))
    .where(eq(systems.siteId, site.id));
  await removeFilesLater(
    tx,
    files.map(file => file.key),
  );

  await tx
    .update(members)
    .set({ siteScope: sql`array_remove(${members.siteScope}, ${site.id})` })
    .where(
      and(
        inCompany(member, members),
        arrayContains(members.siteScope, [site.id]),
      ),
    );

  await tx.delete(sites).where(eq(sites.id, site.id));
  await forgetCustomerWithoutSites(tx, site.customerId);
}

/** Deletes a site that never had an intervention, and archives any other. */
export function removeSite(db, member, id) {
  return db.transaction(async tx => {
    // Nobody may add the site to a member's scope, or choose its customer, meanwhile.
    await lockCompany(tx, member);
    const site = await requireSite(tx, member, id, { lock: true });

    if (await tx.$count(interventions, eq(interventions.siteId, id))) {
      await tx.update(sites).set({ archived: true }).where(eq(sites.id, id));
      return { id, archived: true, deleted: false };
    }

    await deleteSite(tx, member, site);
    return { id, archived: false, deleted: true };
  });
}
