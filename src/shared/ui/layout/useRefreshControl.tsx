import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { triggerHaptic } from '@/shared/lib';

import { useTheme } from '../theme/theme';

/** A list's `refreshControl`. Its spinner shows for a pull only, not for background polling. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const startRefresh = (): void => {
    triggerHaptic('selection');
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors['text-secondary']}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
    />
  );
}
