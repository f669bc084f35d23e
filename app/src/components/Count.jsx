import { StyleSheet, View } from 'react-native';
import { CORNER } from '../theme/metrics';
import { TIGHT_TEXT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import Text from './Text';

export default function Count({ value, fill, color, style }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.count, { backgroundColor: colors[fill] }, style]}>
      <Text
        variant="label"
        color={color}
        center
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: CORNER.round,
  },
});
