import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { colors } from '@/theme/tokens';

import { showToast } from './toast';

export type RefreshHandler = () => Promise<unknown>;

/** The spinner shows only for a pull, until `onRefresh` settles; background refetches are silent. */
export function useRefreshControl(
  onRefresh: RefreshHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  if (!onRefresh) return undefined;

  const startRefresh = (): void => {
    if (!isOnline) {
      showToast('You’re offline. Showing saved data.', { icon: 'offline', tone: 'neutral' });
      return;
    }
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceRaised}
      onRefresh={startRefresh}
    />
  );
}
