import ChoiceMark from './ChoiceMark';
import ListRow from './ListRow';
import SheetBody from './SheetBody';
import { useSheet } from './SheetHost';

function Menu({ entries, onClose }) {
  return (
    <SheetBody gap={0}>
      {entries.map(({ onPress, selected, ...row }, index) => (
        <ListRow
          key={index}
          {...row}
          aria-selected={selected}
          trailing={
            selected !== undefined && <ChoiceMark selected={selected} />
          }
          onPress={() => onClose({ onPress })}
        />
      ))}
    </SheetBody>
  );
}

/** Gives `openMenu(title, entries)`. Each entry is a row with an `onPress`; false ones are skipped. */
export default function useMenu() {
  const openSheet = useSheet();

  return async (title, entries) => {
    const chosen = await openSheet(Menu, {
      title,
      entries: entries.filter(Boolean),
    });

    return chosen?.onPress();
  };
}
