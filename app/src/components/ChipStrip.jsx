import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../theme/metrics';

/** A line of chips that scrolls from edge to edge of the screen. */
export default function ChipStrip({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -GUTTER },
  chips: { paddingHorizontal: GUTTER, gap: 8 },
});
