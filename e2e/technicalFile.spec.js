import { addAttachment } from '@zonebook/dev/testing/actions';
import { pdf } from '@zonebook/dev/testing/files';
import { givenSystem } from '@zonebook/dev/testing/given';
import { expect, test } from './support/fixtures.js';
import { openSystemFile } from './support/steps.js';

async function givenOpenFile(phoneOf) {
  const world = await givenSystem();
  const { manager, system } = world;
  await addAttachment(manager, system, {
    kind: 'plan',
    fileName: 'Plan.pdf',
    caption: 'Ground floor',
    bytes: await pdf(),
  });
  await addAttachment(manager, system, { caption: 'Keypad' });
  await addAttachment(manager, system, { caption: 'Panel' });

  const phone = await phoneOf(manager);
  await openSystemFile(phone);
  return phone;
}

test('a swipe moves to the next photo', async ({ phoneOf }) => {
  const phone = await givenOpenFile(phoneOf);
  await phone.tap(/^Panel/);
  await phone
    .control('Panel', 'img')
    .hover({ position: { x: 330, y: 100 }, force: true });

  await phone.page.mouse.down();
  await phone.page.mouse.move(20, 400, { steps: 8 });
  await phone.page.mouse.up();

  await expect(phone.control('Keypad', 'heading')).toBeVisible();
});

test('a replaced plan stays viewable, marked as old', async ({ phoneOf }) => {
  const phone = await givenOpenFile(phoneOf);
  await phone.tap(/Ground floor/);
  await phone.tap('Replace');
  await phone.pick('Files', {
    'Plan B.pdf': await pdf({ text: 'Revision B' }),
  });
  await phone.tap('Save as the new version');

  await phone.tap(/Ground floor.*version 2/);
  await phone.tap(/^Version 1/);

  await expect(phone.text('Old version')).toBeVisible();
});

test('a withdrawn file can be restored', async ({ phoneOf }) => {
  const phone = await givenOpenFile(phoneOf);
  await phone.tap(/Ground floor/);
  await phone.tap('Withdraw');
  await phone.answer('Withdraw');
  await expect(phone.control('All, 2', 'radio')).toBeVisible();

  await phone.tap('Withdrawn', 'radio');
  await phone.tap(/Ground floor/);
  await phone.tap('Restore');
  await phone.tap('Back');

  await expect(phone.control('All, 3', 'radio')).toBeVisible();
});

test('a file is found by its new caption', async ({ phoneOf }) => {
  const phone = await givenOpenFile(phoneOf);
  await phone.tap(/Ground floor/);
  await phone.tap('Edit');
  await phone.fill({ Caption: 'Rez-de-chaussée' });
  await phone.answer('Save');
  await phone.tap('Back');

  await phone.tap('Find a file');
  await phone.fill({ 'File name or caption': 'chaussee' });

  await expect(phone.control(/^Panel/)).toBeHidden();
  await expect(phone.control(/Rez-de-chaussée/)).toBeVisible();
});

test('a file is shared under its real name', async ({ phoneOf }) => {
  const phone = await givenOpenFile(phoneOf);
  await phone.tap(/Ground floor/);

  const [shared] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Share'),
  ]);

  expect(shared.suggestedFilename()).toBe('Plan.pdf');
});

test('"Save and add another" proposes the next number and keeps the detector', async ({
  phoneOf,
}) => {
  const phone = await givenOpenFile(phoneOf);
  await phone.tap('Zones', 'tab');
  await phone.tap('Add a zone');

  await phone.fill({ Number: '007', Name: 'Hall', Detector: 'PIR' });
  await phone.tap('Save and add another');

  await expect(phone.field('Number')).toHaveValue('8');
  await expect(phone.field('Detector')).toHaveValue('PIR');
  await expect(phone.field('Name')).toBeFocused();
});

test('an edit shows in the history, from what to what', async ({ phoneOf }) => {
  const phone = await givenOpenFile(phoneOf);
  await phone.tap('System options');
  await phone.answer('Edit system');
  await phone.fill({ Model: 'Galaxy Flex 100' });
  await phone.tap('Save system');

  await phone.tap('History', 'tab');
  await phone.tap('See all 5');

  await expect(
    phone.text(/Model: Galaxy Flex 50 → Galaxy Flex 100/),
  ).toBeVisible();
});

test('what a manager has opened stays readable offline', async ({
  phoneOf,
}) => {
  const phone = await givenOpenFile(phoneOf);
  await phone.tap(/Ground floor/);
  await expect(phone.text('Page 1 of 1')).toBeVisible();

  await phone.loseSignal();
  await phone.restart();
  await openSystemFile(phone);
  await phone.tap(/Ground floor/);

  await expect(phone.text('Page 1 of 1')).toBeVisible();
});
