import { INTERVENTION_TYPE_LABELS } from '@zonebook/domain/interventions';
import { formatReportNumber } from '@zonebook/domain/reports';
import { countOf, joinFacts } from '@zonebook/domain/words';
import ActionButton from '../../../components/ActionButton';
import Column from '../../../components/Column';
import Fact from '../../../components/Fact';
import Hint from '../../../components/Hint';
import Row from '../../../components/Row';
import { announce } from '../../../components/toasts';
import useConfirm from '../../../components/useConfirm';
import useOpenViewer from '../../attachments/hooks/useOpenViewer';
import useClock from '../../auth/hooks/useClock';
import { originalOf, pdfFileOf, signatureFileOf } from '../../offline/copies';
import useCopy from '../../offline/hooks/useCopy';
import { useSendFreshLinkMutation } from '../api/reportsApi';
import ReportSummary from './ReportSummary';
import SignaturePicture from './SignaturePicture';

const FRESH_LINK = {
  title: 'Send the customer a fresh link?',
  message: 'The links that they were sent before will stop working.',
  yes: 'Send the link',
};

function PdfActions({ report }) {
  const confirm = useConfirm();
  const openViewer = useOpenViewer();
  const [sendFreshLink, { isLoading }] = useSendFreshLinkMutation();

  async function sendLink() {
    if (await confirm(FRESH_LINK))
      await announce(
        sendFreshLink(report.id).unwrap(),
        'A fresh link is on its way',
      );
  }

  if (!report.number)
    return (
      <Hint>
        The job changed before this arrived, so it waits for a manager. The
        customer has been sent nothing.
      </Hint>
    );
  if (!report.pdfKey) return <Hint>The PDF is being made.</Hint>;

  return (
    <Row>
      <ActionButton
        icon="document-text-outline"
        title="Open the PDF"
        onPress={() => openViewer(pdfFileOf(report))}
      />
      <ActionButton
        icon="paper-plane-outline"
        title="Send a fresh link"
        busy={isLoading}
        onPress={sendLink}
      />
    </Row>
  );
}

export default function SignedReport({ report }) {
  const clock = useClock();
  const signatureFile = signatureFileOf(report);
  const signature = useCopy(signatureFile, originalOf(signatureFile));

  const heading = {
    icon: 'document-text-outline',
    title: report.number
      ? `Report ${formatReportNumber(report.number)}`
      : 'Report on hold',
    detail: joinFacts(
      INTERVENTION_TYPE_LABELS[report.visit.type],
      report.technicianName,
      clock.moment(report.submittedAt),
    ),
  };

  return (
    <ReportSummary heading={heading} report={report} photos={report.photos}>
      {report.omittedPhotoCount > 0 && (
        <Fact
          label="Not sent"
          value={countOf(report.omittedPhotoCount, 'photo')}
        />
      )}
      <Column gap={0} style={{ paddingBottom: 12 }}>
        <Fact label="Signed by" value={report.signerName} />
        <Column>
          {signature.uri && (
            <SignaturePicture uri={signature.uri} height={64} />
          )}
          <PdfActions report={report} />
        </Column>
      </Column>
    </ReportSummary>
  );
}
