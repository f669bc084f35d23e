import { randomUUID } from 'node:crypto';
import { MAX_BYTES } from '@zonebook/domain/limits';
import { addDays } from 'date-fns/addDays';
import { givenPhone, until } from '../../../runtime/__tests__/testPhone';
import { formRequest } from '../../../store/http';
import { isOnPhone, originalOf } from '../copies';
import { filesToDownload } from '../snapshotFiles';

afterEach(() => jest.restoreAllMocks());

async function addNote({ manager, system }) {
  const fields = {
    id: randomUUID(),
    systemId: system.id,
    kind: 'instructions',
    fileName: 'Note.txt',
    sizeBytes: 10,
  };

  const form = formRequest(fields, new Blob(['0123456789']));

  return (await manager.api.post('/attachments', form.data)).data;
}

const holds = (phone, file) =>
  isOnPhone(phone.runtime.store.getState().downloads, file);

const changeJob = ({ world }, changes) =>
  world.manager.api.patch(`/interventions/${world.intervention.id}`, changes);
const cancelJob = ({ world }) =>
  world.manager.api.post(`/interventions/${world.intervention.id}/cancel`);

async function givenDownloadedNote(fields) {
  const phone = await givenPhone(fields);
  const note = await addNote(phone.world);
  await phone.runtime.refresh();
  await until(() => holds(phone, note));

  return { phone, note };
}

test.each([
  [6, 1],
  [9, 0],
])(
  'a job in %d days has %d of its files downloaded by itself',
  async (days, count) => {
    const phone = await givenPhone();
    await addNote(phone.world);
    await changeJob(phone, { start: addDays(new Date(), days) });

    await phone.runtime.refresh();

    expect(
      filesToDownload(phone.runtime.store.getState().sync.snapshot, Date.now()),
    ).toHaveLength(count);
  },
);

test.each([
  [
    'it is withdrawn',
    ({ phone, note }) =>
      phone.world.manager.api.post(`/attachments/${note.id}/withdraw`),
  ],
  ['its job is cancelled', ({ phone }) => cancelJob(phone)],
])('a file leaves the phone at the sync after %s', async (_case, takeAway) => {
  const { phone, note } = await givenDownloadedNote();
  await takeAway({ phone, note });

  await phone.runtime.refresh();

  expect(phone.pathsIn('offline')).toEqual([]);
});

test.each([
  [
    'is full',
    ({ device }) =>
      jest.spyOn(device.cache, 'set').mockRejectedValue(new Error('Full.')),
  ],
  [
    'has had its clock put back',
    () => jest.spyOn(Date, 'now').mockReturnValue(0),
  ],
])('a withdrawn file also leaves a phone that %s', async (_case, spoil) => {
  const { phone, note } = await givenDownloadedNote();
  await phone.world.manager.api.post(`/attachments/${note.id}/withdraw`);
  spoil(phone);

  await phone.runtime.refresh();

  expect(phone.pathsIn('offline')).toEqual([]);
});

test('a half-finished download never counts', async () => {
  const phone = await givenPhone({ role: 'manager' });
  const note = await addNote(phone.world);
  const { files } = phone.device;
  jest
    .spyOn(files, 'download')
    .mockImplementation((_url, _headers, path) =>
      files.writeBase64(path, btoa('01234')),
    );

  await phone.runtime.workspace.downloads
    .ensure(originalOf(note))
    .catch(() => {});

  expect([holds(phone, note), phone.pathsIn('offline')]).toEqual([false, []]);
});

test('past the cap the oldest download goes, and unsent work stays', async () => {
  const phone = await givenPhone({ role: 'manager' });
  const notes = [
    await addNote(phone.world),
    await addNote(phone.world),
    await addNote(phone.world),
  ];
  phone.link.fault = () => 'offline';
  await phone.addPhoto();
  jest.replaceProperty(MAX_BYTES, 'downloadsOnPhone', 25);

  for (const note of notes)
    await phone.runtime.workspace.downloads.ensure(originalOf(note));

  expect(notes.map(note => holds(phone, note))).toEqual([false, true, true]);
  expect(phone.pathsIn('outbox')).toHaveLength(1);
});

test.each([
  ['signing out', phone => phone.runtime.session.signOut()],
  [
    'deactivation',
    ({ world }) =>
      world.admin.api.patch(`/users/${world.technician.id}`, { active: false }),
  ],
])(
  '%s erases the token, the cache and the downloads, but not unsent work',
  async (_case, endIt) => {
    const { phone } = await givenDownloadedNote();
    phone.link.fault = request => request.url === '/attachments' && 'offline';
    await phone.addPhoto();

    await endIt(phone);
    await phone.runtime.refresh();
    await until(() => !phone.runtime.store.getState().session.member);

    expect([
      phone.disk.token,
      phone.disk.cache.size,
      phone.pathsIn('offline'),
    ]).toEqual([null, 0, []]);
    expect(phone.pathsIn('outbox')).toHaveLength(1);
  },
);

test('a manager who loses a site loses what the phone kept of it', async () => {
  const phone = await givenPhone({ role: 'manager' });
  const { admin, manager, site } = phone.world;
  await phone.runtime.workspace.read({ url: `/sites/${site.id}` });
  const keptBefore = phone.disk.cache.size;

  await admin.api.patch(`/users/${manager.id}`, { siteScope: [] });
  await phone.runtime.refresh();

  expect([keptBefore, phone.disk.cache.size]).toEqual([1, 0]);
});

describe('a sync shows a push message, with no notes in it,', () => {
  const planAnother = ({ world }) =>
    world.manager.api.post('/interventions', {
      ...world.intervention,
      id: undefined,
      allowOverlap: true,
    });

  test.each([
    ['New job', planAnother],
    ['Job moved', phone => changeJob(phone, { start: '2040-01-09T09:00:00Z' })],
    ['Job cancelled', cancelJob],
  ])('"%s"', async (title, change) => {
    const phone = await givenPhone({
      site: { accessNotes: 'Code 4471' },
      intervention: { notes: 'Code 4471' },
    });
    await change(phone);

    await phone.runtime.refresh();

    expect(phone.device.push.messages).toEqual([
      {
        title,
        body: expect.stringMatching(
          /^Harbour Road Pharmacy, \w+ \d+ \w+ at \d\d:\d\d$/,
        ),
      },
    ]);
  });
});
