import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, GUTTER } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import Column from './Column';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

/** A bottom sheet. A `tall` one fills the screen, for a list or a map. */
export default function Sheet({
  isOpen,
  title,
  tall,
  onClose,
  onClosed,
  children,
}) {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const surface = tall
    ? { flex: 1, backgroundColor: colors.page }
    : { backgroundColor: colors.card, paddingBottom: GUTTER + bottom };

  // A tap that is meant to put the keyboard away must not lose what was typed.
  const pressBackdrop = () =>
    Keyboard.isVisible() ? Keyboard.dismiss() : onClose();

  return (
    <Modal
      isVisible={isOpen}
      onBackdropPress={pressBackdrop}
      onBackButtonPress={() => onClose()}
      onModalHide={onClosed}
      animationInTiming={220}
      animationOutTiming={180}
      backdropOpacity={0.5}
      backdropTransitionOutTiming={1}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { paddingTop: top + 2 * GUTTER }]}
      >
        <Column gap={4} style={[styles.sheet, surface]}>
          <Row style={styles.titleRow}>
            <Text role="heading" variant="lead" grow>
              {title}
            </Text>
            <IconButton bare icon="close" label="Close" onPress={onClose} />
          </Row>
          {children}
        </Column>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    paddingTop: 10,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
  },
  titleRow: { paddingLeft: GUTTER, paddingRight: 6 },
});
