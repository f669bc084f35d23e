import { useNavigation } from '@react-navigation/native';
import { attachmentTitle } from '@zonebook/domain/attachments';
import ActionButton from '../../../../components/ActionButton';
import Row from '../../../../components/Row';
import { useSheet } from '../../../../components/SheetHost';
import { announce } from '../../../../components/toasts';
import useConfirm from '../../../../components/useConfirm';
import {
  useRestoreAttachmentMutation,
  useWithdrawAttachmentMutation,
} from '../../api/attachmentsApi';
import FileDetailsForm from './FileDetailsForm';

const WITHDRAW = {
  title: 'Withdraw this file?',
  message:
    'It leaves the technical file and technicians’ phones, with any earlier versions. Managers find it under Withdrawn, and can restore it.',
  yes: 'Withdraw',
};

export default function FileActions({ file }) {
  const navigation = useNavigation();
  const openSheet = useSheet();
  const confirm = useConfirm();
  const [withdrawFile] = useWithdrawAttachmentMutation();
  const [restoreFile] = useRestoreAttachmentMutation();
  const { id, systemId, kind } = file;

  async function withdraw() {
    if (!(await confirm(WITHDRAW))) return;

    const isWithdrawn = await announce(
      withdrawFile(id).unwrap(),
      'File withdrawn',
    );
    if (isWithdrawn && navigation.isFocused()) navigation.goBack();
  }

  const replace = () =>
    navigation.replace('AddFiles', {
      systemId,
      kind,
      replacesId: id,
      place: `Replaces ${attachmentTitle(file)}`,
    });

  if (file.withdrawnAt) {
    return (
      <Row>
        <ActionButton
          icon="arrow-undo-outline"
          title="Restore"
          onPress={() => announce(restoreFile(id).unwrap(), 'File restored')}
        />
      </Row>
    );
  }

  return (
    <Row>
      <ActionButton icon="swap-horizontal" title="Replace" onPress={replace} />
      <ActionButton
        icon="create-outline"
        title="Edit"
        onPress={() =>
          openSheet(FileDetailsForm, { title: 'Caption and kind', file })
        }
      />
      <ActionButton
        icon="archive-outline"
        title="Withdraw"
        onPress={withdraw}
      />
    </Row>
  );
}
