import { useSelector } from 'react-redux';
import { useIsOffline } from '../../../store/connection';

/** How a queued file is doing, as the props of a Tag. Null once the server has it. */
export default function useUploadState({ id, uploadState, sizeBytes }) {
  const isOffline = useIsOffline();
  const sentBytes = useSelector(state => state.queue.sentBytes[id]);

  if (uploadState === 'failed')
    return { label: 'Not sent', icon: 'alert-circle', tone: 'danger' };
  if (uploadState !== 'pending') return null;
  if (sentBytes === undefined || (isOffline && sentBytes === 0))
    return { label: 'Waiting', icon: 'time-outline', tone: 'neutral' };

  const fraction = Math.min(1, sentBytes / sizeBytes);
  return {
    label: `${Math.floor(fraction * 100)}%`,
    icon: 'arrow-up',
    tone: 'accent',
    isSending: true,
    fraction,
  };
}
