import { isTechnician } from '@zonebook/domain/roles';
import { canMove, isOpen } from '@zonebook/domain/statuses';
import Banner from '../../../components/Banner';
import Loaded from '../../../components/Loaded';
import OfflineBanner from '../../../components/OfflineBanner';
import Screen from '../../../components/Screen';
import useRefreshWhile from '../../../runtime/useRefreshWhile';
import { useMember } from '../../auth/hooks/useSession';
import SignedReport from '../../reports/components/SignedReport';
import UnsentReport from '../../reports/components/UnsentReport';
import InvoiceButton from '../components/InvoiceButton';
import JobFacts from '../components/JobFacts';
import JobMessages from '../components/JobMessages';
import JobTakenAway from '../components/JobTakenAway';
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

  useRefreshWhile(query, isServerAtWork);

  function actionsFor(job) {
    if (isTechnician(member))
      return hasWorkLeft(job) && <WorkButton job={job} />;
    if (canMove(member, job, 'cancel')) return <ManagerActions job={job} />;

    return canMove(member, job, 'invoice') && <InvoiceButton jobId={job.id} />;
  }

  const renderJob = job => (
    <Screen
      refreshable
      banner={<OfflineBanner needsConnection={!isTechnician(member)} />}
      footer={actionsFor(job)}
    >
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
      {job.report?.submittedAt ? (
        <SignedReport report={job.report} />
      ) : (
        job.signedOnPhone && <UnsentReport job={job} />
      )}
      <JobMessages job={job} />
    </Screen>
  );

  if (isTechnician(member) && query.currentData?.isTakenAway)
    return <JobTakenAway job={query.currentData} />;

  return <Loaded query={query}>{renderJob}</Loaded>;
}
