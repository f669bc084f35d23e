import { forgottenPasswordSchema } from '@zonebook/domain/auth';
import EmailField from '../../../components/fields/EmailField';
import useSchemaForm from '../../../components/fields/useSchemaForm';
import FormScreen from '../../../components/FormScreen';
import Text from '../../../components/Text';
import { useAskForResetCodeMutation } from '../api/authApi';

export default function ForgotPasswordScreen({ navigation, route }) {
  const [askForCode] = useAskForResetCodeMutation();
  const form = useSchemaForm({
    schema: forgottenPasswordSchema,
    defaultValues: { email: route.params.email },
    async save({ email }) {
      await askForCode({ email }).unwrap();
      return email;
    },
    onSaved: email => navigation.replace('NewPassword', { email }),
  });

  return (
    <FormScreen form={form} action="Send me a code">
      <Text color="muted">
        We’ll e-mail you a code that lets you choose a new password.
      </Text>
      <EmailField form={form} autoComplete="email" last />
    </FormScreen>
  );
}
