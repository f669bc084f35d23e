import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { CORNER, GUTTER } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

// Under the header, so that Back stays in reach.
const HEADER_HEIGHT = 60;

function Message({ icon, text }) {
  const { colors } = useTheme();

  return (
    <Row
      style={[
        styles.message,
        {
          backgroundColor: colors.text,
          boxShadow: `0 4px 16px ${colors.shadow}`,
          borderColor: colors.outline,
        },
      ]}
    >
      <Icon name={icon} color="card" />
      <Text variant="strong" color="card">
        {text}
      </Text>
    </Row>
  );
}

const LAYOUTS = {
  success: ({ text1 }) => <Message icon="checkmark-circle" text={text1} />,
  error: ({ text1 }) => <Message icon="alert-circle" text={text1} />,
};

export default function ToastHost() {
  const { top } = useSafeAreaInsets();

  return <Toast config={LAYOUTS} topOffset={top + HEADER_HEIGHT} />;
}

const styles = StyleSheet.create({
  message: {
    maxWidth: '92%',
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: CORNER.card,
  },
});
