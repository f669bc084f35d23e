import { addDays } from 'date-fns/addDays';
import {
  doTheVisit,
  givenOfflineJob,
  writeAndSign,
} from '../../../runtime/__tests__/testVisit';
import { startJob } from '../../reports/steps';

afterEach(() => jest.restoreAllMocks());

const needsYou = phone =>
  phone.queue.all().filter(item => item.state === 'failed');

function restartNextWeek(phone) {
  const nextWeek = addDays(new Date(), 8).getTime();
  jest.spyOn(Date, 'now').mockReturnValue(nextWeek);

  return phone.restart();
}

async function givenJobCancelledMeanwhile() {
  const { phone, job } = await givenOfflineJob();
  await phone.world.manager.api.post(`/interventions/${job.id}/cancel`);

  return { phone, job };
}

async function givenSentVisit() {
  const { phone, job } = await givenOfflineJob();
  await doTheVisit(phone, job);
  await phone.reconnect();

  return phone;
}

test('a refused Start is put before the technician', async () => {
  const { phone, job } = await givenJobCancelledMeanwhile();
  await startJob(phone.queue, job);

  await phone.reconnect();

  expect(needsYou(phone)).toMatchObject([{ type: 'start' }]);
});

test('a refused Start clears itself once the server has the signed report', async () => {
  const { phone, job } = await givenJobCancelledMeanwhile();
  await doTheVisit(phone, job);

  await phone.reconnect();

  expect(needsYou(phone)).toEqual([]);
});

test('a week after a visit was sent, nothing of it is left in the queue', async () => {
  const phone = await givenSentVisit();

  await restartNextWeek(phone);

  expect([phone.queue.all(), phone.pathsIn('outbox')]).toEqual([[], []]);
});

test('a signature that was never submitted is kept past the week', async () => {
  const { phone, job } = await givenOfflineJob();
  await writeAndSign(phone, job);
  await phone.reconnect();

  await restartNextWeek(phone);

  expect(phone.queue.all()).toMatchObject([
    { type: 'draft', filePath: phone.pathsIn('outbox')[0] },
  ]);
});

test('a phone too full to tidy up still opens', async () => {
  const phone = await givenSentVisit();
  phone.isFull = true;

  await restartNextWeek(phone);

  expect(phone.runtime.store.getState().session.isRestored).toBe(true);
});
