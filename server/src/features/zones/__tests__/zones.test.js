import { randomUUID } from 'node:crypto';
import { givenSystem } from '@zonebook/dev/testing/given';

async function givenZones(...numbers) {
  const { manager, system } = await givenSystem();
  const path = `/systems/${system.id}/zones`;
  const add = fields => manager.post(path, { name: 'Hall', ...fields });
  const list = async query => (await manager.get(path, query)).body;
  for (const number of numbers) await add({ number });

  return {
    manager,
    path,
    add,
    list,
    numbers: async query => (await list(query)).items.map(zone => zone.number),
  };
}

test('zones sort as numbers, gaps and all', async () => {
  const { numbers } = await givenZones(1004, 2, 10);

  expect(await numbers()).toEqual([2, 10, 1004]);
});

test('zone 001 is zone 1, and a number is used once', async () => {
  const { add } = await givenZones(1);

  const response = await add({ number: '001' });

  expect(response.body.error.fields).toEqual({
    number: 'Zone 1 is already Hall.',
  });
});

test.each([0, 10_000, 1.5, 'A1'])('%s is no zone number', async number => {
  const { add } = await givenZones();

  const response = await add({ number });

  expect(response.body.error.fields).toEqual({
    number: 'Enter a number from 1 to 9999.',
  });
});

test('a zone sent twice is added once', async () => {
  const { add } = await givenZones();
  const zone = { id: randomUUID(), number: 1 };
  const first = await add(zone);

  const again = await add(zone);

  expect(again.body).toEqual(first.body);
});

test.each(['007', '7', 'Zone 7', 'reserve'])(
  '"%s" finds zone 7, Réserve',
  async search => {
    const { add, numbers } = await givenZones(1);
    await add({ number: 7, name: 'Réserve' });

    expect(await numbers({ search })).toEqual([7]);
  },
);

test('the second page follows the first', async () => {
  const { list, numbers } = await givenZones(
    ...Array.from({ length: 32 }, (_, index) => index + 1),
  );

  const { nextCursor } = await list();

  expect(await numbers({ cursor: nextCursor })).toEqual([31, 32]);
});

test('a zone cannot be renumbered onto another', async () => {
  const { manager, path, add } = await givenZones(1);
  const { body: zone } = await add({ number: 2 });

  const response = await manager.patch(`${path}/${zone.id}`, { number: 1 });

  expect(response.status).toBe(409);
});

test('a deleted zone leaves the list', async () => {
  const { manager, path, add, numbers } = await givenZones(1);
  const { body: zone } = await add({ number: 2 });

  await manager.delete(`${path}/${zone.id}`);

  expect(await numbers()).toEqual([1]);
});
