import { object } from 'yup';
import { changesTo, id, line, wholeNumberIn } from './fields.js';
import { ZONE_NUMBER } from './limits.js';

const NUMBER_MESSAGE = `Enter a number from ${ZONE_NUMBER.min} to ${ZONE_NUMBER.max}.`;

/** Panels print zone 7 as "007", so a search finds it with or without the zeros. */
export const zoneWords = ({ number, name, detector = '' }) =>
  `zone ${String(number).padStart(4, '0')} ${name} ${detector}`;

export const zoneSchema = object({
  id: id(),
  number: wholeNumberIn(ZONE_NUMBER, NUMBER_MESSAGE).required(NUMBER_MESSAGE),
  name: line().required('Enter the zone’s name.'),
  detector: line(),
});

export const zoneChangesSchema = changesTo(zoneSchema.omit(['id']));
