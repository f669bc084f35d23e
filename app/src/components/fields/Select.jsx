import { StyleSheet } from 'react-native';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import Labelled from './Labelled';
import useFieldFrame from './useFieldFrame';

/** Looks like a field, and opens a picker. */
export default function Select({
  label,
  icon,
  text,
  placeholder,
  hint,
  error,
  onPress,
}) {
  const frame = useFieldFrame({ hasError: Boolean(error) });
  const shown = text || placeholder;

  return (
    <Labelled label={label} hint={hint} error={error}>
      <Touchable
        label={`${label}: ${shown}`}
        onPress={() => onPress()}
        style={[frame, styles.select]}
      >
        <Icon name={icon} size={18} color="muted" />
        <Text color={text ? 'text' : 'muted'} grow>
          {shown}
        </Text>
        <Icon name="chevron-down" size={16} color="muted" />
      </Touchable>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  select: { paddingRight: 12, paddingVertical: 8 },
});
