import { formatPhone, joinFacts } from '@zonebook/domain/words';
import SearchField from '../../../components/fields/SearchField';
import useSearch from '../../../components/fields/useSearch';
import List from '../../../components/List';
import ListRow from '../../../components/ListRow';
import NoMatch from '../../../components/NoMatch';
import Tile from '../../../components/Tile';
import { useCustomersInfiniteQuery } from '../api/sitesApi';

export default function CustomerPicker({ onClose }) {
  const { search, field } = useSearch();
  const query = useCustomersInfiniteQuery({ search });

  return (
    <List
      joined
      query={query}
      header={<SearchField {...field} label="Search customers" />}
      empty={<NoMatch search={search} />}
      renderItem={customer => (
        <ListRow
          leading={<Tile name={customer.name} />}
          title={customer.name}
          detail={joinFacts(customer.email, formatPhone(customer.mobile))}
          onPress={() => onClose(customer)}
        />
      )}
    />
  );
}
