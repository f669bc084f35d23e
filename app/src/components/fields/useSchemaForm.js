import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useDevice } from '../../runtime/useRuntime';

/**
 * A form checked by the schema that the server uses. `form.submit(option)` calls
 * `save(values, option)`. A refusal shows under its field, or else as `form.failure`.
 */
export default function useSchemaForm({ schema, defaultValues, save }) {
  const { locale } = useDevice();
  const form = useForm({
    resolver: yupResolver(schema),
    context: { region: locale.region },
    defaultValues,
  });
  const { errors, isDirty, isSubmitting, isSubmitted } = form.formState;

  function showRefusal({ fields = {}, message }) {
    const shown = Object.keys(fields).filter(
      name => form.getValues(name) !== undefined,
    );

    for (const name of shown)
      form.setError(name, { message: fields[name] }, { shouldFocus: true });
    if (shown.length === 0) form.setError('root', { message });
  }

  async function trySaving(values, option) {
    try {
      await save(values, option);
    } catch (failure) {
      showRefusal(failure);
    }
  }

  return {
    ...form,
    errors,
    isDirty,
    isSubmitting,
    failure: errors.root?.message,
    submit: option => form.handleSubmit(values => trySaving(values, option))(),
    change: (name, value) =>
      form.setValue(name, value, {
        shouldDirty: true,
        shouldValidate: isSubmitted,
      }),
  };
}
