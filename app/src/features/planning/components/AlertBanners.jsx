import { useNavigation } from '@react-navigation/native';
import { countOf } from '@zonebook/domain/words';
import Banner from '../../../components/Banner';
import { useMember } from '../../auth/hooks/useSession';
import { useAlertsQuery } from '../api/planningApi';

export default function AlertBanners() {
  const navigation = useNavigation();
  const member = useMember();
  const { data: alerts } = useAlertsQuery();
  if (!alerts) return null;

  const { failedNoticeCount, heldReports, calendarRevoked } = alerts;
  const review = {
    title: 'Review',
    onPress: () => navigation.navigate('Alerts'),
  };

  return (
    <>
      <Banner
        message={
          failedNoticeCount > 0 &&
          `${countOf(failedNoticeCount, 'customer notice was', 'customer notices were')} not sent`
        }
        action={review}
      />
      <Banner
        tone="warning"
        message={
          heldReports.length > 0 &&
          `${countOf(heldReports.length, 'signed report waits', 'signed reports wait')} for you`
        }
        action={review}
      />
      <Banner
        tone="warning"
        message={
          calendarRevoked &&
          member.role === 'admin' &&
          'Google Calendar is no longer syncing'
        }
        action={{
          title: 'Reconnect',
          onPress: () => navigation.navigate('CompanySettings'),
        }}
      />
    </>
  );
}
