import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader';
import { StatusMessage } from '../../../src/components/ui/StatusMessage';

export default function ChatScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<ScreenHeader icon={MessageCircleIcon} title={t('tabs.chat')} />}>
      <StatusMessage
        icon={MessagesSquareIcon}
        title={t('chat.emptyTitle')}
        message={t('chat.emptyMessage')}
      />
    </ScrollScreen>
  );
}
