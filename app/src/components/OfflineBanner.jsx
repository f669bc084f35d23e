import { useIsOffline } from '../store/connection';
import Banner from './Banner';

/** Only files and reports are queued, so a screen that changes anything else `needsConnection`. */
export default function OfflineBanner({ needsConnection }) {
  const isOffline = useIsOffline();

  return (
    isOffline && (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message={
          needsConnection
            ? 'Offline – changes need a connection'
            : 'Offline – changes will sync'
        }
      />
    )
  );
}
