import { MAX_COUNT } from '@zonebook/domain/limits';
import { checkSchema } from '@zonebook/domain/reports';
import TextField from '../../../components/fields/TextField';
import useSchemaForm from '../../../components/fields/useSchemaForm';
import Heading from '../../../components/Heading';
import Hint from '../../../components/Hint';
import RowGroup from '../../../components/RowGroup';
import SheetForm from '../../../components/SheetForm';
import { useSheet } from '../../../components/SheetHost';
import { withChangeAt, withoutIndex } from '../lists';
import CheckRow from './CheckRow';

function CheckForm({ listed, onClose }) {
  const form = useSchemaForm({
    schema: checkSchema.shape({
      item: checkSchema.fields.item.notOneOf(
        listed,
        'This is already on the checklist.',
      ),
    }),
    defaultValues: { item: '', ok: null, note: '' },
    save: onClose,
  });

  return (
    <SheetForm form={form} action="Add to the checklist">
      <TextField
        form={form}
        name="item"
        label="What is checked"
        autoFocus
        last
      />
    </SheetForm>
  );
}

export default function ChecklistEditor({ checklist, edit }) {
  const openSheet = useSheet();
  const change = changed =>
    edit(draft => ({ checklist: changed(draft.checklist) }));

  async function add() {
    const check = await openSheet(CheckForm, {
      title: 'New check',
      listed: checklist.map(({ item }) => item),
    });
    if (check) await change(checks => [...checks, check]);
  }

  return (
    <>
      <Heading
        title="Checklist"
        action={
          checklist.length < MAX_COUNT.checklistItems && {
            title: 'Add item',
            onPress: add,
          }
        }
      />
      <RowGroup>
        {checklist.map((check, index) => (
          <CheckRow
            key={check.item}
            check={check}
            onChange={changes =>
              change(checks => withChangeAt(checks, index, changes))
            }
            onRemove={() => change(checks => withoutIndex(checks, index))}
          />
        ))}
      </RowGroup>
      {checklist.length > 0 && (
        <Hint>Tap an item to add a note or remove it.</Hint>
      )}
    </>
  );
}
