import { addAttachment, download } from '@zonebook/dev/testing/actions';
import { jpeg } from '@zonebook/dev/testing/files';
import { givenSystem } from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';

async function givenFile(fields) {
  const { manager, system } = await givenSystem();
  const { storageKey } = await addAttachment(manager, system, {
    kind: 'document',
    ...fields,
  });

  return {
    storageKey,
    fetchIt: () => download(manager, `/files/${storageKey}`),
  };
}

test('an original comes back byte for byte, also after the sweep', async () => {
  const bytes = await jpeg();
  const { fetchIt } = await givenFile({ bytes });
  await server.runWaitingJobs();

  const response = await fetchIt();

  expect(bytes.equals(response.body)).toBe(true);
});

test('a name in any script comes back as it was', async () => {
  const { fetchIt } = await givenFile({ fileName: 'План étage 図面.jpg' });

  const response = await fetchIt();

  expect(response.get('Content-Disposition')).toContain(
    encodeURIComponent('План étage 図面.jpg'),
  );
});

test('a range gives just those bytes', async () => {
  const { fetchIt } = await givenFile({
    fileName: 'a.txt',
    bytes: Buffer.from('0123456789'),
  });

  const response = await fetchIt().set('Range', 'bytes=2-4');

  expect([response.status, String(response.body)]).toEqual([206, '234']);
});

test('no shared cache may keep a file', async () => {
  const { fetchIt } = await givenFile();

  const response = await fetchIt();

  expect(response.get('Cache-Control')).toMatch(/^private/);
});

test('an SVG is a sandboxed download, never a page', async () => {
  const { fetchIt } = await givenFile({
    fileName: 'a.svg',
    bytes: Buffer.from('<svg onload="alert(1)"/>'),
  });

  const response = await fetchIt();

  expect(response.headers).toMatchObject({
    'content-disposition': expect.stringMatching(/^attachment/),
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
  });
});

test('a range past the end is refused, and that answer is not cached', async () => {
  const { fetchIt } = await givenFile();

  const response = await fetchIt().set('Range', 'bytes=999999-');

  expect([response.status, response.get('Cache-Control')]).toEqual([
    416,
    'no-store',
  ]);
});

test('a file that is missing from storage is the server’s fault', async () => {
  const { storageKey, fetchIt } = await givenFile();
  await server.services.storage.remove(storageKey);

  const response = await fetchIt();

  expect(response.status).toBe(500);
});
