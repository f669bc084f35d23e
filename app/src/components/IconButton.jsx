import { StyleSheet } from 'react-native';
import { CORNER, TOUCH } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import Count from './Count';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, count = 0, bare, onPress }) {
  const { colors } = useTheme();
  const disc = {
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  };

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.button, !bare && disc]}
    >
      <Icon name={icon} size={21} color={bare ? 'muted' : 'text'} />
      {count > 0 && (
        <Count
          value={count}
          fill="button"
          color="onButton"
          style={styles.count}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
  },
  count: { position: 'absolute', top: -2, right: -4 },
});
