import { formatDay } from '@zonebook/domain/time';
import { useState } from 'react';
import { useDevice } from '../../runtime/useRuntime';
import Select from './Select';

/** Picks a day, such as "2027-01-07", with the phone's own picker. */
export default function DaySelect({ value, onChange, ...props }) {
  const { DayPicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);

  function close(day) {
    setIsOpen(false);
    if (day) onChange(day);
  }

  return (
    <>
      <Select
        icon="calendar-outline"
        text={value && formatDay(value, 'EEE d MMM yyyy')}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      <DayPicker isOpen={isOpen} value={value} onClose={close} />
    </>
  );
}
