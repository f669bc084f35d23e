import { isManager } from '@zonebook/domain/roles';
import { systemName } from '@zonebook/domain/systems';
import { useState } from 'react';
import HeaderContent from '../../../components/HeaderContent';
import IconButton from '../../../components/IconButton';
import Loaded from '../../../components/Loaded';
import Segmented from '../../../components/Segmented';
import useMenu from '../../../components/useMenu';
import { useFileOverviewQuery } from '../../attachments/api/attachmentsApi';
import FilesTab from '../../attachments/components/FilesTab';
import { useMember } from '../../auth/hooks/useSession';
import UploadsButton from '../../uploads/components/UploadsButton';
import { useSystemQuery } from '../api/systemsApi';
import HistoryTab from '../components/HistoryTab';
import SystemHeader from '../components/SystemHeader';
import ZonesTab from '../components/ZonesTab';

const TAB_LABELS = { files: 'Files', zones: 'Zones', history: 'History' };
const TABS = { files: FilesTab, zones: ZonesTab, history: HistoryTab };

export default function SystemFileScreen({ navigation, route }) {
  const { id } = route.params;
  const member = useMember();
  const openMenu = useMenu();
  const query = useSystemQuery(id);
  const overview = useFileOverviewQuery(id);
  const [tab, setTab] = useState('files');
  const Tab = TABS[tab];

  const showOptions = system =>
    openMenu(systemName(system), [
      !system.site.archived && {
        icon: 'calendar-outline',
        title: 'Plan an intervention',
        onPress: () =>
          navigation.navigate('InterventionForm', {
            siteId: system.siteId,
            systemId: id,
          }),
      },
      {
        icon: 'create-outline',
        title: 'Edit system',
        onPress: () => navigation.navigate('SystemForm', { system }),
      },
    ]);

  const renderFile = system => (
    <>
      <HeaderContent>
        <UploadsButton />
        {isManager(member) && (
          <IconButton
            icon="ellipsis-horizontal"
            label="System options"
            onPress={() => showOptions(system)}
          />
        )}
      </HeaderContent>
      <Tab
        system={system}
        overview={overview}
        header={
          <>
            <SystemHeader system={system} />
            <Segmented options={TAB_LABELS} value={tab} onChange={setTab} />
          </>
        }
      />
    </>
  );

  return <Loaded query={query}>{renderFile}</Loaded>;
}
