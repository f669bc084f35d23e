import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../theme/metrics';
import Column from './Column';
import Footer from './Footer';
import OfflineBanner from './OfflineBanner';
import usePullToRefresh from './usePullToRefresh';

const ROOM_FOR_AN_ERROR = 48;

/** A scrolling page that keeps the focused field and the `footer` clear of the keyboard. */
export default function Screen({
  footer,
  refreshable,
  banner = <OfflineBanner />,
  children,
}) {
  const { bottom } = useSafeAreaInsets();
  const refreshControl = usePullToRefresh();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Column gap={0} grow>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + ROOM_FOR_AN_ERROR}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshable ? refreshControl : undefined}
        contentContainerStyle={styles.scroll}
      >
        <Column
          style={[
            styles.content,
            { paddingBottom: GUTTER + (footer ? 0 : bottom) },
          ]}
        >
          {banner}
          {children}
        </Column>
      </KeyboardAwareScrollView>
      {footer && (
        <Footer
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </Footer>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 4 },
});
