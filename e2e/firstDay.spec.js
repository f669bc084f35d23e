import { codeMailedTo, linksMailedTo } from '@zonebook/dev/testing/actions';
import { readPdf } from '@zonebook/dev/testing/files';
import { PASSWORD, uniqueEmail } from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';
import { expect, test } from './support/fixtures.js';
import { timeZone } from './support/morning.js';
import {
  addSiteWithSystem,
  planFromPlanning,
  signAndSubmit,
  writeReport,
} from './support/steps.js';

async function register(phone) {
  await phone.tap('Register your company');
  await phone.fill({
    'Company name': 'Northgate Security',
    'Your name': 'Nora Gate',
    'E-mail': uniqueEmail(),
    Password: PASSWORD,
  });
  await phone.tap('Register');
}

test('acceptance 1: registering makes an administrator with an empty Sites list', async ({
  phoneOf,
}) => {
  const phone = await phoneOf();

  await register(phone);

  await expect(phone.control('Add your first site')).toBeVisible();
  await phone.tap('Account', 'tab');
  await expect(phone.text('Administrator')).toBeVisible();
});

test('a new company gets from registering to the PDF in its customer’s hands', async ({
  phoneOf,
  page,
}) => {
  const [amira, customer] = [uniqueEmail('amira'), uniqueEmail('hana')];
  const admin = await phoneOf(null, { timezoneId: timeZone });
  await register(admin);
  await addSiteWithSystem(admin, { 'E-mail': customer });

  await admin.tap('Planning', 'tab');
  await admin.tap('Invite a technician');
  await admin.fill({ 'E-mail': amira });
  await admin.tap('Send the invite');
  await expect.poll(() => server.mail.sentTo(amira)).toHaveLength(1);
  await admin.tap('Sites', 'tab');

  const technician = await phoneOf();
  await technician.tap('I have an invite');
  await technician.fill({
    'E-mail': amira,
    Code: codeMailedTo(amira),
    'Your name': 'Amira Khan',
    Password: PASSWORD,
  });
  await technician.tap('Join');
  await expect(technician.text('Nothing planned')).toBeVisible();

  await planFromPlanning(admin, '09:30');
  await expect(admin.text('Visit notice by e-mail')).toBeVisible();

  await technician.restart();
  await writeReport(technician, 'Walk-tested every zone.');
  await technician.tap('Fail: Event log and clock reviewed', 'checkbox');
  await technician.fill({
    'Note on Event log and clock reviewed': 'Clock is slow.',
  });
  await technician.tap('Add part');
  await technician.fill({ Part: 'Battery 12 V', Quantity: '2' });
  await technician.answer('Add to the report');
  await signAndSubmit(technician);

  await expect.poll(() => linksMailedTo(customer)).toHaveLength(1);
  await page.goto(server.url + linksMailedTo(customer)[0]);
  const pdf = await page.request.get(
    await page.getByRole('link', { name: 'Open the PDF' }).getAttribute('href'),
  );

  expect((await readPdf(await pdf.body())).text).toMatch(
    /Walk-tested every zone.*Clock is slow.*Battery 12 V × 2.*Hana Dvořák/,
  );
});
