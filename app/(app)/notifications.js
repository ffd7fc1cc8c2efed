import { router } from 'expo-router';
import BellIcon from 'lucide-react-native/icons/bell';
import FlagIcon from 'lucide-react-native/icons/flag';
import HeartHandshakeIcon from 'lucide-react-native/icons/heart-handshake';
import HouseIcon from 'lucide-react-native/icons/house';
import NewspaperIcon from 'lucide-react-native/icons/newspaper';
import PartyPopperIcon from 'lucide-react-native/icons/party-popper';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../src/components/ui/ListRow';
import { PagedList } from '../../src/components/ui/PagedList';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { StatusMessage } from '../../src/components/ui/StatusMessage';
import { Tag } from '../../src/components/ui/Tag';
import { useMarkNotificationsRead, useNotifications } from '../../src/features/notifications/api';
import { i18n } from '../../src/i18n';
import { localizeName } from '../../src/i18n/language';
import { formatElapsedTime } from '../../src/lib/dates';
import { joinDetails } from '../../src/lib/text';

const ICONS_BY_KIND = {
  membership_approved: PartyPopperIcon,
  post_published: NewspaperIcon,
  application_received: UserPlusIcon,
  report_received: FlagIcon,
  family_invitation: HouseIcon,
  interest_received: HeartHandshakeIcon,
  interest_accepted: HeartHandshakeIcon,
};

function renderNotification({ kind, titles, body, link, isRead, createdAt }) {
  return (
    <ListRow
      icon={ICONS_BY_KIND[kind] ?? BellIcon}
      iconTone={isRead ? 'muted' : 'accent'}
      title={body || localizeName(titles)}
      subtitle={joinDetails(body && localizeName(titles), formatElapsedTime(createdAt))}
      trailing={isRead ? undefined : <Tag label={i18n.t('notifications.unread')} />}
      onPress={() => router.navigate(link)}
    />
  );
}

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const notifications = useNotifications();
  const { mutate: markRead } = useMarkNotificationsRead();
  const newestUnreadId = notifications.data?.find(({ isRead }) => !isRead)?.id;
  useEffect(() => {
    if (newestUnreadId) markRead(newestUnreadId);
  }, [markRead, newestUnreadId]);

  return (
    <Screen
      header={
        <ScreenHeader overline={t('notifications.overline')} title={t('notifications.title')} />
      }
    >
      <PagedList
        query={notifications}
        renderItem={renderNotification}
        emptyState={
          <StatusMessage
            icon={BellIcon}
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
