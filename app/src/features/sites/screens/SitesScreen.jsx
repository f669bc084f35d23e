import AddButton, { ADD_BUTTON_CLEARANCE } from '../../../components/AddButton';
import EmptyState from '../../../components/EmptyState';
import SearchField from '../../../components/fields/SearchField';
import HeaderContent from '../../../components/HeaderContent';
import IconButton from '../../../components/IconButton';
import List, { itemsOf } from '../../../components/List';
import NoMatch from '../../../components/NoMatch';
import { useMember } from '../../auth/hooks/useSession';
import AlertBanners from '../../planning/components/AlertBanners';
import RefusedBanner from '../../uploads/components/RefusedBanner';
import UploadsButton from '../../uploads/components/UploadsButton';
import { useSitesInfiniteQuery } from '../api/sitesApi';
import SiteCard from '../components/SiteCard';
import useSiteSearch from '../hooks/useSiteSearch';

export default function SitesScreen({ navigation }) {
  const { siteScope } = useMember();
  const { search, field, list } = useSiteSearch();
  const hasArchived =
    itemsOf(useSitesInfiniteQuery({ search: '', archived: true }))?.length > 0;
  const hasNoSites = list.items?.length === 0 && !search && !field.value;

  const addSite = () => navigation.navigate('SiteForm', {});

  const firstStep = (
    <EmptyState
      icon="business-outline"
      title="No sites yet"
      message={
        siteScope
          ? 'You see the sites that you add, and those that an administrator gives you.'
          : 'A site holds a customer’s address, its security systems and their technical files.'
      }
      action={{ title: 'Add your first site', icon: 'add', onPress: addSite }}
    />
  );

  return (
    <>
      <HeaderContent>
        {hasArchived && (
          <IconButton
            icon="archive-outline"
            label="Archived sites"
            onPress={() => navigation.navigate('FindSite', { archived: true })}
          />
        )}
        {!hasNoSites && <UploadsButton />}
      </HeaderContent>
      <List
        {...list}
        header={
          <>
            <AlertBanners />
            <RefusedBanner
              onReview={() => navigation.navigate('UploadQueue')}
            />
            {!hasNoSites && <SearchField {...field} />}
          </>
        }
        renderItem={site => (
          <SiteCard
            site={site}
            onPress={() => navigation.navigate('Site', { id: site.id })}
          />
        )}
        empty={search ? <NoMatch search={search} /> : firstStep}
        clearance={ADD_BUTTON_CLEARANCE}
      />
      {!hasNoSites && <AddButton label="Add a site" onPress={addSite} />}
    </>
  );
}
