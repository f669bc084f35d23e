import { isUpload, once } from '../../../runtime/__tests__/testLink';
import { givenPhone, LARGE, until } from '../../../runtime/__tests__/testPhone';
import { isOnPhone } from '../../offline/copies';

const isChunk = request => request.method === 'patch';

/** A photo that has been tried once, over a link with this fault. */
async function givenTriedPhoto(fault, photo) {
  const phone = await givenPhone();
  phone.link.fault = request => request.url !== '/sync' && fault;
  const added = await phone.addPhoto(photo);
  await phone.queue.whenIdle();

  return { phone, ...added };
}

describe('a photo stays pending, with its bytes', () => {
  test.each(['offline', 'loginPage', 'strangersJson', 408, 429, 500, 503])(
    'on %s',
    async fault => {
      const { phone, id, bytes } = await givenTriedPhoto(fault);

      expect([phone.queue.get(id).state, await phone.bytesOf(id)]).toEqual([
        'pending',
        bytes,
      ]);
    },
  );
});

test.each([403, 409, 413, 415, 422])(
  'a %d makes it failed, with the reason and its bytes',
  async status => {
    const { phone, id, bytes } = await givenTriedPhoto(status);

    expect(phone.queue.get(id)).toMatchObject({
      state: 'failed',
      error: `Refused with ${status}.`,
    });
    expect(await phone.bytesOf(id)).toEqual(bytes);
  },
);

describe('the queue drains', () => {
  test.each([
    ['on launch', phone => phone.restart()],
    [
      'on reconnect',
      ({ device }) => [false, true].forEach(device.connectivity.report),
    ],
    ['on returning to the app', phone => phone.runtime.refresh()],
    ['from the background task', phone => phone.runtime.workInBackground()],
  ])('%s', async (_when, trigger) => {
    const { phone, id } = await givenTriedPhoto('offline');
    phone.queue.hold(id, 3_600_000);
    phone.link.fault = () => null;

    await trigger(phone);
    await until(() => phone.queue.get(id).state === 'done');

    expect(await phone.filesOnServer()).toMatchObject([{ id }]);
  });
});

test('a lost reply is retried by itself, and makes no second attachment', async () => {
  const phone = await givenPhone();
  phone.link.fault = once('lostReply', isUpload);

  const { id } = await phone.addPhoto();
  await until(() => phone.queue.get(id).state === 'done');

  expect([
    phone.link.requests.filter(isUpload).length,
    (await phone.filesOnServer()).length,
  ]).toEqual([2, 1]);
});

test('a sent photo goes on as the cached copy', async () => {
  const { phone } = await givenTriedPhoto(null);

  const [attachment] = await phone.filesOnServer();

  expect([
    isOnPhone(phone.runtime.store.getState().downloads, attachment),
    phone.pathsIn('outbox'),
  ]).toEqual([true, []]);
});

test('large files that hang do not hold up a small one', async () => {
  const phone = await givenPhone();
  phone.link.fault = request => request.url === '/uploads' && 'hang';
  for (let count = 0; count < 3; count++)
    await phone.addPhoto({ sizeBytes: LARGE });

  const { id } = await phone.addPhoto();
  await until(() => phone.queue.get(id).state === 'done');

  expect(await phone.filesOnServer()).toMatchObject([{ id }]);
});

test('three files go at a time', async () => {
  const phone = await givenPhone();
  phone.link.fault = request => isUpload(request) && 'hang';

  for (let count = 0; count < 6; count++) await phone.addPhoto();

  expect(phone.link.requests.filter(isUpload)).toHaveLength(3);
});

test('a large file resumes where it was cut, even after a restart', async () => {
  const phone = await givenPhone();
  phone.link.fault = request =>
    isChunk(request) ? 'cut' : request.method === 'head' && 'offline';
  await phone.addPhoto({ sizeBytes: LARGE });
  await phone.queue.whenIdle();

  await phone.restart();
  await phone.reconnect();

  const offsetsInMb = phone.link.requests
    .filter(isChunk)
    .map(request => request.headers['Upload-Offset'] / 2 ** 20);
  expect(offsetsInMb).toEqual([0, 1, 3]);
});

test('a large file starts again when the server has swept its upload', async () => {
  const phone = await givenPhone();
  phone.link.fault = request => isChunk(request) && 'offline';
  const { id } = await phone.addPhoto({ sizeBytes: LARGE });
  await phone.queue.whenIdle();
  await phone.world.technician.api.delete(
    `/uploads/${phone.queue.get(id).uploadId}`,
    { headers: { 'Tus-Resumable': '1.0.0' } },
  );

  await phone.reconnect();

  expect(await phone.filesOnServer()).toMatchObject([{ id, sizeBytes: LARGE }]);
});

test('a half-sent file that its owner may no longer send is failed, with the reason', async () => {
  const phone = await givenPhone();
  const { admin, technician } = phone.world;
  phone.link.fault = request => isChunk(request) && 'offline';
  const { id } = await phone.addPhoto({ sizeBytes: LARGE });
  await phone.queue.whenIdle();
  await admin.api.patch(`/users/${technician.id}`, { role: 'office' });

  await phone.reconnect();

  expect(phone.queue.get(id).error).toBe('You have no access to this.');
});

test('a large file whose receipt was lost is not sent all over again', async () => {
  const phone = await givenPhone();
  phone.link.fault = once('lostReply', isUpload);
  const { id } = await phone.addPhoto({ sizeBytes: LARGE });

  await until(() => phone.queue.get(id).state === 'done');

  expect(phone.link.requests.filter(isChunk)).toHaveLength(3);
});

test('a queue that is woken after sign-out sends nothing', async () => {
  const { phone } = await givenTriedPhoto('offline');
  const { queue } = phone;
  await phone.runtime.session.signOut();
  phone.link.fault = () => null;

  queue.wake();
  await queue.whenIdle();

  expect(await phone.filesOnServer()).toEqual([]);
});

test('a 401 pauses the queue until the member signs in again', async () => {
  const phone = await givenPhone();
  phone.link.fault = once(401, isUpload);
  const { id } = await phone.addPhoto();
  await until(() => !phone.runtime.store.getState().session.member);
  const whileSignedOut = await phone.filesOnServer();

  await phone.signIn(phone.world.technician);
  await phone.queue.whenIdle();

  expect([whileSignedOut, await phone.filesOnServer()]).toMatchObject([
    [],
    [{ id }],
  ]);
});

test('the next person on the phone neither sees nor sends the queue', async () => {
  const { phone } = await givenTriedPhoto('offline');
  await phone.runtime.session.end();
  phone.link.fault = () => null;

  await phone.signIn(phone.world.manager);
  await phone.reconnect();

  expect([phone.queue.all(), await phone.filesOnServer()]).toEqual([[], []]);
});

test('Discard removes the record and the bytes', async () => {
  const { phone, id } = await givenTriedPhoto(403);

  await phone.queue.discard(id);
  await phone.restart();

  expect([phone.queue.all(), phone.pathsIn('outbox')]).toEqual([[], []]);
});
