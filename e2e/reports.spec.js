import { picture } from '@zonebook/dev/testing/files';
import {
  givenCompletedIntervention,
  givenIntervention,
  givenStartedIntervention,
} from '@zonebook/dev/testing/given';
import { NO_SIGNATURE, NOT_A_SIGNATURE } from '@zonebook/domain/reports';
import { expect, test } from './support/fixtures.js';
import { at, company } from './support/morning.js';
import {
  drawOnPad,
  onServer,
  openPad,
  pdfMailedTo,
  sign,
  signAndSubmit,
  writeReport,
} from './support/steps.js';

async function givenWrittenReport(phoneOf) {
  const world = await givenStartedIntervention({ company });
  const phone = await phoneOf(world.technician);
  await writeReport(phone);

  return { world, phone };
}

test('acceptance 8: Submit without a signature is blocked with a message', async ({
  phoneOf,
}) => {
  const { world, phone } = await givenWrittenReport(phoneOf);
  await phone.tap('Review and sign');

  await phone.tap('Submit report');

  await expect(phone.text(NO_SIGNATURE)).toBeVisible();
  expect((await onServer(world)).status).toBe('in_progress');
});

test('acceptance 9: a submitted report is completed, and its PDF has the logo and colour', async ({
  phoneOf,
}) => {
  const { world, phone } = await givenWrittenReport(phoneOf);
  const admin = await phoneOf(world.admin);
  await admin.tap('Company', 'tab');
  await admin.tap(/^Company Settings/);
  await admin.tap('Add a logo');
  await admin.pick('Files', {
    'logo.png': await picture({ color: '#FF00AA' }).png().toBuffer(),
  });
  await expect(admin.control('Change logo')).toBeVisible();
  await admin.fill({ 'Brand colour': 'aa3300' });
  await admin.tap('Save settings');
  await expect(admin.field('Brand colour')).toHaveValue('#AA3300');

  await signAndSubmit(phone);

  await expect(phone.text('Completed')).toBeVisible();
  const { shows } = await pdfMailedTo(world.site.customer.email);
  expect([shows('#FF00AA'), shows('#AA3300')]).toEqual([true, true]);
});

test('acceptance 10: invoicing needs a reference, and ends all editing', async ({
  phoneOf,
}) => {
  const world = await givenCompletedIntervention({ company });
  const phone = await phoneOf(world.office);
  await phone.tap('Mark invoiced');
  await expect(phone.field('Invoice reference')).toBeVisible();
  await phone.tap('Mark invoiced');
  await expect(phone.text('Enter the invoice reference.')).toBeVisible();

  await phone.fill({ 'Invoice reference': 'INV-2041' });
  await phone.answer('Mark invoiced');

  await phone.tap('Invoiced: 1');
  await phone.tap(/Harbour Road Pharmacy.*Invoiced/);
  await expect(phone.text('INV-2041')).toBeVisible();
  await expect(phone.control(/Mark invoiced|Edit|Cancel/)).toBeHidden();
  expect((await onServer(world)).status).toBe('invoiced');
});

test('a lone dot is refused as a signature', async ({ phoneOf }) => {
  const { phone } = await givenWrittenReport(phoneOf);
  await openPad(phone);

  await drawOnPad(phone, [[100, 200]]);
  await phone.tap('Done');

  await expect(phone.text(NOT_A_SIGNATURE)).toBeVisible();
});

test('an edit after signing clears the signature', async ({ phoneOf }) => {
  const { phone } = await givenWrittenReport(phoneOf);
  await sign(phone);
  await expect(phone.control('Sign again')).toBeVisible();

  await phone.tap('Back');
  await phone.tap('More time');
  await phone.tap('Review and sign');

  await expect(phone.control('Tap to sign')).toBeVisible();
});

test('a job cannot be started more than an hour early', async ({ phoneOf }) => {
  const phone = await phoneOf(
    (await givenIntervention({ company, intervention: { start: at(14) } }))
      .technician,
  );

  await phone.tap(/Harbour Road Pharmacy/);

  await expect(phone.control('Start')).toBeDisabled();
  await expect(phone.text('You can start from 13:00')).toBeVisible();
});

test('access notes are masked until tapped', async ({ phoneOf }) => {
  const phone = await phoneOf(
    (await givenIntervention({ site: { accessNotes: 'Code 4471' } }))
      .technician,
  );
  await phone.tap(/Harbour Road Pharmacy/);
  await expect(phone.text('Site access')).toBeVisible();
  await expect(phone.text('Code 4471')).toBeHidden();

  await phone.tap('Show site access');

  await expect(phone.text('Code 4471')).toBeVisible();
});

test('office opens a report’s PDF from the board', async ({ phoneOf }) => {
  const phone = await phoneOf((await givenCompletedIntervention()).office);

  await phone.tap('Report');
  await phone.tap('Open the PDF');

  await expect(phone.text('Page 1 of 1')).toBeVisible();
});

test('the board narrows to a period', async ({ phoneOf }) => {
  const phone = await phoneOf(
    (await givenCompletedIntervention({ company })).office,
  );
  await expect(phone.control('To invoice: 1')).toBeVisible();

  await phone.tap('Any date');
  await phone.tap('Last month', 'radio');

  await expect(phone.control('To invoice: 0')).toBeVisible();
});

test('office invoices from the report that it is reading', async ({
  phoneOf,
}) => {
  const world = await givenCompletedIntervention({ company });
  const phone = await phoneOf(world.office);
  await phone.tap('Report');

  await phone.tap('Mark invoiced');
  await phone.fill({ 'Invoice reference': 'INV-204' });
  await phone.answer('Mark invoiced');

  expect((await onServer(world)).invoiceRef).toBe('INV-204');
});
