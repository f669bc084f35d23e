import { Text as NativeText } from 'react-native';
import { TYPE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

/** `color` names one of the theme's colours, and `tone` one of its tones. */
export default function Text({
  variant = 'body',
  color = 'text',
  tone,
  center,
  grow,
  style,
  ...props
}) {
  const { colors, tones } = useTheme();

  return (
    <NativeText
      style={[
        TYPE[variant],
        {
          color: tone ? tones[tone].text : colors[color],
          flexShrink: 1,
          minWidth: 0,
        },
        center && { textAlign: 'center' },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
