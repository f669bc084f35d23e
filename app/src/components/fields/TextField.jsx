import { useController } from 'react-hook-form';
import Input from './Input';
import Labelled from './Labelled';

/** `next` names the field that the keyboard's Next key moves to. The `last` field's key submits. */
export default function TextField({
  form,
  name,
  label,
  hint,
  next,
  last,
  grow,
  ...props
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });

  const toNext = next && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(next),
  };
  const toSubmit = last && {
    enterKeyHint: 'done',
    onSubmitEditing: () => form.submit(),
  };

  return (
    <Labelled label={label} hint={hint} error={error?.message} grow={grow}>
      <Input
        ref={ref}
        label={label}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={Boolean(error)}
        {...toNext}
        {...toSubmit}
        {...props}
      />
    </Labelled>
  );
}
