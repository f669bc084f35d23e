import { isManager, isTechnician } from '@zonebook/domain/roles';
import { canMove, statusAllows } from '@zonebook/domain/statuses';
import Button from '../../../components/Button';
import Heading from '../../../components/Heading';
import Hint from '../../../components/Hint';
import Loaded from '../../../components/Loaded';
import OfflineBanner from '../../../components/OfflineBanner';
import Screen from '../../../components/Screen';
import { announce } from '../../../components/toasts';
import useRefreshWhile from '../../../runtime/useRefreshWhile';
import { useMember } from '../../auth/hooks/useSession';
import InvoiceButton from '../../interventions/components/InvoiceButton';
import {
  useAcceptReportMutation,
  useDismissReportMutation,
  useReportQuery,
} from '../api/reportsApi';
import SignedReport from '../components/SignedReport';

function HeldReportActions({ report: { id, visit, dismissedAt } }) {
  const [accept, { isLoading }] = useAcceptReportMutation();
  const [dismiss] = useDismissReportMutation();
  const canAccept = statusAllows(visit.status, 'acceptReport');

  return (
    <>
      <Hint center>
        {canAccept
          ? 'Accepting completes the job and sends the report to the customer.'
          : 'Another report has already completed this job.'}
      </Hint>
      {canAccept && (
        <Button
          title="Accept this report"
          busy={isLoading}
          onPress={() => announce(accept(id).unwrap(), 'Report accepted')}
        />
      )}
      {!dismissedAt && (
        <Button
          title="Keep it on file only"
          look="quiet"
          onPress={() => announce(dismiss(id).unwrap(), 'Kept with its job')}
        />
      )}
    </>
  );
}

export default function SignedReportScreen({ route }) {
  const member = useMember();
  const query = useReportQuery(route.params.id);

  useRefreshWhile(query, report => Boolean(report.number) && !report.pdfKey);

  function actionsFor(report) {
    if (!report.number)
      return isManager(member) && <HeldReportActions report={report} />;

    return (
      canMove(member, report.visit, 'invoice') && (
        <InvoiceButton jobId={report.interventionId} />
      )
    );
  }

  const renderReport = report => (
    <Screen
      refreshable
      banner={<OfflineBanner needsConnection={!isTechnician(member)} />}
      footer={actionsFor(report)}
    >
      <Heading title={report.siteLabel} />
      <SignedReport report={report} />
    </Screen>
  );

  return <Loaded query={query}>{renderReport}</Loaded>;
}
