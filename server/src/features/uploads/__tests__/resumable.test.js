import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import { join } from 'node:path';
import { download } from '@zonebook/dev/testing/actions';
import { MB, pdf } from '@zonebook/dev/testing/files';
import { givenSystem } from '@zonebook/dev/testing/given';
import { storedIn, until } from '@zonebook/dev/testing/storage';
import { server } from '@zonebook/dev/testing/testServer';

const TUS = { 'Tus-Resumable': '1.0.0' };
const chunkHeaders = offset => ({
  ...TUS,
  'Upload-Offset': offset,
  'Content-Type': 'application/offset+octet-stream',
});

const begin = (member, size) =>
  member.post('/uploads').set({ ...TUS, 'Upload-Length': size });

async function givenUpload() {
  const world = await givenSystem();
  const { manager, system } = world;
  const bytes = await pdf({ sizeBytes: 3 * MB });
  const path = (await begin(manager, bytes.length)).get('Location');
  const uploadId = path.split('/').at(-1);
  const fields = {
    id: randomUUID(),
    systemId: system.id,
    kind: 'plan',
    fileName: 'Plan.pdf',
    sizeBytes: bytes.length,
  };

  return {
    ...world,
    bytes,
    path,
    uploadId,
    send: (from, to) =>
      manager
        .request('patch', path)
        .set(chunkHeaders(from))
        .send(bytes.subarray(from, to)),
    finish: (member = manager) =>
      member.request('post', '/attachments').field({ ...fields, uploadId }),
  };
}

test('a file sent in pieces arrives intact', async () => {
  const { manager, bytes, send, finish } = await givenUpload();
  await send(0, MB);
  await send(MB);

  const { storageKey } = (await finish()).body;

  expect(
    bytes.equals((await download(manager, `/files/${storageKey}`)).body),
  ).toBe(true);
});

test('an upload resumes past a connection that hangs', async () => {
  const { manager, bytes, path, uploadId } = await givenUpload();
  const hanging = httpRequest(server.url + path, {
    method: 'PATCH',
    headers: {
      ...chunkHeaders(0),
      Authorization: `Bearer ${manager.token}`,
      'Content-Length': bytes.length,
    },
  }).on('error', () => {});
  hanging.write(bytes.subarray(0, 1000));
  await until(
    async () =>
      (await stat(join(server.services.storage.resumableDir, uploadId)))
        .size === 1000,
  );

  const response = await manager.request('head', path).set(TUS);
  hanging.destroy();

  expect(response.get('Upload-Offset')).toBe('1000');
});

test('finishing again after a lost reply gives the same receipt', async () => {
  const { send, finish } = await givenUpload();
  await send(0);
  const first = await finish();

  const again = await finish();

  expect(again.body).toEqual(first.body);
});

test('a finished upload leaves no second copy', async () => {
  const { send, finish, uploadId } = await givenUpload();
  await send(0);

  await finish();

  expect(await storedIn('resumable')).not.toContain(uploadId);
});

test('half an upload cannot become an attachment', async () => {
  const { send, finish } = await givenUpload();
  await send(0, MB);

  const response = await finish();

  expect(response.body.error.code).toBe('upload_unfinished');
});

test('only the member who began an upload can finish it', async () => {
  const { admin, send, finish } = await givenUpload();
  await send(0);

  const response = await finish(admin);

  expect(response.status).toBe(403);
});

test('an upload over the limit is refused as it begins', async () => {
  const { manager } = await givenSystem();

  const response = await begin(manager, 25 * MB + 1);

  expect(response.status).toBe(413);
});

test('a part of tus that the server lacks is a refusal, not a crash', async () => {
  const { manager } = await givenSystem();

  const response = await begin(manager, MB).set('Upload-Concat', 'partial');

  expect(response.status).toBe(400);
});

test.each([
  [6, true],
  [8, false],
])('after %d days, an unfinished upload is kept: %s', async (days, isKept) => {
  const { uploadId } = await givenUpload();
  server.clock.advance({ days });

  await server.runScheduledJob('sweep_uploads');

  expect((await storedIn('resumable')).includes(uploadId)).toBe(isKept);
});
