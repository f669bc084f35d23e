import { object } from 'yup';
import {
  changesTo,
  choice,
  cursor,
  day,
  line,
  flag,
  id,
  instant,
  paragraph,
  wholeNumberIn,
} from './fields.js';
import { DURATION_MINUTES, MAX_COUNT, MAX_LENGTH } from './limits.js';
import { STATUSES } from './statuses.js';
import { formatDuration } from './words.js';

export const INTERVENTION_TYPE_LABELS = {
  maintenance: 'Maintenance',
  repair: 'Repair',
  inspection: 'Inspection',
  install: 'Install',
};

export const INTERVENTION_TYPES = Object.keys(INTERVENTION_TYPE_LABELS);

const DURATION_MESSAGE = `Choose a duration from ${formatDuration(DURATION_MINUTES.min)} to ${formatDuration(DURATION_MINUTES.max)}.`;

const chosen = message => id(message).required(message);

export const interventionSchema = object({
  id: id(),
  siteId: chosen('Choose a site.'),
  systemId: chosen('Choose a system.'),
  technicianId: chosen('Choose a technician.'),
  type: choice(INTERVENTION_TYPES, 'Choose the type of work.'),
  start: instant().required('Choose when the visit starts.'),
  durationMin: wholeNumberIn(DURATION_MINUTES, DURATION_MESSAGE).required(
    DURATION_MESSAGE,
  ),
  notes: paragraph(MAX_LENGTH.notes),
  allowOverlap: flag(),
});

export const interventionChangesSchema = changesTo(
  interventionSchema.omit(['id', 'siteId', 'systemId']),
);

export const startSchema = object({ startedAt: instant() });

export const invoiceSchema = object({
  invoiceRef: line(MAX_LENGTH.invoiceRef).required(
    'Enter the invoice reference.',
  ),
});

export const boardFilterSchema = object({
  status: choice(STATUSES, 'Choose a status.').optional(),
  from: day(),
  to: day(),
  technicianId: id(),
  cursor: cursor(),
});

export const planningRangeSchema = object({
  from: day().required('Choose a day.'),
  days: wholeNumberIn(
    { min: 1, max: MAX_COUNT.planningDays },
    `Ask for 1 to ${MAX_COUNT.planningDays} days.`,
  ).default(1),
  technicianId: id(),
});

export const slotSchema = interventionSchema.pick([
  'id',
  'technicianId',
  'start',
  'durationMin',
]);
