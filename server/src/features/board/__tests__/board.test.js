import {
  addIntervention,
  givenCompletedIntervention,
  givenMember,
  givenSystem,
} from '@zonebook/dev/testing/given';

const board = async ({ office }, query) =>
  (await office.get('/interventions', query)).body;

test('a row holds what an invoice needs', async () => {
  const world = await givenCompletedIntervention();

  const { items } = await board(world, { status: 'completed' });

  expect(items).toMatchObject([
    {
      customer: { name: 'Dvořák & Daughters' },
      report: { minutesSpent: 40, parts: [{ qty: 1 }] },
    },
  ]);
});

test('counts cover the statuses that the filter leaves out', async () => {
  const world = await givenCompletedIntervention();
  await addIntervention(world);

  const { items, counts } = await board(world, { status: 'planned' });

  expect([items.length, counts.planned, counts.completed]).toEqual([1, 1, 1]);
});

test('a date range runs to the end of its last day in the company’s zone', async () => {
  const world = await givenSystem({
    company: { timeZone: 'America/New_York' },
  });
  const inside = await addIntervention(world, {
    start: new Date('2040-01-09T23:45:00-05:00'),
  });
  await addIntervention(world, {
    start: new Date('2040-01-10T00:00:00-05:00'),
  });
  await addIntervention(world, {
    start: new Date('2040-01-08T23:45:00-05:00'),
  });

  const { items } = await board(world, {
    from: '2040-01-09',
    to: '2040-01-09',
  });

  expect(items).toMatchObject([{ id: inside.id }]);
});

test('the technician filter shows their jobs alone', async () => {
  const world = await givenCompletedIntervention();
  const technician = await givenMember(world.company, 'technician');
  const theirs = await addIntervention({ ...world, technician });

  const { items } = await board(world, { technicianId: technician.id });

  expect(items).toMatchObject([{ id: theirs.id }]);
});

test('jobs that start together are split over pages without a repeat', async () => {
  const world = await givenSystem();
  const start = new Date();
  for (let count = 0; count < 35; count++)
    await addIntervention(world, { start });

  const first = await board(world);
  const second = await board(world, { cursor: first.nextCursor });

  expect(
    new Set([...first.items, ...second.items].map(item => item.id)).size,
  ).toBe(35);
});
