import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useRuntime } from '../runtime/useRuntime';
import { useTheme } from '../theme/useTheme';

export default function usePullToRefresh() {
  const { colors } = useTheme();
  const runtime = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await runtime.refresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.muted}
    />
  );
}
