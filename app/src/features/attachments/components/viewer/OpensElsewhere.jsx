import { useState } from 'react';
import EmptyState from '../../../../components/EmptyState';
import useHandOver from '../../hooks/useHandOver';
import { iconOfType } from '../Thumbnail';

export default function OpensElsewhere({
  file,
  message = 'This kind of file opens in one of the phone’s own apps.',
}) {
  const { openElsewhere } = useHandOver();
  const [isOpening, setIsOpening] = useState(false);

  async function open() {
    setIsOpening(true);
    await openElsewhere(file);
    setIsOpening(false);
  }

  return (
    <EmptyState
      icon={iconOfType(file.mime)}
      title={file.fileName}
      message={message}
      action={{
        title: 'Open in another app',
        icon: 'open-outline',
        busy: isOpening,
        onPress: open,
      }}
    />
  );
}
