import EmptyState from '../../../components/EmptyState';
import SearchField from '../../../components/fields/SearchField';
import List from '../../../components/List';
import NoMatch from '../../../components/NoMatch';
import useSiteSearch from '../hooks/useSiteSearch';
import SiteCard from './SiteCard';

/** A searchable list of sites. `onClose` gets the one that is tapped. */
export default function SitePicker({
  archived,
  autoFocus,
  emptyMessage,
  onClose,
}) {
  const { search, field, list } = useSiteSearch({ archived });

  return (
    <List
      {...list}
      header={<SearchField {...field} autoFocus={autoFocus} />}
      renderItem={site => (
        <SiteCard site={site} onPress={() => onClose(site)} />
      )}
      empty={
        search ? (
          <NoMatch search={search} />
        ) : (
          <EmptyState
            icon="business-outline"
            title="No sites"
            message={emptyMessage}
          />
        )
      }
    />
  );
}
