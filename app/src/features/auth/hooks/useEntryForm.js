import useSchemaForm from '../../../components/fields/useSchemaForm';
import { useRuntime } from '../../../runtime/useRuntime';

/** A form whose request, `send`, answers with a session. */
export default function useEntryForm(schema, send, defaultValues) {
  const { session } = useRuntime();

  return useSchemaForm({
    schema,
    defaultValues,
    save: async values => session.begin(await send(values).unwrap()),
  });
}
