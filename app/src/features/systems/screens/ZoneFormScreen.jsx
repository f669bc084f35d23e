import { zoneSchema } from '@zonebook/domain/zones';
import { useState } from 'react';
import Button from '../../../components/Button';
import TextField from '../../../components/fields/TextField';
import useSchemaForm from '../../../components/fields/useSchemaForm';
import FormScreen from '../../../components/FormScreen';
import HeaderContent from '../../../components/HeaderContent';
import IconButton from '../../../components/IconButton';
import { announce, showDone } from '../../../components/toasts';
import useConfirm from '../../../components/useConfirm';
import { useDevice } from '../../../runtime/useRuntime';
import {
  useAddZoneMutation,
  useDeleteZoneMutation,
  useUpdateZoneMutation,
} from '../api/systemsApi';

export default function ZoneFormScreen({ navigation, route }) {
  const { system, zone } = route.params;
  const { newId } = useDevice();
  const confirm = useConfirm();
  const [addZone] = useAddZoneMutation();
  const [updateZone] = useUpdateZoneMutation();
  const [deleteZone] = useDeleteZoneMutation();

  const zoneAfter = ({ number, detector }) => ({
    id: newId(),
    systemId: system.id,
    number: number + 1,
    name: '',
    detector,
  });
  const [defaultValues] = useState(
    () => zone ?? zoneAfter({ number: system.lastZoneNumber, detector: '' }),
  );

  const form = useSchemaForm({
    schema: zoneSchema,
    defaultValues,
    async save(values) {
      await (zone ? updateZone : addZone)(values).unwrap();
      return values;
    },
    onSaved(values, { addsAnother } = {}) {
      if (!addsAnother) return navigation.goBack();

      showDone(`Zone ${values.number} added`);
      form.reset(zoneAfter(values), { keepFieldsRef: true });
      form.setFocus('name');
    },
  });

  async function remove() {
    const question = {
      title: `Delete zone ${zone.number}?`,
      message: 'The system’s history keeps a record of it.',
      yes: 'Delete',
      isDestructive: true,
    };
    if (!(await confirm(question))) return;

    form.reset();
    const isDeleted = await announce(deleteZone(zone).unwrap(), 'Zone deleted');
    if (isDeleted && navigation.isFocused()) navigation.goBack();
  }

  const addAnother = (
    <Button
      title="Save and add another"
      look="quiet"
      disabled={form.isSubmitting}
      onPress={() => form.submit({ addsAnother: true })}
    />
  );

  return (
    <FormScreen
      form={form}
      action="Save zone"
      otherAction={!zone && addAnother}
    >
      <HeaderContent title={zone ? 'Edit zone' : 'New zone'}>
        {zone && (
          <IconButton
            icon="trash-outline"
            label="Delete zone"
            onPress={remove}
          />
        )}
      </HeaderContent>
      <TextField
        form={form}
        name="number"
        label="Number"
        inputMode="numeric"
        selectTextOnFocus
        next="name"
      />
      <TextField
        form={form}
        name="name"
        label="Name"
        placeholder="Where it is"
        autoFocus={!zone}
        next="detector"
      />
      <TextField
        form={form}
        name="detector"
        label="Detector"
        placeholder="PIR, door contact, smoke…"
        last
      />
    </FormScreen>
  );
}
