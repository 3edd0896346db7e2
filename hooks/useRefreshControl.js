import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../styles/theme';

/** Returns a RefreshControl that spins until `onRefresh` settles, or undefined without one. */
export default function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function refreshContent() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
