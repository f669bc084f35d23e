import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../theme/useTheme';

/** Without a `label` it is decoration, which screen readers skip. */
export default function Icon({ name, size = 20, color = 'text', tone, label }) {
  const { colors, tones } = useTheme();

  return (
    <Ionicons
      name={name}
      size={size}
      color={tone ? tones[tone].text : colors[color]}
      role="img"
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
