export const SYSTEM_ICONS = {
  intrusion: 'shield-checkmark-outline',
  cctv: 'videocam-outline',
  fire: 'flame-outline',
  access: 'key-outline',
  other: 'hardware-chip-outline',
};
