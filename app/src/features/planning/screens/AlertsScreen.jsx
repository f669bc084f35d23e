import { joinFacts } from '@zonebook/domain/words';
import EmptyState from '../../../components/EmptyState';
import Heading from '../../../components/Heading';
import Hint from '../../../components/Hint';
import ListRow from '../../../components/ListRow';
import Loaded from '../../../components/Loaded';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import useClock from '../../auth/hooks/useClock';
import NoticeRow from '../../interventions/components/NoticeRow';
import { useAlertsQuery } from '../api/planningApi';

export default function AlertsScreen({ navigation }) {
  const query = useAlertsQuery();
  const clock = useClock();

  const renderHeld = reports => (
    <>
      <Heading title="Signed reports on hold" />
      <Hint>Their jobs were cancelled or reassigned before they arrived.</Hint>
      <RowGroup>
        {reports.map(report => (
          <ListRow
            key={report.id}
            icon="document-text-outline"
            tone="warning"
            title={report.siteLabel}
            detail={joinFacts(
              report.technicianName,
              clock.moment(report.submittedAt),
            )}
            onPress={() =>
              navigation.navigate('SignedReport', { id: report.id })
            }
          />
        ))}
      </RowGroup>
    </>
  );

  const renderFailed = (notices, total) => (
    <>
      <Heading
        title="Notices not sent"
        note={
          total > notices.length && `The newest ${notices.length} of ${total}`
        }
      />
      <RowGroup>
        {notices.map(notice => (
          <NoticeRow
            key={notice.id}
            notice={notice}
            onPress={() =>
              navigation.navigate('Intervention', { id: notice.interventionId })
            }
          />
        ))}
      </RowGroup>
    </>
  );

  const renderAlerts = ({ heldReports, failedNotices, failedNoticeCount }) => (
    <Screen refreshable>
      {heldReports.length > 0 && renderHeld(heldReports)}
      {failedNoticeCount > 0 && renderFailed(failedNotices, failedNoticeCount)}
      {heldReports.length + failedNoticeCount === 0 && (
        <EmptyState
          icon="checkmark-done-outline"
          title="All clear"
          message="No notice has failed, and no report waits for you."
        />
      )}
    </Screen>
  );

  return <Loaded query={query}>{renderAlerts}</Loaded>;
}
