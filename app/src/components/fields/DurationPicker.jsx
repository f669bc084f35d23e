import { formatDuration } from '@zonebook/domain/words';
import Chip from '../Chip';
import Row from '../Row';
import Stepper from './Stepper';

/** A stepper of minutes, and a chip for each `usual` length. */
export default function DurationPicker({ usual, value, onChange, ...range }) {
  return (
    <Row justify="space-between" wrap>
      <Stepper
        label="time"
        value={value}
        {...range}
        format={formatDuration}
        onChange={onChange}
      />
      <Row gap={6}>
        {usual.map(minutes => (
          <Chip
            key={minutes}
            title={formatDuration(minutes)}
            selected={minutes === value}
            onPress={() => onChange(minutes)}
          />
        ))}
      </Row>
    </Row>
  );
}
