import { day, email, instant, line, phone } from '../fields.js';

test.each([
  ['07700 900123', 'GB', '+447700900123'],
  ['+44 (0)7700-900123', 'FR', '+447700900123'],
  ['+33 6 12 34 56 78', 'GB', '+33612345678'],
  ['06.12.34.56.78', 'FR', '+33612345678'],
  ['0033 6 12 34 56 78', 'GB', '+33612345678'],
  ['\u202a+44 7700\u00a0900123\u202c', 'GB', '+447700900123'],
  [' ', 'GB', null],
])('the mobile "%s" typed in %s is stored as %s', (typed, region, stored) => {
  expect(phone().validateSync(typed, { context: { region } })).toBe(stored);
});

test.each(['0770', 'call the office', '+44 7700 900123 456'])(
  '"%s" is no mobile number',
  typed => {
    expect(phone().isValidSync(typed, { context: { region: 'GB' } })).toBe(
      false,
    );
  },
);

test.each(['a@b', 'a@b.example, c@d.example', 'a@b.example\nBcc: c@d.example'])(
  '%j is no e-mail address',
  typed => {
    expect(email().isValidSync(typed)).toBe(false);
  },
);

test('a line loses its line breaks and spare spaces', () => {
  expect(line().validateSync('  Mill\r\nLane \t Depot ')).toBe(
    'Mill Lane Depot',
  );
});

test('a day that the calendar lacks is refused', () => {
  expect(day().isValidSync('2027-02-29')).toBe(false);
});

test('a time with no zone is refused', () => {
  expect(instant().isValidSync('2027-01-07T09:00:00')).toBe(false);
});

test.each([
  ['half of an emoji', 'Fixed 👍'.slice(0, -1)],
  ['a NUL', 'Fix\0ed'],
])('a line loses %s, which cannot be stored', (_case, typed) => {
  expect(line().validateSync(typed)).toBe('Fixed');
});

test('a line keeps a whole emoji', () => {
  expect(line().validateSync('Fixed 👍')).toBe('Fixed 👍');
});

test('a megabyte of text is refused as a time, without stalling the server', () => {
  expect(instant().isValidSync('T'.repeat(1_000_000))).toBe(false);
});
