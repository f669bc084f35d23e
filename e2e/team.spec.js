import {
  givenCompany,
  givenIntervention,
  givenStartedIntervention,
} from '@zonebook/dev/testing/given';
import { expect, test } from './support/fixtures.js';

const onTeamList = async manager => (await manager.get('/team')).body.items[0];

async function goOnDutyAndShare(phone, answerThePhone) {
  phone.page.once('dialog', answerThePhone);

  await phone.tap('Off duty');
  await phone.tap('On duty', 'switch');
  await phone.tap('Share my location', 'switch');
}

async function teamMapOf(phoneOf, manager) {
  const phone = await phoneOf(manager);
  await phone.tap('Team Map', 'tab');

  return phone;
}

async function openAmira(phone) {
  await phone.tap('Company', 'tab');
  await phone.tap(/^Users/);
  await phone.tap(/Amira Khan/);
}

test('acceptance 12: a technician who denies the permission shows as "location off"', async ({
  phoneOf,
}) => {
  const { manager, technician } = await givenCompany();
  const phone = await phoneOf(technician);

  await goOnDutyAndShare(phone, question => question.dismiss());
  await expect(phone.control('Settings')).toBeVisible();

  const map = await teamMapOf(phoneOf, manager);
  await expect(map.control(/Amira Khan.*On duty.*location off/)).toBeVisible();
});

test('a shared position is a pin that shows the current job', async ({
  phoneOf,
}) => {
  const { manager, technician } = await givenStartedIntervention();
  await goOnDutyAndShare(await phoneOf(technician), question =>
    question.accept(),
  );
  await expect
    .poll(async () => (await onTeamList(manager)).position)
    .not.toBeNull();
  const map = await teamMapOf(phoneOf, manager);

  await map.tap('Amira Khan on the map, just now', 'img');

  await expect(map.control(/Harbour Road Pharmacy.*In progress/)).toBeVisible();
});

test('offline, the map gives way to the last list', async ({ phoneOf }) => {
  const map = await teamMapOf(phoneOf, (await givenCompany()).manager);
  await expect(map.text('Amira Khan')).toBeVisible();

  await map.page.context().setOffline(true);

  await expect(map.text('The map needs a connection')).toBeVisible();
  await expect(map.text('Amira Khan')).toBeVisible();
});

test('deactivating a technician shows how many open jobs it affects', async ({
  phoneOf,
}) => {
  const phone = await phoneOf((await givenIntervention()).admin);
  await openAmira(phone);

  await phone.tap('Active', 'switch');

  await expect(phone.text(/can’t do 1 open job/)).toBeVisible();
});

test('a member is limited to sites chosen from a list', async ({ phoneOf }) => {
  const phone = await phoneOf((await givenIntervention()).admin);
  await openAmira(phone);

  await phone.tap('Limit to chosen sites', 'switch');
  await phone.tap(/^Choose sites/);
  await phone.tap(/Harbour Road Pharmacy/, 'checkbox');
  await phone.answer('Use 1 site');
  await phone.tap('Save');

  await expect(phone.text('Technician · 1 site')).toBeVisible();
});
