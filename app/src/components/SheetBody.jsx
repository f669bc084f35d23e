import { ScrollView } from 'react-native';
import { GAP, GUTTER } from '../theme/metrics';

export default function SheetBody({ gap = GAP, children }) {
  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER, gap }}
    >
      {children}
    </ScrollView>
  );
}
