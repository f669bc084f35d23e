import {
  addSite,
  addSystem,
  givenCompany,
  givenSite,
} from '@zonebook/dev/testing/given';
import { PAGE_SIZE } from '@zonebook/domain/limits';

const labelsIn = response => response.body.items.map(site => site.label);

test.each([
  ['its name', 'harbour'],
  ['its customer, without the accents', 'DVORAK'],
  ['its city', ' bristol '],
  ['words in any order', 'bristol, pharmacy'],
])('a site is found by %s', async (_how, search) => {
  const { manager } = await givenSite();
  await addSite(manager, {
    label: 'Mill Lane Depot',
    city: 'Bath',
    customer: { name: 'Severn Freight' },
  });

  const response = await manager.get('/sites', { search });

  expect(labelsIn(response)).toEqual(['Harbour Road Pharmacy']);
});

test('a percent sign is searched as text', async () => {
  const { manager } = await givenSite();

  const response = await manager.get('/sites', { search: '%' });

  expect(labelsIn(response)).toEqual([]);
});

test('a renamed customer’s other sites are found by the new name', async () => {
  const { manager, site } = await givenSite();
  await addSite(manager, { label: 'Annex', customerId: site.customerId });

  await manager.patch(`/sites/${site.id}`, {
    customer: { name: 'Łukasz Ltd' },
  });

  const response = await manager.get('/sites', { search: 'lukasz' });
  expect(labelsIn(response)).toEqual(['Annex', 'Harbour Road Pharmacy']);
});

test('a site is listed with its systems counted', async () => {
  const { manager, site } = await givenSite();
  await addSystem(manager, site, { type: 'fire' });
  await addSystem(manager, site, { type: 'cctv' });

  const response = await manager.get('/sites');

  expect(response.body.items[0]).toMatchObject({
    systemCount: 2,
    systemTypes: ['cctv', 'fire'],
  });
});

test('pages hold each site once, even when names are equal', async () => {
  const { manager } = await givenCompany();
  for (let count = 0; count <= PAGE_SIZE; count++) await addSite(manager);

  const { body: first } = await manager.get('/sites');
  const { body: second } = await manager.get('/sites', {
    cursor: first.nextCursor,
  });

  const ids = [...first.items, ...second.items].map(site => site.id);
  expect(new Set(ids).size).toBe(PAGE_SIZE + 1);
  expect(second.nextCursor).toBeNull();
});

test('a made-up cursor is refused', async () => {
  const { manager } = await givenCompany();

  const response = await manager.get('/sites', { cursor: 'page-2' });

  expect(response.status).toBe(422);
});
