import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import { announce } from '../../../components/toasts';
import useConfirm from '../../../components/useConfirm';
import { noticePromise } from '../../planning/noticePromise';
import { useCancelInterventionMutation } from '../api/interventionsApi';

export default function ManagerActions({ job }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [cancelIntervention, { isLoading }] = useCancelInterventionMutation();

  async function cancel() {
    const isSure = await confirm({
      title: 'Cancel this visit?',
      message: `${noticePromise(job.customer)} This can’t be undone.`,
      warning:
        job.status === 'in_progress' &&
        `${job.technician.name} has already started.`,
      yes: 'Cancel the visit',
      no: 'Keep it',
      isDestructive: true,
    });
    if (isSure) await announce(cancelIntervention(job.id).unwrap());
  }

  return (
    <Row>
      <Button
        title="Cancel visit"
        look="quiet"
        busy={isLoading}
        grow
        onPress={cancel}
      />
      <Button
        title="Edit"
        icon="create-outline"
        grow
        onPress={() => navigation.navigate('InterventionForm', { job })}
      />
    </Row>
  );
}
