import { useState } from 'react';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import Footer from '../../../components/Footer';
import { useDevice } from '../../../runtime/useRuntime';

export default function PinPicker({ current, focus, onClose }) {
  const { PinMap } = useDevice();
  const [pin, setPin] = useState(current);

  return (
    <Column gap={0} grow>
      <PinMap
        pins={pin ? [{ ...pin, id: 'site', label: 'The site' }] : []}
        focus={focus}
        onPick={setPin}
        style={{ flex: 1 }}
      />
      <Footer>
        <Button
          title="Use this position"
          disabled={!pin}
          onPress={() => onClose(pin)}
        />
      </Footer>
    </Column>
  );
}
