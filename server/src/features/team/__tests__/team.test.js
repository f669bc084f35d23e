import {
  givenCompany,
  givenMember,
  givenStartedIntervention,
} from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';
import { eq } from 'drizzle-orm';
import { positions } from '../../../db/schema/positions.js';

const sendPosition = (technician, fields) =>
  technician.put('/me/position', {
    lat: 51.45,
    lng: -2.59,
    accuracyM: 20,
    ...fields,
  });
const onMapOf = async manager => (await manager.get('/team')).body.items[0];
const storedCount = technician =>
  server.db.$count(positions, eq(positions.memberId, technician.id));

async function givenTracked() {
  const world = await givenCompany();
  await world.technician.patch('/me/tracking', {
    locationSharing: true,
    onDuty: true,
  });
  await sendPosition(world.technician);

  return world;
}

async function givenTrackedOnAJob() {
  const world = await givenStartedIntervention();
  await world.technician.patch('/me/tracking', { locationSharing: true });
  await sendPosition(world.technician);

  return world;
}

test.each([
  [{ locationSharing: true, onDuty: true }, 204],
  [{ locationSharing: true, onDuty: false }, 409],
  [{ locationSharing: false, onDuty: true }, 409],
])('with %j a position gets a %d', async (switches, status) => {
  const { technician } = await givenCompany();
  await technician.patch('/me/tracking', switches);

  expect((await sendPosition(technician)).status).toBe(status);
});

test('a technician on a job is on the map with that job', async () => {
  const { manager, intervention } = await givenTrackedOnAJob();

  expect(await onMapOf(manager)).toMatchObject({
    position: { lat: 51.45 },
    intervention: { id: intervention.id },
  });
});

test('a job at a hidden site shows neither itself nor a pin', async () => {
  const { company } = await givenTrackedOnAJob();

  const seen = await onMapOf(
    await givenMember(company, 'manager', { siteScope: [] }),
  );

  expect(seen).toMatchObject({
    busyElsewhere: true,
    position: null,
    intervention: null,
  });
});

test.each([
  ['duty', givenTracked],
  ['a job left in progress', givenTrackedOnAJob],
])('tracking for %s ends after 12 hours', async (_case, given) => {
  const { technician } = await given();
  server.clock.advance({ hours: 12 });

  await server.runScheduledJob('forget_positions');

  expect([
    (await sendPosition(technician)).status,
    await storedCount(technician),
  ]).toEqual([409, 0]);
});

test('a position that arrives late does not replace a newer one', async () => {
  const { manager, technician } = await givenTracked();

  await sendPosition(technician, {
    lat: 10,
    at: new Date(Date.now() - 60_000),
  });

  expect((await onMapOf(manager)).position.lat).toBe(51.45);
});

test('a denied permission shows as location off', async () => {
  const { manager, technician } = await givenTracked();

  await technician.patch('/me/tracking', { locationDenied: true });

  expect(await onMapOf(manager)).toMatchObject({
    onDuty: true,
    locationOff: true,
    position: null,
  });
});

test('signing out forgets the position', async () => {
  const { technician } = await givenTracked();

  await technician.post('/auth/logout');

  expect(await storedCount(technician)).toBe(0);
});
