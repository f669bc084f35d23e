import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsOffline } from '../store/connection';
import { useRuntime } from './useRuntime';

const REFRESH_EVERY_MS = { online: 60_000, offline: 15_000 };

/** Refreshes on returning to the app, and every so often while it is on screen. */
export default function useStayingFresh() {
  const runtime = useRuntime();
  const isOffline = useIsOffline();

  useEffect(() => {
    const refreshIfOnScreen = () =>
      AppState.currentState === 'active' && runtime.refresh();
    const subscription = AppState.addEventListener('change', refreshIfOnScreen);
    const timer = setInterval(
      refreshIfOnScreen,
      REFRESH_EVERY_MS[isOffline ? 'offline' : 'online'],
    );

    return () => {
      subscription.remove();
      clearInterval(timer);
    };
  }, [runtime, isOffline]);
}
