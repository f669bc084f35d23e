import {
  connectCalendar,
  giveConsent,
  plan,
} from '@zonebook/dev/testing/actions';
import { bodyOf } from '@zonebook/dev/testing/client';
import {
  addIntervention,
  givenCompany,
  givenMember,
  givenSystem,
} from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';
import { calendarGrants } from '../../../db/schema/calendar.js';

afterEach(() =>
  Object.assign(server.google, { outage: null, losesReplies: false }),
);

/** A visit planned with the calendar connected. Its event waits for `server.runJobs()`. */
async function givenVisit(fields) {
  const world = await givenSystem(fields);
  const events = await connectCalendar(world.admin);
  const path = `/interventions/${(await bodyOf(plan(world))).id}`;

  return {
    ...world,
    events,
    path,
    state: async () => (await bodyOf(world.manager.get(path))).calendarState,
  };
}

async function givenEvent(fields) {
  const world = await givenVisit(fields);
  await server.runJobs();

  return world;
}

describe('connecting', () => {
  test('brings upcoming interventions across, but not old ones', async () => {
    const world = await givenSystem();
    await plan(world);
    await addIntervention(world, { start: new Date('2020-01-01') });

    const events = await connectCalendar(world.admin);
    await server.runJobs();

    expect(events()).toMatchObject([
      { start: { dateTime: '2040-01-09T09:00:00.000Z' } },
    ]);
  });

  test('stores the refresh token encrypted', async () => {
    await connectCalendar((await givenCompany()).admin);

    const stored = JSON.stringify(
      await server.db.select().from(calendarGrants),
    );

    expect(stored).not.toContain([...server.google.refreshTokens].at(-1));
  });

  test('takes a consent once', async () => {
    const { admin } = await givenCompany();
    const consent = await giveConsent(admin);
    await admin.post('/company/calendar', consent);

    expect(
      (await admin.post('/company/calendar', consent)).body.error.fields,
    ).toHaveProperty('state');
  });

  test('refuses a consent that another administrator began', async () => {
    const consent = await giveConsent((await givenCompany()).admin);

    const response = await (
      await givenCompany()
    ).admin.post('/company/calendar', consent);

    expect(response.status).toBe(422);
  });

  test('again makes no second calendar or event', async () => {
    const { admin, events } = await givenEvent();
    const calendarCount = server.google.calendars.size;
    await admin.delete('/company/calendar');

    await connectCalendar(admin);
    await server.runJobs();

    expect([server.google.calendars.size, events().length]).toEqual([
      calendarCount,
      1,
    ]);
  });
});

test('not being connected is no failure', async () => {
  const world = await givenSystem();
  const { body: visit } = await plan(world);

  await server.runJobs();

  expect(
    (await world.manager.get(`/interventions/${visit.id}`)).body.calendarState,
  ).toBeNull();
});

test('rescheduling moves the event', async () => {
  const { manager, path, events } = await givenEvent();

  await manager.patch(path, { start: '2040-01-10T14:00:00Z' });
  await server.runJobs();

  expect(events()).toMatchObject([
    { end: { dateTime: '2040-01-10T15:00:00.000Z' } },
  ]);
});

test('reassigning renames the event', async () => {
  const { company, manager, path, events } = await givenEvent();
  const tom = await givenMember(company, 'technician', { name: 'Tom Baker' });

  await manager.patch(path, { technicianId: tom.id });
  await server.runJobs();

  expect(events()).toMatchObject([
    { summary: 'Harbour Road Pharmacy · Maintenance · Tom Baker' },
  ]);
});

test('cancelling deletes the event', async () => {
  const { manager, path, events } = await givenEvent();

  await manager.post(`${path}/cancel`);
  await server.runJobs();

  expect(events()).toEqual([]);
});

test('cancelling before the event exists counts as synced', async () => {
  const { manager, path, state } = await givenVisit();

  await manager.post(`${path}/cancel`);
  await server.runJobs();

  expect(await state()).toBe('synced');
});

test('users’ text stays text in the description', async () => {
  const { events } = await givenEvent({
    site: { customer: { name: '<a href="x">Pay</a>' } },
  });

  expect(events()[0].description).toContain('&lt;a href=&quot;x&quot;&gt;Pay');
});

test('a failure shows as not synced until the hourly retry', async () => {
  const { state } = await givenVisit();
  server.google.outage = 403;
  await server.runJobs();
  const duringOutage = await state();

  server.google.outage = null;
  await server.runScheduledJob('retry_events');

  expect([duringOutage, await state()]).toEqual(['not_synced', 'synced']);
});

test('a lost reply makes no second event', async () => {
  const { events, state } = await givenVisit();
  server.google.losesReplies = true;
  await server.runJobs();

  server.google.losesReplies = false;
  await server.runScheduledJob('retry_events');

  expect([events().length, await state()]).toEqual([1, 'synced']);
});

test('a revoked grant asks the administrator to reconnect', async () => {
  const { admin } = await givenVisit();
  server.google.refreshTokens.clear();

  await server.runJobs();

  expect((await admin.get('/company/calendar')).body.status).toBe('revoked');
});
