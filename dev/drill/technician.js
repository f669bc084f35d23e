import { hash, randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { bodyOf } from '../testing/client.js';
import { jpeg, MB, signature } from '../testing/files.js';
import {
  addIntervention,
  addSite,
  addSystem,
  givenMember,
} from '../testing/given.js';
import { createMemoryDevice, pickOf } from '../testing/memoryDevice.js';
import { until } from '../testing/storage.js';

const PHOTO_SIZES = [MB / 4, MB / 2, 3 * MB];

/** A technician with `jobCount` jobs, each for a customer of its own, and the real app to do them with. */
export async function givenSimulatedTechnician(
  app,
  world,
  { apiUrl, jobCount },
) {
  const technician = await givenMember(world.company, 'technician');
  for (let count = 0; count < jobCount; count++) {
    await addIntervention({
      ...world,
      technician,
      system: await addSystem(world.manager, await addSite(world.manager)),
    });
  }

  const device = createMemoryDevice({ apiUrl });
  const runtime = app.createRuntime(device);
  await runtime.ready;
  await runtime.session.begin({
    token: technician.token,
    ...(await bodyOf(technician.get('/me'))),
  });
  await runtime.refresh();

  const { queue } = runtime.workspace;
  const tools = { queue, device };

  async function takePhoto(job, sizeBytes) {
    const bytes = Buffer.concat([await jpeg(), randomBytes(32)], sizeBytes);
    const id = await app.keepPick(tools, pickOf('Photo.jpg', bytes), {
      systemId: job.systemId,
      kind: 'photo',
      interventionId: job.id,
    });
    await app.sendPick(queue, id);

    return { id, sha256: hash('sha256', bytes) };
  }

  async function visit(job) {
    await app.startJob(queue, job);
    const photos = await Promise.all(
      PHOTO_SIZES.map(size => takePhoto(job, size)),
    );
    const photoIds = photos.map(photo => photo.id);

    await app.editDraft(queue, job, () => ({
      workDone: 'Serviced.',
      minutesSpent: 30,
      signerName: 'Hana',
      photoIds,
    }));
    await app.signDraft(tools, job, await signature());
    await app.submitDraft(tools, job);
    return { job, photos };
  }

  /** Does each job at a random moment within `shiftMs`. Gives the visits once nothing is pending. */
  return async function work(shiftMs) {
    const jobs = app.selectMyJobs(runtime.store.getState());
    const visits = await Promise.all(
      jobs.map(job => sleep(Math.random() * shiftMs).then(() => visit(job))),
    );

    await until(() => queue.all().every(item => item.state !== 'pending'));
    await runtime.session.end();
    return visits;
  };
}
