import { isOpen } from '@zonebook/domain/statuses';
import { dayOf, shiftDay } from '@zonebook/domain/time';
import {
  originalOf,
  readingCopyOf,
  signatureFileOf,
  thumbnailOf,
} from './copies';

const DAYS_DOWNLOADED_AHEAD = 7;

export const currentFilesOf = (snapshot, systemId) =>
  snapshot.files[systemId]?.attachments.filter(file => !file.replacedAt);

const reportsOnFile = file =>
  file.history.items.flatMap(entry => entry.report ?? []);

export const reportsIn = snapshot => [
  ...snapshot.interventions.flatMap(job => job.report ?? []),
  ...Object.values(snapshot.files).flatMap(reportsOnFile),
];

/** The keys of every file that the technician may still keep. */
export function storageKeysIn(snapshot) {
  const reports = reportsIn(snapshot);
  const attachments = [
    ...Object.values(snapshot.files).flatMap(file => file.attachments),
    ...reports.flatMap(report => report.photos),
  ];

  return new Set([
    ...attachments.map(file => file.storageKey),
    ...reports.flatMap(report => [report.signatureKey, report.pdfKey]),
  ]);
}

/** Each is `{ file, copy }`. Plans and documents come before photos, and nearer jobs first. */
export function filesToDownload(snapshot, now) {
  const { timeZone } = snapshot.company;
  const lastDay = shiftDay(dayOf(now, timeZone), DAYS_DOWNLOADED_AHEAD);
  const nearJobs = snapshot.interventions.filter(
    job => isOpen(job) && dayOf(job.start, timeZone) <= lastDay,
  );
  const systemIds = [...new Set(nearJobs.map(job => job.systemId))];

  const files = systemIds.flatMap(id => currentFilesOf(snapshot, id));
  const inOrder = [
    ...files.filter(file => file.kind !== 'photo'),
    ...files.filter(file => file.kind === 'photo'),
  ];
  const lastSignatures = systemIds.flatMap(id =>
    reportsOnFile(snapshot.files[id]).slice(0, 1).map(signatureFileOf),
  );

  return [
    ...inOrder.flatMap(file =>
      [thumbnailOf(file), readingCopyOf(file)]
        .filter(Boolean)
        .map(copy => ({ file, copy })),
    ),
    ...lastSignatures.map(file => ({ file, copy: originalOf(file) })),
  ];
}
