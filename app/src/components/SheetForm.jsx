import Banner from './Banner';
import Button from './Button';
import SheetBody from './SheetBody';

export default function SheetForm({ form, action, children }) {
  return (
    <SheetBody>
      {children}
      <Banner message={form.failure} />
      <Button title={action} busy={form.isSubmitting} onPress={form.submit} />
    </SheetBody>
  );
}
