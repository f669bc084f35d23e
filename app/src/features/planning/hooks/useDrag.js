import { useMemo } from 'react';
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

/**
 * The state of a drag, all on the UI thread: the scroll offsets, the `finger` within the
 * viewport, and the `slot` that the lifted block would land in.
 */
export default function useDrag({ columnWidth, columnCount }) {
  const across = useAnimatedRef();
  const down = useAnimatedRef();
  const scrollX = useScrollOffset(across);
  const scrollY = useScrollOffset(down);
  const grab = useSharedValue(null);
  const finger = useSharedValue(null);

  const slot = useDerivedValue(() => {
    const [held, at] = [grab.get(), finger.get()];
    if (!at) return null;

    const dy = at.y + scrollY.get() - held.gridY;
    return dropSlot({
      from: held.from,
      dy,
      fingerX: at.x + scrollX.get(),
      columnWidth,
      columnCount,
    });
  });

  return useMemo(() => {
    /** The gesture that lifts the block whose corner is at `left` and `top` in the grid. */
    const gestureFor = ({ from, left, top, onLift, onRelease }) =>
      Gesture.Pan()
        .activateAfterLongPress(HOLD_TO_LIFT_MS)
        .onStart(({ x, y, absoluteX, absoluteY }) => {
          const at = {
            x: left + x - scrollX.get(),
            y: top + y - scrollY.get(),
          };

          grab.set({
            from,
            gridY: top + y,
            viewportX: absoluteX - at.x,
            viewportY: absoluteY - at.y,
          });
          finger.set(at);
          scheduleOnRN(onLift);
        })
        .onUpdate(({ absoluteX, absoluteY }) => {
          finger.set({
            x: absoluteX - grab.get().viewportX,
            y: absoluteY - grab.get().viewportY,
            hasMoved: true,
          });
        })
        .onEnd((_event, wasReleased) => {
          const landing =
            wasReleased && finger.get().hasMoved ? slot.get() : null;

          finger.set(null);
          scheduleOnRN(onRelease, landing);
        });

    return { across, down, scrollX, scrollY, finger, slot, gestureFor };
  }, [across, down, scrollX, scrollY, grab, finger, slot]);
}
