import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useDevice } from '../../runtime/useRuntime';
import { showFailure } from '../toasts';

/**
 * A form checked by the schema that the server uses. `form.submit(option)` calls `save(values)`
 * and then, unless the form was left meanwhile, `onSaved(result, option)`.
 * A refusal shows under its field, or else as `form.failure`.
 */
export default function useSchemaForm({
  schema,
  defaultValues,
  save,
  onSaved,
}) {
  const { locale } = useDevice();
  const form = useForm({
    resolver: yupResolver(schema),
    context: { region: locale.region },
    defaultValues,
  });
  const { errors, isDirty, isSubmitting, isSubmitted } = form.formState;
  const isShown = useRef(false);
  const isSaving = useRef(false);

  useEffect(() => {
    isShown.current = true;

    return () => {
      isShown.current = false;
    };
  }, []);

  function showRefusal({ fields = {}, message }) {
    const shown = Object.keys(fields).filter(
      name => form.getValues(name) !== undefined,
    );

    for (const name of shown)
      form.setError(name, { message: fields[name] }, { shouldFocus: true });
    if (shown.length === 0) form.setError('root', { message });
  }

  async function trySaving(values, option) {
    if (isSaving.current) return;

    isSaving.current = true;
    try {
      const result = await save(values);
      if (isShown.current) onSaved?.(result, option);
    } catch (failure) {
      if (isShown.current) showRefusal(failure);
      else showFailure({ message: `Not saved. ${failure.message}` });
    }
    isSaving.current = false;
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
