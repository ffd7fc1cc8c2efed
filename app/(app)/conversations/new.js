import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useStartConversation } from '../../../src/features/chat/api';
import { MemberPickerScreen } from '../../../src/features/members/components/MemberPickerScreen';

export default function NewConversationScreen() {
  const { t } = useTranslation();
  const { startConversation } = useStartConversation((conversationId) =>
    router.replace(`/conversations/${conversationId}`),
  );
  return (
    <MemberPickerScreen
      overline={t('tabs.chat')}
      title={t('chat.new')}
      getUnavailableReason={(member) => !member.allowChat && t('errors.chat_unavailable')}
      onSelect={(member) => startConversation(member.id)}
    />
  );
}
