import { addAttachment } from '@zonebook/dev/testing/actions';
import {
  givenCompany,
  givenCompletedIntervention,
  PASSWORD,
} from '@zonebook/dev/testing/given';
import { storedIn } from '@zonebook/dev/testing/storage';
import { server } from '@zonebook/dev/testing/testServer';
import { eq } from 'drizzle-orm';
import { members } from '../../../db/schema/members.js';

async function givenLoneAdministrator() {
  const world = await givenCompletedIntervention();
  await addAttachment(world.manager, world.system);
  await server.runJobs();
  for (const role of ['manager', 'technician', 'office'])
    await world.admin.patch(`/users/${world[role].id}`, { active: false });

  return world;
}

test('deleting an account needs its password', async () => {
  const { office } = await givenCompany();

  expect((await office.delete('/me', { password: 'a guess' })).status).toBe(
    422,
  );
});

test('credentials and contact details go', async () => {
  const { office } = await givenCompany();
  await office.patch('/me', { phone: '+44 7700 900123' });

  await office.delete('/me', { password: PASSWORD });

  expect(
    await server.db.select().from(members).where(eq(members.id, office.id)),
  ).toMatchObject([{ email: null, phone: null, passwordHash: null }]);
});

test('a signed report stays whole', async () => {
  const { technician, office, report } = await givenCompletedIntervention();

  await technician.delete('/me', { password: PASSWORD });

  expect((await office.get(`/reports/${report.id}`)).body).toEqual(report);
});

test('the last administrator of a team names another first', async () => {
  const { admin } = await givenCompany();

  const response = await admin.delete('/me', {
    password: PASSWORD,
    deleteCompany: true,
  });

  expect(response.body.error.code).toBe('last_admin');
});

test('an administrator who is alone is warned that the company goes too', async () => {
  const { admin } = await givenLoneAdministrator();

  expect(
    (await admin.delete('/me', { password: PASSWORD })).body.error.code,
  ).toBe('only_member');
});

test('deleting the company removes its records and its files', async () => {
  await server.runJobs();
  const filesBefore = await storedIn('files');
  const { admin, company } = await givenLoneAdministrator();

  await admin.delete('/me', { password: PASSWORD, deleteCompany: true });
  await server.runJobs();

  expect(
    await server.db.$count(members, eq(members.companyId, company.id)),
  ).toBe(0);
  expect((await storedIn('files')).sort()).toEqual(filesBefore.sort());
});

test('a double tap deletes the company once', async () => {
  const { admin } = await givenLoneAdministrator();
  const tap = () =>
    admin.delete('/me', { password: PASSWORD, deleteCompany: true });

  const responses = await Promise.all([tap(), tap()]);

  expect(responses.map(response => response.status).sort()).toEqual([204, 401]);
});
