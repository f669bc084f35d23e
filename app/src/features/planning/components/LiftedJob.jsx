import { formatClock } from '@zonebook/domain/time';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import Text from '../../../components/Text';
import { useDevice } from '../../../runtime/useRuntime';
import { useTheme } from '../../../theme/useTheme';
import { topOf } from '../geometry';
import useEdgeScrolling from '../hooks/useEdgeScrolling';

const SNAP = { duration: 70 };

/** The copy of a job that follows the finger. It stays where it is dropped until that is settled. */
export default function LiftedJob({
  block: { job, column, from, height },
  drag,
  columnWidth,
  gridWidth,
  viewport,
}) {
  const device = useDevice();
  const { colors, tones } = useTheme();
  const [shown, setShown] = useState({ column, minutes: from });
  const place = useSharedValue({ column, minutes: from });
  const { slot } = drag;

  useEdgeScrolling(drag, viewport, gridWidth);

  useAnimatedReaction(
    () => slot.get(),
    next => {
      if (
        !next ||
        (next.column === place.get().column &&
          next.minutes === place.get().minutes)
      )
        return;

      place.set(next);
      scheduleOnRN(setShown, next);
    },
  );

  useEffect(() => {
    device.tick();
  }, [device, shown]);

  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(place.get().column * columnWidth, SNAP) },
      { translateY: withTiming(topOf(place.get().minutes), SNAP) },
    ],
  }));
  const surface = {
    width: columnWidth,
    minHeight: height,
    backgroundColor: tones.info.text,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  };

  return (
    <Animated.View style={[styles.lifted, surface, position]}>
      <Text variant="label" color="card" allowFontScaling={false}>
        {formatClock(shown.minutes)} –{' '}
        {formatClock(shown.minutes + job.durationMin)}
      </Text>
      <Text
        variant="caption"
        color="card"
        numberOfLines={2}
        allowFontScaling={false}
      >
        {job.site.label}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lifted: {
    position: 'absolute',
    top: 0,
    left: 0,
    padding: 6,
    borderRadius: 8,
    pointerEvents: 'none',
  },
});
