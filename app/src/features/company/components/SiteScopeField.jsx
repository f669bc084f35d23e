import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import Labelled from '../../../components/fields/Labelled';
import SwitchRow from '../../../components/fields/SwitchRow';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { useSheet } from '../../../components/SheetHost';
import SiteScopePicker from './SiteScopePicker';

const idsOf = sites => sites.map(site => site.id);

export default function SiteScopeField({ form, initialSites }) {
  const openSheet = useSheet();
  const [sites, setSites] = useState(initialSites);
  const isLimited =
    useWatch({ control: form.control, name: 'siteScope' }) !== null;

  function limitTo(chosen) {
    setSites(chosen);
    form.change('siteScope', idsOf(chosen));
  }

  const choose = () =>
    openSheet(SiteScopePicker, {
      title: 'Choose sites',
      tall: true,
      initial: sites,
      onChange: limitTo,
    });

  const renderSite = site => (
    <ListRow
      key={site.id}
      title={site.label}
      detail={site.city}
      trailing={
        <IconButton
          bare
          icon="close"
          label={`Remove ${site.label}`}
          onPress={() => limitTo(sites.filter(other => other !== site))}
        />
      }
    />
  );

  return (
    <Labelled error={form.errors.siteScope?.message}>
      <RowGroup>
        <SwitchRow
          title="Limit to chosen sites"
          detail={
            isLimited
              ? 'They see nothing of any other site.'
              : 'Their role applies at every site.'
          }
          value={isLimited}
          onChange={limits =>
            form.change('siteScope', limits ? idsOf(sites) : null)
          }
        />
        {isLimited && (
          <ListRow
            icon="add"
            title="Choose sites"
            detail={sites.length === 0 && 'With none, they see no site at all.'}
            onPress={choose}
          />
        )}
        {isLimited && sites.map(renderSite)}
      </RowGroup>
    </Labelled>
  );
}
