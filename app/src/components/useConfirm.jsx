import Banner from './Banner';
import Button from './Button';
import SheetBody from './SheetBody';
import { useSheet } from './SheetHost';
import Text from './Text';

function Question({
  message,
  warning,
  yes,
  no = 'Cancel',
  isDestructive,
  onClose,
}) {
  return (
    <SheetBody>
      {Boolean(message) && <Text color="muted">{message}</Text>}
      <Banner tone="warning" icon="warning" message={warning} />
      <Button
        title={yes}
        look={isDestructive ? 'danger' : 'main'}
        onPress={() => onClose(true)}
      />
      <Button title={no} look="quiet" onPress={onClose} />
    </SheetBody>
  );
}

/** Gives `confirm({ title, message?, warning?, yes, no?, isDestructive? })`, true on yes. */
export default function useConfirm() {
  const openSheet = useSheet();

  return question => openSheet(Question, question);
}
