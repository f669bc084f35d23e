import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import Column from './Column';
import Row from './Row';
import Text from './Text';

const INSET = 10;

/** A lead card's facts, in as many columns as fit. */
export default function LeadFacts({ facts }) {
  const { colors } = useTheme();

  return (
    <View style={styles.window}>
      <Row align="stretch" gap={INSET} wrap style={styles.facts}>
        {Object.entries(facts).map(([label, value]) => (
          <Column
            key={label}
            gap={2}
            style={[styles.fact, { borderColor: colors.leadHairline }]}
          >
            <Text variant="capitals" color="onLeadMuted">
              {label}
            </Text>
            <Text variant="smallStrong" color="highlight" selectable>
              {value}
            </Text>
          </Column>
        ))}
      </Row>
    </View>
  );
}

// Every fact has a line on its left. The window hides the one that starts a row.
const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  facts: { marginLeft: -(INSET + 1) },
  fact: { flexGrow: 1, flexShrink: 1, paddingLeft: INSET, borderLeftWidth: 1 },
});
