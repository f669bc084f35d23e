import { isManager, isTechnician, ROLE_LABELS } from '@zonebook/domain/roles';
import { countOf, formatPhone, joinFacts } from '@zonebook/domain/words';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Heading from '../../../components/Heading';
import LeadCard from '../../../components/LeadCard';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import Segmented from '../../../components/Segmented';
import useConfirm from '../../../components/useConfirm';
import { useRuntime } from '../../../runtime/useRuntime';
import { useMember } from '../../auth/hooks/useSession';
import { selectUnsent } from '../../uploads/queueSlice';
import { APPEARANCE_LABELS, chooseAppearance } from '../appearance';

export default function AccountScreen({ navigation }) {
  const { session } = useRuntime();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const member = useMember();
  const appearance = useSelector(state => state.appearance);
  const unsentCount = useSelector(state => selectUnsent(state).length);

  const open = screen => () => navigation.navigate(screen);

  async function signOut() {
    const isSure = await confirm({
      title: 'Sign out?',
      message:
        'The schedule and files saved on this phone are erased. You need a connection to sign in again.',
      warning:
        unsentCount > 0 &&
        `You have ${countOf(unsentCount, 'unsent item')}. Unsent work stays on this phone, and goes only once you sign in here again.`,
      yes: 'Sign out',
    });
    if (isSure) await session.signOut();
  }

  return (
    <Screen>
      <LeadCard
        eyebrow={ROLE_LABELS[member.role]}
        title={member.name}
        detail={joinFacts(member.email, formatPhone(member.phone))}
      />
      <RowGroup>
        <ListRow
          icon="person-outline"
          title="My details"
          detail="Name and phone"
          onPress={open('MyDetails')}
        />
        {isTechnician(member) && (
          <ListRow
            icon="location-outline"
            title="Duty and location"
            detail={
              member.locationSharing ? 'Shared while you work' : 'Not shared'
            }
            onPress={open('Duty')}
          />
        )}
        {(isManager(member) || unsentCount > 0) && (
          <ListRow
            icon="cloud-upload-outline"
            title="Uploads"
            detail={
              unsentCount > 0 ? `${unsentCount} to send` : 'Everything is sent'
            }
            onPress={open('UploadQueue')}
          />
        )}
        <ListRow
          icon="lock-closed-outline"
          title="Change password"
          onPress={open('ChangePassword')}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete my account"
          onPress={open('DeleteAccount')}
        />
      </RowGroup>

      <Heading title="Appearance" />
      <Segmented
        options={APPEARANCE_LABELS}
        value={appearance}
        onChange={choice => dispatch(chooseAppearance(choice))}
        style={{ marginBottom: 12 }}
      />

      <Button
        title="Sign out"
        icon="log-out-outline"
        look="quiet"
        onPress={signOut}
      />
    </Screen>
  );
}
