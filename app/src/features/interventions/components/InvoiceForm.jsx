import { invoiceSchema } from '@zonebook/domain/interventions';
import { describePart } from '@zonebook/domain/reports';
import { formatDuration, joinFacts } from '@zonebook/domain/words';
import TextField from '../../../components/fields/TextField';
import useSchemaForm from '../../../components/fields/useSchemaForm';
import SheetForm from '../../../components/SheetForm';
import { useSheet } from '../../../components/SheetHost';
import Text from '../../../components/Text';
import { showDone } from '../../../components/toasts';
import { useMarkInvoicedMutation } from '../api/interventionsApi';

function InvoiceForm({ job: { id, customer, site, report }, onClose }) {
  const [markInvoiced] = useMarkInvoicedMutation();
  const form = useSchemaForm({
    schema: invoiceSchema,
    defaultValues: { invoiceRef: '' },
    async save({ invoiceRef }) {
      await markInvoiced({ id, invoiceRef }).unwrap();
      showDone(`Invoiced as ${invoiceRef}`);
    },
    onSaved: () => onClose(),
  });

  return (
    <SheetForm form={form} action="Mark invoiced">
      <Text color="muted">
        {joinFacts(
          customer.name,
          site.label,
          formatDuration(report.minutesSpent),
          ...report.parts.map(describePart),
        )}
      </Text>
      <TextField
        form={form}
        name="invoiceRef"
        label="Invoice reference"
        icon="receipt-outline"
        hint="It can’t be changed afterwards."
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        last
      />
    </SheetForm>
  );
}

export function useInvoiceSheet() {
  const openSheet = useSheet();

  return job => openSheet(InvoiceForm, { title: 'Mark as invoiced', job });
}
