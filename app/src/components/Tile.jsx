import { initialsOf } from '@zonebook/domain/words';
import { StyleSheet, View } from 'react-native';
import { TOUCH } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import Icon from './Icon';
import Text from './Text';

/** A tinted square with an `icon`, or with the initials of a `name`. */
export default function Tile({ icon, name, tone = 'accent', size = TOUCH }) {
  const { tones } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: tones[tone].fill,
  };

  return (
    <View aria-hidden style={[styles.tile, shape]}>
      {icon ? (
        <Icon name={icon} size={size / 2} tone={tone} />
      ) : (
        <Text variant="strong" tone={tone} allowFontScaling={false}>
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
