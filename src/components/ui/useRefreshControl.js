import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { refreshConnectivity, useIsOnline } from '../../api/connectivity';
import { ApiError, translateError } from '../../api/errors';
import { showErrorToast } from '../../lib/toasts';
import { useColors } from '../../theme/useColors';

/** The indicator shows only for a pull, never for a background refetch. */
export function useRefreshControl(refetchData) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    refreshConnectivity();
    setIsRefreshing(true);
    await refetchData({ throwOnError: true }).catch(
      (error) => error instanceof ApiError && showErrorToast(translateError(error)),
    );
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      // Offline, the refetch stays paused until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
