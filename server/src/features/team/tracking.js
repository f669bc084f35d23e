import { mayTrack } from '@zonebook/domain/tracking';
import { min } from 'date-fns/min';
import { and, eq, lte } from 'drizzle-orm';
import { interventions } from '../../db/schema/interventions.js';
import { positions } from '../../db/schema/positions.js';
import { conflict } from '../../http/errors.js';
import { updateMember } from '../auth/profile.js';

const forgetPosition = (db, memberId) =>
  db.delete(positions).where(eq(positions.memberId, memberId));

async function isTracked(db, member, now) {
  const startedJobs = await db
    .select()
    .from(interventions)
    .where(
      and(
        eq(interventions.technicianId, member.id),
        eq(interventions.status, 'in_progress'),
      ),
    );

  return mayTrack(member, startedJobs, now);
}

export async function forgetPositionUnlessTracked(db, member, now) {
  if (member.locationDenied || !(await isTracked(db, member, now)))
    await forgetPosition(db, member.id);
}

export async function endDuty(db, memberId) {
  await updateMember(db, memberId, { onDutySince: null });
  await forgetPosition(db, memberId);
}

export async function updateTracking(
  { db, clock },
  member,
  { onDuty, ...switches },
) {
  const duty =
    onDuty === undefined ? {} : { onDutySince: onDuty ? clock.now() : null };
  const updated = await updateMember(db, member.id, { ...switches, ...duty });

  await forgetPositionUnlessTracked(db, updated, clock.now());
  return updated;
}

export async function savePosition({ db, clock }, member, { at, ...place }) {
  const now = clock.now();
  if (!(await isTracked(db, member, now))) {
    throw conflict(
      'not_tracking',
      'A position is taken only while you share it and are on duty or on a job.',
    );
  }

  const position = { ...place, at: min([at ?? now, now]) };
  await db
    .insert(positions)
    .values({ ...position, memberId: member.id, companyId: member.companyId })
    .onConflictDoUpdate({
      target: positions.memberId,
      set: position,
      setWhere: lte(positions.at, position.at),
    });

  if (member.locationDenied)
    await updateMember(db, member.id, { locationDenied: false });
}
