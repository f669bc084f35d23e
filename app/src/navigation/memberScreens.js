import ChangePasswordScreen from '../features/account/screens/ChangePasswordScreen';
import DeleteAccountScreen from '../features/account/screens/DeleteAccountScreen';
import MyDetailsScreen from '../features/account/screens/MyDetailsScreen';
import AddFilesScreen from '../features/attachments/screens/AddFilesScreen';
import ViewerScreen, {
  VIEWER_OPTIONS,
} from '../features/attachments/screens/ViewerScreen';
import CompanySettingsScreen from '../features/company/screens/CompanySettingsScreen';
import InviteScreen from '../features/company/screens/InviteScreen';
import UserScreen from '../features/company/screens/UserScreen';
import UsersScreen from '../features/company/screens/UsersScreen';
import InterventionScreen from '../features/interventions/screens/InterventionScreen';
import AlertsScreen from '../features/planning/screens/AlertsScreen';
import InterventionFormScreen from '../features/planning/screens/InterventionFormScreen';
import ReportEditorScreen from '../features/reports/screens/ReportEditorScreen';
import ReviewScreen from '../features/reports/screens/ReviewScreen';
import SignatureScreen from '../features/reports/screens/SignatureScreen';
import SignedReportScreen from '../features/reports/screens/SignedReportScreen';
import FindSiteScreen from '../features/sites/screens/FindSiteScreen';
import SiteFormScreen from '../features/sites/screens/SiteFormScreen';
import SiteScreen from '../features/sites/screens/SiteScreen';
import EditRunScreen from '../features/systems/screens/EditRunScreen';
import SystemFileScreen from '../features/systems/screens/SystemFileScreen';
import SystemFormScreen from '../features/systems/screens/SystemFormScreen';
import ZoneFormScreen from '../features/systems/screens/ZoneFormScreen';
import DutyScreen from '../features/team/screens/DutyScreen';
import UploadsScreen from '../features/uploads/screens/UploadsScreen';
import Tabs from './Tabs';

export const MEMBER_SCREENS = {
  Tabs: { component: Tabs, headerShown: false },

  FindSite: { component: FindSiteScreen },
  Site: { component: SiteScreen, title: 'Site' },
  SiteForm: { component: SiteFormScreen },
  SystemFile: { component: SystemFileScreen, title: 'System file' },
  SystemForm: { component: SystemFormScreen },
  ZoneForm: { component: ZoneFormScreen },
  EditRun: { component: EditRunScreen, title: 'Changes' },

  AddFiles: { component: AddFilesScreen },
  Viewer: { component: ViewerScreen, ...VIEWER_OPTIONS },
  UploadQueue: { component: UploadsScreen, title: 'Uploads' },

  Intervention: { component: InterventionScreen, title: 'Intervention' },
  InterventionForm: { component: InterventionFormScreen },
  Alerts: { component: AlertsScreen, title: 'To review' },

  ReportEditor: { component: ReportEditorScreen, title: 'Report' },
  Review: { component: ReviewScreen, title: 'Review and sign' },
  // A stroke that starts at the edge must not swipe the screen away.
  Signature: {
    component: SignatureScreen,
    title: 'Signature',
    gestureEnabled: false,
  },
  SignedReport: { component: SignedReportScreen, title: 'Signed report' },

  Users: { component: UsersScreen, title: 'Users' },
  User: { component: UserScreen, title: 'Role and access' },
  Invite: { component: InviteScreen, title: 'Invite a colleague' },
  CompanySettings: {
    component: CompanySettingsScreen,
    title: 'Company Settings',
  },

  Duty: { component: DutyScreen, title: 'Duty and location' },
  MyDetails: { component: MyDetailsScreen, title: 'My details' },
  ChangePassword: { component: ChangePasswordScreen, title: 'Change password' },
  DeleteAccount: { component: DeleteAccountScreen, title: 'Delete my account' },
};
