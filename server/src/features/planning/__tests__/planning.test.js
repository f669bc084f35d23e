import { randomUUID } from 'node:crypto';
import { plan } from '@zonebook/dev/testing/actions';
import {
  addSite,
  addSystem,
  givenMember,
  givenStartedIntervention,
  givenSystem,
} from '@zonebook/dev/testing/given';

const at = time => `2040-01-09T${time}:00Z`;

describe('an overlap', () => {
  test('is a 409 that names the clash', async () => {
    const world = await givenSystem();
    await plan(world);

    const response = await plan(world, { start: at('09:30') });

    expect(response.body.error).toEqual({
      code: 'overlap',
      message: 'Amira Khan is already at Harbour Road Pharmacy, 09:00 – 10:00.',
    });
  });

  test('is saved once confirmed', async () => {
    const world = await givenSystem();
    await plan(world);

    const response = await plan(world, {
      start: at('09:30'),
      allowOverlap: true,
    });

    expect(response.status).toBe(201);
  });

  test.each(['08:00', '10:00'])(
    'is not a job at %s, back to back',
    async time => {
      const world = await givenSystem();
      await plan(world);

      expect((await plan(world, { start: at(time) })).status).toBe(201);
    },
  );

  test('is not a cancelled job', async () => {
    const world = await givenSystem();
    const { body: first } = await plan(world);
    await world.manager.post(`/interventions/${first.id}/cancel`);

    expect((await plan(world)).status).toBe(201);
  });

  test('is caught when two managers save at the same moment', async () => {
    const world = await givenSystem();
    const site = await addSite(world.admin);
    const elsewhere = {
      ...world,
      manager: world.admin,
      site,
      system: await addSystem(world.admin, site),
    };

    const responses = await Promise.all([plan(world), plan(elsewhere)]);

    expect(responses.map(response => response.status).sort()).toEqual([
      201, 409,
    ]);
  });

  test('at a hidden site says only that the technician is busy', async () => {
    const world = await givenSystem();
    await plan(world);
    const manager = await givenMember(world.company, 'manager', {
      siteScope: [],
    });
    const site = await addSite(manager);

    const response = await plan({
      ...world,
      manager,
      site,
      system: await addSystem(manager, site),
    });

    expect(response.body.error.message).toBe(
      'Amira Khan is already busy at that time.',
    );
  });

  test('is checked when a job is moved', async () => {
    const world = await givenSystem();
    await plan(world);
    const { body: later } = await plan(world, { start: at('14:00') });

    const response = await world.manager.patch(`/interventions/${later.id}`, {
      start: at('09:45'),
    });

    expect(response.body.error.code).toBe('overlap');
  });
});

test('a double tap makes one intervention', async () => {
  const world = await givenSystem();
  const id = randomUUID();

  const responses = await Promise.all([
    plan(world, { id }),
    plan(world, { id }),
  ]);

  expect(
    responses.map(({ body }) => [body.id, body.notifications.length]),
  ).toEqual([
    [id, 1],
    [id, 1],
  ]);
});

test.each([14, 721])(
  'a duration of %d minutes is refused',
  async durationMin => {
    const response = await plan(await givenSystem(), { durationMin });

    expect(response.body.error.fields).toEqual({
      durationMin: 'Choose a duration from 15 min to 12 h.',
    });
  },
);

test.each([
  [{ active: false }, 'Amira Khan is deactivated. Choose another technician.'],
  [{ siteScope: [] }, 'Amira Khan has no access to this site.'],
  [{ role: 'office' }, 'Choose a technician.'],
])('a member with %j cannot be given a job', async (fields, message) => {
  const world = await givenSystem();
  const technician = await givenMember(world.company, 'technician', fields);

  const response = await plan({ ...world, technician });

  expect(response.body.error.fields).toEqual({ technicianId: message });
});

test('an archived site takes no new work', async () => {
  const world = await givenSystem();
  await world.manager.patch(`/sites/${world.site.id}`, { archived: true });

  expect((await plan(world)).body.error.fields).toHaveProperty('siteId');
});

test('a system from another site is refused', async () => {
  const world = await givenSystem();

  const response = await plan({ ...world, site: await addSite(world.manager) });

  expect(response.body.error.fields).toEqual({
    systemId: 'Choose a system at this site.',
  });
});

test('moving a started job makes it planned again and keeps its draft', async () => {
  const { manager, technician, intervention } = await givenStartedIntervention({
    site: { customer: { notifyBy: 'none' } },
  });
  await technician.put(`/interventions/${intervention.id}/report`, {
    workDone: 'Part on order.',
  });

  const { body } = await manager.patch(`/interventions/${intervention.id}`, {
    start: at('09:00'),
  });

  expect(body).toMatchObject({
    status: 'planned',
    report: { workDone: 'Part on order.' },
  });
});

test('giving a started job more time leaves it in progress', async () => {
  const { manager, intervention } = await givenStartedIntervention();

  const { body } = await manager.patch(`/interventions/${intervention.id}`, {
    durationMin: 120,
  });

  expect(body).toMatchObject({ status: 'in_progress', durationMin: 120 });
});

test.each([
  ['2040-01-08', 0],
  ['2040-01-09', 1],
  ['2040-01-10', 1],
])(
  'a job across the company’s midnight is on %s %d times',
  async (from, count) => {
    const world = await givenSystem({ company: { timeZone: 'Asia/Tokyo' } });
    await plan(world, { start: '2040-01-09T23:30:00+09:00' });

    const { body } = await world.manager.get('/planning', { from });

    expect(body.items).toHaveLength(count);
  },
);
