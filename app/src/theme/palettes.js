const NAVY = '#0B1B32';
const GOLD = '#E3BC5A';
const WHITE = '#FFFFFF';

const inBothModes = {
  highlight: GOLD,
  onHighlight: '#241B04',
  onLead: WHITE,
  onLeadMuted: '#B9C3D6',
  leadButton: 'rgba(255, 255, 255, 0.08)',
  leadHairline: 'rgba(255, 255, 255, 0.2)',
  scrim: 'rgba(11, 27, 50, 0.85)',
  shadow: 'rgba(11, 27, 50, 0.28)',
  // A signature is ink on paper, whatever the mode.
  paper: WHITE,
  ink: NAVY,
};

export const light = {
  isDark: false,
  colors: {
    ...inBothModes,
    page: '#F5F3EE',
    card: '#FFFEFB',
    recessed: '#EDEAE2',
    hairline: '#E2DED3',
    outline: '#8A8677',
    text: NAVY,
    muted: '#5A6270',
    accent: '#0B6672',
    accentTint: '#DCEEEE',
    button: NAVY,
    onButton: WHITE,
    lead: NAVY,
    danger: '#B42318',
    success: '#166534',
  },
  tones: {
    accent: { text: '#0B6672', fill: '#DCEEEE' },
    neutral: { text: '#475569', fill: '#E9EBEE' },
    info: { text: '#1D4ED8', fill: '#DFEAFD' },
    warning: { text: '#92400E', fill: '#FDF0CC' },
    success: { text: '#166534', fill: '#DCF5E3' },
    billed: { text: '#6D28D9', fill: '#ECE6FD' },
    danger: { text: '#B42318', fill: '#FDE5E2' },
  },
};

export const dark = {
  isDark: true,
  colors: {
    ...inBothModes,
    page: '#0A0F1E',
    card: '#121B33',
    recessed: '#1A2647',
    hairline: '#24335A',
    outline: '#66769F',
    text: '#F3F5F9',
    muted: '#9DA8BC',
    accent: '#6FDCD0',
    accentTint: '#123B42',
    button: GOLD,
    onButton: '#241B04',
    lead: '#1A2647',
    danger: '#FCA5A5',
    success: '#6EE79A',
  },
  tones: {
    accent: { text: '#6FDCD0', fill: '#123B42' },
    neutral: { text: '#CBD5E1', fill: '#232D45' },
    info: { text: '#9EC5FD', fill: '#172C54' },
    warning: { text: '#FCD34D', fill: '#3A2E0E' },
    success: { text: '#6EE79A', fill: '#12351F' },
    billed: { text: '#C9B8FD', fill: '#2D2356' },
    danger: { text: '#FCA5A5', fill: '#451A1D' },
  },
};
