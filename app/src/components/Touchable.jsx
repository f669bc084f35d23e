import { Pressable } from 'react-native';

export default function Touchable({ role = 'button', label, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
      {...props}
    />
  );
}
