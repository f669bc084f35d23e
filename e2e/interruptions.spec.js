import {
  givenCompany,
  givenMember,
  givenStartedIntervention,
} from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';
import { expect, test } from './support/fixtures.js';
import { at, company } from './support/morning.js';
import { onServer, signAndSubmit, writeReport } from './support/steps.js';

/** Gives the phone, back on Sites, and the request that has not been answered yet. */
async function givenFormLeftWhileSaving(phoneOf) {
  const phone = await phoneOf((await givenCompany()).manager);
  await phone.tap('Add your first site');
  await phone.fill({
    'Site name': 'Mill Lane Depot',
    Address: 'Unit 4, Mill Lane',
    'Town or city': 'Avonmouth',
    'Customer name': 'Severn Freight',
  });
  await phone.tap('No notices', 'radio');

  const held = [];
  await phone.page.route(`${server.url}/sites`, route => held.push(route));
  await phone.tap('Save site');
  await expect.poll(() => held).toHaveLength(1);
  await phone.tap('Back');

  return { phone, saving: held[0] };
}

async function givenJobChangedWhileWriting(phoneOf, changesFor) {
  const world = await givenStartedIntervention({ company });
  const colleague = await givenMember(world.company, 'technician');
  const phone = await phoneOf(world.technician);
  await phone.tap(/^Now/);
  await writeReport(phone);

  await world.manager.patch(
    `/interventions/${world.intervention.id}`,
    changesFor(colleague),
  );
  await phone.regainSignal();

  return { world, phone };
}

const reassign = colleague => ({ technicianId: colleague.id });

test('a form that is left while it saves opens nothing afterwards', async ({
  phoneOf,
}) => {
  const { phone, saving } = await givenFormLeftWhileSaving(phoneOf);

  await saving.continue();

  await expect(phone.control(/Mill Lane Depot.*No systems yet/)).toBeVisible();
});

test('a save that fails after its form was left says so', async ({
  phoneOf,
}) => {
  const { phone, saving } = await givenFormLeftWhileSaving(phoneOf);

  await saving.abort();

  await expect(phone.text(/^Not saved/)).toBeVisible();
});

test('a technician who is writing is told that the job has moved', async ({
  phoneOf,
}) => {
  const { phone } = await givenJobChangedWhileWriting(phoneOf, () => ({
    start: at(10, 1),
  }));

  await expect(
    phone.text(/^This job was moved: Tomorrow, 10:00/),
  ).toBeVisible();
});

test('the report of a job reassigned meanwhile can be reopened and signed', async ({
  phoneOf,
}) => {
  const { world, phone } = await givenJobChangedWhileWriting(phoneOf, reassign);
  await expect(phone.text(/^This job is no longer yours/)).toBeVisible();
  await phone.tap('Back');

  await phone.tap('Open report');
  await signAndSubmit(phone);

  await expect
    .poll(async () => (await onServer(world)).heldReports)
    .toHaveLength(1);
});
