import { useState } from 'react';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import DaySelect from '../../../components/fields/DaySelect';
import Row from '../../../components/Row';
import SheetBody from '../../../components/SheetBody';
import useClock from '../../auth/hooks/useClock';
import { periodBetween, usualPeriods } from '../periods';

export default function PeriodPicker({ current, onClose }) {
  const { today } = useClock();
  const [from, setFrom] = useState(current.from ?? today);
  const [to, setTo] = useState(current.to ?? today);

  return (
    <SheetBody>
      <Row wrap>
        {usualPeriods(today).map(period => (
          <Chip
            key={period.label}
            title={period.label}
            selected={period.label === current.label}
            onPress={() => onClose(period)}
          />
        ))}
      </Row>
      <DaySelect label="From" value={from} onChange={setFrom} />
      <DaySelect label="To" value={to} onChange={setTo} />
      <Button
        title="Show these dates"
        onPress={() => onClose(periodBetween(from, to))}
      />
    </SheetBody>
  );
}
