import { StyleSheet } from 'react-native';
import { CORNER } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import Icon from './Icon';
import LinkButton from './LinkButton';
import Row from './Row';
import Text from './Text';

export default function Banner({
  message,
  tone = 'danger',
  icon = 'alert-circle',
  action,
}) {
  const { tones } = useTheme();
  if (!message) return null;

  return (
    <Row
      gap={10}
      style={[styles.banner, { backgroundColor: tones[tone].fill }]}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text
        role="alert"
        aria-live="polite"
        variant="smallStrong"
        tone={tone}
        grow
      >
        {message}
      </Text>
      {action && <LinkButton {...action} tone={tone} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: CORNER.field,
  },
});
