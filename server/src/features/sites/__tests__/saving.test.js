import { randomUUID } from 'node:crypto';
import { addAttachment } from '@zonebook/dev/testing/actions';
import { bodyOf } from '@zonebook/dev/testing/client';
import {
  addSite,
  givenCompany,
  givenIntervention,
  givenMember,
  givenSite,
  givenSystem,
  siteInput,
} from '@zonebook/dev/testing/given';
import { storedIn, until } from '@zonebook/dev/testing/storage';
import { server } from '@zonebook/dev/testing/testServer';
import { sql } from 'drizzle-orm';
import { recordAttachment } from '../../attachments/recordAttachment.js';
import { storeUnclaimed } from '../../files/jobs.js';

const labelsSeenBy = async (member, query) =>
  (await member.get('/sites', query)).body.items.map(site => site.label);

const aRequestWaitsForALock = () =>
  server.db.$count(
    sql`pg_stat_activity`,
    sql`datname = current_database() and wait_event_type = 'Lock'`,
  );

test('a customer who wants SMS needs a mobile number', async () => {
  const { manager } = await givenCompany();

  const response = await manager.post(
    '/sites',
    siteInput({ customer: { notifyBy: 'sms' } }),
  );

  expect(response.body.error.fields).toEqual({
    'customer.mobile': 'Enter a mobile number to notify by SMS.',
  });
});

test('an edit cannot remove the contact that notices need', async () => {
  const { manager, site } = await givenSite();

  const response = await manager.patch(`/sites/${site.id}`, {
    customer: { email: '' },
  });

  expect(response.status).toBe(422);
});

test('a site sent twice is added once', async () => {
  const { manager } = await givenCompany();
  const site = siteInput({ id: randomUUID() });

  await Promise.all([addSite(manager, site), addSite(manager, site)]);

  expect(await labelsSeenBy(manager)).toHaveLength(1);
});

test('a scoped manager gains the sites they create', async () => {
  const { company } = await givenSite();
  const scoped = await givenMember(company, 'manager', { siteScope: [] });

  await addSite(scoped, { label: 'Mill Lane Depot' });

  expect(await labelsSeenBy(scoped)).toEqual(['Mill Lane Depot']);
});

test('a scoped manager’s double tap is not refused their own new site', async () => {
  const { company } = await givenCompany();
  const scoped = await givenMember(company, 'manager', { siteScope: [] });
  const site = siteInput({ id: randomUUID() });

  const responses = await Promise.all([
    scoped.post('/sites', site),
    scoped.post('/sites', site),
  ]);

  expect(responses.map(response => response.status)).toEqual([201, 201]);
});

test('deleting a site with no interventions removes its files', async () => {
  const { manager, site, system } = await givenSystem();
  await addAttachment(manager, system);
  await server.runJobs();

  await manager.delete(`/sites/${site.id}`);
  await server.runJobs();

  expect(await storedIn('files')).toEqual([]);
});

test('a file that is saved as its site is deleted is removed too', async () => {
  const { manager, site, system } = await givenSystem();
  const file = {
    id: randomUUID(),
    systemId: system.id,
    kind: 'document',
    fileName: 'Note.txt',
    mime: 'text/plain',
    sizeBytes: 4,
    sha256: '',
    storageKey: await storeUnclaimed(server.services, Buffer.from('Note')),
  };
  let deletion;

  await server.db.transaction(async tx => {
    await recordAttachment({ db: tx, clock: server.clock }, manager, file);
    deletion = bodyOf(manager.delete(`/sites/${site.id}`));
    await until(aRequestWaitsForALock);
  });
  await deletion;
  await server.runJobs();

  expect(await storedIn('files')).not.toContain(file.storageKey);
});

test('a site with an intervention is archived, not deleted', async () => {
  const { manager, site } = await givenIntervention();

  await manager.delete(`/sites/${site.id}`);

  expect([
    await labelsSeenBy(manager),
    await labelsSeenBy(manager, { archived: true }),
  ]).toEqual([[], [site.label]]);
});

test('an archived site can be restored', async () => {
  const { manager, site } = await givenSite({ site: { archived: true } });

  await manager.patch(`/sites/${site.id}`, { archived: false });

  expect(await labelsSeenBy(manager)).toEqual([site.label]);
});
