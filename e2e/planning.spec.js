import { connectCalendar, plan } from '@zonebook/dev/testing/actions';
import {
  givenIntervention,
  givenMember,
  givenSystem,
  uniqueMobile,
} from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';
import { expect, test } from './support/fixtures.js';
import { at, company } from './support/morning.js';
import { onServer, pickTime, planFromPlanning } from './support/steps.js';

const HOUR_HEIGHT = 72;
const THE_JOB = /^Harbour Road Pharmacy · /;

const givenNineToTen = () =>
  givenIntervention({ company, intervention: { start: at(9) } });

async function planningOf(phoneOf, member) {
  const phone = await phoneOf(member);
  await phone.tap('Planning', 'tab');

  return phone;
}

/** Holds the job until it lifts, and moves it. The finger stays down. */
async function liftAndMove({ page, control, text }, { right = 0, hours = 0 }) {
  await control(THE_JOB).hover({ position: { x: 30, y: 20 } });
  const { x, y } = await control(THE_JOB).boundingBox();

  await page.mouse.down();
  await expect(text(/^\d\d:\d\d – \d\d:\d\d$/)).toBeVisible();
  await page.mouse.move(x + 30 + right, y + 20 + hours * HOUR_HEIGHT, {
    steps: 8,
  });
}

async function drag(phone, movement) {
  await liftAndMove(phone, movement);
  await phone.page.mouse.up();
}

test.afterEach(() => {
  server.sms.isDown = false;
});

test('acceptance 4: planning for an SMS customer is notified, and one SMS is sent', async ({
  phoneOf,
}) => {
  const mobile = uniqueMobile();
  const { manager } = await givenSystem({
    company,
    site: { customer: { notifyBy: 'sms', mobile } },
  });
  const phone = await phoneOf(manager);

  await planFromPlanning(phone, '14:00');

  await expect(phone.text('Visit notice by SMS')).toBeVisible();
  await expect(phone.text('Sent')).toBeVisible();
  expect((await manager.get('/interventions')).body.items).toMatchObject([
    { status: 'notified' },
  ]);
  expect(server.sms.sentTo(mobile)).toMatchObject([
    { text: expect.stringContaining('at 14:00') },
  ]);
});

test('acceptance 5: planning 9:30 over a 9:00 job warns of the overlap', async ({
  phoneOf,
}) => {
  const phone = await phoneOf((await givenNineToTen()).manager);

  await planFromPlanning(phone, '09:30');

  await expect(
    phone.text(
      'Amira Khan is already at Harbour Road Pharmacy, 09:00 – 10:00.',
    ),
  ).toBeVisible();
});

test('acceptance 6: dragging a job moves its Google Calendar event', async ({
  phoneOf,
}) => {
  const { admin, manager } = await givenNineToTen();
  const events = await connectCalendar(admin);
  await expect.poll(events).toHaveLength(1);
  const phone = await planningOf(phoneOf, manager);

  await drag(phone, { hours: 2.2 });
  await expect(
    phone.text(/11:15 – 12:15.*customer will be told/),
  ).toBeVisible();
  await phone.answer('Move');

  await expect
    .poll(events)
    .toMatchObject([{ start: { dateTime: at(11.25).toISOString() } }]);
});

test('an administrator connects Google Calendar in Company Settings', async ({
  phoneOf,
}) => {
  const phone = await phoneOf((await givenSystem()).admin);
  await phone.tap('Company', 'tab');
  await phone.tap(/^Company Settings/);

  await phone.tap('Connect');

  await expect(phone.text('Connected')).toBeVisible();
});

test('a job dragged to another column changes technician', async ({
  phoneOf,
}) => {
  const world = await givenNineToTen();
  await givenMember(world.company, 'technician', { name: 'Tom Baker' });
  const phone = await planningOf(phoneOf, world.manager);

  await drag(phone, { right: 170 });
  await phone.answer('Move');

  await expect(phone.control(/09:00 · Tom Baker/)).toBeVisible();
});

