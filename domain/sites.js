import { object } from 'yup';
import {
  choice,
  cursor,
  email,
  flag,
  id,
  line,
  numberIn,
  paragraph,
  phone,
  search,
} from './fields.js';
import { MAX_LENGTH } from './limits.js';

export const NOTIFY_BY_LABELS = {
  email: 'E-mail',
  sms: 'SMS',
  both: 'SMS and e-mail',
  none: 'No notices',
};

/** The channels that each `notifyBy` choice stands for. */
export const NOTICE_CHANNELS = {
  email: ['email'],
  sms: ['sms'],
  both: ['sms', 'email'],
  none: [],
};

export const NOTIFY_BY = Object.keys(NOTIFY_BY_LABELS);

export const fullAddress = site => `${site.address}, ${site.city}`;

const neededFor = (channel, message) => ({
  is: notifyBy => notifyBy === channel || notifyBy === 'both',
  then: contact => contact.required(message),
});

export const customerSchema = object({
  name: line().required('Enter the customer’s name.'),
  notifyBy: choice(NOTIFY_BY, 'Choose how to notify the customer.'),
  email: email().when(
    'notifyBy',
    neededFor('email', 'Enter an e-mail address to notify by e-mail.'),
  ),
  mobile: phone().when(
    'notifyBy',
    neededFor('sms', 'Enter a mobile number to notify by SMS.'),
  ),
}).typeError('Enter the customer’s details.');

const coordinate = (limit, name, otherField) =>
  numberIn(
    { min: -limit, max: limit },
    `Enter a ${name} from -${limit} to ${limit}.`,
  )
    // Many keypads offer a decimal comma.
    .transform((value, typed) =>
      typeof typed === 'string' && typed.includes(',')
        ? Number(typed.replace(',', '.'))
        : value,
    )
    .nullable()
    .test(
      'paired',
      `Enter the ${name} too.`,
      (value, { parent }) =>
        Number.isFinite(value) || !Number.isFinite(parent[otherField]),
    );

/** Takes `customerId`, a new `customer`, or both to change that customer's details. */
export const siteSchema = object({
  id: id(),
  label: line().required('Enter a name for the site.'),
  address: line(MAX_LENGTH.address).required('Enter the street address.'),
  city: line().required('Enter the town or city.'),
  lat: coordinate(90, 'latitude', 'lng'),
  lng: coordinate(180, 'longitude', 'lat'),
  accessNotes: paragraph(MAX_LENGTH.notes),
  archived: flag(),
  customerId: id('Choose a customer.').nullable(),
  customer: customerSchema.default(undefined).when('customerId', {
    is: customerId => !customerId,
    then: customer => customer.required('Choose a customer or add a new one.'),
  }),
});

export const searchSchema = object({ search: search(), cursor: cursor() });

export const siteSearchSchema = searchSchema.shape({
  archived: flag().default(false),
});
