import { SYSTEM_TYPE_LABELS, systemSchema } from '@zonebook/domain/systems';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import ChoiceField from '../../../components/fields/ChoiceField';
import DaySelect from '../../../components/fields/DaySelect';
import TextField from '../../../components/fields/TextField';
import useSchemaForm from '../../../components/fields/useSchemaForm';
import FormScreen from '../../../components/FormScreen';
import HeaderContent from '../../../components/HeaderContent';
import LinkButton from '../../../components/LinkButton';
import { useDevice } from '../../../runtime/useRuntime';
import {
  useCreateSystemMutation,
  useUpdateSystemMutation,
} from '../api/systemsApi';

const NEW_SYSTEM = {
  type: 'intrusion',
  brand: '',
  model: '',
  serial: '',
  installedOn: null,
  notes: '',
};

export default function SystemFormScreen({ navigation, route }) {
  const { siteId, system } = route.params;
  const [newId] = useState(useDevice().newId);
  const [createSystem] = useCreateSystemMutation();
  const [updateSystem] = useUpdateSystemMutation();

  const form = useSchemaForm({
    schema: systemSchema,
    defaultValues: system
      ? systemSchema.cast(system, { stripUnknown: true })
      : NEW_SYSTEM,
    save: values =>
      (system
        ? updateSystem(values)
        : createSystem({ ...values, siteId, id: newId })
      ).unwrap(),
    onSaved: () => navigation.goBack(),
  });
  const installedOn = useWatch({ control: form.control, name: 'installedOn' });

  return (
    <FormScreen form={form} action="Save system">
      <HeaderContent title={system ? 'Edit system' : 'New system'} />
      <ChoiceField
        form={form}
        name="type"
        label="Type"
        options={SYSTEM_TYPE_LABELS}
      />
      <TextField
        form={form}
        name="brand"
        label="Brand"
        autoCapitalize="words"
        next="model"
      />
      <TextField
        form={form}
        name="model"
        label="Model"
        autoCapitalize="words"
        autoCorrect={false}
        next="serial"
      />
      <TextField
        form={form}
        name="serial"
        label="Serial number"
        autoCapitalize="characters"
        autoCorrect={false}
        next="notes"
      />
      <DaySelect
        label="Installed on"
        placeholder="Unknown"
        value={installedOn}
        error={form.errors.installedOn?.message}
        onChange={day => form.change('installedOn', day)}
      />
      {installedOn && (
        <LinkButton
          title="Clear the date"
          style={{ alignSelf: 'flex-end' }}
          onPress={() => form.change('installedOn', null)}
        />
      )}
      <TextField
        form={form}
        name="notes"
        label="System notes"
        hint="Engineer codes and quirks. Seen only by managers, and by technicians with an open job on it."
        autoCorrect={false}
        multiline
      />
    </FormScreen>
  );
}
