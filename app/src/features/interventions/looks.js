export const STATUS_TONES = {
  planned: 'neutral',
  notified: 'info',
  in_progress: 'warning',
  completed: 'success',
  invoiced: 'billed',
  cancelled: 'neutral',
};

export const WORK_ICONS = {
  maintenance: 'build-outline',
  repair: 'construct-outline',
  inspection: 'clipboard-outline',
  install: 'hammer-outline',
};
