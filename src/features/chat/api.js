import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery, useDetailQuery, usePagedQuery } from '../../api/hooks';
import { useSession } from '../../api/SessionProvider';
import { useConfirmation } from '../../components/ui/ConfirmationProvider';
import { useStore } from '../../lib/store';
import { useOwnProfile, useUpdateProfile } from '../members/api';
import { useChatClient } from './ChatProvider';
import { EMPTY_HISTORY } from './histories';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {{data?: Schemas['ConversationItem'][]}} */
export function useConversations() {
  return usePagedQuery('/conversations', { isEssential: true });
}

/** @returns {{data?: Schemas['ConversationItem']}} */
export function useConversation(conversationId) {
  return useDetailQuery(
    '/conversations/{conversation_id}',
    { conversation_id: conversationId },
    '/conversations',
  );
}

export function useUnreadMessageCount() {
  return useApiQuery('/conversations/summary', { isPersisted: true }).data?.unreadCount;
}

export function openConversation(conversationId) {
  router.push(`/conversations/${conversationId}`);
}

/** Returns a function that resolves to true once the member's own `allowChat` is on. */
export function useChatConsent() {
  const { t } = useTranslation();
  const allowChat = useOwnProfile().data?.allowChat;
  const updateProfile = useUpdateProfile();
  const requestConfirmation = useConfirmation();
  return async function requestChatConsent() {
    if (allowChat) return true;
    const isConfirmed = await requestConfirmation({
      title: t('chat.enableTitle'),
      message: t('chat.enableMessage'),
      confirmLabel: t('chat.enable'),
    });
    return isConfirmed && updateProfile.mutateAsync({ allowChat: true }).then(Boolean, () => false);
  };
}

export function useStartConversation(onStarted = openConversation) {
  const requestChatConsent = useChatConsent();
  const { data: conversations } = useConversations();
  const mutation = useApiMutation(
    (api, memberId) => api.post('/conversations', { body: { memberId } }),
    {
      invalidatedPaths: ['/conversations'],
      onSuccess: ({ id }) => onStarted(id),
    },
  );

  async function startConversation(memberId) {
    // A known conversation opens without a request, and so also offline.
    const conversation = conversations?.find(({ member }) => member?.id === memberId);
    if (conversation) onStarted(conversation.id);
    else if (!mutation.isPending && (await requestChatConsent())) mutation.mutate(memberId);
  }
  return { startConversation, isStarting: mutation.isPending };
}

/** Returns outbox entries and stored messages, newest first, with the state of their loading. */
export function useMessages({ id: conversationId, member }) {
  const { accountId } = useSession();
  const client = useChatClient();
  const history = useStore(client.histories.store)[conversationId] ?? EMPTY_HISTORY;
  const outboxEntries = useStore(client.outbox.store);
  const catchUpQuery = useQuery({
    queryKey: ['chatCatchUp', conversationId],
    queryFn: () => client.histories.catchUp(conversationId).then(() => null),
    refetchOnMount: 'always',
  });
  const olderMessages = useMutation({
    mutationFn: () => client.histories.loadOlder(conversationId),
  });
  useEffect(() => client.watchConversation(conversationId), [client, conversationId]);

  const hasPartner = Boolean(member);
  useEffect(() => {
    // The server has deleted the photos of a former member.
    if (!hasPartner)
      client.histories.retainMessages(
        conversationId,
        ({ senderId, text }) => text || senderId === accountId,
      );
  }, [accountId, client, conversationId, hasPartner]);

  const messages = useMemo(
    () => [
      ...outboxEntries.filter((entry) => entry.conversationId === conversationId).reverse(),
      ...history.messages,
    ],
    [conversationId, history.messages, outboxEntries],
  );
  return { ...history, messages, catchUpQuery, olderMessages };
}
