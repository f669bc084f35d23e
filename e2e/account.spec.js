import { codeMailedTo } from '@zonebook/dev/testing/actions';
import { givenCompany, PASSWORD } from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';
import { expect, test } from './support/fixtures.js';

test('a wrong password shows under its field', async ({ phoneOf }) => {
  const { office } = await givenCompany();
  const phone = await phoneOf();

  await phone.signIn(office.email, 'a guess');

  await expect(
    phone.text('That e-mail and password don’t match.'),
  ).toBeVisible();
});

test('an e-mail in use shows on the registration form', async ({ phoneOf }) => {
  const { office } = await givenCompany();
  const phone = await phoneOf();
  await phone.tap('Register your company');

  await phone.fill({
    'Company name': 'Price Alarms',
    'E-mail': office.email,
    Password: PASSWORD,
  });
  await phone.tap('Register');

  await expect(
    phone.text('This e-mail is already in use. Sign in instead.'),
  ).toBeVisible();
});

test('signing in over a link that hangs ends in a retry message', async ({
  phoneOf,
}) => {
  const phone = await phoneOf();
  await phone.hangTheLink();

  await phone.signIn('owen@northgate.example', PASSWORD);

  await expect(phone.text(/can’t be reached.*try again/)).toBeVisible();
});

test('a forgotten password is replaced with the mailed code', async ({
  phoneOf,
}) => {
  const { office } = await givenCompany();
  const phone = await phoneOf();
  await phone.fill({ 'E-mail': office.email });
  await phone.tap('Forgot password?');
  await phone.tap('Send me a code');
  await expect.poll(() => server.mail.sentTo(office.email)).toHaveLength(1);

  await phone.fill({
    Code: codeMailedTo(office.email),
    'New password': 'a staple of my own',
  });
  await phone.tap('Save and sign in');

  await expect(phone.text('Nothing to invoice')).toBeVisible();
});

test('the chosen appearance outlives a restart', async ({ phoneOf }) => {
  const phone = await phoneOf((await givenCompany()).office);
  await phone.tap('Account', 'tab');
  await phone.tap('Dark', 'tab');

  await phone.restart();

  await expect(phone.text('Nothing to invoice')).toHaveCSS(
    'color',
    'rgb(243, 245, 249)',
  );
});

test('deleting an account ends at Sign in', async ({ phoneOf }) => {
  const phone = await phoneOf((await givenCompany()).technician);
  await phone.tap('Account', 'tab');
  await phone.tap('Delete my account');

  await phone.fill({ Password: PASSWORD });
  await phone.tap('Delete my account');

  await expect(phone.text('Your account is deleted.')).toBeVisible();
});
