import { isOpen } from '@zonebook/domain/statuses';
import { useEffect, useEffectEvent, useRef } from 'react';
import { topOf } from '../geometry';

const WORKING_DAY_STARTS = 8 * 60;
const MARGIN = 40;

const offsetOfHour = minute =>
  Math.max(0, topOf(minute - (minute % 60)) - MARGIN);

/** When the jobs that are still to do start or, with none left, when all of them do. */
function startsOfWork(blocks) {
  const starting = blocks.filter(block => !block.isContinued);
  const toDo = starting.filter(block => isOpen(block.job));

  return (toDo.length > 0 ? toDo : starting).map(block => block.from);
}

/**
 * Opens the grid on the morning and on `firstColumn`, if one is given, and scrolls to
 * each new `page`'s work when all of it is out of sight.
 */
export default function useWorkInView(
  { across, down, scrollY },
  { page, blocks, height, firstColumn, columnWidth },
) {
  const hasShownAPage = useRef(false);
  const isMeasured = height > 0;

  const showWork = useEffectEvent(() => {
    const starts = startsOfWork(blocks);
    const showsWork = offset =>
      starts.length === 0 ||
      starts
        .map(topOf)
        .some(top => top >= offset && top <= offset + height - MARGIN);
    if (hasShownAPage.current && showsWork(scrollY.get())) return;

    const morning = offsetOfHour(WORKING_DAY_STARTS);
    down.current.scrollTo({
      y: showsWork(morning) ? morning : offsetOfHour(Math.min(...starts)),
      animated: false,
    });
    hasShownAPage.current = Boolean(page);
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
