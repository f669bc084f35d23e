import { matchesSearch } from '@zonebook/domain/search';
import { useState } from 'react';
import SearchField from '../../../components/fields/SearchField';
import List, { itemsOf } from '../../../components/List';
import ListRow from '../../../components/ListRow';
import NoMatch from '../../../components/NoMatch';
import { useTimeZonesQuery } from '../api/companyApi';

/** "New York, America" for "America/New_York". */
export const nameOfZone = timeZone =>
  timeZone.replaceAll('_', ' ').split('/').reverse().join(', ');

export default function TimeZonePicker({ onClose }) {
  const query = useTimeZonesQuery();
  const [search, setSearch] = useState('');
  const zones = itemsOf(query)?.map(id => ({ id, name: nameOfZone(id) }));

  return (
    <List
      joined
      query={query}
      items={zones?.filter(zone => matchesSearch(search, zone.name))}
      header={
        <SearchField
          label="Nearest capital or large city"
          value={search}
          onChange={setSearch}
          autoFocus
        />
      }
      empty={<NoMatch search={search} />}
      renderItem={zone => (
        <ListRow title={zone.name} onPress={() => onClose(zone.id)} />
      )}
    />
  );
}
