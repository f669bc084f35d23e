import { isUpload, once } from '../../../runtime/__tests__/testLink';
import { givenPhone } from '../../../runtime/__tests__/testPhone';
import {
  doTheVisit,
  givenOfflineJob,
  jobsOn,
} from '../../../runtime/__tests__/testVisit';
import { stepId } from '../../interventions/myJobs';
import { discardItem, editDraft, latestDraft, proposedMinutes } from '../steps';

const isSubmit = request => request.url.endsWith('/submit');

async function givenReportWithRefusedPhoto() {
  const { phone, job } = await givenOfflineJob();
  phone.link.fault = request => isUpload(request) && 415;
  const { id } = await phone.addPhoto({ interventionId: job.id });
  await doTheVisit(phone, job, [id]);

  return { phone, photo: phone.queue.get(id) };
}

test('a job’s steps go in order', async () => {
  const { phone, job } = await givenOfflineJob();
  await doTheVisit(phone, job);

  await phone.reconnect();

  const steps = phone.link.requests.flatMap(
    request => request.url.match(/(start|report|submit)$/)?.[0] ?? [],
  );
  expect([...new Set(steps)]).toEqual(['start', 'report', 'submit']);
});

test('a job that is stuck does not hold up another', async () => {
  const phone = await givenPhone();
  const { manager, intervention } = phone.world;
  await manager.api.post('/interventions', {
    ...intervention,
    id: undefined,
    allowOverlap: true,
  });
  await phone.runtime.refresh();
  const stuck = jobsOn(phone).find(job => job.id !== intervention.id);
  phone.link.fault = request => request.url.includes(stuck.id) && 503;
  await doTheVisit(phone, stuck);

  await doTheVisit(
    phone,
    jobsOn(phone).find(job => job.id === intervention.id),
  );

  expect((await phone.jobOnServer()).status).toBe('completed');
});

test('a draft outlives a kill', async () => {
  const { phone, job } = await givenOfflineJob();
  await editDraft(phone.queue, job, () => ({ workDone: 'Half a sen' }));

  await phone.restart();

  expect(
    latestDraft(job, phone.queue.get(stepId('draft', job.id))).workDone,
  ).toBe('Half a sen');
});

test('words typed while the draft is being sent are sent too', async () => {
  const phone = await givenPhone();
  const [job] = jobsOn(phone);
  await editDraft(phone.queue, job, () => ({ workDone: 'First' }));

  phone.queue.wake();
  await editDraft(phone.queue, job, () => ({ workDone: 'First and second' }));
  await phone.reconnect();

  expect((await phone.jobOnServer()).report.workDone).toBe('First and second');
});

test('a newer draft from another phone is the one that is opened', () => {
  const job = {
    system: { type: 'fire' },
    report: { workDone: 'Newer', editedAt: '2027-01-07T10:00:00.000Z' },
  };
  const step = {
    payload: { workDone: 'Older', editedAt: '2027-01-07T09:00:00.000Z' },
  };

  expect(latestDraft(job, step).workDone).toBe('Newer');
});

test('a Submit whose reply is lost still ends as one report', async () => {
  const { phone, job } = await givenOfflineJob();
  phone.link.fault = once('lostReply', isSubmit);
  await doTheVisit(phone, job);

  await phone.reconnect();

  expect([
    phone.queue.get(stepId('submit', job.id)).state,
    (await phone.jobOnServer()).report.number,
  ]).toEqual(['done', 1]);
});

test('a refused Start blocks neither the photos nor the signed report', async () => {
  const { phone, job } = await givenOfflineJob();
  await phone.world.manager.api.post(`/interventions/${job.id}/cancel`);
  const { id } = await phone.addPhoto({ interventionId: job.id });
  await doTheVisit(phone, job, [id]);

  await phone.reconnect();

  expect((await phone.jobOnServer()).heldReports).toMatchObject([
    { photos: [{ id }] },
  ]);
});

test('a report with a refused photo waits for the technician', async () => {
  const { phone } = await givenReportWithRefusedPhoto();

  await phone.reconnect();

  expect(phone.link.requests.filter(isSubmit)).toEqual([]);
});

test('dropping a refused photo keeps the signature, and notes the omission', async () => {
  const { phone, photo } = await givenReportWithRefusedPhoto();

  await discardItem(phone.queue, photo);
  await phone.reconnect();

  expect(await phone.jobOnServer()).toMatchObject({
    status: 'completed',
    report: { omittedPhotoCount: 1 },
  });
});

test('a photo that arrives while Discard is being confirmed stays in its report', async () => {
  const { phone, job } = await givenOfflineJob();
  const { id } = await phone.addPhoto({ interventionId: job.id });
  await doTheVisit(phone, job, [id]);
  const photo = phone.queue.get(id);
  phone.link.fault = request => isSubmit(request) && 'lostReply';
  await phone.runtime.workInBackground();

  await discardItem(phone.queue, photo);
  await phone.reconnect();

  expect(phone.queue.get(stepId('submit', job.id)).state).toBe('done');
});

test.each([
  ['09:00', 5],
  ['09:37', 40],
  ['23:30', 90],
])(
  'a 90-minute job started at 09:00 proposes, at %s, %d minutes',
  (time, minutes) => {
    const job = { startedAt: '2027-01-07T09:00:00Z', durationMin: 90 };

    expect(proposedMinutes(job, new Date(`2027-01-07T${time}:00Z`))).toBe(
      minutes,
    );
  },
);
