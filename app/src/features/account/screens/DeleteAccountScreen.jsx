import { accountDeletionSchema } from '@zonebook/domain/auth';
import { countOf } from '@zonebook/domain/words';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import PasswordField from '../../../components/fields/PasswordField';
import useSchemaForm from '../../../components/fields/useSchemaForm';
import FormScreen from '../../../components/FormScreen';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import useConfirm from '../../../components/useConfirm';
import { useRuntime, useWorkspace } from '../../../runtime/useRuntime';
import { selectUnsent } from '../../uploads/queueSlice';
import { useDeleteAccountMutation } from '../api/accountApi';

export default function DeleteAccountScreen() {
  const { session } = useRuntime();
  const { queue } = useWorkspace();
  const confirm = useConfirm();
  const unsentCount = useSelector(state => selectUnsent(state).length);
  const [deleteAccount] = useDeleteAccountMutation();

  async function save(values) {
    const { error } = await deleteAccount(values);

    if (error?.code === 'only_member') {
      const question = {
        title: 'Delete the company too?',
        warning: error.message,
        yes: 'Delete the company',
        isDestructive: true,
      };
      if (await confirm(question))
        await save({ ...values, deleteCompany: true });
      return;
    }
    if (error) throw error;

    for (const { id } of queue.all()) await queue.discard(id);
    await session.end('Your account is deleted.');
  }

  const form = useSchemaForm({
    schema: accountDeletionSchema,
    defaultValues: { password: '' },
    save,
  });

  return (
    <FormScreen form={form} action="Delete my account" look="danger">
      <Banner
        message={
          unsentCount > 0 &&
          `You have ${countOf(unsentCount, 'unsent item')}, which would be lost. Check Uploads first.`
        }
      />
      <RowGroup>
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="What goes"
          detail="Your password, e-mail address, phone number and position. This can’t be undone."
        />
        <ListRow
          icon="document-text-outline"
          title="What stays"
          detail="Signed reports and the files you added stay with the company, under your name."
        />
      </RowGroup>
      <PasswordField form={form} hint="Enter your password to confirm." />
    </FormScreen>
  );
}
