import { acceptInviteSchema } from '@zonebook/domain/auth';
import EmailField from '../../../components/fields/EmailField';
import PasswordField from '../../../components/fields/PasswordField';
import FormScreen from '../../../components/FormScreen';
import Text from '../../../components/Text';
import { useAcceptInviteMutation } from '../api/authApi';
import CodeField from '../components/CodeField';
import OwnNameField from '../components/OwnNameField';
import useEntryForm from '../hooks/useEntryForm';

export default function AcceptInviteScreen({ route }) {
  const [acceptInvite] = useAcceptInviteMutation();
  const form = useEntryForm(acceptInviteSchema, acceptInvite, {
    email: route.params.email,
    code: '',
    name: '',
    password: '',
  });

  return (
    <FormScreen form={form} action="Join">
      <Text color="muted">
        Enter the code from your invitation, and the address that it was sent
        to.
      </Text>
      <EmailField form={form} autoComplete="email" next="code" />
      <CodeField form={form} next="name" />
      <OwnNameField form={form} next="password" />
      <PasswordField form={form} isNew last />
    </FormScreen>
  );
}
