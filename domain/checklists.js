const ITEMS_BY_SYSTEM_TYPE = {
  intrusion: [
    'Equipment and zones match the file',
    'Event log and clock reviewed',
    'Every detector walk-tested',
    'Panic buttons and tampers respond',
    'Arming and entry delays work',
    'Mains, charger and batteries sound',
    'Inside and outside sirens work',
    'Monitoring centre received signals',
    'System back in service',
  ],
  cctv: [
    'Each camera shows its intended view',
    'Lenses clean and mounts secure',
    'Night picture usable',
    'Every camera records and plays back',
    'A test clip exports',
    'Recorder clock correct',
    'Disks and power healthy',
    'Warning signs in place',
  ],
  fire: [
    'Occupants and monitoring centre warned',
    'Log book reviewed',
    'A device tested in each zone',
    'Panel controls and indicators work',
    'Batteries load-tested',
    'Sounders and beacons work',
    'Remote signals and linked equipment work',
    'Zone plan current',
    'Isolations removed',
  ],
  access: [
    'Doors and equipment match the file',
    'Readers accept and refuse badges correctly',
    'Locks hold and release',
    'Exit buttons and break-glass units release',
    'Fire alarm releases linked doors',
    'Forced-door warnings work',
    'Power and batteries sound',
    'Clock and backup checked',
  ],
  other: [
    'Equipment matches the file',
    'Function tested',
    'Power checked',
    'System back in service',
  ],
};

export const startingChecklist = systemType =>
  ITEMS_BY_SYSTEM_TYPE[systemType].map(item => ({ item, ok: null, note: '' }));

export const sortChecks = checklist => ({
  passed: checklist.filter(check => check.ok === true),
  failed: checklist.filter(check => check.ok === false),
  notChecked: checklist.filter(check => check.ok === null),
});
