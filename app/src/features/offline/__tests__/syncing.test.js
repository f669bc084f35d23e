import { subDays } from 'date-fns/subDays';
import { givenPhone } from '../../../runtime/__tests__/testPhone';
import { doTheVisit, jobsOn } from '../../../runtime/__tests__/testVisit';

const LATER = '2040-01-09T09:00:00.000Z';

afterEach(() => jest.restoreAllMocks());

async function givenMovedJob(start = LATER) {
  const phone = await givenPhone();
  const { manager, intervention } = phone.world;
  await manager.api.patch(`/interventions/${intervention.id}`, { start });

  return phone;
}

test.each(['loginPage', 'blankPage', 'strangersJson'])(
  'a %s in place of the server leaves the schedule as it was',
  async fault => {
    const phone = await givenPhone();
    phone.link.fault = () => fault;

    await phone.runtime.refresh();

    expect(jobsOn(phone)).toHaveLength(1);
  },
);

test('a schedule that a full phone could not keep is kept at the next sync', async () => {
  const phone = await givenMovedJob();
  jest
    .spyOn(phone.device.cache, 'set')
    .mockRejectedValueOnce(new Error('Full.'));
  await phone.runtime.refresh();

  await phone.runtime.refresh();
  phone.link.fault = () => 'offline';
  await phone.restart();

  expect(jobsOn(phone)).toMatchObject([{ start: LATER }]);
});

test('finishing an overdue job is not announced as losing it', async () => {
  const phone = await givenMovedJob(subDays(new Date(), 3));
  await doTheVisit(phone, jobsOn(phone)[0]);

  await phone.runtime.refresh();

  expect([jobsOn(phone), phone.device.push.messages]).toMatchObject([
    [{ status: 'completed' }],
    [],
  ]);
});

test('a sync that a sign-out overtakes shows the next person no message', async () => {
  const phone = await givenMovedJob();
  const { workspace, session } = phone.runtime;
  jest
    .spyOn(workspace.downloads, 'keepOnly')
    .mockImplementation(session.signOut);

  await phone.runtime.refresh();

  expect(phone.device.push.messages).toEqual([]);
});
