import { NOTIFY_BY_LABELS } from '@zonebook/domain/sites';
import { useWatch } from 'react-hook-form';
import ChoiceField from '../../../components/fields/ChoiceField';
import EmailField from '../../../components/fields/EmailField';
import TextField from '../../../components/fields/TextField';
import Heading from '../../../components/Heading';
import Hint from '../../../components/Hint';
import { itemsOf } from '../../../components/List';
import { useSheet } from '../../../components/SheetHost';
import { useCustomersInfiniteQuery } from '../api/sitesApi';
import CustomerPicker from './CustomerPicker';

export const NEW_CUSTOMER = {
  name: '',
  email: '',
  mobile: '',
  notifyBy: 'email',
};

export default function CustomerFields({ form }) {
  const openSheet = useSheet();
  const customerId = useWatch({ control: form.control, name: 'customerId' });
  const hasCustomers =
    itemsOf(useCustomersInfiniteQuery({ search: '' }))?.length > 0;

  function fillIn({ id = null, ...details }) {
    form.change('customerId', id);
    form.change('customer', details);
  }

  async function chooseExisting() {
    const customer = await openSheet(CustomerPicker, {
      title: 'Choose a customer',
      tall: true,
    });
    if (customer) fillIn(customer);
  }

  const action = customerId
    ? { title: 'Change customer', onPress: () => fillIn(NEW_CUSTOMER) }
    : hasCustomers && {
        title: 'Choose an existing one',
        onPress: chooseExisting,
      };

  return (
    <>
      <Heading title="Customer" action={action} />
      {customerId && (
        <Hint>These details are shared by all of this customer’s sites.</Hint>
      )}
      <TextField
        form={form}
        name="customer.name"
        label="Customer name"
        icon="person-outline"
        autoCapitalize="words"
        next="customer.email"
      />
      <EmailField form={form} name="customer.email" next="customer.mobile" />
      <TextField
        form={form}
        name="customer.mobile"
        label="Mobile"
        icon="call-outline"
        inputMode="tel"
      />
      <ChoiceField
        form={form}
        name="customer.notifyBy"
        label="Send notices and reports by"
        options={NOTIFY_BY_LABELS}
        affects={['customer.email', 'customer.mobile']}
      />
    </>
  );
}
