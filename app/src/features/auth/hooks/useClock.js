import { dayOf, formatTime, nameDay } from '@zonebook/domain/time';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useEffect, useState } from 'react';
import { useCompany } from './useSession';

const TICK_MS = 20_000;

/** The present, and words for instants, on the company's clock. */
export default function useClock() {
  const { timeZone } = useCompany();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), TICK_MS);

    return () => clearInterval(timer);
  }, []);

  const today = dayOf(now, timeZone);
  const day = instant => nameDay(dayOf(instant, timeZone), today);
  const moment = instant => `${day(instant)}, ${formatTime(instant, timeZone)}`;

  function ago(instant) {
    const minutes = differenceInMinutes(now, instant);

    if (minutes < 1) return 'just now';
    if (minutes < 60) return `${minutes} min ago`;
    if (minutes < 48 * 60) return `${Math.floor(minutes / 60)} h ago`;
    return `${Math.floor(minutes / (24 * 60))} days ago`;
  }

  return { now, today, timeZone, day, moment, ago };
}
