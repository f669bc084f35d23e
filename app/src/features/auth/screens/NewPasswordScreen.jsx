import { passwordResetSchema } from '@zonebook/domain/auth';
import PasswordField from '../../../components/fields/PasswordField';
import FormScreen from '../../../components/FormScreen';
import Text from '../../../components/Text';
import { useResetPasswordMutation } from '../api/authApi';
import CodeField from '../components/CodeField';
import useEntryForm from '../hooks/useEntryForm';

export default function NewPasswordScreen({ route }) {
  const { email } = route.params;
  const [resetPassword] = useResetPasswordMutation();
  const form = useEntryForm(passwordResetSchema, resetPassword, {
    email,
    code: '',
    password: '',
  });

  return (
    <FormScreen form={form} action="Save and sign in">
      <Text color="muted">
        If {email} has an account, a code is on its way there.
      </Text>
      <CodeField form={form} next="password" />
      <PasswordField form={form} label="New password" isNew last />
    </FormScreen>
  );
}
