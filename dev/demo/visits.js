import { startingChecklist } from '@zonebook/domain/checklists';
import { endOf } from '@zonebook/domain/time';
import { min, subDays } from 'date-fns';
import { plan, submit } from '../testing/actions.js';
import { bodyOf } from '../testing/client.js';
import { server } from '../testing/testServer.js';
import { addPhoto } from './technicalFiles.js';

const checksFor = (system, failure) =>
  startingChecklist(system.type).map(check =>
    failure && /batteries|power/i.test(check.item)
      ? { ...check, ok: false, note: failure }
      : { ...check, ok: true },
  );

/** Plans a visit, and lives through as much of it as lies in the past. Gives the intervention. */
export async function liveVisit({
  manager,
  technician,
  place,
  work,
  start,
  durationMin,
  photos = [],
}) {
  const now = new Date();
  const { type, notes, workDone, parts, failure } = work;

  server.clock.set(min([subDays(start, 2), now]));
  const intervention = await bodyOf(
    plan(
      { manager, technician, ...place },
      { type, notes, start, durationMin },
    ),
  );
  await server.runJobs();
  if (start > now) return intervention;

  server.clock.set(start);
  await bodyOf(technician.post(`/interventions/${intervention.id}/start`));
  if (endOf(intervention) > now) return intervention;

  const photoIds = [];
  for (const caption of photos)
    photoIds.push((await addPhoto(technician, place.system, caption)).id);

  server.clock.set(endOf(intervention));
  const report = {
    workDone,
    parts,
    photoIds,
    checklist: checksFor(place.system, failure),
    minutesSpent: durationMin,
    signerName: place.signer,
  };
  await bodyOf(submit({ technician, intervention }, report));
  await server.runJobs();

  return intervention;
}
