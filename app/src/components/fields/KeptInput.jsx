import { useState } from 'react';
import Input from './Input';

/** An input that hands each keystroke to `onKeep`, and shows it without waiting for the disk. */
export default function KeptInput({ initialValue = '', onKeep, ...props }) {
  const [value, setValue] = useState(initialValue);

  function change(typed) {
    setValue(typed);
    onKeep(typed);
  }

  return <Input value={value} onChangeText={change} {...props} />;
}
