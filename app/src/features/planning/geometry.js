// The grid is drawn in clock time: a minute past midnight is always at the same height.
import { dayOf, endOf, minutesOfDay } from '@zonebook/domain/time';

export const MINUTE_HEIGHT = 1.2;
export const DAY_MINUTES = 24 * 60;
export const HOURS_WIDTH = 58;
export const RIGHT_MARGIN = 12;
export const SNAP_MINUTES = 15;
// Above midnight for its label, and below it for a short late job and the add button.
const GRID_TOP = 12;
export const GRID_HEIGHT = GRID_TOP + DAY_MINUTES * MINUTE_HEIGHT + 88;

const NARROWEST_COLUMN = 92;
const NARROWEST_SHARED_COLUMN = 132;
const NEXT_COLUMN_SHOWN = 0.25;
const SHORTEST_DRAWN_MINUTES = 30;

export function topOf(minutes) {
  'worklet';
  return GRID_TOP + minutes * MINUTE_HEIGHT;
}

export function within(value, least, most) {
  'worklet';
  return Math.max(least, Math.min(most, value));
}

/** Where a block lands when it is moved by `dy`, with the finger at `fingerX`. */
export function dropSlot({ from, dy, fingerX, columnWidth, columnCount }) {
  'worklet';
  const minutes =
    Math.round((from + dy / MINUTE_HEIGHT) / SNAP_MINUTES) * SNAP_MINUTES;

  return {
    column: within(Math.floor(fingerX / columnWidth), 0, columnCount - 1),
    minutes: within(minutes, 0, DAY_MINUTES - SNAP_MINUTES),
  };
}

/** The half hour that a tap falls in. */
export const tappedMinutes = y =>
  within(
    Math.floor((y - GRID_TOP) / MINUTE_HEIGHT / 30) * 30,
    0,
    DAY_MINUTES - 30,
  );

/** The part of a job that is drawn on a day, or null. */
function partOn(day, job, timeZone) {
  const end = endOf(job);
  const [firstDay, lastDay] = [
    dayOf(job.start, timeZone),
    dayOf(end - 1, timeZone),
  ];
  if (day < firstDay || day > lastDay) return null;

  const isContinued = day > firstDay;
  const from = isContinued ? 0 : minutesOfDay(job.start, timeZone);
  const until =
    day < lastDay ? DAY_MINUTES : minutesOfDay(end - 1, timeZone) + 1;

  return {
    job,
    isContinued,
    from,
    to: Math.max(until, from + SHORTEST_DRAWN_MINUTES),
  };
}

/** Parts that overlap, directly or through others, share their column's width in lanes. */
function inLanes(parts) {
  const placed = [];
  let laneEnds = [];

  for (const part of parts) {
    if (laneEnds.every(end => end <= part.from)) laneEnds = [];

    const freeLane = laneEnds.findIndex(end => end <= part.from);
    const lane = freeLane === -1 ? laneEnds.length : freeLane;
    laneEnds[lane] = part.to;
    placed.push({ part, lane, laneEnds });
  }
  return placed.map(({ part, lane, laneEnds: { length } }) => ({
    ...part,
    lane,
    laneCount: length,
  }));
}

const partsIn = ({ technicianId, day }, jobs, timeZone) =>
  inLanes(
    jobs
      .filter(job => job.technicianId === technicianId)
      .flatMap(job => partOn(day, job, timeZone) ?? []),
  );

/**
 * Columns are wider when jobs sit side by side. If they don't all fit, the edge of the
 * screen cuts through one, which shows that there are more.
 */
export function columnWidthFor(jobs, { columns, viewportWidth, timeZone }) {
  const isShared = columns.some(column =>
    partsIn(column, jobs, timeZone).some(part => part.laneCount > 1),
  );
  const roomFor =
    viewportWidth / (isShared ? NARROWEST_SHARED_COLUMN : NARROWEST_COLUMN);
  if (columns.length <= roomFor)
    return (viewportWidth - RIGHT_MARGIN) / columns.length;

  return (
    viewportWidth /
    (Math.floor(roomFor - NEXT_COLUMN_SHOWN) + NEXT_COLUMN_SHOWN)
  );
}

/** Gives a block for each job, which come sorted by start, in each `{ technicianId, day }` column. */
export function layOutBlocks(jobs, { columns, columnWidth, timeZone }) {
  return columns.flatMap((shown, column) =>
    partsIn(shown, jobs, timeZone).map(
      ({ job, isContinued, from, to, lane, laneCount }) => ({
        job,
        isContinued,
        column,
        from,
        left: (column + lane / laneCount) * columnWidth,
        width: columnWidth / laneCount,
        height: (to - from) * MINUTE_HEIGHT,
      }),
    ),
  );
}
