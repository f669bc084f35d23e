import { randomUUID } from 'node:crypto';
import { systemName } from '@zonebook/domain/systems';
import { eq } from 'drizzle-orm';
import { requireSite, requireSystem } from '../../access/records.js';
import { systems } from '../../db/schema/systems.js';
import { conflict } from '../../http/errors.js';
import { asRepeat } from '../../http/repeats.js';
import { changesBetween, recordEdit } from '../history/recordEdit.js';
import { getSystem } from './getSystem.js';

/** Sent again with the same `id`, it gives the first system and makes no second. */
export async function createSystem(
  { db, clock },
  member,
  siteId,
  { id = randomUUID(), ...fields },
) {
  await db.transaction(async tx => {
    const site = await requireSite(tx, member, siteId, { lock: true });
    if (site.archived)
      throw conflict(
        'site_archived',
        'This site is archived. Restore it to add a system.',
      );

    const [system] = await tx
      .insert(systems)
      .values({ ...fields, id, siteId, companyId: member.companyId })
      .onConflictDoNothing()
      .returning();
    if (!system)
      return asRepeat(await requireSystem(tx, member, id), {
        ...fields,
        siteId,
      });

    await recordEdit(tx, member, {
      systemId: id,
      at: clock.now(),
      subject: 'system',
      action: 'added',
      name: systemName(system),
    });
  });

  return getSystem(db, member, id);
}

export async function updateSystem({ db, clock }, member, id, fields) {
  await db.transaction(async tx => {
    const before = await requireSystem(tx, member, id, { lock: true });
    const changes = changesBetween(before, fields);
    if (changes.length === 0) return;

    await tx.update(systems).set(fields).where(eq(systems.id, id));
    await recordEdit(tx, member, {
      systemId: id,
      at: clock.now(),
      subject: 'system',
      action: 'changed',
      name: systemName({ ...before, ...fields }),
      changes,
    });
  });

  return getSystem(db, member, id);
}
