import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { TOUCH } from '../../../theme/metrics';
import { TIGHT_TEXT_SCALE } from '../../../theme/typography';
import { HOURS_WIDTH } from '../geometry';

/** Stays above the grid, and follows it sideways. */
export default function ColumnHeads({
  columns,
  columnWidth,
  scrollX,
  onPress,
}) {
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollX.get() }],
  }));

  return (
    <View style={styles.window}>
      <Animated.View
        style={[
          styles.heads,
          { width: columns.length * columnWidth },
          following,
        ]}
      >
        {columns.map(column => (
          <View
            key={column.technicianId + column.day}
            style={[styles.slot, { width: columnWidth }]}
          >
            <Card
              label={column.hint}
              onPress={() => onPress(column)}
              style={styles.head}
            >
              <Text
                variant="smallStrong"
                center
                numberOfLines={1}
                maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              >
                {column.title}
              </Text>
            </Card>
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { marginLeft: HOURS_WIDTH, paddingBottom: 4, overflow: 'hidden' },
  heads: { flexDirection: 'row' },
  slot: { paddingHorizontal: 2 },
  head: { height: TOUCH, padding: 4, justifyContent: 'center' },
});
