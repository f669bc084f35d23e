import { jest } from '@jest/globals';
import { addAttachment } from '@zonebook/dev/testing/actions';
import {
  addIntervention,
  addSite,
  addSystem,
  givenCompletedIntervention,
  givenIntervention,
  givenMember,
} from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';

test('a sync brings the job with its site and its whole technical file', async () => {
  const world = await givenCompletedIntervention();
  const { manager, site, system, report } = world;
  const technician = await givenMember(world.company, 'technician');
  const job = await addIntervention({ ...world, technician });
  const plan = await addAttachment(manager, system, { kind: 'plan' });
  await manager.post(`/systems/${system.id}/zones`, {
    number: 1,
    name: 'Hall',
  });

  const { body } = await technician.get('/sync');

  expect(body).toMatchObject({
    interventions: [{ id: job.id }],
    sites: [{ id: site.id, systems: [{ id: system.id }] }],
    files: {
      [system.id]: {
        zones: [{ name: 'Hall' }],
        attachments: [{ id: plan.id }],
        history: { items: [{}, { report: { workDone: report.workDone } }, {}] },
      },
    },
  });
});

test('an old job stays in the sync only while it is open', async () => {
  const start = new Date('2020-01-01');
  const world = await givenIntervention({ intervention: { start } });
  await addIntervention(world, { start, status: 'completed' });

  expect(
    (await world.technician.get('/sync')).body.interventions,
  ).toMatchObject([{ id: world.intervention.id }]);
});

test('an old job that was signed today stays in the sync', async () => {
  const { technician } = await givenCompletedIntervention({
    intervention: { start: new Date('2020-01-01') },
  });

  expect((await technician.get('/sync')).body.interventions).toHaveLength(1);
});

test('nothing changed is a 304', async () => {
  const { technician } = await givenCompletedIntervention();
  const etag = (await technician.get('/sync')).get('ETag');

  const response = await technician
    .get('/sync')
    .set({ 'If-None-Match': etag, 'Cache-Control': 'no-cache' });

  expect(response.status).toBe(304);
});

test('a withdrawn file leaves the next sync', async () => {
  const { manager, technician, system } = await givenIntervention();
  const { id } = await addAttachment(manager, system);
  const etag = (await technician.get('/sync')).get('ETag');
  await manager.post(`/attachments/${id}/withdraw`);

  const { body } = await technician.get('/sync').set('If-None-Match', etag);

  expect(body.files[system.id].attachments).toEqual([]);
});

test('a cancelled job takes its site and file with it', async () => {
  const { technician } = await givenIntervention({
    intervention: { status: 'cancelled' },
  });

  const { body } = await technician.get('/sync');

  expect([body.sites, body.files]).toEqual([[], {}]);
});

test('ten more jobs take no more queries', async () => {
  const world = await givenIntervention();
  async function countQueries() {
    const query = jest.spyOn(server.db.$client, 'query');
    await world.technician.get('/sync');
    const count = query.mock.calls.length;
    query.mockRestore();
    return count;
  }
  const withOneJob = await countQueries();

  for (let count = 0; count < 10; count++) {
    await addIntervention({
      ...world,
      system: await addSystem(world.manager, await addSite(world.manager)),
    });
  }

  expect(await countQueries()).toBe(withOneJob);
});
