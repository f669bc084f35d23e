import { matchesSearch } from '@zonebook/domain/search';
import { useState } from 'react';
import SearchField from '../../../components/fields/SearchField';
import List, { itemsOf } from '../../../components/List';
import ListRow from '../../../components/ListRow';
import NoMatch from '../../../components/NoMatch';
import Tile from '../../../components/Tile';
import { useTechniciansQuery } from '../api/planningApi';
import NoTechnicians from './NoTechnicians';

export const EVERYONE = { name: 'Everyone' };

/** As a filter, it also offers everyone, and those who are deactivated. */
export default function TechnicianPicker({ isFilter, onClose }) {
  const query = useTechniciansQuery();
  const [search, setSearch] = useState('');

  const technicians = itemsOf(query);
  const choices =
    technicians &&
    (isFilter
      ? [EVERYONE, ...technicians]
      : technicians.filter(({ active }) => active));

  return (
    <List
      joined
      query={query}
      items={choices
        ?.filter(({ name }) => matchesSearch(search, name))
        .map(choice => ({ id: choice.id ?? choice.name, choice }))}
      header={
        <SearchField
          label="Search technicians"
          value={search}
          onChange={setSearch}
        />
      }
      empty={
        search ? (
          <NoMatch search={search} />
        ) : (
          <NoTechnicians onLeave={onClose} />
        )
      }
      renderItem={({ choice }) => (
        <ListRow
          leading={
            choice.id ? (
              <Tile name={choice.name} />
            ) : (
              <Tile icon="people-outline" />
            )
          }
          title={choice.name}
          detail={choice.active === false && 'Deactivated'}
          onPress={() => onClose(choice)}
        />
      )}
    />
  );
}
