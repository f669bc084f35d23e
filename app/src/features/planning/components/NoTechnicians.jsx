import EmptyState from '../../../components/EmptyState';
import { useMember } from '../../auth/hooks/useSession';

export default function NoTechnicians({ onInvite }) {
  const canInvite = useMember().role === 'admin' && onInvite;

  return (
    <EmptyState
      icon="people-outline"
      title="No technicians yet"
      message={
        canInvite
          ? 'They show here once they have accepted their invite.'
          : 'An administrator invites them from Company, under Users.'
      }
      action={
        canInvite && {
          title: 'Invite a technician',
          icon: 'person-add-outline',
          onPress: onInvite,
        }
      }
    />
  );
}
