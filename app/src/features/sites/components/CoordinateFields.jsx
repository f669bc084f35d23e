import { siteSchema } from '@zonebook/domain/sites';
import TextField from '../../../components/fields/TextField';
import Heading from '../../../components/Heading';
import Hint from '../../../components/Hint';
import { itemsOf } from '../../../components/List';
import Row from '../../../components/Row';
import { useSheet } from '../../../components/SheetHost';
import useHasMap from '../../team/hooks/useHasMap';
import { useSitesInfiniteQuery } from '../api/sitesApi';
import PinPicker from './PinPicker';

const pinSchema = siteSchema.pick(['lat', 'lng']);
const isPinned = place => place.lat !== null;

export default function CoordinateFields({ form }) {
  const openSheet = useSheet();
  const hasMap = useHasMap();
  const otherSites =
    itemsOf(useSitesInfiniteQuery({ search: '', archived: false })) ?? [];

  async function placePin() {
    const typed = await pinSchema
      .validate(form.getValues(), { stripUnknown: true })
      .catch(() => null);
    const current = typed && isPinned(typed) ? typed : null;

    const pin = await openSheet(PinPicker, {
      title: 'Tap the site’s entrance',
      tall: true,
      current,
      focus: current ? [current] : otherSites.filter(isPinned),
    });
    if (!pin) return;

    form.change('lat', Number(pin.lat.toFixed(6)));
    form.change('lng', Number(pin.lng.toFixed(6)));
  }

  return (
    <>
      <Heading
        title="Position"
        action={
          hasMap && { title: 'Place a pin on the map', onPress: placePin }
        }
      />
      <Row gap={12} align="flex-start">
        <TextField
          form={form}
          name="lat"
          label="Latitude"
          keyboardType="numbers-and-punctuation"
          next="lng"
          grow
        />
        <TextField
          form={form}
          name="lng"
          label="Longitude"
          keyboardType="numbers-and-punctuation"
          next="accessNotes"
          grow
        />
      </Row>
      <Hint>Optional. Without it, directions lead to the address.</Hint>
    </>
  );
}
