import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, GUTTER } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import Column from './Column';

/** Holds a screen's main action under the thumb, and above the keyboard. A sheet rises by itself. */
export default function Footer({ inSheet, children, onLayout }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const surface = {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    paddingBottom: GAP + bottom,
  };

  return (
    <KeyboardStickyView enabled={!inSheet} offset={{ opened: bottom }}>
      <Column gap={8} style={[styles.footer, surface]} onLayout={onLayout}>
        {children}
      </Column>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: GUTTER, paddingTop: GAP, borderTopWidth: 1 },
});
