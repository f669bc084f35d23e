const BRISTOL = { lat: 51.4505, lng: -2.598, accuracyM: 20 };
const FIX_EVERY_MS = 30_000;

let timer = null;

/** A phone that stands still in Bristol. The browser's real position is never read. */
export const location = {
  onPosition: null,

  isGranted: async () => localStorage.getItem('locationGranted') !== 'false',

  ask() {
    localStorage.setItem(
      'locationGranted',
      window.confirm('Allow Zonebook to use your location?'),
    );
    return location.isGranted();
  },

  async start() {
    if (timer) return;

    timer = setInterval(location.onPosition, FIX_EVERY_MS, BRISTOL);
    location.onPosition(BRISTOL);
  },

  async stop() {
    clearInterval(timer);
    timer = null;
  },
};
