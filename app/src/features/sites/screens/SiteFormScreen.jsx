import { siteSchema } from '@zonebook/domain/sites';
import { useState } from 'react';
import TextField from '../../../components/fields/TextField';
import useSchemaForm from '../../../components/fields/useSchemaForm';
import FormScreen from '../../../components/FormScreen';
import HeaderContent from '../../../components/HeaderContent';
import { useDevice } from '../../../runtime/useRuntime';
import { useCreateSiteMutation, useUpdateSiteMutation } from '../api/sitesApi';
import CoordinateFields from '../components/CoordinateFields';
import CustomerFields, { NEW_CUSTOMER } from '../components/CustomerFields';

const NEW_SITE = {
  label: '',
  address: '',
  city: '',
  lat: null,
  lng: null,
  accessNotes: '',
  customerId: null,
  customer: NEW_CUSTOMER,
};

export default function SiteFormScreen({ navigation, route }) {
  const { site } = route.params;
  const [newId] = useState(useDevice().newId);
  const [createSite] = useCreateSiteMutation();
  const [updateSite] = useUpdateSiteMutation();

  const form = useSchemaForm({
    schema: siteSchema,
    defaultValues: site
      ? siteSchema.cast(site, { stripUnknown: true })
      : NEW_SITE,
    save: values =>
      (site
        ? updateSite(values)
        : createSite({ ...values, id: newId })
      ).unwrap(),
    onSaved: () =>
      site ? navigation.goBack() : navigation.replace('Site', { id: newId }),
  });

  return (
    <FormScreen form={form} action="Save site">
      <HeaderContent title={site ? 'Edit site' : 'New site'} />
      <TextField
        form={form}
        name="label"
        label="Site name"
        icon="business-outline"
        autoCapitalize="words"
        next="address"
      />
      <TextField
        form={form}
        name="address"
        label="Address"
        icon="location-outline"
        autoCapitalize="words"
        next="city"
      />
      <TextField
        form={form}
        name="city"
        label="Town or city"
        icon="map-outline"
        autoCapitalize="words"
        next="customer.name"
      />
      <CustomerFields form={form} />
      <CoordinateFields form={form} />
      <TextField
        form={form}
        name="accessNotes"
        label="Access notes"
        hint="Keys, codes and parking. Seen only by managers, and by technicians with an open job here."
        autoCorrect={false}
        multiline
      />
    </FormScreen>
  );
}
