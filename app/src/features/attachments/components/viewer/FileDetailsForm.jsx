import {
  ATTACHMENT_KINDS,
  attachmentDetailsSchema,
  KIND_LABELS,
} from '@zonebook/domain/attachments';
import ChoiceField from '../../../../components/fields/ChoiceField';
import TextField from '../../../../components/fields/TextField';
import useSchemaForm from '../../../../components/fields/useSchemaForm';
import SheetForm from '../../../../components/SheetForm';
import { useUpdateAttachmentMutation } from '../../api/attachmentsApi';

const KINDS = Object.fromEntries(
  ATTACHMENT_KINDS.map(kind => [kind, KIND_LABELS[kind].one]),
);

export default function FileDetailsForm({
  file: { id, caption, kind, fileName },
  onClose,
}) {
  const [updateAttachment] = useUpdateAttachmentMutation();
  const form = useSchemaForm({
    schema: attachmentDetailsSchema,
    defaultValues: { caption, kind },
    save: values => updateAttachment({ id, ...values }).unwrap(),
    onSaved: () => onClose(),
  });

  return (
    <SheetForm form={form} action="Save">
      <TextField
        form={form}
        name="caption"
        label="Caption"
        placeholder={fileName}
        last
      />
      <ChoiceField form={form} name="kind" label="Kind" options={KINDS} />
    </SheetForm>
  );
}
