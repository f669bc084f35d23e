import { useCallback, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedRef,
  useDerivedValue,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { dropSlot } from '../geometry';

export const HOLD_TO_LIFT_MS = 350;

// A finger that is held still on glass wanders by a few points.
const TREMOR = 8;

/**
 * The state of a drag, all on the UI thread: the scroll offsets, the `finger` within the
 * viewport, and the `slot` that the lifted block would land in. Both are null until it moves.
 */
export default function useDrag({ columnWidth, columnCount }) {
  const across = useAnimatedRef();
  const down = useAnimatedRef();
  const scrollX = useScrollOffset(across);
  const scrollY = useScrollOffset(down);
  const grab = useSharedValue(null);
  const finger = useSharedValue(null);

  const findSlot = useCallback(() => {
    'worklet';
    const [held, at] = [grab.get(), finger.get()];
    if (!at) return null;

    return dropSlot({
      from: held.from,
      dy: at.y + scrollY.get() - held.gridY,
      fingerX: at.x + scrollX.get(),
      columnWidth,
      columnCount,
    });
  }, [grab, finger, scrollX, scrollY, columnWidth, columnCount]);

  const slot = useDerivedValue(findSlot);

  return useMemo(() => {
    /** The gesture that lifts the block whose corner is at `left` and `top` in the grid. */
    const gestureFor = ({ from, left, top, onLift, onRelease }) =>
      Gesture.Pan()
        .activateAfterLongPress(HOLD_TO_LIFT_MS)
        .onStart(({ x, y, absoluteX, absoluteY }) => {
          grab.set({
            from,
            gridY: top + y,
            screenX: absoluteX,
            screenY: absoluteY,
            x: left + x - scrollX.get(),
            y: top + y - scrollY.get(),
          });
          scheduleOnRN(onLift);
        })
        .onUpdate(({ absoluteX, absoluteY }) => {
          const held = grab.get();
          const [dx, dy] = [absoluteX - held.screenX, absoluteY - held.screenY];

          if (finger.get() || Math.hypot(dx, dy) > TREMOR)
            finger.set({ x: held.x + dx, y: held.y + dy });
        })
        .onEnd((_event, wasReleased) => {
          // `slot` can be a frame behind the finger.
          scheduleOnRN(onRelease, wasReleased ? findSlot() : null);
          finger.set(null);
        });

    return { across, down, scrollX, scrollY, finger, slot, gestureFor };
  }, [across, down, scrollX, scrollY, grab, finger, slot, findSlot]);
}
