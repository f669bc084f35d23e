// An instant is a Date or an ISO string. A day is "2027-01-07", with no zone.
// Instants are always read in the company's zone, never the machine's.
import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';

const DAY_PATTERN = 'yyyy-MM-dd';

export const formatInstant = (instant, timeZone, pattern) =>
  format(new TZDate(new Date(instant), timeZone), pattern);

export const formatDay = (day, pattern = 'd MMM yyyy') =>
  formatInstant(day, 'UTC', pattern);

export const dayOf = (instant, timeZone) =>
  formatInstant(instant, timeZone, DAY_PATTERN);

export const formatDate = (instant, timeZone) =>
  formatDay(dayOf(instant, timeZone));

export const formatTime = (instant, timeZone) =>
  formatInstant(instant, timeZone, 'HH:mm');

export const shiftDay = (day, count) =>
  format(addDays(new TZDate(new Date(day), 'UTC'), count), DAY_PATTERN);

export const mondayOf = day => shiftDay(day, 1 - Number(formatDay(day, 'i')));

/** The seven days, from Monday, of the week that holds `day`. */
export function weekOf(day) {
  const monday = mondayOf(day);

  return Array.from({ length: 7 }, (_, index) => shiftDay(monday, index));
}

/** The instant at which the zone's clocks show `minutes` past midnight on `day`. */
export function instantAt(day, minutes, timeZone) {
  const [year, month, date] = day.split('-').map(Number);
  const local = new TZDate(year, month - 1, date, 0, minutes, timeZone);

  return new Date(local.getTime());
}

/** What the zone's clocks show at an instant, in minutes past midnight. */
export function minutesOfDay(instant, timeZone) {
  const local = new TZDate(new Date(instant), timeZone);

  return local.getHours() * 60 + local.getMinutes();
}

/** "09:05" for 545 minutes past midnight. */
export const formatClock = minutes =>
  [Math.floor(minutes / 60) % 24, minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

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
