import { inviteSchema } from '@zonebook/domain/users';
import EmailField from '../../../components/fields/EmailField';
import useSchemaForm from '../../../components/fields/useSchemaForm';
import FormScreen from '../../../components/FormScreen';
import { showDone } from '../../../components/toasts';
import { useInviteMutation } from '../api/usersApi';
import RoleField from '../components/RoleField';

export default function InviteScreen({ navigation }) {
  const [invite] = useInviteMutation();
  const form = useSchemaForm({
    schema: inviteSchema,
    defaultValues: { email: '', role: 'technician' },
    async save(values) {
      await invite(values).unwrap();
      showDone('The invite is on its way');
    },
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormScreen form={form} action="Send the invite">
      <EmailField
        form={form}
        hint="They get a code to enter in the Zonebook app."
        autoFocus
      />
      <RoleField form={form} />
    </FormScreen>
  );
}
