import { passwordChangeSchema } from '@zonebook/domain/auth';
import PasswordField from '../../../components/fields/PasswordField';
import useSchemaForm from '../../../components/fields/useSchemaForm';
import FormScreen from '../../../components/FormScreen';
import Text from '../../../components/Text';
import { showDone } from '../../../components/toasts';
import { useChangePasswordMutation } from '../api/accountApi';

export default function ChangePasswordScreen({ navigation }) {
  const [changePassword] = useChangePasswordMutation();
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async save(values) {
      await changePassword(values).unwrap();
      showDone('Password changed');
    },
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormScreen form={form} action="Change password">
      <Text color="muted">
        A new password signs you out on every other phone.
      </Text>
      <PasswordField
        form={form}
        name="currentPassword"
        label="Current password"
        next="newPassword"
      />
      <PasswordField
        form={form}
        name="newPassword"
        label="New password"
        isNew
        last
      />
    </FormScreen>
  );
}
