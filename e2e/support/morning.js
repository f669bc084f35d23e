// Journeys run in whichever zone it is now past 09:00 in, so they read the same at any hour.
// The phone is in London, which also shows that screens keep to the company's clock.
import { dayOf, instantAt, shiftDay } from '@zonebook/domain/time';

const hoursWestOfUtc = ((new Date().getUTCHours() - 9 + 36) % 24) - 12;

export const timeZone = `Etc/GMT${hoursWestOfUtc < 0 ? '' : '+'}${hoursWestOfUtc}`;

export const company = { timeZone };

export const at = (hours, daysFromToday = 0) =>
  instantAt(
    shiftDay(dayOf(new Date(), timeZone), daysFromToday),
    hours * 60,
    timeZone,
  );
