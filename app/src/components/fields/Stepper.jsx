import { StyleSheet } from 'react-native';
import IconButton from '../IconButton';
import Row from '../Row';
import Text from '../Text';

/** Steps to the next multiple of `step`, within `min` and `max`. */
export default function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  format = String,
  onChange,
}) {
  const below = Math.max(min, (Math.ceil(value / step) - 1) * step);
  const above = Math.min(max, (Math.floor(value / step) + 1) * step);

  return (
    <Row gap={6}>
      <IconButton
        icon="remove"
        label={`Less ${label}`}
        onPress={() => onChange(below)}
      />
      <Text aria-live="polite" variant="strong" center style={styles.value}>
        {format(value)}
      </Text>
      <IconButton
        icon="add"
        label={`More ${label}`}
        onPress={() => onChange(above)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 56 },
});
