const FIRST_WAIT_MS = 250;
const LONGEST_WAIT_MS = 5 * 60_000;

/** Keeps items waiting, twice as long after each failure. Calls `onDue` when a wait ends. */
export function createBackoff(onDue) {
  const timers = new Map();
  const failureCounts = new Map();

  function release(id) {
    clearTimeout(timers.get(id));
    timers.delete(id);
  }

  function hold(id, waitMs) {
    release(id);
    timers.set(
      id,
      setTimeout(() => {
        release(id);
        onDue();
      }, waitMs),
    );
  }

  return {
    hold,
    isHolding: id => timers.has(id),
    releaseAll: () => [...timers.keys()].forEach(release),

    holdAfterFailure(id) {
      const earlierFailures = failureCounts.get(id) ?? 0;
      // Phones that lost the server together do not all come back together.
      const spread = 0.75 + Math.random() / 2;

      failureCounts.set(id, earlierFailures + 1);
      hold(
        id,
        Math.min(FIRST_WAIT_MS * 2 ** earlierFailures, LONGEST_WAIT_MS) *
          spread,
      );
    },
  };
}
