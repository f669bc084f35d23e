import { clientFor, visitor } from '@zonebook/dev/testing/client';
import {
  givenCompany,
  givenMember,
  PASSWORD,
  uniqueEmail,
} from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';
import { RATES } from '@zonebook/domain/limits';
import { members, sessions } from '../../../db/schema/members.js';

const register = fields =>
  visitor.post('/auth/register', {
    companyName: 'Northgate Security',
    email: uniqueEmail(),
    password: PASSWORD,
    ...fields,
  });

const signIn = (email, password = PASSWORD) =>
  visitor.post('/auth/login', { email, password });

test('whoever registers a company becomes its administrator', async () => {
  const { body } = await register({ timeZone: 'Europe/Paris' });

  const profile = await clientFor(body.token).get('/me');

  expect(profile.body).toMatchObject({
    member: { role: 'admin' },
    company: { name: 'Northgate Security', timeZone: 'Europe/Paris' },
  });
});

test('an e-mail in use is refused, whatever its letter case', async () => {
  const { admin } = await givenCompany();

  const response = await register({ email: admin.email.toUpperCase() });

  expect(response.status).toBe(409);
  expect(response.body.error.code).toBe('email_in_use');
});

test('a short password is refused', async () => {
  const response = await register({ password: 'short' });

  expect(response.body.error.fields).toEqual({
    password: 'Use at least 8 characters.',
  });
});

test('neither a password nor a token is stored as it is', async () => {
  const { body } = await register();

  const stored = JSON.stringify([
    await server.db.select().from(members),
    await server.db.select().from(sessions),
  ]);

  expect(stored).not.toContain(PASSWORD);
  expect(stored).not.toContain(body.token);
});

test('an e-mail typed with capitals and spaces signs in', async () => {
  const { manager } = await givenCompany();

  const response = await signIn(` ${manager.email.toUpperCase()} `);

  expect(response.body.member.id).toBe(manager.id);
});

test('a wrong password and an unknown e-mail get the same 401', async () => {
  const { manager } = await givenCompany();

  const wrongPassword = await signIn(manager.email, 'not the password');
  const unknownEmail = await signIn(uniqueEmail());

  expect(wrongPassword.status).toBe(401);
  expect(unknownEmail.body).toEqual(wrongPassword.body);
});

test('too many wrong passwords lock the account for a while', async () => {
  const { manager } = await givenCompany();
  for (let count = 0; count < RATES.passwordPerAccount.attempts; count++) {
    await signIn(manager.email, 'not the password');
  }

  const response = await signIn(manager.email);

  expect(response.status).toBe(429);
  expect(response.body.error.message).toBe(
    'Too many attempts. Try again in 15 min.',
  );
});

test('a deactivated member is told why they cannot sign in', async () => {
  const { company } = await givenCompany();
  const leaver = await givenMember(company, 'technician', { active: false });

  const response = await signIn(leaver.email);

  expect(response.body.error.code).toBe('deactivated');
});

test('signing out ends the session', async () => {
  const { manager } = await givenCompany();

  await manager.post('/auth/logout');

  expect((await manager.get('/me')).status).toBe(401);
});
