/** A clock that runs like the real one, but can be put forward or back. */
export function createMovableClock() {
  let offsetMs = 0;

  return {
    now: () => new Date(Date.now() + offsetMs),

    set(instant) {
      offsetMs = new Date(instant) - Date.now();
    },

    advance({ days = 0, hours = 0, minutes = 0 }) {
      offsetMs += ((days * 24 + hours) * 60 + minutes) * 60_000;
    },

    reset() {
      offsetMs = 0;
    },
  };
}
