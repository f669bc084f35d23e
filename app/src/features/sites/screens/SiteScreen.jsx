import { isManager } from '@zonebook/domain/roles';
import Button from '../../../components/Button';
import Footer from '../../../components/Footer';
import HeaderContent from '../../../components/HeaderContent';
import Heading from '../../../components/Heading';
import IconButton from '../../../components/IconButton';
import List, { itemsOf } from '../../../components/List';
import Loaded from '../../../components/Loaded';
import { useSiteAttachmentsInfiniteQuery } from '../../attachments/api/attachmentsApi';
import FileRow from '../../attachments/components/FileRow';
import { useMember } from '../../auth/hooks/useSession';
import { useSiteQuery } from '../api/sitesApi';
import SiteFacts from '../components/SiteFacts';
import SiteWork from '../components/SiteWork';
import useSiteMenu from '../hooks/useSiteMenu';

function SiteDetail({ site, filesQuery, navigation }) {
  const member = useMember();
  const openMenu = useSiteMenu(site);
  const files = itemsOf(filesQuery);
  const canAdd = isManager(member) && !site.archived;

  const addSystem = () =>
    navigation.navigate('SystemForm', { siteId: site.id });
  const plan = () =>
    navigation.navigate('InterventionForm', { siteId: site.id });

  return (
    <>
      <HeaderContent>
        {isManager(member) && (
          <IconButton
            icon="ellipsis-horizontal"
            label="Site options"
            onPress={openMenu}
          />
        )}
      </HeaderContent>
      <List
        joined
        query={filesQuery}
        renderItem={file => <FileRow file={file} among={files} />}
        header={
          <>
            <SiteFacts site={site}>
              <SiteWork site={site} onAddSystem={canAdd && addSystem} />
            </SiteFacts>
            {files?.length > 0 && (
              <Heading title="Files" note="From all its systems" />
            )}
          </>
        }
      />
      {canAdd && (
        <Footer>
          {site.systemCount > 0 ? (
            <Button
              title="Plan an intervention"
              icon="calendar-outline"
              onPress={plan}
            />
          ) : (
            <Button title="Add a system" icon="add" onPress={addSystem} />
          )}
        </Footer>
      )}
    </>
  );
}

export default function SiteScreen({ navigation, route }) {
  const query = useSiteQuery(route.params.id);
  const filesQuery = useSiteAttachmentsInfiniteQuery(route.params.id);

  return (
    <Loaded query={query}>
      {site => (
        <SiteDetail
          site={site}
          filesQuery={filesQuery}
          navigation={navigation}
        />
      )}
    </Loaded>
  );
}
