import { StyleSheet } from 'react-native';
import { CORNER, TOUCH } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import Count from './Count';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** One choice among a few or, with `opensMenu`, a filter that opens its choices. */
export default function Chip({
  title,
  label = title,
  count,
  selected = false,
  opensMenu,
  onPress,
}) {
  const { colors } = useTheme();
  const color = selected ? 'accent' : 'muted';
  const surface = selected
    ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.hairline };
  const meaning = opensMenu ? {} : { role: 'radio', 'aria-checked': selected };

  return (
    <Touchable
      {...meaning}
      label={count ? `${label}, ${count}` : label}
      onPress={() => onPress()}
      style={[styles.chip, opensMenu && styles.filter, surface]}
    >
      <Text
        variant="smallStrong"
        color={color}
        numberOfLines={opensMenu ? 1 : 3}
      >
        {title}
      </Text>
      {count > 0 && (
        <Count
          value={count}
          fill={selected ? 'accent' : 'recessed'}
          color={selected ? 'card' : 'muted'}
        />
      )}
      {opensMenu && <Icon name="chevron-down" size={15} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderRadius: CORNER.field,
  },
  filter: { maxWidth: 260 },
});
