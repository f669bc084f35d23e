import { visitor } from '@zonebook/dev/testing/client';
import { givenCompany, givenMember } from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';
import { ROLES } from '@zonebook/domain/roles';
import { givenEveryRecord } from './givenEveryRecord.js';
import { ANYONE, call, ROUTES } from './routeTable.js';

const OUTCOMES = {
  401: 'signed out',
  403: 'no access',
  404: 'not found',
  500: 'crashed',
};
const outcomeOf = ({ status }) => OUTCOMES[status] ?? 'let in';

const GUARDED = ROUTES.filter(route => route.roles !== ANYONE);
const NAMING_A_RECORD = GUARDED.filter(route => route.record);
const LISTS = GUARDED.filter(
  route => !route.record && route.name.startsWith('GET'),
);

/** Members of the company who have nothing to do with its site. */
const givenOutsiders = ({ company }) =>
  Promise.all([
    givenMember(company, 'manager', { siteScope: [] }),
    givenMember(company, 'office', { siteScope: [] }),
    givenMember(company, 'technician'),
  ]);

let shared;

beforeAll(async () => {
  const world = await givenEveryRecord();
  shared = {
    world,
    outsiders: await givenOutsiders(world),
    rival: await givenCompany(),
  };
});

test('the table holds every route', () => {
  const served = server.api.router.stack
    .flatMap(layer => layer.handle.stack ?? [])
    .flatMap(({ route }) =>
      Object.keys(route.methods).map(
        method => `${method.toUpperCase()} ${route.path}`,
      ),
    );

  expect(ROUTES.map(route => route.name).sort()).toEqual(served.sort());
});

test.each(ROUTES)('$name, signed out', async route => {
  const response = await call(route, visitor, shared.world);

  expect(response.status === 401).toBe(route.roles !== ANYONE);
});

describe.each(ROLES)('as %s', role => {
  test.each(GUARDED)('$name', async route => {
    const isAllowed = route.roles.includes(role);
    const changesSomething = isAllowed && !route.name.startsWith('GET');
    const world = changesSomething ? await givenEveryRecord() : shared.world;

    const response = await call(route, world[role], world);

    expect(outcomeOf(response)).toBe(isAllowed ? 'let in' : 'no access');
  });
});

test.each(NAMING_A_RECORD)('$name, from another company', async route => {
  const response = await call(
    route,
    shared.rival[route.roles[0]],
    shared.world,
  );

  expect(outcomeOf(response)).toBe('not found');
});

test.each(NAMING_A_RECORD)(
  '$name, as scoped or unassigned members',
  async route => {
    const responses = await Promise.all(
      shared.outsiders.map(outsider => call(route, outsider, shared.world)),
    );

    expect(responses.map(outcomeOf)).toEqual([
      'no access',
      'no access',
      'no access',
    ]);
  },
);

test.each(LISTS)('$name shows outsiders nothing of the site', async route => {
  const { world, outsiders, rival } = shared;
  const callers = [...outsiders, rival[route.roles[0]]];

  const responses = await Promise.all(
    callers.map(caller => call(route, caller, world)),
  );

  expect(responses.map(response => response.text).join()).not.toMatch(
    new RegExp(
      [world.site.id, world.site.label, world.intervention.id].join('|'),
    ),
  );
});

test('counts leave out what a member may not see', async () => {
  const responses = await Promise.all(
    shared.outsiders.map(outsider => outsider.get('/interventions')),
  );

  expect(responses.map(({ body }) => body.counts.completed)).toEqual([0, 0, 0]);
});
