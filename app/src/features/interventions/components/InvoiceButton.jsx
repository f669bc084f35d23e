import Button from '../../../components/Button';
import { useInterventionQuery } from '../api/interventionsApi';
import { useInvoiceSheet } from './InvoiceForm';

export default function InvoiceButton({ jobId }) {
  const job = useInterventionQuery(jobId).currentData;
  const openInvoiceSheet = useInvoiceSheet();

  return (
    <Button
      title="Mark invoiced"
      icon="receipt-outline"
      disabled={!job}
      onPress={() => openInvoiceSheet(job)}
    />
  );
}
