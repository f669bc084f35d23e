// Every screen: who opens it (an administrator, unless `as` says otherwise), with which
// params, and a text that it shows for the demo company.

export const VISITOR = {
  SignIn: { shows: 'Sign in to Zonebook' },
  Register: { shows: /You become the company’s administrator/ },
  AcceptInvite: { shows: /Enter the code from your invitation/ },
  ForgotPassword: { shows: 'Send me a code' },
  NewPassword: { shows: /If nora@northgate.example has an account/ },
};

export const TABS = {
  Sites: { shows: 'Mill Lane Depot' },
  Planning: { shows: 'Amira K.' },
  TeamMap: { shows: 'Tom Baker' },
  Company: { shows: '6 people' },
  Account: { shows: 'Nora Gate' },
  MySchedule: { as: 'technician', shows: 'Harbour Road Pharmacy' },
  Uploads: { as: 'technician', shows: 'Nothing to send' },
  Board: { as: 'office', shows: 'Mark invoiced' },
};

const theJob = ({ job }) => ({ id: job.id });

export const STACK = {
  Tabs: { shows: 'Alder Court Flats' },

  FindSite: {
    as: 'technician',
    params: () => ({}),
    shows: /Dvořák & Daughters/,
  },
  Site: {
    params: ({ site }) => ({ id: site.id }),
    shows: 'hana@dvorak.example',
  },
  SiteForm: { params: ({ site }) => ({ site }), shows: 'Save site' },
  SystemFile: {
    params: ({ system }) => ({ id: system.id }),
    shows: 'Ground floor, as built',
  },
  SystemForm: {
    params: ({ system }) => ({ system }),
    shows: /14 Mar(ch)? 2022/,
  },
  ZoneForm: {
    params: ({ system }) => ({ system }),
    shows: 'Save and add another',
  },
  EditRun: { params: ({ run }) => ({ run }), shows: /→ Dual-technology/ },

  AddFiles: {
    params: ({ system }) => ({ systemId: system.id }),
    shows: 'What are you adding?',
  },
  Viewer: {
    params: ({ plan }) => ({ files: [plan], index: 0 }),
    shows: 'Ground floor, as built',
  },
  UploadQueue: { shows: 'Nothing to send' },

  Intervention: { params: theJob, shows: /Galaxy Flex 50/ },
  InterventionForm: { params: ({ job }) => ({ job }), shows: /Galaxy Flex 50/ },
  Alerts: { shows: 'All clear' },

  ReportEditor: { as: 'technician', params: theJob, shows: /^Started: / },
  Review: { as: 'technician', params: theJob, shows: 'Tap to sign' },
  Signature: { as: 'technician', params: theJob, shows: /please sign below/ },
  SignedReport: {
    params: ({ report }) => ({ id: report.id }),
    shows: /Hana Dvořák/,
  },

  Users: { shows: 'Owen Price' },
  User: {
    params: ({ job }) => ({ id: job.technicianId }),
    shows: /amira@northgate.example/,
  },
  Invite: { shows: 'Send the invite' },
  CompanySettings: { shows: 'Change logo' },

  Duty: { as: 'technician', shows: 'Share my location' },
  MyDetails: { shows: /Customers never see it/ },
  ChangePassword: { shows: /signs you out on every other phone/ },
  DeleteAccount: { shows: 'What stays' },
};
