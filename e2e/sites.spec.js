import {
  addIntervention,
  addSite,
  addSystem,
  givenCompany,
  givenIntervention,
  givenSite,
  givenSystem,
  uniqueEmail,
} from '@zonebook/dev/testing/given';
import { expect, test } from './support/fixtures.js';
import { addSiteWithSystem } from './support/steps.js';

async function chooseSiteOption(phone, option) {
  await phone.tap(/Harbour Road Pharmacy/);
  await phone.tap('Site options');
  await phone.answer(option);
}

test('acceptance 2: a new site with an intrusion system is listed with 1 system', async ({
  phoneOf,
}) => {
  const phone = await phoneOf((await givenCompany()).manager);

  await addSiteWithSystem(phone, { 'E-mail': uniqueEmail() });

  await expect(phone.page.getByRole('button', { name: /system/ })).toHaveText([
    /Harbour Road Pharmacy.*1 system/,
  ]);
});

test('acceptance 11: a technician limited to Site A finds no Site B', async ({
  phoneOf,
}) => {
  const world = await givenIntervention({
    site: { label: 'Site A', city: 'Wells' },
  });
  const { admin, manager, technician, site } = world;
  await addIntervention({
    ...world,
    system: await addSystem(
      manager,
      await addSite(manager, { label: 'Site B' }),
    ),
  });
  await admin.patch(`/users/${technician.id}`, { siteScope: [site.id] });
  const phone = await phoneOf(technician);
  await phone.tap('Search my sites');
  await expect(phone.control(/Site A.*1 system/)).toBeVisible();

  await phone.fill({ 'Site, customer or city': 'Site B' });

  await expect(phone.text('No results')).toBeVisible();
});

test('a mobile typed the local way is stored as E.164', async ({ phoneOf }) => {
  const { manager } = await givenCompany();

  await addSiteWithSystem(await phoneOf(manager), {
    'E-mail': uniqueEmail(),
    Mobile: '07700 900123',
  });

  expect((await manager.get('/customers')).body.items).toMatchObject([
    { mobile: '+447700900123' },
  ]);
});

test('choosing SMS with no mobile blocks saving', async ({ phoneOf }) => {
  const phone = await phoneOf((await givenSite()).manager);
  await chooseSiteOption(phone, 'Edit site');

  await phone.tap('SMS', 'radio');
  await phone.tap('Save site');

  await expect(
    phone.text('Enter a mobile number to notify by SMS.'),
  ).toBeVisible();
});

test('choosing another channel clears the error about the mobile', async ({
  phoneOf,
}) => {
  const phone = await phoneOf((await givenSite()).manager);
  await chooseSiteOption(phone, 'Edit site');
  await phone.tap('SMS', 'radio');
  await phone.tap('Save site');
  await expect(phone.page.getByRole('alert')).toHaveCount(1);

  await phone.tap('E-mail', 'radio');

  await expect(phone.page.getByRole('alert')).toHaveCount(0);
});

test('a second site can take an existing customer', async ({ phoneOf }) => {
  const { manager } = await givenSite();
  const phone = await phoneOf(manager);
  await phone.tap('Add a site');
  await phone.fill({
    'Site name': 'Hill Street Pharmacy',
    Address: '2 Hill Street',
    'Town or city': 'Bath',
  });

  await phone.tap('Choose an existing one');
  await phone.answer(/Dvořák/);
  await phone.tap('Save site');

  await expect(phone.control('Add a system')).toBeVisible();
  expect((await manager.get('/customers')).body.items).toHaveLength(1);
});

test('a pin on the map fills the coordinates', async ({ phoneOf }) => {
  const phone = await phoneOf(
    (await givenSite({ site: { lat: 51.455, lng: -2.595 } })).manager,
  );
  await phone.tap('Add a site');

  await phone.tap('Place a pin on the map');
  await phone.tap('Map', 'region');
  await phone.answer('Use this position');

  await expect(phone.field('Latitude')).toHaveValue(/^51\.45/);
});

test('leaving a changed form asks first', async ({ phoneOf }) => {
  const phone = await phoneOf((await givenCompany()).manager);
  await phone.tap('Add your first site');
  await phone.fill({ 'Site name': 'Mill Lane' });

  await phone.tap('Back');
  await phone.answer('Keep editing');

  await expect(phone.field('Site name')).toHaveValue('Mill Lane');
});

test('deleting a site counts what goes with it', async ({ phoneOf }) => {
  const phone = await phoneOf((await givenSystem()).manager);

  await chooseSiteOption(phone, 'Delete site');
  await expect(phone.text(/^1 system and 0 files go with it/)).toBeVisible();
  await phone.answer('Delete');

  await expect(phone.control('Add your first site')).toBeVisible();
});

test('an archived site can be found and restored', async ({ phoneOf }) => {
  const phone = await phoneOf((await givenIntervention()).manager);
  await chooseSiteOption(phone, 'Archive site');
  await phone.answer('Archive');

  await phone.tap('Archived sites');
  await chooseSiteOption(phone, 'Restore site');

  await expect(phone.control('Plan an intervention')).toBeVisible();
});

test('a site taken out of a manager’s scope shows "No access"', async ({
  phoneOf,
}) => {
  const { admin, manager } = await givenSite();
  const phone = await phoneOf(manager);
  await expect(phone.control(/Harbour Road Pharmacy/)).toBeVisible();

  await admin.patch(`/users/${manager.id}`, { siteScope: [] });
  await phone.tap(/Harbour Road Pharmacy/);

  await expect(phone.text('No access')).toBeVisible();
});
