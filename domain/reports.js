import { object, string } from 'yup';
import {
  flag,
  id,
  instant,
  line,
  list,
  paragraph,
  wholeNumberIn,
} from './fields.js';
import { MAX_BYTES, MAX_COUNT, MAX_LENGTH, MINUTES_SPENT } from './limits.js';
import { formatDuration } from './words.js';

export const SIGNATURE_PREFIX = 'data:image/png;base64,';
export const NO_SIGNATURE =
  'The customer’s signature is needed before you submit.';
export const NOT_A_SIGNATURE =
  'That is too small to be a signature. Sign again; initials will do.';

const SMALLEST_SIGNATURE = 24;
const BASE64_GROWTH = 4 / 3;
const MINUTES_MESSAGE = `Enter a time from ${formatDuration(MINUTES_SPENT.min)} to ${formatDuration(MINUTES_SPENT.max)}.`;
const QUANTITY_MESSAGE = `Enter a whole number from 1 to ${MAX_COUNT.partQuantity}.`;

/** Tells a signature or initials from a stray dot, by the box round its ink. */
export const isSignatureSized = ({ width, height }) =>
  Math.max(width, height) >= SMALLEST_SIGNATURE;

/** "0042". */
export const formatReportNumber = number => String(number).padStart(4, '0');

export const reportFileName = ({ number }) =>
  `Report ${formatReportNumber(number)}.pdf`;

export const describePart = ({ name, qty }) => `${qty} × ${name}`;

const listOf = (entry, most, name) =>
  list(
    entry.typeError(`Check the ${name}.`).required(`Check the ${name}.`),
    most,
    `A report takes at most ${most} ${name}.`,
  )
    .typeError(`Send the ${name} as a list.`)
    .nonNullable(`Send the ${name} as a list.`);

export const checkSchema = object({
  item: line(MAX_LENGTH.checklistItem).required('Say what is checked.'),
  ok: flag().nullable().default(null),
  note: line(MAX_LENGTH.checklistNote),
});

export const partSchema = object({
  name: line().required('Enter the part’s name.'),
  qty: wholeNumberIn(
    { min: 1, max: MAX_COUNT.partQuantity },
    QUANTITY_MESSAGE,
  ).required(QUANTITY_MESSAGE),
});

const contentSchema = object({
  workDone: paragraph(MAX_LENGTH.workDone),
  checklist: listOf(checkSchema, MAX_COUNT.checklistItems, 'checks'),
  parts: listOf(partSchema, MAX_COUNT.parts, 'parts'),
  minutesSpent: wholeNumberIn(MINUTES_SPENT, MINUTES_MESSAGE).nullable(),
  photoIds: listOf(id(), MAX_COUNT.reportPhotos, 'photos'),
  signerName: line(),
});

const { workDone, minutesSpent, signerName } = contentSchema.fields;

export const draftSchema = contentSchema.shape({ editedAt: instant() });

/** What a report needs before the customer is asked to read it. */
export const finishedReportSchema = contentSchema.shape({
  workDone: workDone.required('Describe the work done.'),
  minutesSpent: minutesSpent.required(MINUTES_MESSAGE),
});

export const signedReportSchema = finishedReportSchema.shape({
  signerName: signerName.required('Enter the name of the person who signs.'),
  signature: string()
    .typeError(NO_SIGNATURE)
    .required(NO_SIGNATURE)
    .max(
      MAX_BYTES.signature * BASE64_GROWTH,
      'This signature is too large. Sign again.',
    ),
  submittedAt: instant(),
  omittedPhotoCount: wholeNumberIn(
    { min: 0, max: MAX_COUNT.reportPhotos },
    'Give the number of photos left out.',
  ),
});
