import { isTechnician } from '@zonebook/domain/roles';
import { mayTrack, POSITION_EVERY_MINUTES } from '@zonebook/domain/tracking';
import { selectMyJobs } from '../interventions/myJobs';

// A fix that comes a little early still counts, or every other one would be skipped.
const SHORTEST_GAP_MS = POSITION_EVERY_MINUTES * 60_000 - 15_000;

/** Collects a technician's position while they share it and are at work, and at no other time. */
export function createTracker({
  device: { location },
  store,
  session,
  http,
  isOpen,
}) {
  let lastSentAt = 0;
  let lastReview = Promise.resolve();
  let unsubscribe;

  const member = () => store.getState().session.member;
  const isAllowed = () =>
    isOpen() &&
    isTechnician(member()) &&
    mayTrack(member(), selectMyJobs(store.getState()), new Date());

  /** Lets the map tell a denied permission from a silent phone. */
  async function reportPermission(isGranted) {
    const isNews =
      isOpen() &&
      isTechnician(member()) &&
      member().locationSharing &&
      member().locationDenied === isGranted;
    if (!isNews) return;

    const { data } = await http({
      method: 'patch',
      url: '/me/tracking',
      data: { locationDenied: !isGranted },
    });
    if (isOpen()) await session.update({ member: data });
  }

  async function startOrStop() {
    const isGranted = await location.isGranted();

    if (isGranted && isAllowed()) {
      await location.start();
    } else {
      lastSentAt = 0;
      await location.stop();
    }
    return isGranted;
  }

  /** What fails here, such as starting from the background, is tried again after the next sync. */
  function review() {
    const reviewed = lastReview.then(startOrStop);
    lastReview = reviewed.catch(() => {});

    return reviewed.then(reportPermission).catch(() => {});
  }

  return {
    review,

    start() {
      const situation = () =>
        [
          isAllowed(),
          member().locationSharing,
          store.getState().sync.syncedAt,
        ].join();
      let lastSituation = situation();

      review();
      unsubscribe = store.subscribe(() => {
        if (situation() === lastSituation) return;
        lastSituation = situation();
        review();
      });
    },

    stop() {
      unsubscribe();
      return review();
    },

    async report(position) {
      if (!isAllowed()) return review();
      // The phone's clock may have been put back.
      if (Math.abs(Date.now() - lastSentAt) < SHORTEST_GAP_MS) return;

      lastSentAt = Date.now();
      // An old position is of no use, so one that cannot go now is dropped.
      await http({ method: 'put', url: '/me/position', data: position }).catch(
        () => {},
      );
    },
  };
}
