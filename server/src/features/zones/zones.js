import { randomUUID } from 'node:crypto';
import { isId } from '@zonebook/domain/fields';
import { foldForSearch } from '@zonebook/domain/search';
import { zoneWords } from '@zonebook/domain/zones';
import { and, eq, ne } from 'drizzle-orm';
import { requireSystem } from '../../access/records.js';
import { pageBy, toPage } from '../../db/paging.js';
import { zones } from '../../db/schema/systems.js';
import { holdsWords } from '../../db/search.js';
import { conflict, notFound } from '../../http/errors.js';
import { asRepeat } from '../../http/repeats.js';
import { changesBetween, recordEdit } from '../history/recordEdit.js';

export const zoneFields = {
  id: zones.id,
  systemId: zones.systemId,
  number: zones.number,
  name: zones.name,
  detector: zones.detector,
};

const toRow = zone => ({ ...zone, searchText: foldForSearch(zoneWords(zone)) });

const editOf = (zone, action, at) => ({
  systemId: zone.systemId,
  subject: 'zone',
  name: `Zone ${zone.number}, ${zone.name}`,
  action,
  at,
});

async function findZone(tx, systemId, condition) {
  const [zone] = await tx
    .select(zoneFields)
    .from(zones)
    .where(and(eq(zones.systemId, systemId), condition));

  return zone;
}

async function lockZone(tx, member, { systemId, id }) {
  await requireSystem(tx, member, systemId, { lock: true });

  const zone = isId(id) && (await findZone(tx, systemId, eq(zones.id, id)));
  if (!zone) throw notFound();
  return zone;
}

async function requireFreeNumber(tx, { id, systemId, number }) {
  const holder = await findZone(
    tx,
    systemId,
    and(eq(zones.number, number), ne(zones.id, id)),
  );
  if (!holder) return;

  const message = `Zone ${number} is already ${holder.name}.`;
  throw conflict('zone_number_in_use', message, { number: message });
}

export async function listZones(db, member, systemId, { search, cursor }) {
  await requireSystem(db, member, systemId);

  const page = pageBy(zones.number, cursor);
  const rows = await db
    .select(zoneFields)
    .from(zones)
    .where(
      and(
        eq(zones.systemId, systemId),
        holdsWords(zones.searchText, search),
        page.after,
      ),
    )
    .orderBy(zones.number)
    .limit(page.limit);

  return toPage(rows, zone => zone.number);
}

/** Sent again with the same `id`, it gives the first zone and makes no second. */
export function addZone(
  { db, clock },
  member,
  systemId,
  { id = randomUUID(), ...fields },
) {
  const zone = { ...fields, id, systemId };

  return db.transaction(async tx => {
    await requireSystem(tx, member, systemId, { lock: true });
    await requireFreeNumber(tx, zone);

    const [added] = await tx
      .insert(zones)
      .values({ ...toRow(zone), companyId: member.companyId })
      .onConflictDoNothing()
      .returning(zoneFields);
    if (!added) return asRepeat(await lockZone(tx, member, zone), fields);

    await recordEdit(tx, member, editOf(added, 'added', clock.now()));
    return added;
  });
}

export function updateZone({ db, clock }, member, place, fields) {
  return db.transaction(async tx => {
    const before = await lockZone(tx, member, place);
    const after = { ...before, ...fields };
    const changes = changesBetween(before, fields);
    if (changes.length === 0) return before;

    await requireFreeNumber(tx, after);
    await tx.update(zones).set(toRow(after)).where(eq(zones.id, before.id));
    await recordEdit(tx, member, {
      ...editOf(after, 'changed', clock.now()),
      changes,
    });

    return after;
  });
}

export function deleteZone({ db, clock }, member, place) {
  return db.transaction(async tx => {
    const zone = await lockZone(tx, member, place);

    await tx.delete(zones).where(eq(zones.id, zone.id));
    await recordEdit(tx, member, editOf(zone, 'deleted', clock.now()));
  });
}
