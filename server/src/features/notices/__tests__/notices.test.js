import { jest } from '@jest/globals';
import { plan } from '@zonebook/dev/testing/actions';
import { bodyOf } from '@zonebook/dev/testing/client';
import { givenSystem, uniqueMobile } from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';
import { RATES } from '@zonebook/domain/limits';
import { sql } from 'drizzle-orm';
import { createSmsSender } from '../../../services/sms.js';

afterEach(() => {
  jest.restoreAllMocks();
  server.sms.isDown = false;
  server.mail.isDown = false;
});

async function givenVisit(
  notifyBy,
  { company, label = 'Mill Lane Depot' } = {},
) {
  const world = await givenSystem({
    company,
    site: { label, customer: { notifyBy, mobile: uniqueMobile() } },
  });
  const visit = await bodyOf(plan(world));
  const path = `/interventions/${visit.id}`;

  return {
    ...world,
    visit,
    path,
    texts: () => server.sms.sentTo(world.site.customer.mobile),
    mails: () => server.mail.sentTo(world.site.customer.email),
    notices: async () => (await bodyOf(world.manager.get(path))).notifications,
  };
}

async function givenFailedSms() {
  const world = await givenVisit('sms');
  server.sms.isDown = true;
  for (let tries = 0; tries < 4; tries++) await server.runWaitingJobs();
  server.sms.isDown = false;

  return { ...world, notice: (await world.notices())[0] };
}

test.each([
  ['sms', 'notified', 1, 0],
  ['email', 'notified', 0, 1],
  ['both', 'notified', 1, 1],
  ['none', 'planned', 0, 0],
])(
  'with notifyBy %s a job is %s, with %d SMS and %d e-mail',
  async (notifyBy, ...expected) => {
    const { visit, texts, mails } = await givenVisit(notifyBy);

    await server.runJobs();

    expect([visit.status, texts().length, mails().length]).toEqual(expected);
  },
);

test('a notice names the company, the site and the company’s time', async () => {
  const { texts } = await givenVisit('sms', {
    company: { timeZone: 'Europe/Paris' },
  });

  await server.runJobs();

  expect(texts()[0].text).toBe(
    'Northgate Security will visit Mill Lane Depot on Mon 9 Jan at 10:00.',
  );
});

test.each([
  ['Café Müller', undefined],
  ['Dvořák', '2'],
])('an SMS about %s goes with coding %s', async (label, coding) => {
  const { texts } = await givenVisit('sms', { label });

  await server.runJobs();

  expect(texts()[0].coding).toBe(coding);
});

test('an e-mail is in the company’s name and colour, with a plain-text part', async () => {
  const { mails } = await givenVisit('email', {
    company: { name: 'A "B" <c@d.example>', brandColor: '#AA3300' },
  });

  await server.runJobs();

  expect(mails()[0]).toMatchObject({
    from: {
      value: [
        { name: 'A "B" <c@d.example>', address: 'notices@zonebook.example' },
      ],
    },
    html: expect.stringContaining('#AA3300'),
    text: expect.stringContaining('Time: 09:00 – 10:00'),
  });
});

test('a customer who was told hears that the visit has moved', async () => {
  const { manager, path, mails } = await givenVisit('email');
  await server.runJobs();

  await manager.patch(path, { start: '2040-01-10T14:00:00Z' });
  await server.runJobs();

  expect(mails()[1].subject).toBe(
    'Visit moved: Mill Lane Depot, Tue 10 Jan at 14:00',
  );
});

test('a notice that a cancellation has made untrue is not sent', async () => {
  const { manager, path, texts } = await givenVisit('sms');

  await manager.post(`${path}/cancel`);
  await server.runJobs();

  expect(texts()).toMatchObject([
    { text: expect.stringContaining('has cancelled its visit') },
  ]);
});

test('a customer who has just asked for no notices is not sent a waiting one', async () => {
  const { manager, site, texts } = await givenVisit('sms');

  await manager.patch(`/sites/${site.id}`, { customer: { notifyBy: 'none' } });
  await server.runJobs();

  expect(texts()).toEqual([]);
});

test('a notice that goes out just as its visit is moved stays on record', async () => {
  const { manager, path, notices } = await givenVisit('sms');
  const { send } = server.services.sms;
  jest.spyOn(server.services.sms, 'send').mockImplementationOnce(async sms => {
    await manager.patch(path, { start: '2040-01-10T14:00:00Z' });
    await send(sms);
  });

  await server.runJobs();

  expect(await notices()).toMatchObject([
    { status: 'sent' },
    { status: 'sent' },
  ]);
});

test('editing only the notes sends nothing', async () => {
  const { manager, visit, path, texts } = await givenVisit('sms');
  await server.runJobs();

  await manager.patch(path, { notes: 'Bring a ladder.', start: visit.start });
  await server.runJobs();

  expect(texts()).toHaveLength(1);
});

test('a send is retried after 30 seconds, 2 minutes and 10 minutes, and no more', async () => {
  await givenVisit('email');
  server.mail.isDown = true;
  const waits = [];

  for (let tries = 0; tries < 4; tries++) {
    await server.runWaitingJobs();
    const { rows } = await server.db.execute(
      sql`select run_at from graphile_worker.jobs where attempts = 0`,
    );
    waits.push(
      ...rows.map(
        job => Math.ceil((new Date(job.run_at) - Date.now()) / 30_000) * 30,
      ),
    );
  }

  expect(waits).toEqual([30, 120, 600]);
});

test('managers are shown a failed notice with its reason', async () => {
  const { manager } = await givenFailedSms();

  const { body } = await manager.get('/alerts');

  expect(body.failedNotices).toMatchObject([
    {
      siteLabel: 'Mill Lane Depot',
      status: 'failed',
      error: 'The SMS gateway refused the message (error 503).',
    },
  ]);
});

test('Resend sends a failed notice', async () => {
  const { manager, notice, texts } = await givenFailedSms();

  await manager.post(`/notifications/${notice.id}/resend`);
  await server.runJobs();

  expect(texts()).toHaveLength(1);
});

test('Resend follows the customer to their new channel', async () => {
  const { manager, site, notice, mails } = await givenFailedSms();
  await manager.patch(`/sites/${site.id}`, { customer: { notifyBy: 'email' } });

  await manager.post(`/notifications/${notice.id}/resend`);
  await server.runJobs();

  expect(mails()).toHaveLength(1);
});

test('a dismissed notice leaves the banner', async () => {
  const { manager, notice } = await givenFailedSms();

  await manager.post(`/notifications/${notice.id}/dismiss`);

  expect((await manager.get('/alerts')).body.failedNoticeCount).toBe(0);
});

test('past the company’s daily cap a notice fails with that reason', async () => {
  const { company, notices } = await givenVisit('sms');
  await server.services.attempts.spend('messagesPerCompany', company.id);
  await server.db.execute(
    sql`update attempts set points = ${RATES.messagesPerCompany.attempts}`,
  );

  await server.runJobs();

  expect(await notices()).toMatchObject([
    {
      status: 'failed',
      error: 'Your company has reached its limit of 2000 messages a day.',
    },
  ]);
});

test('with no gateway set, an SMS fails with that reason', async () => {
  await expect(
    createSmsSender({}).send({ to: uniqueMobile(), text: 'Hello' }),
  ).rejects.toThrow('No SMS gateway is set up on the server.');
});
