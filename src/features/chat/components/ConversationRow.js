import { isToday } from 'date-fns/isToday';
import { memo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Avatar } from '../../../components/ui/Avatar';
import { ListRow } from '../../../components/ui/ListRow';
import { CountBadge } from '../../../components/ui/Tag';
import { formatDay, formatTime } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import { openConversation } from '../api';
import { useChatClient } from '../ChatProvider';

export const ConversationRow = memo(function ConversationRow({ conversation }) {
  const { t } = useTranslation();
  const { store } = useChatClient().outbox;
  const { id, member, lastMessage, unreadCount } = conversation;
  const unsentEntry = useSyncExternalStore(store.subscribe, () =>
    store.getState().findLast(({ conversationId }) => conversationId === id),
  );
  const message = unsentEntry ?? lastMessage;
  const name = member?.name ?? t('common.formerMember');
  const unsentStatus =
    unsentEntry && t(`chat.statuses.${unsentEntry.errorCode ? 'failed' : 'queued'}`);
  return (
    <ListRow
      leading={<Avatar name={name} photoUrl={member?.photoUrl} />}
      title={name}
      subtitle={
        message
          ? joinDetails(unsentStatus, message.text ?? t('photos.photo'))
          : t('chat.noMessages')
      }
      subtitleLineCount={1}
      trailing={
        message && (
          <View className="items-end gap-1">
            <AppText variant="caption">
              {isToday(message.createdAt)
                ? formatTime(message.createdAt)
                : formatDay(message.createdAt)}
            </AppText>
            <CountBadge count={unreadCount} />
          </View>
        )
      }
      onPress={() => openConversation(id)}
    />
  );
});
