import { attach } from '@zonebook/dev/testing/actions';
import { visitor } from '@zonebook/dev/testing/client';
import {
  givenCompany,
  givenSite,
  givenSystem,
  siteInput,
} from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';
import { MAX_BYTES } from '@zonebook/domain/limits';
import { attempts } from '../db/schema/attempts.js';
import { givenEveryRecord } from './givenEveryRecord.js';
import { ANYONE, call, ROUTES } from './routeTable.js';

const BAD_VALUES = [
  null,
  '',
  'a\0b',
  'x'.repeat(5000),
  -1,
  1e30,
  true,
  [],
  [null],
  [[]],
  {},
  { toString: 1 },
  '0000-00-00T00:00Z',
];

const callerFor = (route, world) =>
  world[route.roles === ANYONE ? 'admin' : route.roles[0]];

beforeEach(() => server.db.delete(attempts).execute());

test.each(ROUTES)('$name never crashes on a bad field', async route => {
  const world = await givenEveryRecord();
  const good = route.inputFor(world);
  const spoilt = Object.keys(good ?? {}).flatMap(field =>
    BAD_VALUES.map(value => ({ ...good, [field]: value })),
  );
  const crashedOn = [];

  for (const input of good
    ? [{}, { ...good, constructor: 'a' }, ...spoilt]
    : [undefined]) {
    const response = await call(route, callerFor(route, world), world, {
      input,
    });
    if (response.status >= 500) crashedOn.push(input);
  }

  expect(crashedOn).toEqual([]);
});

test.each(ROUTES.filter(route => route.name.includes(':')))(
  '$name answers a bad id with a 404',
  async route => {
    const world = await givenEveryRecord();

    const response = await call(route, callerFor(route, world), world, {
      id: "1'%00",
    });

    expect(response.status).toBe(404);
  },
);

test('malformed JSON is a clear 400', async () => {
  const { manager } = await givenCompany();

  const response = await manager
    .request('post', '/sites')
    .type('json')
    .send('{"label":');

  expect([response.status, response.body.error.message]).toEqual([
    400,
    'The request is not valid JSON.',
  ]);
});

test('a body over the limit is a 413', async () => {
  const { manager } = await givenCompany();

  expect(
    (await manager.post('/sites', { label: 'x'.repeat(MAX_BYTES.jsonBody) }))
      .status,
  ).toBe(413);
});

test('over-long text is refused with its limit', async () => {
  const { manager } = await givenCompany();

  const response = await manager.post(
    '/sites',
    siteInput({ label: 'x'.repeat(121) }),
  );

  expect(response.body.error.fields).toEqual({
    label: 'Use at most 120 characters.',
  });
});

test('an unknown field is ignored', async () => {
  const { office } = await givenCompany();

  const { body } = await office.patch('/me', { name: 'Owen', role: 'admin' });

  expect(body).toMatchObject({ name: 'Owen', role: 'office' });
});

test('a huge list is refused with its limit', async () => {
  const { admin, manager } = await givenCompany();

  const response = await admin.patch(`/users/${manager.id}`, {
    siteScope: Array(200_000).fill(1),
  });

  expect(response.body.error.fields).toMatchObject({
    siteScope: 'Choose at most 1000 sites.',
  });
});

test('a form field with brackets in its name is refused', async () => {
  const { manager, system } = await givenSystem();

  const response = await attach(manager, system, { 'sizeBytes[a]': '1' });

  expect(response.status).toBe(422);
});

test('text in place of a site’s customer is refused', async () => {
  const { manager, site } = await givenSite();

  const response = await manager.patch(`/sites/${site.id}`, {
    customer: 'Hana',
  });

  expect(response.status).toBe(422);
});

test('a large body with an ended session is a 401, so that a phone keeps it pending', async () => {
  const response = await visitor.post('/sites', {
    label: 'x'.repeat(MAX_BYTES.signInBody),
  });

  expect(response.status).toBe(401);
});
