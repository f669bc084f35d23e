const system = (type, brand, model, serial, installedOn, notes) => ({
  type,
  brand,
  model,
  serial,
  installedOn,
  notes,
});

/** The demo company's invented customers and sites. */
export const SITES = [
  {
    label: 'Harbour Road Pharmacy',
    address: '18 Harbour Road',
    city: 'Bristol',
    lat: 51.4492,
    lng: -2.6004,
    accessNotes: 'Staff door in the lane, code 4471. Park behind the bins.',
    customer: {
      name: 'Dvořák & Daughters',
      email: 'hana@dvorak.example',
      mobile: '+447700900901',
      notifyBy: 'both',
    },
    signer: 'Hana Dvořák',
    systems: [
      system(
        'intrusion',
        'Honeywell',
        'Galaxy Flex 50',
        'GF-204 881',
        '2022-03-14',
      ),
      system(
        'cctv',
        'Hanwha',
        'XRN-820S',
        'ZC5T-7741',
        '2023-06-02',
        'Recorder login: engineer / 88-harbour.',
      ),
      system('fire', 'Advanced', 'MxPro 5', 'MX-5101-33', '2021-11-09'),
    ],
  },
  {
    label: 'Mill Lane Depot',
    address: 'Unit 4, Mill Lane',
    city: 'Avonmouth',
    lat: 51.5008,
    lng: -2.6975,
    accessNotes: 'Sign in at the gatehouse. Key safe 2290.',
    customer: {
      name: 'Severn Freight',
      mobile: '+447700900902',
      notifyBy: 'sms',
    },
    signer: 'Gareth Lloyd',
    systems: [system('cctv', 'Axis', 'S3008', 'AX-55 0192', '2024-02-20')],
  },
  {
    label: 'Alder Court Flats',
    address: '2 Alder Court',
    city: 'Bath',
    customer: {
      name: 'Alder Housing',
      email: 'repairs@alder.example',
      notifyBy: 'email',
    },
    signer: 'Joy Mensah',
    systems: [
      system('fire', 'Kentec', 'Syncro AS', 'KS-77 310', '2019-09-30'),
      system('access', 'Paxton', 'Net2 Plus', 'PX-682 493', '2020-01-15'),
    ],
  },
  {
    label: 'Quayside Offices',
    address: '7 Welsh Back',
    city: 'Bristol',
    lat: 51.4521,
    lng: -2.5926,
    customer: {
      name: 'Quayside Estates',
      email: 'facilities@quayside.example',
      notifyBy: 'email',
    },
    signer: 'Martin Oakes',
    systems: [
      system('access', 'Salto', 'XS4 Controller', 'SL-31 556', '2025-05-12'),
      system(
        'intrusion',
        'Texecom',
        'Premier Elite 88',
        'TX-90 114',
        '2018-07-23',
      ),
    ],
  },
  {
    label: 'St Anne’s Primary School',
    address: 'Chandag Road',
    city: 'Keynsham',
    accessNotes: 'Report to reception. No sounder tests before 15:30.',
    customer: {
      name: 'St Anne’s Trust',
      email: 'bursar@stannes.example',
      notifyBy: 'email',
    },
    signer: 'Ruth Ellery',
    systems: [system('fire', 'Morley', 'DXc2', 'MD-40 287', '2017-08-16')],
  },
  {
    label: 'Corn Street Jewellers',
    address: '41 Corn Street',
    city: 'Bristol',
    customer: { name: 'Okafor Ltd', mobile: '+447700900903', notifyBy: 'none' },
    signer: 'Chidi Okafor',
    systems: [
      system('intrusion', 'Orisec', 'CP-100', 'OR-12 906', '2023-10-04'),
    ],
  },
  {
    label: 'Park Row Dental',
    address: '9 Park Row',
    city: 'Bristol',
    customer: {
      name: 'Park Row Partners',
      email: 'desk@parkrow.example',
      notifyBy: 'email',
    },
    signer: 'Elena Marsh',
    systems: [system('cctv', 'Hanwha', 'QRN-430S', 'ZC9A-2208', '2025-12-01')],
  },
];

export const ZONES = {
  intrusion: [
    [1001, 'Front door', 'Door contact'],
    [1002, 'Shop floor', 'PIR'],
    [1003, 'Counter', 'Panic button'],
    [1004, 'Stock room', 'PIR'],
    [1011, 'Office', 'PIR'],
    [1012, 'Staff door', 'Door contact'],
  ],
  cctv: [
    [1, 'Main entrance', 'Dome camera'],
    [2, 'Car park', 'Bullet camera'],
    [3, 'Loading bay', 'Bullet camera'],
  ],
  fire: [
    [1, 'Ground floor', 'Optical smoke'],
    [2, 'Kitchen', 'Heat'],
    [3, 'Stairwell', 'Call point'],
  ],
  access: [
    [1, 'Main door', 'Badge reader'],
    [2, 'Bike store', 'Badge reader'],
  ],
};

export const WORK = [
  {
    type: 'maintenance',
    workDone:
      'Six-monthly service. Replaced the standby battery and tested every zone.',
    parts: [{ name: 'Battery 12 V 7 Ah', qty: 1 }],
  },
  {
    type: 'inspection',
    workDone:
      'Yearly inspection. Compared the installation with its file and brought the log book up to date.',
    parts: [],
  },
  {
    type: 'repair',
    notes: 'The fault shows only after dark. Bring the long ladder.',
    workDone:
      'Traced an intermittent fault to water in an outside junction box. Remade the joints and sealed the box.',
    parts: [
      { name: 'Junction box IP66', qty: 1 },
      { name: 'Cable gland M20', qty: 2 },
    ],
    failure: 'Below its rating under load. A replacement is quoted.',
  },
  {
    type: 'install',
    workDone:
      'Extended the system to the new store room, and showed the staff how to use it.',
    parts: [{ name: 'Cable, 8-core, per metre', qty: 18 }],
  },
];
