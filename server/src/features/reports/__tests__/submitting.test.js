import { randomUUID } from 'node:crypto';
import {
  addAttachment,
  linksMailedTo,
  submit,
} from '@zonebook/dev/testing/actions';
import { signature } from '@zonebook/dev/testing/files';
import {
  addIntervention,
  addSystem,
  givenCompletedIntervention,
  givenIntervention,
  givenStartedIntervention,
} from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';
import { NO_SIGNATURE, NOT_A_SIGNATURE } from '@zonebook/domain/reports';

const saveDraft = ({ technician, intervention }, draft) =>
  technician.put(`/interventions/${intervention.id}/report`, draft);
const statusOf = async ({ manager, intervention }) =>
  (await manager.get(`/interventions/${intervention.id}`)).body.status;

test('an older draft never replaces a newer one', async () => {
  const world = await givenStartedIntervention();
  await saveDraft(world, {
    workDone: 'Newer',
    editedAt: '2027-01-07T10:00:00Z',
  });

  const response = await saveDraft(world, {
    workDone: 'Older',
    editedAt: '2027-01-07T09:00:00Z',
  });

  expect(response.body.workDone).toBe('Newer');
});

test('a draft never replaces a submitted report', async () => {
  const response = await saveDraft(await givenCompletedIntervention(), {
    workDone: 'Late',
  });

  expect(response.body.error.code).toBe('report_locked');
});

test('submitting completes the job', async () => {
  expect(await statusOf(await givenCompletedIntervention())).toBe('completed');
});

test('a job that was never started cannot be submitted', async () => {
  const response = await submit(await givenIntervention());

  expect(response.body.error.message).toBe(
    'Start this intervention before you submit its report.',
  );
});

test('a Submit made offline is not refused because the job was moved meanwhile', async () => {
  const world = await givenStartedIntervention();
  await world.manager.patch(`/interventions/${world.intervention.id}`, {
    start: '2040-01-09T09:00:00Z',
  });

  await submit(world);

  expect(await statusOf(world)).toBe('completed');
});

test.each([
  ['no signature', () => undefined, NO_SIGNATURE],
  ['an empty pad', () => signature(''), NO_SIGNATURE],
  ['a lone dot', () => signature('M100 100 l1 1'), NOT_A_SIGNATURE],
  [
    'a broken picture',
    async () => (await signature()).slice(0, 90),
    'The signature could not be read. Sign again.',
  ],
])('%s is refused with a message', async (_case, draw, message) => {
  const response = await submit(await givenStartedIntervention(), {
    signature: await draw(),
  });

  expect(response.body.error.fields).toEqual({ signature: message });
});

test('initials pass for a signature', async () => {
  const initials = await signature('M100 100 v30 M100 115 h15 M115 100 v30');

  const response = await submit(await givenStartedIntervention(), {
    signature: initials,
  });

  expect(response.status).toBe(200);
});

test('submitting three times gives one report and one link', async () => {
  const world = await givenStartedIntervention();

  const responses = [
    ...(await Promise.all([submit(world), submit(world)])),
    await submit(world),
  ];
  await server.runJobs();

  expect(responses.map(({ body }) => body.number)).toEqual([1, 1, 1]);
  expect(linksMailedTo(world.site.customer.email)).toHaveLength(1);
});

test('a different report is not told that it was saved', async () => {
  const response = await submit(await givenCompletedIntervention(), {
    workDone: 'From another phone.',
  });

  expect(response.body.error.code).toBe('report_locked');
});

test('reports are numbered within their company', async () => {
  const world = await givenCompletedIntervention();
  await givenCompletedIntervention();

  const response = await submit({
    ...world,
    intervention: await addIntervention(world, { status: 'in_progress' }),
  });

  expect(response.body.number).toBe(2);
});

test('a report is not locked while one of its photos is missing', async () => {
  const world = await givenStartedIntervention();

  const response = await submit(world, { photoIds: [randomUUID()] });

  expect([response.body.error.code, await statusOf(world)]).toEqual([
    'photos_missing',
    'in_progress',
  ]);
});

test('a draft cannot reach a photo of another system', async () => {
  const world = await givenStartedIntervention();
  const photo = await addAttachment(
    world.manager,
    await addSystem(world.manager, world.site),
  );

  const response = await saveDraft(world, { photoIds: [photo.id] });

  expect(response.body.photos).toEqual([]);
});

test('a report cannot carry a plan out to the customer', async () => {
  const world = await givenStartedIntervention();
  const plan = await addAttachment(world.manager, world.system, {
    kind: 'plan',
  });

  const response = await submit(world, { photoIds: [plan.id] });

  expect(response.status).toBe(409);
});

test('a report can show a photo that was already on file', async () => {
  const world = await givenStartedIntervention();
  const { id } = await addAttachment(world.manager, world.system);

  const response = await submit(world, { photoIds: [id] });

  expect(response.body.photos).toMatchObject([{ id }]);
});

test('a report on a cancelled job opens no way back into the technical file', async () => {
  const world = await givenIntervention({
    intervention: { status: 'cancelled' },
  });
  const photo = await addAttachment(world.manager, world.system);

  const response = await submit(world, { photoIds: [photo.id] });

  expect(response.status).toBe(409);
});

test('a phone whose clock was reset cannot date a report before its Start', async () => {
  const world = await givenStartedIntervention();

  const response = await submit(world, { submittedAt: '1970-01-01T00:05:00Z' });

  expect(response.body.submittedAt).toBe(
    world.intervention.startedAt.toISOString(),
  );
});
