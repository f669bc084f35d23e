// An instant is a Date or an ISO string. A day is "2027-01-07", with no zone.
// Instants are always read in the company's zone, never the machine's.
import { TZDate, tzOffset } from '@date-fns/tz';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { isEqual } from 'date-fns/isEqual';

const DAY_MINUTES = 24 * 60;
const DAY_MS = DAY_MINUTES * 60_000;
const MOST_OFFSETS_KEPT = 2000;

// A phone looks offsets up through a slow polyfill, and the planning grid needs hundreds at once.
const offsets = new Map();

function offsetAtUtcMidnight(dayNumber, timeZone) {
  const key = `${timeZone} ${dayNumber}`;

  if (offsets.size > MOST_OFFSETS_KEPT) offsets.clear();
  if (!offsets.has(key))
    offsets.set(key, tzOffset(timeZone, new Date(dayNumber * DAY_MS)));

  return offsets.get(key);
}

function offsetAt(date, timeZone) {
  const dayNumber = Math.floor(date / DAY_MS);
  const offset = offsetAtUtcMidnight(dayNumber, timeZone);
  const clocksChange = offset !== offsetAtUtcMidnight(dayNumber + 1, timeZone);

  return clocksChange ? tzOffset(timeZone, date) : offset;
}

/** A Date whose UTC fields hold what the zone's clocks show. */
function onClocks(instant, timeZone) {
  const date = new Date(instant);

  return addMinutes(date, offsetAt(date, timeZone));
}

const utcDayOf = date => date.toISOString().slice(0, 10);

export const formatInstant = (instant, timeZone, pattern) =>
  format(new TZDate(new Date(instant), timeZone), pattern);

export const formatDay = (day, pattern = 'd MMM yyyy') =>
  formatInstant(day, 'UTC', pattern);

export const dayOf = (instant, timeZone) =>
  utcDayOf(onClocks(instant, timeZone));

export const formatDate = (instant, timeZone) =>
  formatDay(dayOf(instant, timeZone));

export const formatTime = (instant, timeZone) =>
  formatClock(minutesOfDay(instant, timeZone));

export const shiftDay = (day, count) =>
  utcDayOf(addMinutes(day, count * DAY_MINUTES));

export const mondayOf = day => shiftDay(day, 1 - Number(formatDay(day, 'i')));

/** The seven days, from Monday, of the week that holds `day`. */
export function weekOf(day) {
  const monday = mondayOf(day);

  return Array.from({ length: 7 }, (_, index) => shiftDay(monday, index));
}

/**
 * The instant at which the zone's clocks show `minutes` past midnight on `day`. When the
 * clocks change, a time that comes twice is the first, and one that is skipped comes later.
 */
export function instantAt(day, minutes, timeZone) {
  const shown = addMinutes(day, minutes);
  // TZDate's constructor is an hour out around a clock change in the machine's own zone.
  const [byOldOffset, byNewOffset] = [-DAY_MINUTES, DAY_MINUTES].map(shift =>
    addMinutes(shown, -offsetAt(addMinutes(shown, shift), timeZone)),
  );
  const isShown = instant => isEqual(onClocks(instant, timeZone), shown);

  return [byOldOffset, byNewOffset].find(isShown) ?? byOldOffset;
}

/** What the zone's clocks show at an instant, in minutes past midnight. */
export function minutesOfDay(instant, timeZone) {
  const shown = onClocks(instant, timeZone);

  return shown.getUTCHours() * 60 + shown.getUTCMinutes();
}

/** "09:05" for 545 minutes past midnight. */
export const formatClock = minutes =>
  [Math.floor(minutes / 60) % 24, minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

export const midnightOf = (day, timeZone) => instantAt(day, 0, timeZone);

export const endOf = ({ start, durationMin }) => addMinutes(start, durationMin);

/** "09:00 – 10:30". */
export const formatSlot = (slot, timeZone) =>
  `${formatTime(slot.start, timeZone)} – ${formatTime(endOf(slot), timeZone)}`;

/** "Today", "Tomorrow", "Yesterday", "Mon 11 Jan" or, in another year, "9 Jul 2026". */
export function nameDay(day, today) {
  if (day === today) return 'Today';
  if (day === shiftDay(today, 1)) return 'Tomorrow';
  if (day === shiftDay(today, -1)) return 'Yesterday';

  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return isThisYear ? formatDay(day, 'EEE d MMM') : formatDay(day);
}

export function isTimeZone(name) {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
