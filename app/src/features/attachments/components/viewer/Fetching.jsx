import { ActivityIndicator } from 'react-native';
import Pending from '../../../../components/Pending';
import { useTheme } from '../../../../theme/useTheme';

export default function Fetching({ copy }) {
  const { colors } = useTheme();
  if (copy.error) return <Pending query={copy} />;

  return (
    <ActivityIndicator
      aria-label="Downloading"
      size="large"
      color={colors.muted}
      style={{ flex: 1 }}
    />
  );
}
