import { companySchema, toHexColor } from '@zonebook/domain/company';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Select from '../../../components/fields/Select';
import TextField from '../../../components/fields/TextField';
import useSchemaForm from '../../../components/fields/useSchemaForm';
import FormScreen from '../../../components/FormScreen';
import Heading from '../../../components/Heading';
import { useSheet } from '../../../components/SheetHost';
import { showDone } from '../../../components/toasts';
import { useRuntime } from '../../../runtime/useRuntime';
import { useTheme } from '../../../theme/useTheme';
import { useCompany } from '../../auth/hooks/useSession';
import { useUpdateCompanyMutation } from '../api/companyApi';
import CalendarConnection from '../components/CalendarConnection';
import LogoField from '../components/LogoField';
import ReportPreview from '../components/ReportPreview';
import TimeZonePicker, { nameOfZone } from '../components/TimeZonePicker';

export default function CompanySettingsScreen() {
  const { session } = useRuntime();
  const { colors } = useTheme();
  const company = useCompany();
  const openSheet = useSheet();
  const [updateCompany] = useUpdateCompanyMutation();

  const form = useSchemaForm({
    schema: companySchema,
    defaultValues: companySchema.cast(company, { stripUnknown: true }),
    async save(values) {
      await session.update({ company: await updateCompany(values).unwrap() });
      form.reset(values);
      showDone('Settings saved');
    },
  });
  const [brandColor, timeZone] = useWatch({
    control: form.control,
    name: ['brandColor', 'timeZone'],
  });

  async function chooseTimeZone() {
    const chosen = await openSheet(TimeZonePicker, {
      title: 'Time zone',
      tall: true,
    });
    if (chosen) form.change('timeZone', chosen);
  }

  const swatch = (
    <View
      style={[
        styles.swatch,
        {
          backgroundColor: toHexColor(brandColor),
          borderColor: colors.outline,
        },
      ]}
    />
  );

  return (
    <FormScreen form={form} action="Save settings">
      <CalendarConnection />
      <TextField
        form={form}
        name="name"
        label="Company name"
        icon="business-outline"
        autoCapitalize="words"
        next="brandColor"
      />
      <Select
        label="Time zone"
        icon="globe-outline"
        text={nameOfZone(timeZone)}
        hint="Planning, notices and reports all use it."
        onPress={chooseTimeZone}
      />

      <Heading title="Branding" note="What your customers see" />
      <LogoField />
      <TextField
        form={form}
        name="brandColor"
        label="Brand colour"
        icon="color-palette-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={swatch}
        next="reportFooter"
      />
      <TextField
        form={form}
        name="reportFooter"
        label="Report footer"
        placeholder="Address, phone, registration number"
        multiline
      />

      <Heading
        title="Report preview"
        note={form.isDirty && 'Save to update it'}
      />
      <ReportPreview key={JSON.stringify(company)} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 32,
    height: 32,
    marginRight: 8,
    borderWidth: 1,
    borderRadius: 8,
  },
});