test('a drop onto another job asks once, naming the clash', async ({
  phoneOf,
}) => {
  const world = await givenNineToTen();
  await plan(world, { start: at(11) });
  const phone = await planningOf(phoneOf, world.manager);

  await drag(phone, { hours: -1.5 });
  await expect(
    phone.text(/already at Harbour Road Pharmacy, 09:00/),
  ).toBeVisible();
  await phone.answer('Move anyway');

  await expect(phone.control(/09:30 · Amira Khan/)).toBeVisible();
});

test('a drop that is declined puts the job back', async ({ phoneOf }) => {
  const world = await givenNineToTen();
  const phone = await planningOf(phoneOf, world.manager);

  await drag(phone, { hours: 2 });
  await phone.answer('Cancel');

  await expect(phone.text('11:00 – 12:00')).toBeHidden();
  expect((await onServer(world)).start).toBe(at(9).toISOString());
});

test('a job held at the edge scrolls the day', async ({ phoneOf }) => {
  const phone = await planningOf(phoneOf, (await givenNineToTen()).manager);

  await liftAndMove(phone, { hours: 6 });

  await expect(phone.text('23:45 – 00:45')).toBeVisible();
});

test('a 09:00 job dragged across a clock change is still at 09:00', async ({
  phoneOf,
}) => {
  const start = new Date('2040-03-24T09:00:00+01:00');
  const world = await givenIntervention({
    company: { timeZone: 'Europe/Paris' },
    intervention: { start },
  });
  const phone = await planningOf(phoneOf, world.manager);
  await phone.tap(/go to a date/);
  await phone.fill({ 'Pick a date': '2040-03-24' });
  await phone.tap('OK');
  await phone.tap('Week', 'tab');

  await drag(phone, { right: 100 });
  await phone.answer('Move');

  await expect
    .poll(() => onServer(world))
    .toMatchObject({ start: '2040-03-25T07:00:00.000Z' });
});

test('tapping a free slot fills in its technician and time', async ({
  phoneOf,
}) => {
  const phone = await planningOf(phoneOf, (await givenNineToTen()).manager);
  await phone.control(THE_JOB).hover();
  const { x, y } = await phone.control(THE_JOB).boundingBox();

  await phone.page.mouse.click(x + 30, y + 2.7 * HOUR_HEIGHT);

  await expect(phone.control('Technician: Amira Khan')).toBeVisible();
  await expect(phone.control('Start: 11:30')).toBeVisible();
});

test('the edit form moves a job without dragging', async ({ phoneOf }) => {
  const phone = await planningOf(phoneOf, (await givenNineToTen()).manager);
  await phone.tap(THE_JOB);
  await phone.tap('Edit');

  await pickTime(phone, '15:00');
  await phone.tap('Save changes');

  await expect(phone.text('Today, 15:00 – 16:00')).toBeVisible();
});

test('cancelling a visit tells the customer', async ({ phoneOf }) => {
  const phone = await planningOf(phoneOf, (await givenNineToTen()).manager);
  await phone.tap(THE_JOB);

  await phone.tap('Cancel visit');
  await phone.answer('Cancel the visit');

  await expect(phone.text('Cancellation by e-mail')).toBeVisible();
});

test('the banner of a failed notice leads to its reason and to Resend', async ({
  phoneOf,
}) => {
  const mobile = uniqueMobile();
  const world = await givenSystem({
    site: { customer: { notifyBy: 'sms', mobile } },
  });
  server.sms.isDown = true;
  await plan(world);
  await expect(async () => {
    await server.runWaitingJobs();
    expect((await world.manager.get('/alerts')).body.failedNoticeCount).toBe(1);
  }).toPass();
  server.sms.isDown = false;
  const phone = await phoneOf(world.manager);

  await phone.tap('Review');
  await expect(phone.text(/^The SMS gateway refused/)).toBeVisible();
  await phone.tap('Resend');

  await expect.poll(() => server.sms.sentTo(mobile)).toHaveLength(1);
});

test('a day of evening work opens on the evening', async ({ phoneOf }) => {
  const intervention = { start: at(19) };
  const { manager } = await givenIntervention({ company, intervention });

  const phone = await planningOf(phoneOf, manager);

  await expect(phone.control(THE_JOB)).toBeInViewport();
});
