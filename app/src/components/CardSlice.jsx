import { StyleSheet, View } from 'react-native';
import { CORNER } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { CARD_PADDING } from './Card';
import Divider from './Divider';

/** One row's share of a card, so that a virtualised list can look like a single card. */
export default function CardSlice({ isFirst, isLast, children }) {
  const { colors } = useTheme();
  const surface = {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
  };

  return (
    <View
      style={[
        styles.slice,
        surface,
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: {
    paddingHorizontal: CARD_PADDING,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    paddingTop: 2,
    borderTopWidth: 1,
    borderTopLeftRadius: CORNER.card,
    borderTopRightRadius: CORNER.card,
  },
  last: {
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderBottomLeftRadius: CORNER.card,
    borderBottomRightRadius: CORNER.card,
  },
});
