import { object } from 'yup';
import {
  changesTo,
  choice,
  cursor,
  exactText,
  flag,
  id,
  line,
  search,
  wholeNumberIn,
} from './fields.js';
import { isAllowedType, isPicture } from './fileTypes.js';
import { MAX_BYTES, MAX_LENGTH } from './limits.js';
import { formatBytes } from './words.js';

export const KIND_LABELS = {
  photo: { one: 'Photo', many: 'Photos' },
  plan: { one: 'Plan', many: 'Plans' },
  zoning: { one: 'Zoning', many: 'Zoning' },
  document: { one: 'Document', many: 'Documents' },
  instructions: { one: 'Instructions', many: 'Instructions' },
};

export const ATTACHMENT_KINDS = Object.keys(KIND_LABELS);

/** How many files of each kind a technical file shows before "See all". */
export const FILES_PER_GROUP = 6;

export const attachmentTitle = ({ caption, fileName }) => caption || fileName;

export const attachmentWords = ({ caption = '', fileName }) =>
  `${caption} ${fileName}`;

export function tooLargeMessage(
  fileName,
  sizeBytes,
  limitBytes = MAX_BYTES.attachment,
) {
  const size = formatBytes(sizeBytes);
  const limit = formatBytes(limitBytes);

  return size === limit
    ? `${fileName} is just over the limit of ${limit}.`
    : `${fileName} is ${size}. The limit is ${limit}.`;
}

/** Why a file cannot be attached, as `{ code, message }`, or null when it can. */
export function refusalOf({ fileName, sizeBytes, mime, kind }) {
  if (sizeBytes > MAX_BYTES.attachment) {
    return { code: 'too_large', message: tooLargeMessage(fileName, sizeBytes) };
  }
  if (sizeBytes === 0) {
    return { code: 'empty', message: `${fileName} is empty.` };
  }
  if (!isAllowedType(mime)) {
    return {
      code: 'wrong_type',
      message: `${fileName} is not an image, a PDF or an office file.`,
    };
  }
  if (kind === 'photo' && !isPicture(mime)) {
    return { code: 'wrong_type', message: `${fileName} is not a photo.` };
  }
  return null;
}

const kind = () => choice(ATTACHMENT_KINDS, 'Choose the kind of file.');
const SIZE_MESSAGE = 'Give the file’s size in bytes.';

export const attachmentSchema = object({
  id: id().required('Give the file an id.'),
  systemId: id().required('Choose a system.'),
  kind: kind(),
  fileName: exactText(MAX_LENGTH.fileName)
    // A name is never a path, and never spans lines.
    .transform(name => name?.replace?.(/[/\\\r\n\t]/g, '_').trim() ?? name)
    .required('Give the file’s name.'),
  sizeBytes: wholeNumberIn(
    { min: 0, max: Number.MAX_SAFE_INTEGER },
    SIZE_MESSAGE,
  ).required(SIZE_MESSAGE),
  caption: line(MAX_LENGTH.caption),
  replacesId: id(),
  uploadId: id(),
});

export const attachmentDetailsSchema = attachmentSchema.pick([
  'kind',
  'caption',
]);

export const attachmentChangesSchema = changesTo(attachmentDetailsSchema);

export const attachmentFilterSchema = object({
  kind: kind().optional(),
  withdrawn: flag().default(false),
  search: search(),
  cursor: cursor(),
});

export const fileSizeSchema = object({
  size: choice(
    ['thumbnail', 'preview'],
    'Ask for thumbnail or preview.',
  ).optional(),
});
