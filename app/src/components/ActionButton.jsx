import { ActivityIndicator, StyleSheet } from 'react-native';
import { CORNER, TOUCH } from '../theme/metrics';
import { TIGHT_TEXT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** One of the outlined buttons that share a row at the foot of a card. */
export default function ActionButton({
  title,
  icon,
  onLead,
  busy = false,
  onPress,
}) {
  const { colors } = useTheme();
  const color = onLead ? 'onLead' : 'text';
  const surface = onLead
    ? { backgroundColor: colors.leadButton, borderColor: colors.leadHairline }
    : { backgroundColor: colors.card, borderColor: colors.hairline };

  return (
    <Touchable
      label={title}
      disabled={busy}
      onPress={() => onPress()}
      style={[styles.button, surface]}
    >
      {busy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={icon} size={16} color={color} />
      )}
      <Text
        variant="smallStrong"
        color={color}
        center
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: TOUCH,
    padding: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 6,
    borderWidth: 1,
    borderRadius: CORNER.field,
  },
});
