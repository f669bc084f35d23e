import { jest } from '@jest/globals';
import { codeMailedTo } from '@zonebook/dev/testing/actions';
import { clientFor, visitor } from '@zonebook/dev/testing/client';
import {
  givenCompany,
  PASSWORD,
  uniqueEmail,
} from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';

const NEW_PASSWORD = 'a staple of my own';

const signIn = (email, password) =>
  visitor.post('/auth/login', { email, password });
const askForCode = email => visitor.post('/auth/forgot-password', { email });

async function givenResetCode() {
  const { office } = await givenCompany();
  await askForCode(office.email);
  await server.runJobs();
  const code = codeMailedTo(office.email);

  return {
    office,
    reset: () =>
      visitor.post('/auth/reset-password', {
        email: office.email,
        code,
        password: NEW_PASSWORD,
      }),
  };
}

test('changing the password needs the current one', async () => {
  const { office } = await givenCompany();

  const response = await office.post('/me/password', {
    currentPassword: 'a guess',
    newPassword: NEW_PASSWORD,
  });

  expect(response.body.error.fields).toEqual({
    currentPassword: 'That is not your password.',
  });
});

test('a new password ends the other sessions, but not this one', async () => {
  const { office } = await givenCompany();
  const otherPhone = clientFor(
    (await signIn(office.email, PASSWORD)).body.token,
  );

  await office.post('/me/password', {
    currentPassword: PASSWORD,
    newPassword: NEW_PASSWORD,
  });

  expect([
    (await otherPhone.get('/me')).status,
    (await office.get('/me')).status,
  ]).toEqual([401, 200]);
});

test('a sign-in that a new password overtakes gets no session', async () => {
  const { manager } = await givenCompany();
  // The attempt is refunded just after the old password has been found right.
  jest.spyOn(server.services.attempts, 'refund').mockImplementationOnce(() =>
    manager.post('/me/password', {
      currentPassword: PASSWORD,
      newPassword: NEW_PASSWORD,
    }),
  );

  const response = await signIn(manager.email, PASSWORD);

  expect(response.status).toBe(401);
});

test('the mailed code sets a new password', async () => {
  const { office, reset } = await givenResetCode();

  await reset();

  expect((await signIn(office.email, NEW_PASSWORD)).status).toBe(200);
});

test('a reset ends every earlier session', async () => {
  const { office, reset } = await givenResetCode();

  await reset();

  expect((await office.get('/me')).status).toBe(401);
});

test('a code works once, even when sent twice at the same moment', async () => {
  const { reset } = await givenResetCode();

  const responses = await Promise.all([reset(), reset()]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 422]);
});

test('a code expires', async () => {
  const { reset } = await givenResetCode();
  server.clock.advance({ minutes: 31 });

  expect((await reset()).status).toBe(422);
});

test('asking for a code does not reveal who has an account', async () => {
  const { office } = await givenCompany();

  const [known, unknown] = [
    await askForCode(office.email),
    await askForCode(uniqueEmail()),
  ];

  expect([unknown.status, unknown.text]).toEqual([known.status, known.text]);
});
