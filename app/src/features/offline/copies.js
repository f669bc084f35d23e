// A copy is one form of a server file that the phone can hold: `{ name, url, sizeBytes? }`.
import { isPicture, PDF, typeLabel } from '@zonebook/domain/fileTypes';
import { reportFileName } from '@zonebook/domain/reports';

const SHOWN_BY_EVERY_PHONE = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/gif',
];

const canShowAsItIs = mime => SHOWN_BY_EVERY_PHONE.includes(mime);

export const canShowPicture = ({ mime, previewState }) =>
  canShowAsItIs(mime) || (isPicture(mime) && previewState === 'ready');

export const originalOf = ({ storageKey, mime, sizeBytes }) => ({
  name: `${storageKey}.${typeLabel(mime).toLowerCase()}`,
  url: `/files/${storageKey}`,
  sizeBytes,
});

const renditionOf = (size, { storageKey, previewState }) =>
  previewState === 'ready'
    ? {
        name: `${storageKey}.${size}.jpg`,
        url: `/files/${storageKey}?size=${size}`,
      }
    : null;

export const thumbnailOf = file => renditionOf('thumbnail', file);

/** The copy that is opened to read a file. A plan is read at its full resolution. */
export function readingCopyOf(file) {
  const prefersPreview =
    isPicture(file.mime) &&
    (file.kind === 'photo' || !canShowAsItIs(file.mime));

  return (prefersPreview && renditionOf('preview', file)) || originalOf(file);
}

/** The name of a saved copy that can stand for `copy`: itself, or a picture's original. */
export function savedNameFor(saved, file, copy) {
  if (copy && saved[copy.name]) return copy.name;

  const original = originalOf(file);
  return canShowAsItIs(file.mime) && saved[original.name]
    ? original.name
    : null;
}

export const isOnPhone = (saved, file) =>
  Boolean(savedNameFor(saved, file, readingCopyOf(file)));

export const storageKeyOf = name => name.split('.')[0];

export const signatureFileOf = report => ({
  storageKey: report.signatureKey,
  mime: 'image/png',
});

export const pdfFileOf = report => ({
  storageKey: report.pdfKey,
  mime: PDF,
  fileName: reportFileName(report),
});
