import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
} from 'react';
import { Keyboard } from 'react-native';
import Sheet from './Sheet';

const SheetContext = createContext(null);

/**
 * Gives `openSheet(Content, { title, tall?, ...props })`. Its promise holds what `Content`
 * passes to `onClose`. It settles once the sheet is gone, since iOS shows no picker or
 * second sheet before then.
 */
export const useSheet = () => useContext(SheetContext);

export default function SheetHost({ children }) {
  const [sheet, setSheet] = useState(null);
  const settle = useRef(null);

  const openSheet = useCallback(async (Content, { title, tall, ...props }) => {
    // A double tap opens one sheet.
    if (settle.current) return undefined;

    Keyboard.dismiss();
    setSheet({ Content, title, tall, props, isOpen: true });
    return new Promise(resolve => {
      settle.current = resolve;
    });
  }, []);

  const close = answer =>
    setSheet(current =>
      current?.isOpen ? { ...current, answer, isOpen: false } : current,
    );

  function finish() {
    settle.current(sheet.answer);
    settle.current = null;
    setSheet(null);
  }

  return (
    <SheetContext value={openSheet}>
      {children}
      {sheet && (
        <Sheet
          isOpen={sheet.isOpen}
          title={sheet.title}
          tall={sheet.tall}
          onClose={close}
          onClosed={finish}
        >
          <sheet.Content {...sheet.props} onClose={close} />
        </Sheet>
      )}
    </SheetContext>
  );
}
