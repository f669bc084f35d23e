import { useNavigation } from '@react-navigation/native';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import useDraft from '../../reports/hooks/useDraft';

export default function JobTakenAway({ job }) {
  const navigation = useNavigation();
  const { draft } = useDraft(job.id);
  const hasUnsignedDraft = Boolean(draft.editedAt) && !job.signedOnPhone;

  const openReport = {
    title: 'Open report',
    onPress: () => navigation.navigate('ReportEditor', { id: job.id }),
  };
  const leave = {
    title: 'Back to My Schedule',
    onPress: () => navigation.popToTop(),
  };

  return (
    <Screen>
      <EmptyState
        icon="swap-horizontal"
        tone="warning"
        title="No longer your job"
        message={
          hasUnsignedDraft
            ? 'It was taken off your schedule. If you did the work, have your report signed now, and it goes to your manager.'
            : 'It was taken off your schedule.'
        }
        action={hasUnsignedDraft ? openReport : leave}
      />
    </Screen>
  );
}
