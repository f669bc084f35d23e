import { execFileSync } from 'node:child_process';
import { dayOf, instantAt, minutesOfDay, nameDay } from '../time.js';

test.each([
  ['2027-03-27', '2027-03-27T09:00:00.000Z'],
  ['2027-03-28', '2027-03-28T08:00:00.000Z'],
  ['2027-10-31', '2027-10-31T09:00:00.000Z'],
])('09:00 in London on %s is %s', (day, instant) => {
  expect(instantAt(day, 9 * 60, 'Europe/London').toISOString()).toBe(instant);
});

test.each([
  ['is skipped', '2027-03-28', '2027-03-28T01:30:00.000Z'],
  ['comes twice', '2027-10-31', '2027-10-31T00:30:00.000Z'],
])('01:30 in London, when it %s on %s, is %s', (_case, day, instant) => {
  expect(instantAt(day, 90, 'Europe/London').toISOString()).toBe(instant);
});

test('a clock change in the machine’s own zone does not shift the company’s time', () => {
  const script = `
    import { instantAt } from '${new URL('../time.js', import.meta.url)}';
    process.stdout.write(instantAt('2027-03-14', 180, 'Europe/London').toISOString());`;

  const instant = execFileSync(
    process.execPath,
    ['--input-type=module', '--eval', script],
    {
      env: { TZ: 'America/Los_Angeles' },
      encoding: 'utf8',
    },
  );

  expect(instant).toBe('2027-03-14T03:00:00.000Z');
});

test('an instant is read on the company’s clock', () => {
  const instant = '2027-01-07T20:00:00Z';

  expect([
    dayOf(instant, 'Asia/Kolkata'),
    minutesOfDay(instant, 'Asia/Kolkata'),
  ]).toEqual(['2027-01-08', 90]);
});

test.each([
  ['2027-01-07', 'Today'],
  ['2027-01-08', 'Tomorrow'],
  ['2027-01-11', 'Mon 11 Jan'],
  ['2026-07-09', '9 Jul 2026'],
])('on 7 January 2027, %s reads "%s"', (day, words) => {
  expect(nameDay(day, '2027-01-07')).toBe(words);
});
