import { Image } from 'expo-image';
import Card from '../../../components/Card';
import { useTheme } from '../../../theme/useTheme';

export default function SignaturePicture({ uri, height }) {
  const { colors } = useTheme();

  return (
    <Card style={{ backgroundColor: colors.paper }}>
      <Image
        source={{ uri }}
        accessibilityLabel="The customer’s signature"
        contentFit="contain"
        cachePolicy="memory"
        style={{ height }}
      />
    </Card>
  );
}
