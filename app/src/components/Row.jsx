import { View } from 'react-native';

export default function Row({
  gap = 8,
  align = 'center',
  justify,
  wrap,
  style,
  ...props
}) {
  const layout = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap,
  };

  return <View style={[layout, style]} {...props} />;
}
