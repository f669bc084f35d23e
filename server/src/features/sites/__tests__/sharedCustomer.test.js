import { bodyOf } from '@zonebook/dev/testing/client';
import { givenMember, givenSite, siteInput } from '@zonebook/dev/testing/given';

/** Two sites of one customer, and a manager who is limited to the first. */
async function givenSharedCustomer() {
  const world = await givenSite();
  const { company, manager, site } = world;
  const second = {
    ...siteInput(),
    customer: undefined,
    customerId: site.customerId,
  };

  return {
    ...world,
    otherSite: await bodyOf(manager.post('/sites', second)),
    scoped: await givenMember(company, 'manager', { siteScope: [site.id] }),
  };
}

test('a second site can share a customer', async () => {
  const { manager } = await givenSharedCustomer();

  expect((await manager.get('/customers')).body.items).toHaveLength(1);
});

test('a customer can be renamed from two sites at the same moment', async () => {
  const { admin, manager, site, otherSite } = await givenSharedCustomer();

  const responses = await Promise.all([
    manager.patch(`/sites/${site.id}`, { customer: { name: 'Dvořák Ltd' } }),
    admin.patch(`/sites/${otherSite.id}`, { customer: { name: 'Dvořák plc' } }),
  ]);

  expect(responses.map(response => response.status)).toEqual([200, 200]);
});

test('a scoped manager cannot redirect the reports of a hidden site', async () => {
  const { scoped, site } = await givenSharedCustomer();

  const response = await scoped.patch(`/sites/${site.id}`, {
    customer: { email: scoped.email },
  });

  expect(response.status).toBe(403);
});

test('a scoped manager can edit their site and leave its customer as it is', async () => {
  const { scoped, site } = await givenSharedCustomer();

  const response = await scoped.patch(`/sites/${site.id}`, {
    city: 'Bath',
    customer: site.customer,
  });

  expect(response.body.city).toBe('Bath');
});

test('a scoped manager can change a customer who has no other site', async () => {
  const { manager, scoped, site, otherSite } = await givenSharedCustomer();
  await manager.delete(`/sites/${otherSite.id}`);

  const response = await scoped.patch(`/sites/${site.id}`, {
    customer: { name: 'Dvořák Ltd' },
  });

  expect(response.body.customer.name).toBe('Dvořák Ltd');
});
