import { scrollTo, useFrameCallback } from 'react-native-reanimated';
import { GRID_HEIGHT, within } from '../geometry';

const EDGE = 40;
const FASTEST_STEP = 12;

/** Negative near the start of the viewport, positive near its end, and 0 between. */
function stepAt(position, size) {
  'worklet';
  const depth =
    Math.min(0, position - EDGE) + Math.max(0, position - (size - EDGE));

  return within(depth / EDGE, -1, 1) * FASTEST_STEP;
}

/** Scrolls the grid while a dragging finger rests near an edge. */
export default function useEdgeScrolling(
  { across, down, scrollX, scrollY, finger },
  viewport,
  gridWidth,
) {
  useFrameCallback(() => {
    const at = finger.get();
    if (!at) return;

    const [stepX, stepY] = [
      stepAt(at.x, viewport.width),
      stepAt(at.y, viewport.height),
    ];
    if (stepX !== 0)
      scrollTo(
        across,
        within(scrollX.get() + stepX, 0, gridWidth - viewport.width),
        0,
        false,
      );
    if (stepY !== 0)
      scrollTo(
        down,
        0,
        within(scrollY.get() + stepY, 0, GRID_HEIGHT - viewport.height),
        false,
      );
  });
}
