// The kinds of input that schemas are built from. Forms and routes share them.
import { isMatch } from 'date-fns/isMatch';
import { parseISO } from 'date-fns/parseISO';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { array, boolean, lazy, mixed, number, string } from 'yup';
import { MAX_LENGTH, YEAR } from './limits.js';
import { isTimeZone } from './time.js';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const E164 = /^\+[1-9]\d{6,14}$/;
const ENDS_IN_DOMAIN = /\.[a-z0-9-]{2,}$/;
const DAY = /^\d{4}-\d{2}-\d{2}$/;
const ZONED_INSTANT = /^[\d-]+T[\d:.,]+(Z|[+-]\d{2}:?\d{2})$/;

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/gu;

const blankToNull = value => (value === '' ? null : value);
const isPlausibleYear = year => year >= YEAR.min && year <= YEAR.max;

const ifText = change => value =>
  typeof value === 'string' ? change(value) : value;

export const isId = value => UUID.test(value);

/** A keyboard that stops at a field's length can leave half of an emoji. */
export const storable = text => text.replace(UNSTORABLE, '');

/** Text kept exactly as typed. */
export const exactText = maxLength =>
  string()
    .typeError('Enter text.')
    .nonNullable('Enter text.')
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .test(
      'storable',
      'This holds a hidden character that cannot be saved. Type it again.',
      value => !value || value === storable(value),
    );

export const paragraph = maxLength =>
  exactText(maxLength).transform(
    ifText(value => storable(value).replace(/\r\n?/g, '\n').trim()),
  );

export const line = (maxLength = MAX_LENGTH.name) =>
  exactText(maxLength).transform(
    ifText(value => storable(value).replace(/\s+/g, ' ').trim()),
  );

export const id = (message = 'This is not a valid id.') =>
  string()
    .typeError(message)
    .transform(ifText(value => value.toLowerCase()))
    .matches(UUID, message);

export const flag = () =>
  boolean().typeError('Choose yes or no.').nonNullable('Choose yes or no.');

export const choice = (values, message) =>
  string().typeError(message).oneOf(values, message).required(message);

export const numberIn = ({ min, max }, message) =>
  number()
    .transform((value, typed) => (typed === '' ? null : value))
    .typeError(message)
    .nonNullable(message)
    .min(min, message)
    .max(max, message);

export const wholeNumberIn = (range, message) =>
  numberIn(range, message).integer(message);

export const list = (entry, most, tooLongMessage) =>
  array(entry)
    // Too long a list is refused without checking each of its entries.
    .transform(value =>
      Array.isArray(value) ? value.slice(0, most + 1) : value,
    )
    .max(most, tooLongMessage);

export function email() {
  const message = 'Enter an e-mail address such as name@example.com.';

  return line(MAX_LENGTH.email)
    .transform(ifText(value => blankToNull(value.toLowerCase())))
    .nullable()
    .email(message)
    .matches(ENDS_IN_DOMAIN, message);
}

/** Gives E.164. A national number needs `region` in the validation context. */
export const phone = () =>
  line(MAX_LENGTH.phone)
    .transform((value, _typed, _schema, { context }) => {
      if (typeof value !== 'string') return value;

      const options = { defaultCountry: context?.region, extract: false };
      // A number copied from a phone's contacts comes with invisible direction marks.
      const visible = value.replace(/[\u200b-\u200f\u202a-\u202e]/g, '');
      return (
        parsePhoneNumberFromString(visible, options)?.number ??
        blankToNull(visible)
      );
    })
    .nullable()
    .test({
      name: 'phone',
      message: 'Enter a full number, such as +44 7700 900123.',
      skipAbsent: true,
      test: value =>
        E164.test(value) &&
        Boolean(parsePhoneNumberFromString(value)?.isPossible()),
    });

export const day = (message = 'Enter a date such as 2027-01-31.') =>
  string()
    .typeError(message)
    .transform(blankToNull)
    .nullable()
    .test({
      name: 'day',
      message,
      skipAbsent: true,
      test: value =>
        DAY.test(value) &&
        isMatch(value, 'yyyy-MM-dd') &&
        isPlausibleYear(Number(value.slice(0, 4))),
    });

/** Gives a Date. Text must carry its offset, or it would mean the server's zone. */
export const instant = (
  message = 'Enter a date and time such as 2027-01-31T09:00:00Z.',
) =>
  mixed(
    value => value instanceof Date && isPlausibleYear(value.getUTCFullYear()),
  )
    .transform(
      ifText(value => (ZONED_INSTANT.test(value) ? parseISO(value) : value)),
    )
    .typeError(message)
    .nonNullable(message);

export const timeZone = () =>
  line().test({
    name: 'timeZone',
    message: 'Choose a time zone such as Europe/London.',
    skipAbsent: true,
    test: isTimeZone,
  });

export const search = () => line(MAX_LENGTH.search).default('');

export const cursor = () => exactText(MAX_LENGTH.cursor);

/** For PATCH: any field may be left out, but one that is sent follows its rules. */
export const changesTo = schema =>
  lazy((changes = {}) => schema.pick(Object.keys(changes)));
