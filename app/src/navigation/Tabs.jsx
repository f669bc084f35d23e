import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import Icon from '../components/Icon';
import TabTitle from '../components/TabTitle';
import AccountScreen from '../features/account/screens/AccountScreen';
import { useCompany, useMember } from '../features/auth/hooks/useSession';
import CompanyScreen from '../features/company/screens/CompanyScreen';
import BoardScreen from '../features/interventions/screens/BoardScreen';
import MyScheduleScreen from '../features/interventions/screens/MyScheduleScreen';
import PlanningScreen from '../features/planning/screens/PlanningScreen';
import SitesScreen from '../features/sites/screens/SitesScreen';
import TeamMapScreen from '../features/team/screens/TeamMapScreen';
import { selectUnsent } from '../features/uploads/queueSlice';
import UploadsScreen from '../features/uploads/screens/UploadsScreen';
import { useRuntime } from '../runtime/useRuntime';
import { GUTTER } from '../theme/metrics';
import { TYPE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

const Tab = createBottomTabNavigator();

const TABS = {
  Sites: { component: SitesScreen, title: 'Sites', icon: 'business' },
  Planning: { component: PlanningScreen, title: 'Planning', icon: 'calendar' },
  TeamMap: { component: TeamMapScreen, title: 'Team Map', icon: 'map' },
  Company: { component: CompanyScreen, title: 'Company', icon: 'briefcase' },
  MySchedule: {
    component: MyScheduleScreen,
    title: 'My Schedule',
    icon: 'calendar',
  },
  Uploads: { component: UploadsScreen, title: 'Uploads', icon: 'cloud-upload' },
  Board: { component: BoardScreen, title: 'Interventions', icon: 'receipt' },
  Account: {
    component: AccountScreen,
    title: 'Account',
    icon: 'person-circle',
  },
};

const TABS_BY_ROLE = {
  admin: ['Sites', 'Planning', 'TeamMap', 'Company', 'Account'],
  manager: ['Sites', 'Planning', 'TeamMap', 'Account'],
  technician: ['MySchedule', 'Uploads', 'Account'],
  office: ['Board', 'Account'],
};

export default function Tabs() {
  const runtime = useRuntime();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { role } = useMember();
  const company = useCompany();
  const unsentCount = useSelector(state => selectUnsent(state).length);

  const optionsFor = ({ route: { name } }) => ({
    title: TABS[name].title,
    headerTitle: ({ children }) => (
      <TabTitle eyebrow={company.name} title={children} />
    ),
    headerTitleAlign: 'left',
    headerShadowVisible: false,
    headerStyle: { height: top + 72 },
    headerTitleContainerStyle: { flex: 1, maxWidth: '100%' },
    headerRightContainerStyle: {
      flexGrow: 0,
      flexBasis: 'auto',
      paddingRight: GUTTER,
    },
    tabBarAccessibilityLabel: TABS[name].title,
    tabBarBadge:
      name === 'Uploads' && unsentCount > 0 ? unsentCount : undefined,
    tabBarIcon: ({ focused }) =>
      focused ? (
        <Icon name={TABS[name].icon} size={24} color="accent" />
      ) : (
        <Icon name={`${TABS[name].icon}-outline`} size={24} color="muted" />
      ),
    tabBarInactiveTintColor: colors.muted,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: [TYPE.label, { letterSpacing: -0.2 }],
    tabBarStyle: {
      height: bottom + 60,
      paddingTop: 2,
      backgroundColor: colors.card,
    },
  });

  return (
    <Tab.Navigator
      screenOptions={optionsFor}
      screenListeners={{ tabPress: runtime.refresh }}
    >
      {TABS_BY_ROLE[role].map(name => (
        <Tab.Screen key={name} name={name} component={TABS[name].component} />
      ))}
    </Tab.Navigator>
  );
}
