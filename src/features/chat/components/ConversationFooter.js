import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui/Notice';
import { useOwnProfile } from '../../members/api';
import { useChatConsent } from '../api';
import { Composer } from './Composer';

export function ConversationFooter({ conversation }) {
  const { t } = useTranslation();
  const allowChat = useOwnProfile().data?.allowChat;
  const requestChatConsent = useChatConsent();
  if (!conversation.member?.allowChat) return <Notice message={t('errors.chat_unavailable')} />;
  if (!allowChat) {
    return (
      <Notice
        message={t('errors.own_chat_disabled')}
        action={{ label: t('chat.enable'), requiresNetwork: true, onPress: requestChatConsent }}
      />
    );
  }
  return <Composer conversationId={conversation.id} />;
}
