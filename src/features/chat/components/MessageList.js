import { isSameDay } from 'date-fns/isSameDay';
import { useIsFocused } from 'expo-router';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView } from 'react-native';

import { translateError } from '../../../api/errors';
import { useSession } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { QueryFallback } from '../../../components/ui/QueryBoundary';
import { SkeletonBlock, SkeletonContainer } from '../../../components/ui/Skeleton';
import { StatusMessage } from '../../../components/ui/StatusMessage';
import { useStore } from '../../../lib/store';
import { useMessages } from '../api';
import { useChatClient } from '../ChatProvider';
import { MessageBubble } from './MessageBubble';

function getMessageKey({ id, clientId }) {
  return id ?? clientId;
}

function getMessageStatus(message, accountId, partnerReadId) {
  if (!message.id) return message.errorCode ? 'failed' : 'queued';
  if (message.senderId !== accountId) return undefined;
  return Number(message.id) <= Number(partnerReadId) ? 'read' : 'sent';
}

function useReadMarker(conversationId, newestReceivedId) {
  const client = useChatClient();
  const isConnected = useStore(client.connectionStatus);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isConnected && isFocused && newestReceivedId)
      client.markRead(conversationId, newestReceivedId);
  }, [client, conversationId, isConnected, isFocused, newestReceivedId]);
}

export function MessageList({ conversation, onOpenActions }) {
  const { t } = useTranslation();
  const { accountId } = useSession();
  const { messages, isLoaded, hasOlder, catchUpQuery, olderMessages } = useMessages(conversation);
  const newestReceivedId = messages.find(({ id, senderId }) => id && senderId !== accountId)?.id;
  // Until the catch-up ends, earlier messages may be missing from the screen.
  useReadMarker(
    conversation.id,
    catchUpQuery.isSuccess && !catchUpQuery.isFetching && newestReceivedId,
  );

  if (messages.length === 0) {
    return (
      <ScrollView contentContainerClassName="px-4">
        {isLoaded ? (
          <StatusMessage
            icon={MessagesSquareIcon}
            title={t('chat.noMessages')}
            message={t('chat.sayNamaste')}
          />
        ) : (
          <QueryFallback query={catchUpQuery} skeleton={<MessageSkeleton />} />
        )}
      </ScrollView>
    );
  }

  function renderMessage({ item, index }) {
    const previousMessage = messages[index + 1];
    return (
      <MessageBubble
        message={item}
        status={getMessageStatus(item, accountId, conversation.partnerReadMessageId)}
        startsDay={!previousMessage || !isSameDay(previousMessage.createdAt, item.createdAt)}
        onOpenActions={onOpenActions}
      />
    );
  }

  return (
    <FlatList
      inverted
      data={messages}
      keyExtractor={getMessageKey}
      renderItem={renderMessage}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-4 py-1"
      onEndReached={() => hasOlder && !olderMessages.isPending && olderMessages.mutate()}
      ListHeaderComponent={
        catchUpQuery.isError && (
          <Notice
            tone="error"
            message={translateError(catchUpQuery.error)}
            action={{ label: t('common.retry'), onPress: catchUpQuery.refetch }}
          />
        )
      }
      ListFooterComponent={
        hasOlder && (
          <Button
            requiresNetwork
            tone="muted"
            label={t('chat.loadOlder')}
            isLoading={olderMessages.isPending}
            onPress={olderMessages.mutate}
          />
        )
      }
    />
  );
}

export function MessageSkeleton() {
  return (
    <SkeletonContainer>
      <SkeletonBlock className="h-20 w-3/4 self-end rounded-card" />
      <SkeletonBlock className="h-16 w-2/3 rounded-card" />
      <SkeletonBlock className="h-14 w-1/2 self-end rounded-card" />
    </SkeletonContainer>
  );
}
