import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';

export default function ProgressBar({ fraction, label }) {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);

  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, styles.track, { backgroundColor: colors.recessed }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors.accent },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5, borderRadius: 3 },
  track: { marginVertical: 4 },
});
