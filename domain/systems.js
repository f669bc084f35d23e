import { object } from 'yup';
import { changesTo, choice, day, id, line, paragraph } from './fields.js';
import { MAX_LENGTH } from './limits.js';

export const SYSTEM_TYPE_LABELS = {
  intrusion: 'Intrusion',
  cctv: 'CCTV',
  fire: 'Fire',
  access: 'Access',
  other: 'Other',
};

export const SYSTEM_TYPES = Object.keys(SYSTEM_TYPE_LABELS);

/** "Honeywell Galaxy Flex 50", or "Intrusion system" while the make is unknown. */
export const systemName = ({ type, brand, model }) =>
  `${brand} ${model}`.trim() || `${SYSTEM_TYPE_LABELS[type]} system`;

export const systemSchema = object({
  id: id(),
  type: choice(SYSTEM_TYPES, 'Choose the type of system.'),
  brand: line(),
  model: line(),
  serial: line(),
  installedOn: day(),
  notes: paragraph(MAX_LENGTH.notes),
});

export const systemChangesSchema = changesTo(systemSchema.omit(['id']));
