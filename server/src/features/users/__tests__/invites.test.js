import { codeMailedTo } from '@zonebook/dev/testing/actions';
import { bodyOf, visitor } from '@zonebook/dev/testing/client';
import {
  givenCompany,
  PASSWORD,
  uniqueEmail,
} from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';
import { RATES } from '@zonebook/domain/limits';

async function givenInvite() {
  const world = await givenCompany();
  const email = uniqueEmail();
  const invite = await bodyOf(
    world.admin.post('/users/invite', { email, role: 'technician' }),
  );
  await server.runJobs();
  const code = codeMailedTo(email);
  const accept = fields =>
    visitor.post('/auth/accept-invite', {
      email,
      code,
      name: 'Tom Baker',
      password: PASSWORD,
      ...fields,
    });

  return { ...world, invite, email, code, accept };
}

test('the mailed code joins the company in the invited role', async () => {
  const { company, accept } = await givenInvite();

  expect((await accept()).body.member).toMatchObject({
    companyId: company.id,
    role: 'technician',
    name: 'Tom Baker',
  });
});

test('a code typed in small letters with a space works', async () => {
  const { code, accept } = await givenInvite();

  expect(
    (await accept({ code: code.toLowerCase().replace('-', ' ') })).status,
  ).toBe(200);
});

test('a wrong code does not use the invite up', async () => {
  const { accept } = await givenInvite();

  const responses = [await accept({ code: 'AAAA-AAAA' }), await accept()];

  expect(responses.map(response => response.status)).toEqual([422, 200]);
});

test('guessing codes is cut off', async () => {
  const { accept } = await givenInvite();
  for (let guess = 0; guess < RATES.codeGuessesPerEmail.attempts; guess++)
    await accept({ code: 'AAAA-AAAA' });

  expect((await accept()).status).toBe(429);
});

test('an invite expires', async () => {
  const { accept } = await givenInvite();
  server.clock.advance({ days: 8 });

  expect((await accept()).body.error.message).toMatch(
    /^This invite has expired/,
  );
});

test('a revoked invite no longer works', async () => {
  const { admin, invite, accept } = await givenInvite();

  await admin.delete(`/invites/${invite.id}`);

  expect((await accept()).status).toBe(422);
});

test('resending replaces the code', async () => {
  const { admin, invite, email, accept } = await givenInvite();
  await admin.post(`/invites/${invite.id}/resend`);
  await server.runJobs();

  const responses = [
    await accept(),
    await accept({ code: codeMailedTo(email) }),
  ];

  expect(responses.map(response => response.status)).toEqual([422, 200]);
});

test('an invite is listed with the members', async () => {
  const { admin, email } = await givenInvite();

  expect((await admin.get('/users')).body.items[0]).toMatchObject({
    email,
    status: 'invited',
  });
});

test('an invite does not reserve its address', async () => {
  const { email } = await givenInvite();

  const response = await visitor.post('/auth/register', {
    email,
    password: PASSWORD,
    companyName: 'Baker Alarms',
  });

  expect(response.status).toBe(201);
});

test('an address that has an account cannot be invited', async () => {
  const { admin, office } = await givenCompany();

  expect(
    (
      await admin.post('/users/invite', {
        email: office.email,
        role: 'manager',
      })
    ).status,
  ).toBe(409);
});
