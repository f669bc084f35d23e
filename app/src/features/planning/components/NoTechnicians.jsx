import { useNavigation } from '@react-navigation/native';
import EmptyState from '../../../components/EmptyState';
import { useMember } from '../../auth/hooks/useSession';

/** `onLeave` lets a sheet close as the Invite screen opens. */
export default function NoTechnicians({ onLeave }) {
  const navigation = useNavigation();
  const canInvite = useMember().role === 'admin';

  function invite() {
    onLeave?.();
    navigation.navigate('Invite');
  }

  return (
    <EmptyState
      icon="people-outline"
      title="No technicians yet"
      message={
        canInvite
          ? 'Invite them by e-mail. Each one shows here once they have joined.'
          : 'An administrator invites them from Company, under Users.'
      }
      action={
        canInvite && {
          title: 'Invite a technician',
          icon: 'person-add-outline',
          onPress: invite,
        }
      }
    />
  );
}
