import { formatIncompletePhoneNumber } from 'libphonenumber-js';
import { KB, MB } from './limits.js';

/** "1 system", "3 systems". */
export const countOf = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;

/** "Repair · CCTV · Bath", leaving out what is empty. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

/** "45 min", "2 h", "1 h 05". */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;

  if (hours === 0) return `${minutes} min`;
  if (minutes === 0) return `${hours} h`;
  return `${hours} h ${String(minutes).padStart(2, '0')}`;
}

/** "860 KB", "2.1 MB", "25 MB". */
export function formatBytes(bytes) {
  if (bytes < 1000 * KB) return `${Math.ceil(bytes / KB)} KB`;
  return `${Number((bytes / MB).toFixed(1))} MB`;
}

/** "HR" for "Harbour Road Pharmacy". */
export function initialsOf(name) {
  const firstLetters = name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);

  return firstLetters.slice(0, 2).join('').toUpperCase();
}

/** "+44 7700 900123" for "+447700900123", kept on one line. */
export const formatPhone = number =>
  number && formatIncompletePhoneNumber(number).replaceAll(' ', '\u00a0');
