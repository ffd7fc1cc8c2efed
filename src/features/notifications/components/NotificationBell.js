import { router } from 'expo-router';
import BellIcon from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '../../../components/ui/Icon';
import { CountBadge } from '../../../components/ui/Tag';
import { Touchable } from '../../../components/ui/Touchable';
import { useUnreadNotificationCount } from '../api';

export function NotificationBell() {
  const { t } = useTranslation();
  const count = useUnreadNotificationCount();
  const label = t('notifications.title');
  return (
    <Touchable
      aria-label={count ? t('common.labelWithUnread', { label, count }) : label}
      onPress={() => router.push('/notifications')}
    >
      <IconCircle icon={BellIcon} tone="surface" />
      <View className="absolute -right-1 -top-1">
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}
