import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleOffIcon from 'lucide-react-native/icons/circle-off';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { refreshConnectivity } from '../../api/connectivity';
import { translateError } from '../../api/errors';
import { isAccessError } from '../../api/queryCache';
import { navigateBack } from '../../lib/navigation';
import { DetailSkeleton } from './Skeleton';
import { StatusMessage } from './StatusMessage';

/**
 * False when the server has withdrawn the data, and when the results of an earlier search would
 * otherwise stay on screen while offline.
 */
export function hasUsableData(query) {
  if (query.data === undefined || isAccessError(query.error)) return false;
  return !(query.isPlaceholderData && query.isPaused);
}

/** The loading, offline or error state of a query without usable data. */
export function QueryFallback({ query, skeleton, isCompact }) {
  const { t } = useTranslation();
  if (isAccessError(query.error)) {
    return (
      <StatusMessage
        isCompact={isCompact}
        icon={CircleOffIcon}
        title={t('states.goneTitle')}
        message={translateError(query.error)}
        action={{ label: t('common.goBack'), onPress: navigateBack }}
      />
    );
  }
  if (query.isPaused) {
    return (
      <StatusMessage
        isCompact={isCompact}
        icon={WifiOffIcon}
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
        action={{ label: t('common.retry'), onPress: refreshConnectivity }}
      />
    );
  }
  if (query.isError) {
    return (
      <StatusMessage
        isCompact={isCompact}
        icon={CircleAlertIcon}
        tone="error"
        title={t('states.errorTitle')}
        message={translateError(query.error)}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  return skeleton;
}

/** Calls `children` with the query's data, or shows why there is none. */
export function QueryBoundary({
  query,
  skeleton = <DetailSkeleton />,
  className = 'px-4',
  children,
}) {
  if (hasUsableData(query)) return children(query.data);
  return (
    <View className={className}>
      <QueryFallback query={query} skeleton={skeleton} />
    </View>
  );
}
