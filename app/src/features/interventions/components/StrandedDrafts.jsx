import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { announce } from '../../../components/toasts';
import useConfirm from '../../../components/useConfirm';
import useMenu from '../../../components/useMenu';
import { useWorkspace } from '../../../runtime/useRuntime';
import { selectStrandedDrafts } from '../myJobs';

const DISCARD = {
  title: 'Discard this report?',
  message:
    'It can then no longer be signed. Its photos stay in the technical file.',
  yes: 'Discard',
  no: 'Keep it',
  isDestructive: true,
};

/** Reports that were begun for jobs that have since gone to someone else. */
export default function StrandedDrafts() {
  const navigation = useNavigation();
  const { queue } = useWorkspace();
  const openMenu = useMenu();
  const confirm = useConfirm();
  const drafts = useSelector(selectStrandedDrafts);

  async function discard(draft) {
    if (await confirm(DISCARD)) await announce(queue.discard(draft.id));
  }

  const showOptions = draft =>
    openMenu(draft.place, [
      {
        icon: 'create-outline',
        title: 'Finish the report',
        onPress: () =>
          navigation.navigate('ReportEditor', { id: draft.interventionId }),
      },
      {
        icon: 'trash-outline',
        tone: 'danger',
        title: 'Discard it',
        onPress: () => discard(draft),
      },
    ]);

  return (
    <RowGroup>
      {drafts.map(draft => (
        <ListRow
          key={draft.id}
          icon="document-text-outline"
          tone="warning"
          title={draft.place}
          detail="No longer your job, but you began its report."
          onPress={() => showOptions(draft)}
        />
      ))}
    </RowGroup>
  );
}
