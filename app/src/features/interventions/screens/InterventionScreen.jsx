import { isTechnician } from '@zonebook/domain/roles';
import { canMove, isOpen } from '@zonebook/domain/statuses';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import useRefreshWhile from '../../../runtime/useRefreshWhile';
import { useMember } from '../../auth/hooks/useSession';
import SignedReport from '../../reports/components/SignedReport';
import { useInvoiceSheet } from '../components/InvoiceForm';
import JobFacts from '../components/JobFacts';
import JobMessages from '../components/JobMessages';
import ManagerActions from '../components/ManagerActions';
import WorkButton from '../components/WorkButton';
import useJob from '../hooks/useJob';

const isSigned = job => Boolean(job.signedOnPhone || job.report?.submittedAt);

// Work that was begun before a cancellation can still be signed.
const hasWorkLeft = job =>
  !isSigned(job) && (isOpen(job) || Boolean(job.report));

const isServerAtWork = ({ notifications, calendarState, report }) =>
  notifications.some(notice => notice.status === 'queued' && !notice.error) ||
  calendarState === 'pending' ||
  Boolean(report?.number && !report.pdfKey);

export default function InterventionScreen({ navigation, route }) {
  const member = useMember();
  const query = useJob(route.params.id);
  const openInvoiceSheet = useInvoiceSheet();

  useRefreshWhile(query, isServerAtWork);

  function actionsFor(job) {
    if (isTechnician(member))
      return hasWorkLeft(job) && <WorkButton job={job} />;
    if (canMove(member, job, 'cancel')) return <ManagerActions job={job} />;

    return (
      canMove(member, job, 'invoice') && (
        <Button
          title="Mark invoiced"
          icon="receipt-outline"
          onPress={() => openInvoiceSheet(job)}
        />
      )
    );
  }

  const renderJob = job => (
    <Screen refreshable footer={actionsFor(job)}>
      <Banner
        message={
          job.signedOnPhone?.state === 'failed' && job.signedOnPhone.error
        }
        action={{
          title: 'Review',
          onPress: () => navigation.navigate('UploadQueue'),
        }}
      />
      {job.heldReports.map(report => (
        <Banner
          key={report.id}
          tone="warning"
          message={`${report.technicianName} had a report signed after this job changed.`}
          action={{
            title: 'Read it',
            onPress: () =>
              navigation.navigate('SignedReport', { id: report.id }),
          }}
        />
      ))}
      <JobFacts job={job} />
      {job.report?.submittedAt && <SignedReport report={job.report} />}
      <JobMessages job={job} />
    </Screen>
  );

  return <Loaded query={query}>{renderJob}</Loaded>;
}
