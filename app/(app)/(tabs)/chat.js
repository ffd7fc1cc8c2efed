import { router } from 'expo-router';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import MessageCirclePlusIcon from 'lucide-react-native/icons/message-circle-plus';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from '../../../src/components/ui/FloatingButton';
import { PagedList } from '../../../src/components/ui/PagedList';
import { Screen } from '../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader';
import { StatusMessage } from '../../../src/components/ui/StatusMessage';
import { useConversations } from '../../../src/features/chat/api';
import { ConversationRow } from '../../../src/features/chat/components/ConversationRow';

function renderConversation(conversation) {
  return <ConversationRow conversation={conversation} />;
}

export default function ChatScreen() {
  const { t } = useTranslation();
  const conversations = useConversations();
  const openMemberPicker = () => router.push('/conversations/new');
  return (
    <Screen
      header={
        <ScreenHeader
          icon={MessageCircleIcon}
          overline={t('chat.overline')}
          title={t('tabs.chat')}
        />
      }
      offlineMessage={t('chat.offlineBanner')}
    >
      <PagedList
        query={conversations}
        renderItem={renderConversation}
        extraBottomPadding={FLOATING_BUTTON_CLEARANCE}
        emptyState={
          <StatusMessage
            icon={MessagesSquareIcon}
            title={t('chat.emptyTitle')}
            message={t('chat.emptyMessage')}
            action={{ label: t('directory.find'), onPress: openMemberPicker }}
          />
        }
      />
      {conversations.data?.length > 0 && (
        <FloatingButton
          icon={MessageCirclePlusIcon}
          label={t('chat.new')}
          onPress={openMemberPicker}
        />
      )}
    </Screen>
  );
}
