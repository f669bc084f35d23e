import { useController } from 'react-hook-form';
import Chip from '../Chip';
import Row from '../Row';
import Labelled from './Labelled';

/** `options` maps each value to its label. `affects` names fields whose errors depend on the choice. */
export default function ChoiceField({
  form,
  name,
  label,
  hint,
  options,
  affects,
}) {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { deps: affects },
  });

  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <Row role="radiogroup" aria-label={label} wrap>
        {Object.entries(options).map(([value, title]) => (
          <Chip
            key={value}
            title={title}
            selected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </Row>
    </Labelled>
  );
}
