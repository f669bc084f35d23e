import { StyleSheet } from 'react-native';
import { TOUCH } from '../theme/metrics';
import Text from './Text';
import Touchable from './Touchable';

export default function LinkButton({
  title,
  label = title,
  tone = 'accent',
  style,
  onPress,
}) {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.link, style]}
    >
      <Text variant="strong" tone={tone} center style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The margin lets a thumb-sized target sit in a line of text.
  link: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    marginVertical: -10,
    justifyContent: 'center',
  },
  title: { fontSize: 14 },
});
