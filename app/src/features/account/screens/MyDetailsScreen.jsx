import { profileSchema } from '@zonebook/domain/auth';
import TextField from '../../../components/fields/TextField';
import useSchemaForm from '../../../components/fields/useSchemaForm';
import FormScreen from '../../../components/FormScreen';
import { useRuntime } from '../../../runtime/useRuntime';
import OwnNameField from '../../auth/components/OwnNameField';
import { useMember } from '../../auth/hooks/useSession';
import { useUpdateMeMutation } from '../api/accountApi';

export default function MyDetailsScreen({ navigation }) {
  const { session } = useRuntime();
  const { name, phone } = useMember();
  const [updateMe] = useUpdateMeMutation();
  const form = useSchemaForm({
    schema: profileSchema,
    defaultValues: { name, phone },
    async save(values) {
      await session.update({ member: await updateMe(values).unwrap() });
    },
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormScreen form={form} action="Save">
      <OwnNameField form={form} next="phone" />
      <TextField
        form={form}
        name="phone"
        label="Phone"
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
        hint="Optional. Customers never see it."
        last
      />
    </FormScreen>
  );
}
