import Fact from '../../../components/Fact';
import useClock from '../../auth/hooks/useClock';
import useDraft from '../hooks/useDraft';
import ReportSummary from './ReportSummary';

/** A report that is signed on this phone, and that the server does not have yet. */
export default function UnsentReport({ job }) {
  const clock = useClock();
  const { photos } = useDraft(job.id);
  const report = job.signedOnPhone.payload;
  const heading = {
    icon: 'document-text-outline',
    title: 'Signed report',
    detail: clock.moment(report.submittedAt),
  };

  return (
    <ReportSummary heading={heading} report={report} photos={photos}>
      <Fact label="Signed by" value={report.signerName} />
    </ReportSummary>
  );
}
