import { StyleSheet, View } from 'react-native';
import { CORNER, TOUCH } from '../theme/metrics';
import { TIGHT_TEXT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

/** `options` maps each value to its label. */
export default function Segmented({ options, value, onChange, style }) {
  const { colors } = useTheme();

  return (
    <Row
      role="tablist"
      gap={0}
      style={[styles.track, { backgroundColor: colors.recessed }, style]}
    >
      {Object.entries(options).map(([option, label]) => (
        <Touchable
          key={option}
          role="tab"
          label={label}
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={styles.segment}
        >
          <View
            style={[
              styles.thumb,
              option === value && { backgroundColor: colors.card },
            ]}
          >
            <Text
              variant="smallStrong"
              color={option === value ? 'text' : 'muted'}
              center
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            >
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: CORNER.field },
  segment: { flex: 1, height: TOUCH, padding: 3 },
  thumb: { flex: 1, justifyContent: 'center', borderRadius: CORNER.field - 3 },
});
