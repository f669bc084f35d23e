import {
  dayOf,
  formatTime,
  instantAt,
  isTimeZone,
} from '@zonebook/domain/time';

beforeAll(() => {
  // Hermes has none of these.
  for (const name of [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'supportedValuesOf',
  ])
    delete Intl[name];

  require('../intl');
});

test('dates are read through the polyfill', () => {
  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
});

const WINTER_NIGHT = '2027-01-15T00:20:00.000Z';

describe.each([
  ['UTC', WINTER_NIGHT, '2027-01-15', '00:20'],
  ['America/New_York', WINTER_NIGHT, '2027-01-14', '19:20'],
  ['America/St_Johns', WINTER_NIGHT, '2027-01-14', '20:50'],
  ['Asia/Calcutta', WINTER_NIGHT, '2027-01-15', '05:50'],
  ['Asia/Kathmandu', WINTER_NIGHT, '2027-01-15', '06:05'],
  ['Europe/London', '2027-03-28T00:59:00.000Z', '2027-03-28', '00:59'],
  ['Europe/London', '2027-03-28T08:00:00.000Z', '2027-03-28', '09:00'],
])('in %s, %s', (timeZone, instant, day, time) => {
  test(`reads as ${day} ${time}`, () => {
    expect([dayOf(instant, timeZone), formatTime(instant, timeZone)]).toEqual([
      day,
      time,
    ]);
  });

  test('is found from what the clocks show', () => {
    const [hours, minutes] = time.split(':').map(Number);

    expect(instantAt(day, hours * 60 + minutes, timeZone).toISOString()).toBe(
      instant,
    );
  });
});

test('an unknown time zone is refused', () => {
  expect(isTimeZone('Europe/Atlantis')).toBe(false);
});
