import { formatClock, minutesOfDay } from '@zonebook/domain/time';
import { StyleSheet, View } from 'react-native';
import Text from '../../../components/Text';
import { GUTTER } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import useClock from '../../auth/hooks/useClock';
import { HOURS_WIDTH, topOf } from '../geometry';

const EACH_HOUR = Array.from({ length: 25 }, (_, hour) => hour * 60);

export function HourLabels() {
  return (
    <View aria-hidden style={styles.labels}>
      {EACH_HOUR.map(minutes => (
        <Text
          key={minutes}
          variant="caption"
          color="muted"
          allowFontScaling={false}
          style={[styles.label, { top: topOf(minutes) - 8 }]}
        >
          {formatClock(minutes)}
        </Text>
      ))}
    </View>
  );
}

export function HourLines() {
  const { colors } = useTheme();

  return EACH_HOUR.map(minutes => (
    <View
      key={minutes}
      style={[
        styles.hour,
        { top: topOf(minutes), backgroundColor: colors.hairline },
      ]}
    />
  ));
}

/** A line at the present time, across the columns that are today's. */
export function NowLine({ columns, columnWidth }) {
  const { colors } = useTheme();
  const { now, today, timeZone } = useClock();

  const first = columns.findIndex(column => column.day === today);
  if (first === -1) return null;

  const width =
    columns.filter(column => column.day === today).length * columnWidth;
  const place = {
    top: topOf(minutesOfDay(now, timeZone)),
    left: first * columnWidth,
    width,
  };

  return (
    <View style={[styles.now, place, { backgroundColor: colors.danger }]}>
      <View style={[styles.dot, { backgroundColor: colors.danger }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { width: HOURS_WIDTH },
  label: { position: 'absolute', left: GUTTER },
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    pointerEvents: 'none',
  },
  now: {
    position: 'absolute',
    height: 1.5,
    opacity: 0.7,
    pointerEvents: 'none',
  },
  dot: { position: 'absolute', top: -3, width: 8, height: 8, borderRadius: 4 },
});
