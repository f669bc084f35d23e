import { formatClock } from '@zonebook/domain/time';
import { useState } from 'react';
import { useDevice } from '../../runtime/useRuntime';
import Select from './Select';

/** Picks a time of day, as minutes past midnight, with the phone's own picker. */
export default function TimeSelect({ value, onChange, ...props }) {
  const { TimePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);

  function close(minutes) {
    setIsOpen(false);
    if (minutes !== undefined) onChange(minutes);
  }

  return (
    <>
      <Select
        icon="time-outline"
        text={formatClock(value)}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      <TimePicker isOpen={isOpen} value={value} onClose={close} />
    </>
  );
}
