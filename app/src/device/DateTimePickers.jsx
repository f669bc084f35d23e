// The pickers deal in what the clock shows, so the phone's own time zone plays no part.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';
import DateTimePicker from 'react-native-modal-datetime-picker';

export function DayPicker({ isOpen, value, onClose }) {
  const date = useMemo(
    () => (value ? parseISO(`${value}T12:00`) : new Date()),
    [value],
  );

  return (
    <DateTimePicker
      mode="date"
      isVisible={isOpen}
      date={date}
      onConfirm={picked => onClose(format(picked, 'yyyy-MM-dd'))}
      onCancel={() => onClose()}
    />
  );
}

export function TimePicker({ isOpen, value, onClose }) {
  const date = useMemo(() => new Date(2020, 0, 15, 0, value), [value]);

  return (
    <DateTimePicker
      mode="time"
      is24Hour
      minuteInterval={5}
      isVisible={isOpen}
      date={date}
      onConfirm={picked =>
        onClose(picked.getHours() * 60 + picked.getMinutes())
      }
      onCancel={() => onClose()}
    />
  );
}
