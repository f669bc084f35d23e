import { StyleSheet, View } from 'react-native';
import { CORNER, GAP } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import Touchable from './Touchable';

export const CARD_PADDING = 14;

export default function Card({ style, ...props }) {
  const { colors } = useTheme();
  const Surface = props.onPress ? Touchable : View;

  return (
    <Surface
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.hairline },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: CARD_PADDING,
    gap: GAP,
    borderWidth: 1,
    borderRadius: CORNER.card,
  },
});
