import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Banner from './Banner';
import Button from './Button';
import OfflineBanner from './OfflineBanner';
import Screen from './Screen';
import useConfirm from './useConfirm';

const LEAVE = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  yes: 'Discard',
  no: 'Keep editing',
  isDestructive: true,
};

/** A form that is saved to the server by the button at its foot. Leaving it changed asks first. */
export default function FormScreen({
  form,
  action,
  look,
  notice,
  otherAction,
  children,
}) {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(form.isDirty && !form.isSubmitting, async ({ data }) => {
    if (await confirm(LEAVE)) navigation.dispatch(data.action);
  });

  return (
    <Screen
      banner={<OfflineBanner needsConnection />}
      footer={
        <>
          {notice}
          <Banner message={form.failure} />
          <Button
            title={action}
            look={look}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
          {otherAction}
        </>
      }
    >
      {children}
    </Screen>
  );
}
