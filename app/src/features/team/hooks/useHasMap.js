import { useDevice } from '../../../runtime/useRuntime';
import { useIsOffline } from '../../../store/connection';

/** A map needs a build with a Maps key, and a connection. */
export default function useHasMap() {
  const { hasMap } = useDevice();
  const isOffline = useIsOffline();

  return hasMap && !isOffline;
}
