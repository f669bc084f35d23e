import { countOf, joinFacts } from '@zonebook/domain/words';
import { useState } from 'react';
import Button from '../../../components/Button';
import ChoiceMark from '../../../components/ChoiceMark';
import SearchField from '../../../components/fields/SearchField';
import Footer from '../../../components/Footer';
import Hint from '../../../components/Hint';
import List from '../../../components/List';
import ListRow from '../../../components/ListRow';
import NoMatch from '../../../components/NoMatch';
import useSiteSearch from '../../sites/hooks/useSiteSearch';

/** Each tick goes to `onChange` at once, so closing the sheet loses none. */
export default function SiteScopePicker({ initial, onChange, onClose }) {
  const { search, field, list } = useSiteSearch();
  const [chosen, setChosen] = useState(initial);
  const isChosen = site => chosen.some(({ id }) => id === site.id);

  function toggle(site) {
    const sites = isChosen(site)
      ? chosen.filter(({ id }) => id !== site.id)
      : [...chosen, site];

    setChosen(sites);
    onChange(sites);
  }

  return (
    <>
      <List
        joined
        {...list}
        header={<SearchField {...field} />}
        empty={
          search ? (
            <NoMatch search={search} />
          ) : (
            <Hint>The company has no sites yet.</Hint>
          )
        }
        renderItem={site => (
          <ListRow
            role="checkbox"
            aria-checked={isChosen(site)}
            title={site.label}
            detail={joinFacts(site.customer.name, site.city)}
            trailing={<ChoiceMark selected={isChosen(site)} />}
            onPress={() => toggle(site)}
          />
        )}
      />
      <Footer inSheet>
        <Button
          title={`Use ${countOf(chosen.length, 'site')}`}
          onPress={onClose}
        />
      </Footer>
    </>
  );
}
