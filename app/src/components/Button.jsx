import { ActivityIndicator, StyleSheet } from 'react-native';
import { CORNER } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const LOOKS = {
  main: { fill: 'button', edge: 'button', text: 'onButton' },
  highlight: { fill: 'highlight', edge: 'highlight', text: 'onHighlight' },
  quiet: { fill: 'card', edge: 'outline', text: 'text' },
  danger: { fill: 'danger', edge: 'danger', text: 'card' },
};

export default function Button({
  title,
  icon,
  look = 'main',
  busy = false,
  disabled = false,
  grow,
  onPress,
}) {
  const { colors } = useTheme();
  const { fill, edge, text } = LOOKS[look];

  return (
    <Touchable
      label={title}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[edge] },
        disabled && styles.disabled,
        grow && styles.grow,
      ]}
    >
      {busy && <ActivityIndicator color={colors[text]} />}
      {icon && !busy && <Icon name={icon} color={text} />}
      <Text variant="button" color={text} center>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    paddingHorizontal: 22,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderWidth: 1,
    borderRadius: CORNER.round,
  },
  disabled: { opacity: 0.45 },
  grow: { flex: 1 },
});
