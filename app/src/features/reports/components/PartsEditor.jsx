import { MAX_COUNT } from '@zonebook/domain/limits';
import { partSchema } from '@zonebook/domain/reports';
import Stepper from '../../../components/fields/Stepper';
import TextField from '../../../components/fields/TextField';
import useSchemaForm from '../../../components/fields/useSchemaForm';
import Heading from '../../../components/Heading';
import Hint from '../../../components/Hint';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import SheetForm from '../../../components/SheetForm';
import { useSheet } from '../../../components/SheetHost';
import Text from '../../../components/Text';
import useConfirm from '../../../components/useConfirm';
import { withChangeAt, withoutIndex } from '../lists';

function PartForm({ onClose }) {
  const form = useSchemaForm({
    schema: partSchema,
    defaultValues: { name: '', qty: 1 },
    save: onClose,
  });

  return (
    <SheetForm form={form} action="Add to the report">
      <TextField form={form} name="name" label="Part" autoFocus next="qty" />
      <TextField
        form={form}
        name="qty"
        label="Quantity"
        inputMode="numeric"
        selectTextOnFocus
        last
      />
    </SheetForm>
  );
}

export default function PartsEditor({ parts, edit }) {
  const openSheet = useSheet();
  const confirm = useConfirm();
  const change = changed => edit(draft => ({ parts: changed(draft.parts) }));

  async function add() {
    const part = await openSheet(PartForm, { title: 'Part used' });
    if (part) await change(used => [...used, part]);
  }

  async function setQuantity(index, qty) {
    if (qty > 0) return change(used => withChangeAt(used, index, { qty }));

    const isSure = await confirm({
      title: `Remove ${parts[index].name}?`,
      yes: 'Remove',
      isDestructive: true,
    });
    if (isSure) await change(used => withoutIndex(used, index));
  }

  return (
    <>
      <Heading
        title="Parts used"
        action={
          parts.length < MAX_COUNT.parts && { title: 'Add part', onPress: add }
        }
      />
      {parts.length === 0 && <Hint>None so far.</Hint>}
      <RowGroup>
        {parts.map(({ name, qty }, index) => (
          <Row key={index} style={{ paddingVertical: 8 }}>
            <Text grow>{name}</Text>
            <Stepper
              label={name}
              value={qty}
              min={0}
              max={MAX_COUNT.partQuantity}
              onChange={changed => setQuantity(index, changed)}
            />
          </Row>
        ))}
      </RowGroup>
    </>
  );
}
