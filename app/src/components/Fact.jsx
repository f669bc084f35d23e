import { StyleSheet } from 'react-native';
import Column from './Column';
import Hint from './Hint';
import Row from './Row';
import Text from './Text';

/** A label on the left, and its `value` or children on the right. */
export default function Fact({ label, value, children }) {
  return (
    <Row gap={16} style={styles.fact}>
      <Hint>{label}</Hint>
      <Column gap={2} align="flex-end" grow>
        {children ?? (
          <Text variant="strong" selectable style={styles.value}>
            {value}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: 12 },
  value: { maxWidth: '100%', textAlign: 'right' },
});
