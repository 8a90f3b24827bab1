import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useColors } from '../../contexts/ThemeContext';

/** Returns a pull-to-refresh control that spins only for a refresh that the user started. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
