import { jpeg, MB, pdf } from '@zonebook/dev/testing/files';
import {
  givenIntervention,
  givenSystem,
  PASSWORD,
} from '@zonebook/dev/testing/given';
import { expect, test } from './support/fixtures.js';
import { addTwoPhotos, openSystemFile } from './support/steps.js';

const filesOnServer = async ({ manager, system }) =>
  (await manager.get(`/systems/${system.id}/attachments`)).body.items;

async function givenAddScreen(phoneOf) {
  const world = await givenSystem();
  const phone = await phoneOf(world.manager);
  await openSystemFile(phone);
  await phone.tap('Add to file');

  return { world, phone };
}

async function givenTwoUnsentPhotos(phoneOf) {
  const world = await givenIntervention();
  const phone = await phoneOf(world.technician);
  await phone.tap('System file');
  await phone.loseSignal();
  await addTwoPhotos(phone);

  return { world, phone };
}

async function signOut(phone) {
  await phone.tap('Account', 'tab');
  await phone.tap('Sign out');
  await phone.answer('Sign out');
}

test('acceptance 3: a 30 MB PDF is refused, and a 2 MB plan appears under Plans', async ({
  phoneOf,
}) => {
  const { world, phone } = await givenAddScreen(phoneOf);
  await phone.tap('Plan', 'radio');

  await phone.pick('Files', {
    'Survey.pdf': await pdf({ sizeBytes: 30 * MB }),
    'Ground floor.pdf': await pdf({ sizeBytes: 2 * MB }),
  });
  await expect(
    phone.text('Survey.pdf is 30 MB. The limit is 25 MB.'),
  ).toBeVisible();
  await phone.tap('Add 1 file');

  await expect(phone.control('Plans', 'heading')).toBeVisible();
  await expect(
    phone.control(/Ground floor.pdf.*2 MB.*Priya Shah/),
  ).toBeVisible();
  expect(await filesOnServer(world)).toMatchObject([
    { kind: 'plan', sizeBytes: 2 * MB },
  ]);
});

test('a large plan goes by resumable upload', async ({ phoneOf }) => {
  const { world, phone } = await givenAddScreen(phoneOf);
  const chunk = phone.page.waitForRequest(
    request => request.method() === 'PATCH',
  );

  await phone.pick('Files', { 'Site.pdf': await pdf({ sizeBytes: 5 * MB }) });
  await phone.tap('Plan', 'radio');
  await phone.tap('Add 1 file');

  expect((await chunk).url()).toContain('/uploads/');
  await expect
    .poll(() => filesOnServer(world))
    .toMatchObject([{ sizeBytes: 5 * MB }]);
});

test('an unfinished Add screen comes back after a kill', async ({
  phoneOf,
}) => {
  const { phone } = await givenAddScreen(phoneOf);
  await phone.pick('Camera', { 'Panel.jpg': await jpeg() });
  await phone.fill({ 'Caption for Panel.jpg': 'New battery' });

  await phone.restart();

  await expect(phone.field('Caption for Panel.jpg')).toHaveValue('New battery');
});

test('with no signal, a new photo shows at once as waiting', async ({
  phoneOf,
}) => {
  const { phone } = await givenTwoUnsentPhotos(phoneOf);

  await expect(phone.control('Panel.jpg · Waiting')).toBeVisible();
  await expect(phone.control('Uploads, 2 to send')).toBeVisible();
  await expect(phone.text('Offline – changes will sync')).toBeVisible();
});

test('a refused photo says why, and goes on Retry', async ({ phoneOf }) => {
  const { world, phone } = await givenTwoUnsentPhotos(phoneOf);
  const limitTo = siteScope =>
    world.admin.patch(`/users/${world.technician.id}`, { siteScope });
  await phone.tap(/^Uploads/);
  await limitTo([]);
  await phone.regainSignal();
  await expect(
    phone.page.getByText(/^You no longer have access to this site/),
  ).toHaveCount(2);

  await limitTo(null);
  await phone.tap('Retry');

  await expect(phone.text('Sent today')).toBeVisible();
  expect(await filesOnServer(world)).toHaveLength(1);
});

test('signing out with unsent work warns', async ({ phoneOf }) => {
  const { phone } = await givenTwoUnsentPhotos(phoneOf);
  await phone.tap('Back');
  await phone.tap('Account', 'tab');

  await phone.tap('Sign out');

  await expect(phone.text(/^You have 2 unsent items/)).toBeVisible();
});

test('unsent work waits through someone else’s stay, and goes when its owner returns', async ({
  phoneOf,
}) => {
  const { world, phone } = await givenTwoUnsentPhotos(phoneOf);
  await phone.tap('Back');
  await signOut(phone);
  await expect(phone.control('Sign in')).toBeVisible();
  await phone.regainSignal();

  await phone.signIn(world.manager.email, PASSWORD);
  await phone.tap('Uploads');
  await expect(phone.text('Nothing to send')).toBeVisible();
  await phone.tap('Back');
  await signOut(phone);
  expect(await filesOnServer(world)).toEqual([]);

  await phone.signIn(world.technician.email, PASSWORD);
  await expect.poll(() => filesOnServer(world)).toHaveLength(2);
});
