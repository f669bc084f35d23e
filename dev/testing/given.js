// Each function builds on the one before, and returns all that it has built.
import { randomUUID } from 'node:crypto';
import { hashSync } from '@node-rs/argon2';
import { companies } from '@zonebook/server/db/schema/companies';
import { interventions } from '@zonebook/server/db/schema/interventions';
import { addMember } from '@zonebook/server/features/auth/register';
import { openSession } from '@zonebook/server/features/auth/sessions';
import { submit } from './actions.js';
import { bodyOf, clientFor } from './client.js';
import { server } from './testServer.js';

export const PASSWORD = 'correct horse battery';

const passwordHash = hashSync(PASSWORD);

const NAMES = {
  admin: 'Nora Gate',
  manager: 'Priya Shah',
  technician: 'Amira Khan',
  office: 'Owen Price',
};

export const uniqueEmail = (name = 'someone') =>
  `${name}-${randomUUID().slice(0, 8)}@northgate.example`;

let mobileCount = 0;

/** From the range that Ofcom keeps for fiction. */
export const uniqueMobile = () =>
  `+447700900${String(mobileCount++).padStart(3, '0')}`;

/** A signed-in member: their fields, `token`, and `get`, `post` and so on. */
export async function givenMember(company, role, fields = {}) {
  const added = await addMember(server.db, {
    companyId: company.id,
    role,
    name: NAMES[role],
    email: uniqueEmail(role),
    passwordHash,
    ...fields,
  });
  const { token, member } = await openSession(server.db, added);

  return { ...member, token, ...clientFor(token) };
}

export async function givenCompany(fields = {}) {
  const [company] = await server.db
    .insert(companies)
    .values({
      name: 'Northgate Security',
      timeZone: 'Europe/London',
      ...fields,
    })
    .returning();

  return {
    company,
    admin: await givenMember(company, 'admin'),
    manager: await givenMember(company, 'manager'),
    technician: await givenMember(company, 'technician'),
    office: await givenMember(company, 'office'),
  };
}

export const siteInput = ({ customer, ...fields } = {}) => ({
  label: 'Harbour Road Pharmacy',
  address: '18 Harbour Road',
  city: 'Bristol',
  customer: {
    name: 'Dvořák & Daughters',
    email: uniqueEmail('customer'),
    notifyBy: 'email',
    ...customer,
  },
  ...fields,
});

export const addSite = (manager, fields) =>
  bodyOf(manager.post('/sites', siteInput(fields)));

export const addSystem = (manager, site, fields) =>
  bodyOf(
    manager.post(`/sites/${site.id}/systems`, {
      type: 'intrusion',
      brand: 'Honeywell',
      model: 'Galaxy Flex 50',
      ...fields,
    }),
  );

/** Writes the row directly, so it can have any time or status and sends no notice. */
export async function addIntervention({ company, system, technician }, fields) {
  const [intervention] = await server.db
    .insert(interventions)
    .values({
      companyId: company.id,
      siteId: system.siteId,
      systemId: system.id,
      technicianId: technician.id,
      type: 'maintenance',
      start: server.clock.now(),
      durationMin: 60,
      ...fields,
    })
    .returning();

  return intervention;
}

export async function givenSite(fields = {}) {
  const world = await givenCompany(fields.company);

  return { ...world, site: await addSite(world.manager, fields.site) };
}

export async function givenSystem(fields = {}) {
  const world = await givenSite(fields);

  return {
    ...world,
    system: await addSystem(world.manager, world.site, fields.system),
  };
}

/** A planned intervention that starts now. */
export async function givenIntervention(fields = {}) {
  const world = await givenSystem(fields);

  return {
    ...world,
    intervention: await addIntervention(world, fields.intervention),
  };
}

export const givenStartedIntervention = (fields = {}) =>
  givenIntervention({
    ...fields,
    intervention: {
      status: 'in_progress',
      startedAt: server.clock.now(),
      ...fields.intervention,
    },
  });

/** Its report is signed. The PDF and the notice wait for `server.runJobs()`. */
export async function givenCompletedIntervention(fields = {}) {
  const world = await givenStartedIntervention(fields);

  return { ...world, report: await bodyOf(submit(world, fields.report)) };
}
