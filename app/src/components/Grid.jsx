import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

const HALF_GAP = 4;

/** Lays its children out three to a row. */
export default function Grid({ children }) {
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { width: '33.33%', padding: HALF_GAP },
});
