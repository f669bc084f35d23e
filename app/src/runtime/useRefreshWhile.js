import { useEffect } from 'react';
import { useIsOffline } from '../store/connection';
import { useWorkspace } from './useRuntime';

const LOOK_AGAIN_MS = 1000;

/** Keeps reading a query anew while its data says that the server is still at work on it. */
export default function useRefreshWhile(
  { currentData, fulfilledTimeStamp },
  isUnfinished,
) {
  const { sync } = useWorkspace();
  const isOffline = useIsOffline();
  const isWaiting =
    !isOffline && Boolean(currentData) && isUnfinished(currentData);

  useEffect(() => {
    if (!isWaiting) return undefined;

    const timer = setTimeout(sync.runSoon, LOOK_AGAIN_MS);
    return () => clearTimeout(timer);
  }, [sync, isWaiting, fulfilledTimeStamp]);
}
