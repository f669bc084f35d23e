import { matchesSearch } from '@zonebook/domain/search';
import { useSelector } from 'react-redux';
import useSearch from '../../../components/fields/useSearch';
import { itemsOf } from '../../../components/List';
import { useSitesInfiniteQuery } from '../api/sitesApi';

/** The server's matches or, until it answers, the matches among the sites on this phone. */
export default function useSiteSearch({ archived = false } = {}) {
  const { search, field } = useSearch();
  const syncedSites = useSelector(state => state.sync.snapshot?.sites);
  const unsearched = useSitesInfiniteQuery({ search: '', archived });
  const query = useSitesInfiniteQuery({ search, archived });

  const onPhone = (syncedSites ?? itemsOf(unsearched))?.filter(site =>
    matchesSearch(search, site.label, site.customer.name, site.city),
  );
  const showsOnPhone =
    !query.currentData &&
    (onPhone?.length > 0 || query.error?.code === 'unreachable');

  return {
    search,
    field: { ...field, label: 'Site, customer or city' },
    list: { query, items: showsOnPhone ? onPhone : itemsOf(query) },
  };
}
