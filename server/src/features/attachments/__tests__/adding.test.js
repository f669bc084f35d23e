import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { request as httpRequest } from 'node:http';
import { addAttachment, attach } from '@zonebook/dev/testing/actions';
import { jpeg, MB, pdf } from '@zonebook/dev/testing/files';
import { givenIntervention, givenSystem } from '@zonebook/dev/testing/given';
import { storedIn, until } from '@zonebook/dev/testing/storage';
import { server } from '@zonebook/dev/testing/testServer';

const asDocument = (fileName, bytes) => ({
  kind: 'document',
  fileName,
  bytes: Buffer.from(bytes),
});

const listed = async ({ manager, system }) =>
  (await manager.get(`/systems/${system.id}/attachments`)).body.items;

test('the receipt repeats the id and the size', async () => {
  const { manager, system } = await givenSystem();
  const [id, bytes] = [randomUUID(), await jpeg()];

  const response = await attach(manager, system, { id, bytes });

  expect(response.body).toMatchObject({
    id,
    sizeBytes: bytes.length,
    mime: 'image/jpeg',
    uploadState: 'done',
  });
});

test('the same upload sent three times at once makes one attachment', async () => {
  const world = await givenSystem();
  const id = randomUUID();

  await Promise.all(
    [1, 2, 3].map(() => addAttachment(world.manager, world.system, { id })),
  );

  expect(await listed(world)).toHaveLength(1);
});

test('the same id with other content is a 409', async () => {
  const { manager, system } = await givenSystem();
  const { id } = await addAttachment(
    manager,
    system,
    asDocument('a.txt', 'one'),
  );

  const response = await attach(manager, system, {
    id,
    ...asDocument('a.txt', 'two'),
  });

  expect(response.status).toBe(409);
});

test.each([
  ['exactly 25 MB', 25 * MB, 201],
  ['one byte more than 25 MB', 25 * MB + 1, 413],
])('a file of %s gets its answer', async (_size, sizeBytes, status) => {
  const { manager, system } = await givenSystem();

  const response = await attach(
    manager,
    system,
    asDocument('Plan.pdf', await pdf({ sizeBytes })),
  );

  expect(response.status).toBe(status);
});

test('an empty file is refused by name', async () => {
  const { manager, system } = await givenSystem();

  const response = await attach(manager, system, asDocument('Notes.txt', ''));

  expect(response.body.error.message).toBe('Notes.txt is empty.');
});

test('a program named as a PDF is a 415', async () => {
  const { manager, system } = await givenSystem();

  const response = await attach(
    manager,
    system,
    asDocument('Plan.pdf', 'MZ\0\0 a program'),
  );

  expect(response.status).toBe(415);
});

test.each([
  ['a picture named as a PDF', 'Plan.pdf', jpeg, 'image/jpeg'],
  ['a CSV', 'ZONES.CSV', () => '1;Hall\r\n', 'text/csv'],
  [
    'text that starts like a bitmap',
    'Notes.txt',
    () => 'BMS link is on port 2',
    'text/plain',
  ],
  [
    'UTF-16 text',
    'Notes.txt',
    () => Buffer.from('\ufeffZone 1', 'utf16le'),
    'text/plain',
  ],
])('%s gets its real type', async (_case, fileName, makeBytes, mime) => {
  const { manager, system } = await givenSystem();

  const response = await attach(
    manager,
    system,
    asDocument(fileName, await makeBytes()),
  );

  expect(response.body.mime).toBe(mime);
});

test('a panel’s export whose names are padded with NULs is still a CSV', async () => {
  const { manager, system } = await givenSystem();

  const response = await attach(manager, system, {
    kind: 'zoning',
    fileName: 'Zones.csv',
    bytes: Buffer.from('001,Hall\0\0\0\0,PIR\r\n'),
  });

  expect(response.body.mime).toBe('text/csv');
});

test('a file shorter than it was said to be is refused', async () => {
  const { manager, system } = await givenSystem();

  const response = await attach(manager, system, {
    ...asDocument('a.txt', 'cut'),
    sizeBytes: 900,
  });

  expect(response.body.error.message).toBe(
    'a.txt arrived with 3 bytes, not 900.',
  );
});

test.each([
  ['a plan', { kind: 'plan' }, 403],
  [
    'a text file called a photo',
    { fileName: 'a.txt', bytes: Buffer.from('text') },
    415,
  ],
  ['a photo', {}, 201],
])(
  'a technician who sends %s gets its answer',
  async (_case, fields, status) => {
    const { technician, system } = await givenIntervention();

    const response = await attach(technician, system, fields);

    expect(response.status).toBe(status);
  },
);

test('a photo is still taken once its job is cancelled', async () => {
  const { technician, system } = await givenIntervention({
    intervention: { status: 'cancelled' },
  });

  const response = await attach(technician, system);

  expect(response.status).toBe(201);
});

function beginForm(member, contentLength) {
  const request = httpRequest(`${server.url}/attachments`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${member.token}`,
      'Content-Type': 'multipart/form-data; boundary=edge',
      'Content-Length': contentLength,
    },
  }).on('error', () => {});
  request.write(
    '--edge\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\nfirst bytes',
  );

  return request;
}

test('an oversized request is refused before its bytes are sent', async () => {
  const { manager } = await givenSystem();
  const request = beginForm(manager, 30 * MB);

  const response = await new Promise(resolve =>
    request.on('response', resolve),
  );
  request.destroy();

  expect(response.statusCode).toBe(413);
});

test('a cut request leaves nothing behind', async () => {
  const { manager } = await givenSystem();
  const before = await storedIn('');
  const request = beginForm(manager, MB);
  await until(async () => (await storedIn('incoming')).length === 1);

  request.destroy();
  await until(async () => (await storedIn('incoming')).length === 0);

  expect(await storedIn('')).toEqual(before);
});

test('a full disk is a 507 that leaves nothing behind', async () => {
  const world = await givenSystem();
  const before = await storedIn('');
  const { storage } = server.services;
  const { receive } = storage;
  async function* fillingTheDisk() {
    yield Buffer.from('first bytes');
    throw Object.assign(new Error('No space left'), {
      code: 'ENOSPC',
      syscall: 'write',
    });
  }
  jest
    .spyOn(storage, 'receive')
    .mockImplementationOnce(() => receive(fillingTheDisk()));

  const response = await attach(world.manager, world.system);

  expect([response.status, await storedIn(''), await listed(world)]).toEqual([
    507,
    before,
    [],
  ]);
});

test('bytes whose row was never saved are swept', async () => {
  const { manager, system } = await givenSystem();
  await server.runWaitingJobs();
  const before = await storedIn('files');

  await attach(manager, system, { replacesId: randomUUID() });
  await server.runWaitingJobs();

  expect(await storedIn('files')).toEqual(before);
});
