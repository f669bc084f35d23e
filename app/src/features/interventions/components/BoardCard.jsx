import { useNavigation } from '@react-navigation/native';
import { INTERVENTION_TYPE_LABELS } from '@zonebook/domain/interventions';
import { statusAllows } from '@zonebook/domain/statuses';
import { countOf, formatDuration, joinFacts } from '@zonebook/domain/words';
import ActionButton from '../../../components/ActionButton';
import Card from '../../../components/Card';
import Hint from '../../../components/Hint';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { useInvoiceSheet } from './InvoiceForm';
import StatusTag from './StatusTag';

function billableFacts({ minutesSpent, parts }) {
  const partCount = parts.reduce((sum, part) => sum + part.qty, 0);

  return joinFacts(
    formatDuration(minutesSpent),
    partCount > 0 ? countOf(partCount, 'part') : 'no parts',
  );
}

export default function BoardCard({ job, clock }) {
  const navigation = useNavigation();
  const openInvoiceSheet = useInvoiceSheet();
  const { report } = job;

  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('Intervention', { id: job.id })}
      >
        <ListRow
          flush
          title={job.site.label}
          detail={joinFacts(
            job.customer.name,
            INTERVENTION_TYPE_LABELS[job.type],
          )}
          tag={<StatusTag job={job} />}
        />
        <Hint>
          {joinFacts(
            clock.day(job.start),
            job.technician.name,
            report && billableFacts(report),
            job.invoiceRef,
          )}
        </Hint>
      </Touchable>
      {report && (
        <Row>
          <ActionButton
            icon="document-text-outline"
            title="Report"
            onPress={() =>
              navigation.navigate('SignedReport', { id: report.id })
            }
          />
          {statusAllows(job.status, 'invoice') && (
            <ActionButton
              icon="receipt-outline"
              title="Mark invoiced"
              onPress={() => openInvoiceSheet(job)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
