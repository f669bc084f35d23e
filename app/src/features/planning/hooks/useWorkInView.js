import { isOpen } from '@zonebook/domain/statuses';
import { useEffect, useEffectEvent, useRef } from 'react';
import { topOf } from '../geometry';

const WORKING_DAY_STARTS = 8 * 60;
const ROOM_ABOVE = 40;

/** When the first job that is still to do starts or, failing that, the first job. */
function firstMinuteOfWork(blocks) {
  const starting = blocks.filter(block => !block.isContinued);
  const toDo = starting.filter(block => isOpen(block.job));
  const wanted = toDo.length > 0 ? toDo : starting;

  return wanted.length > 0
    ? Math.min(...wanted.map(block => block.from))
    : null;
}

/**
 * Opens the grid on the morning and on `firstColumn`, if one is given, and scrolls to
 * each new `page`'s work when that is out of sight.
 */
export default function useWorkInView(
  { across, down, scrollY },
  { page, blocks, height, firstColumn, columnWidth },
) {
  const hasOpened = useRef(false);
  const isMeasured = height > 0;

  const showWork = useEffectEvent(() => {
    const offset = hasOpened.current
      ? scrollY.get()
      : topOf(WORKING_DAY_STARTS) - ROOM_ABOVE;
    const minute = firstMinuteOfWork(blocks);
    const isOutOfSight =
      minute !== null &&
      (topOf(minute) < offset || topOf(minute) > offset + height - ROOM_ABOVE);

    down.current.scrollTo({
      y: isOutOfSight ? topOf(minute) - ROOM_ABOVE : offset,
      animated: false,
    });
    hasOpened.current = true;
  });

  useEffect(() => {
    if (isMeasured) showWork();
  }, [isMeasured, page]);

  useEffect(() => {
    if (isMeasured && firstColumn !== undefined)
      across.current.scrollTo({
        x: firstColumn * columnWidth,
        animated: false,
      });
  }, [across, isMeasured, firstColumn, columnWidth]);
}
