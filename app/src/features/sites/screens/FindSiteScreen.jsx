import HeaderContent from '../../../components/HeaderContent';
import SitePicker from '../components/SitePicker';

export default function FindSiteScreen({ navigation, route }) {
  const { archived } = route.params;

  return (
    <>
      <HeaderContent title={archived ? 'Archived sites' : 'My sites'} />
      <SitePicker
        archived={archived}
        autoFocus={!archived}
        emptyMessage={
          archived
            ? 'No site is archived.'
            : 'A site shows here once you have a job there.'
        }
        onClose={site => navigation.navigate('Site', { id: site.id })}
      />
    </>
  );
}
