import { LIFETIME } from '@zonebook/domain/limits';
import { isOnDuty, POSITION_EVERY_MINUTES } from '@zonebook/domain/tracking';
import Banner from '../../../components/Banner';
import SwitchRow from '../../../components/fields/SwitchRow';
import Heading from '../../../components/Heading';
import ListRow from '../../../components/ListRow';
import OfflineBanner from '../../../components/OfflineBanner';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import { announce } from '../../../components/toasts';
import { useRuntime } from '../../../runtime/useRuntime';
import useClock from '../../auth/hooks/useClock';
import { useMember } from '../../auth/hooks/useSession';
import { useUpdateTrackingMutation } from '../api/teamApi';

export default function DutyScreen() {
  const { device, session } = useRuntime();
  const member = useMember();
  const { now } = useClock();
  const [updateTracking, { isLoading, originalArgs }] =
    useUpdateTrackingMutation();

  const shown = {
    onDuty: isOnDuty(member, now),
    locationSharing: member.locationSharing,
    ...(isLoading && originalArgs),
  };

  async function save(switches) {
    // Sharing may have been switched on with another phone, or allowed only once.
    const startsSharing =
      switches.locationSharing || (switches.onDuty && member.locationSharing);
    const locationDenied = startsSharing
      ? !(await device.location.ask())
      : undefined;

    await session.update({
      member: await updateTracking({ ...switches, locationDenied }).unwrap(),
    });
  }

  return (
    <Screen banner={<OfflineBanner needsConnection />}>
      <RowGroup>
        <SwitchRow
          title="On duty"
          detail={`Ends by itself after ${LIFETIME.dutyHours} hours.`}
          value={shown.onDuty}
          onChange={onDuty => announce(save({ onDuty }))}
        />
      </RowGroup>

      <Heading title="What sharing your location means" />
      <RowGroup>
        <ListRow
          icon="time-outline"
          title="Only while you work"
          detail={`A position goes every ${POSITION_EVERY_MINUTES} minutes while you are on duty or on a job, also with the phone in your pocket.`}
        />
        <ListRow
          icon="people-outline"
          title="Only for your managers"
          detail="They see it on the Team Map. Customers never do."
        />
        <ListRow
          icon="footsteps-outline"
          title="No trail"
          detail="Each position replaces the last, and is erased when you stop or sign out."
        />
        <SwitchRow
          title="Share my location"
          detail="Only you can switch this."
          value={shown.locationSharing}
          onChange={locationSharing => announce(save({ locationSharing }))}
        />
      </RowGroup>
      <Banner
        tone="warning"
        message={
          member.locationSharing &&
          member.locationDenied &&
          'This phone doesn’t let Zonebook use its location, so managers see “location off”.'
        }
        action={{ title: 'Settings', onPress: device.links.openSettings }}
      />
    </Screen>
  );
}
