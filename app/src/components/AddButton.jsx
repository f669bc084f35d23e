import { StyleSheet } from 'react-native';
import { CORNER, GUTTER } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import Icon from './Icon';
import Touchable from './Touchable';

const SIZE = 56;

/** The room that a list leaves under its last row, to stay clear of the button. */
export const ADD_BUTTON_CLEARANCE = SIZE + 2 * GUTTER;

export default function AddButton({ label, onPress }) {
  const { colors } = useTheme();
  const surface = {
    backgroundColor: colors.button,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  };

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.button, surface]}
    >
      <Icon name="add" size={28} color="onButton" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
  },
});
