import { registrationSchema } from '@zonebook/domain/auth';
import EmailField from '../../../components/fields/EmailField';
import PasswordField from '../../../components/fields/PasswordField';
import TextField from '../../../components/fields/TextField';
import FormScreen from '../../../components/FormScreen';
import Text from '../../../components/Text';
import { useDevice } from '../../../runtime/useRuntime';
import { useRegisterMutation } from '../api/authApi';
import OwnNameField from '../components/OwnNameField';
import useEntryForm from '../hooks/useEntryForm';

export default function RegisterScreen({ route }) {
  const { locale } = useDevice();
  const [register] = useRegisterMutation();
  const form = useEntryForm(
    registrationSchema.omit(['timeZone']),
    values => register({ ...values, timeZone: locale.timeZone }),
    {
      companyName: '',
      name: '',
      email: route.params.email,
      password: '',
    },
  );

  return (
    <FormScreen form={form} action="Register">
      <Text color="muted">
        You become the company’s administrator, and can invite your team next.
      </Text>
      <TextField
        form={form}
        name="companyName"
        label="Company name"
        icon="business-outline"
        autoCapitalize="words"
        next="name"
      />
      <OwnNameField form={form} next="email" />
      <EmailField form={form} autoComplete="email" next="password" />
      <PasswordField form={form} isNew last />
    </FormScreen>
  );
}
