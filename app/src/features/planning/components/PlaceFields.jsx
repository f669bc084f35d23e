import { SYSTEM_TYPE_LABELS } from '@zonebook/domain/systems';
import { joinFacts } from '@zonebook/domain/words';
import { useEffect } from 'react';
import Banner from '../../../components/Banner';
import ChoiceField from '../../../components/fields/ChoiceField';
import Select from '../../../components/fields/Select';
import { useSheet } from '../../../components/SheetHost';
import SitePicker from '../../sites/components/SitePicker';

/** The site and system of a new intervention. A site's only system picks itself. */
export default function PlaceFields({ form, site, onAddSystem }) {
  const openSheet = useSheet();
  const { setValue } = form;
  const onlySystemId = site?.systems.length === 1 ? site.systems[0].id : null;

  useEffect(() => {
    if (onlySystemId)
      setValue('systemId', onlySystemId, { shouldValidate: true });
  }, [setValue, onlySystemId]);

  async function chooseSite() {
    const chosen = await openSheet(SitePicker, {
      title: 'Choose a site',
      tall: true,
      emptyMessage: 'Add a site first, on the Sites tab.',
    });
    if (!chosen || chosen.id === site?.id) return;

    form.change('siteId', chosen.id);
    form.change('systemId', '');
  }

  const options = site?.systems.map(system => [
    system.id,
    joinFacts(
      SYSTEM_TYPE_LABELS[system.type],
      `${system.brand} ${system.model}`.trim(),
    ),
  ]);

  return (
    <>
      <Select
        label="Site"
        icon="business-outline"
        placeholder="Choose a site"
        text={site?.label}
        error={form.errors.siteId?.message}
        onPress={chooseSite}
      />
      {options?.length > 0 && (
        <ChoiceField
          form={form}
          name="systemId"
          label="System"
          options={Object.fromEntries(options)}
        />
      )}
      <Banner
        tone="warning"
        message={options?.length === 0 && 'This site has no system yet.'}
        action={{ title: 'Add one', onPress: onAddSystem }}
      />
    </>
  );
}
