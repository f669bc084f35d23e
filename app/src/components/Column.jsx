import { View } from 'react-native';
import { GAP } from '../theme/metrics';

export default function Column({ gap = GAP, align, grow, style, ...props }) {
  return (
    <View
      style={[{ gap, alignItems: align }, grow && { flex: 1 }, style]}
      {...props}
    />
  );
}
