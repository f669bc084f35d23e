import { randomUUID } from 'node:crypto';
import { plan } from '@zonebook/dev/testing/actions';
import { bodyOf } from '@zonebook/dev/testing/client';
import { givenSystem, siteInput } from '@zonebook/dev/testing/given';

const CUSTOMER = { email: 'hana@pharmacy.example' };

const CREATE = {
  site: ({ manager }, fields) =>
    manager.post(
      '/sites',
      siteInput({ customer: CUSTOMER, lat: 51.45, lng: -2.59, ...fields }),
    ),
  system: ({ manager, site }, fields) =>
    manager.post(`/sites/${site.id}/systems`, {
      type: 'fire',
      installedOn: '2020-02-29',
      ...fields,
    }),
  zone: ({ manager, system }, fields) =>
    manager.post(`/systems/${system.id}/zones`, {
      number: '007',
      name: 'Hall',
      ...fields,
    }),
  job: plan,
};

test.each(Object.keys(CREATE))(
  'a %s sent again gets the same answer',
  async record => {
    const world = await givenSystem();
    const id = randomUUID();
    const first = await bodyOf(CREATE[record](world, { id }));

    const again = await CREATE[record](world, { id });

    expect(again.body).toEqual(first);
  },
);

test.each([
  ['site', { city: 'Bath' }],
  ['site', { customer: { email: 'accounts@pharmacy.example' } }],
  ['system', { serial: 'A-1' }],
  ['zone', { name: 'Stairs' }],
  ['job', { start: '2040-01-09T14:00:00Z' }],
])(
  'a %s sent again with %j is not told that it was saved',
  async (record, changes) => {
    const world = await givenSystem();
    const id = randomUUID();
    await bodyOf(CREATE[record](world, { id }));

    const again = await CREATE[record](world, { id, ...changes });

    expect(again.body).toMatchObject({ error: { code: 'id_in_use' } });
  },
);

test('two companies that send one id at the same moment cause no crash', async () => {
  const worlds = await Promise.all([givenSystem(), givenSystem()]);
  const id = randomUUID();

  const responses = await Promise.all(worlds.map(world => plan(world, { id })));

  expect(responses.map(response => response.statusType).sort()).toEqual([2, 4]);
});
