import { addAttachment } from '@zonebook/dev/testing/actions';
import { pdf } from '@zonebook/dev/testing/files';
import {
  addIntervention,
  givenCompletedIntervention,
  givenIntervention,
  givenMember,
  givenStartedIntervention,
} from '@zonebook/dev/testing/given';
import { expect, test } from './support/fixtures.js';
import { at, company } from './support/morning.js';
import {
  addTwoPhotos,
  onServer,
  pdfMailedTo,
  signAndSubmit,
  writeReport,
} from './support/steps.js';

async function syncedAndOffline(phoneOf, { technician }) {
  const phone = await phoneOf(technician);
  await expect(phone.text('Synced just now')).toBeVisible();
  await phone.loseSignal();

  return phone;
}

test('acceptance 7: a draft and 2 photos made offline sync on reconnect', async ({
  phoneOf,
}) => {
  const world = await givenStartedIntervention({ company });
  const phone = await syncedAndOffline(phoneOf, world);
  await writeReport(phone, 'Written in the basement.');
  await addTwoPhotos(phone);
  expect((await onServer(world)).report).toBeNull();

  await phone.regainSignal();

  await expect
    .poll(() => onServer(world))
    .toMatchObject({
      report: {
        workDone: 'Written in the basement.',
        photos: [{ fileName: 'Panel.jpg' }, { fileName: 'Siren.jpg' }],
      },
    });
});

test('a whole visit made offline, with a restart midway, ends in one link to a PDF with every photo', async ({
  phoneOf,
}) => {
  const world = await givenIntervention({ company });
  const phone = await syncedAndOffline(phoneOf, world);
  await writeReport(phone, 'Written in the basement.');
  await addTwoPhotos(phone);

  await phone.restart();
  await phone.tap('Open report');
  await signAndSubmit(phone);
  await expect(phone.text('Signed, waiting to send')).toBeVisible();
  await phone.regainSignal();

  await expect(phone.text('Completed')).toBeVisible();
  expect(await pdfMailedTo(world.site.customer.email)).toMatchObject({
    photoCount: 2,
    text: expect.stringContaining('Written in the basement.'),
  });
});

test('a report signed for a job cancelled meanwhile reaches a manager, who accepts it', async ({
  phoneOf,
}) => {
  const world = await givenIntervention({ company });
  const phone = await syncedAndOffline(phoneOf, world);
  await world.manager.post(`/interventions/${world.intervention.id}/cancel`);
  await writeReport(phone);
  await addTwoPhotos(phone);
  await signAndSubmit(phone);
  await phone.regainSignal();
  await expect
    .poll(async () => (await onServer(world)).heldReports)
    .toHaveLength(1);

  const manager = await phoneOf(world.manager);
  await manager.tap('Review');
  await manager.tap(/Harbour Road Pharmacy.*Amira/);
  await manager.tap('Accept this report');

  expect((await pdfMailedTo(world.site.customer.email)).photoCount).toBe(2);
});

test('with no server and after a restart, tomorrow’s whole technical file opens', async ({
  phoneOf,
}) => {
  const world = await givenCompletedIntervention({
    company,
    intervention: { start: at(9, -30) },
  });
  const { manager, system } = world;
  await addIntervention(world, { start: at(9, 1) });
  await addAttachment(manager, system, {
    kind: 'plan',
    fileName: 'Plan.pdf',
    bytes: await pdf(),
  });
  await addAttachment(manager, system, {
    kind: 'instructions',
    fileName: 'Manual.pdf',
    bytes: await pdf(),
  });
  await manager.post(`/systems/${system.id}/zones`, {
    number: 1,
    name: 'Boiler room',
  });
  const phone = await phoneOf(world.technician);
  await expect(phone.text('Files on this phone')).toBeVisible();

  await phone.loseSignal();
  await phone.restart();
  await phone.tap(/^Tomorrow/);
  await phone.tap(/^System file.*1 zone/);

  for (const file of [/^Plan.pdf/, /^Manual.pdf/]) {
    await phone.tap(file);
    await expect(phone.control('PDF page 1', 'img')).toBeVisible();
    await phone.tap('Back');
  }
  await phone.tap('Zones', 'tab');
  await expect(phone.text('Boiler room')).toBeVisible();
  await phone.tap('History', 'tab');
  await phone.tap(/Open report/);
  await expect(phone.text('1 × Battery 12 V 7 Ah')).toBeVisible();
});

test('on a link that hangs, the schedule shows before any request has given up', async ({
  phoneOf,
}) => {
  const phone = await syncedAndOffline(
    phoneOf,
    await givenIntervention({ company }),
  );

  await phone.hangTheLink();
  await phone.restart();

  await expect(phone.control('Start')).toBeVisible();
  expect(await phone.text('Offline – changes will sync').isVisible()).toBe(
    false,
  );
});

test('a report that waits to be sent can be read on its job', async ({
  phoneOf,
}) => {
  const phone = await syncedAndOffline(
    phoneOf,
    await givenStartedIntervention({ company }),
  );
  await writeReport(phone, 'Written in the basement.');
  await signAndSubmit(phone);

  await phone.tap(/Signed, waiting to send/);

  await expect(phone.text('Written in the basement.')).toBeVisible();
});

test('a report begun for a job that is then reassigned can be finished after a restart', async ({
  phoneOf,
}) => {
  const world = await givenStartedIntervention({ company });
  const phone = await syncedAndOffline(phoneOf, world);
  await writeReport(phone, 'Half done.');
  const colleague = await givenMember(world.company, 'technician');
  await world.manager.patch(`/interventions/${world.intervention.id}`, {
    technicianId: colleague.id,
  });
  await phone.regainSignal();
  await phone.restart();

  await phone.tap(/No longer your job/);
  await phone.answer('Finish the report');
  await signAndSubmit(phone);

  await expect
    .poll(() => onServer(world))
    .toMatchObject({ heldReports: [{ workDone: 'Half done.' }] });
});
