import { useIsOffline } from '../store/connection';
import Banner from './Banner';

export default function OfflineBanner() {
  const isOffline = useIsOffline();

  return (
    isOffline && (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message="Offline – changes will sync"
      />
    )
  );
}
