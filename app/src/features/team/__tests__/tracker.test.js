import { givenPhone } from '../../../runtime/__tests__/testPhone';
import { selectMyJobs } from '../../interventions/myJobs';
import { startJob } from '../../reports/steps';

const HERE = { lat: 51.45, lng: -2.59, accuracyM: 20 };

const isPosition = request => request.url === '/me/position';

afterEach(() => jest.restoreAllMocks());

async function givenSwitches(switches) {
  const phone = await givenPhone();
  await phone.world.technician.api.patch('/me/tracking', switches);
  await phone.runtime.refresh();
  await phone.runtime.refresh();

  return phone;
}

test.each([
  [{ locationSharing: true, onDuty: true }, true],
  [{ locationSharing: true, onDuty: false }, false],
  [{ locationSharing: false, onDuty: true }, false],
])('with %j the phone collects positions: %s', async (switches, isRunning) => {
  const phone = await givenSwitches(switches);

  expect(phone.device.location.isRunning).toBe(isRunning);
});

test('starting a job starts tracking for a technician who shares', async () => {
  const phone = await givenSwitches({ locationSharing: true });

  await startJob(phone.queue, selectMyJobs(phone.runtime.store.getState())[0]);
  await phone.queue.whenIdle();

  expect(phone.device.location.isRunning).toBe(true);
});

test('a fix every minute is sent every five', async () => {
  const phone = await givenSwitches({ locationSharing: true, onDuty: true });
  const startedAt = Date.now();

  for (let minute = 0; minute <= 10; minute++) {
    jest.spyOn(Date, 'now').mockReturnValue(startedAt + minute * 60_000);
    await phone.runtime.reportPosition(HERE);
  }

  expect(phone.link.requests.filter(isPosition)).toHaveLength(3);
});

test('positions still go after the phone’s clock is put back', async () => {
  const phone = await givenSwitches({ locationSharing: true, onDuty: true });
  await phone.runtime.reportPosition(HERE);
  const anHourAgo = Date.now() - 3_600_000;
  jest.spyOn(Date, 'now').mockReturnValue(anHourAgo);

  await phone.runtime.reportPosition(HERE);

  expect(phone.link.requests.filter(isPosition)).toHaveLength(2);
});

test('tracking stops at sign-out', async () => {
  const phone = await givenSwitches({ locationSharing: true, onDuty: true });

  await phone.runtime.session.signOut();

  expect(phone.device.location.isRunning).toBe(false);
});

test('a permission taken back in Settings is reported', async () => {
  const phone = await givenSwitches({ locationSharing: true, onDuty: true });
  jest.spyOn(phone.device.location, 'isGranted').mockResolvedValue(false);

  await phone.runtime.workspace.tracker.review();

  expect((await phone.world.manager.api.get('/team')).data.items).toMatchObject(
    [{ locationOff: true }],
  );
});
