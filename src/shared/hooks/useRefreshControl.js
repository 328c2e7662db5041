import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '@/shared/theme';

/** Returns a RefreshControl that spins until `onRefresh` settles, and never for a background poll. */
export function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors.foregroundSecondary}
        colors={[colors.accent]}
        progressBackgroundColor={colors.backgroundControl}
      />
    )
  );
}
