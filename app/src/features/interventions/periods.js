import { formatDay, mondayOf, shiftDay } from '@zonebook/domain/time';

const firstOfMonth = day => `${day.slice(0, 8)}01`;

function monthOf(day) {
  const from = firstOfMonth(day);

  return { from, to: shiftDay(firstOfMonth(shiftDay(from, 31)), -1) };
}

export const ANY_DATE = { label: 'Any date' };

export const usualPeriods = today => [
  ANY_DATE,
  { label: 'Today', from: today, to: today },
  {
    label: 'This week',
    from: mondayOf(today),
    to: shiftDay(mondayOf(today), 6),
  },
  { label: 'This month', ...monthOf(today) },
  { label: 'Last month', ...monthOf(shiftDay(firstOfMonth(today), -1)) },
];

/** The period between two days, given in either order. */
export function periodBetween(...days) {
  const [from, to] = days.sort();

  return {
    label: `${formatDay(from, 'd MMM')} – ${formatDay(to, 'd MMM')}`,
    from,
    to,
  };
}
