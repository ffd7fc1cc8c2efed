import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../src/components/ui/AppText';
import { Avatar } from '../../../src/components/ui/Avatar';
import { hasUsableData, QueryBoundary } from '../../../src/components/ui/QueryBoundary';
import { FooterBar, Screen } from '../../../src/components/ui/Screen';
import { BackButton, HeaderBar, ScreenHeader } from '../../../src/components/ui/ScreenHeader';
import { Touchable } from '../../../src/components/ui/Touchable';
import { useConversation } from '../../../src/features/chat/api';
import { ConversationFooter } from '../../../src/features/chat/components/ConversationFooter';
import { MessageActionSheet } from '../../../src/features/chat/components/MessageActionSheet';
import { MessageList, MessageSkeleton } from '../../../src/features/chat/components/MessageList';
import { formatCity } from '../../../src/features/gazetteer/places';
import { formatGotra } from '../../../src/features/gotras/gotraNames';
import { openMember } from '../../../src/features/members/components/MemberRow';
import { openReportForm, SafetyMenu } from '../../../src/features/safety/components/SafetyMenu';
import { joinDetails } from '../../../src/lib/text';

function ConversationHeader({ member }) {
  const { t } = useTranslation();
  if (!member) return <ScreenHeader title={t('common.formerMember')} />;
  return (
    <HeaderBar>
      <BackButton />
      <Touchable
        className="flex-1 flex-row items-center gap-2.5"
        onPress={() => openMember(member.id)}
      >
        <Avatar name={member.name} photoUrl={member.photoUrl} />
        <View className="flex-1">
          <AppText weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {member.name}
          </AppText>
          <AppText variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {joinDetails(formatGotra(member), formatCity(member))}
          </AppText>
        </View>
      </Touchable>
      <SafetyMenu member={member} />
    </HeaderBar>
  );
}

function ConversationContent({ conversation }) {
  const insets = useSafeAreaInsets();
  const [selectedMessage, setSelectedMessage] = useState(null);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <MessageList conversation={conversation} onOpenActions={setSelectedMessage} />
      <FooterBar>
        <ConversationFooter conversation={conversation} />
      </FooterBar>
      {selectedMessage && (
        <MessageActionSheet
          message={selectedMessage}
          onReport={() => openReportForm('message', selectedMessage.id, conversation.member?.id)}
          onClose={() => setSelectedMessage(null)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

export default function ConversationScreen() {
  const { t } = useTranslation();
  const conversation = useConversation(useLocalSearchParams().conversationId);
  return (
    <Screen
      header={
        hasUsableData(conversation) ? (
          <ConversationHeader member={conversation.data.member} />
        ) : (
          <ScreenHeader />
        )
      }
      offlineMessage={t('chat.offlineBanner')}
    >
      <QueryBoundary query={conversation} skeleton={<MessageSkeleton />}>
        {(data) => <ConversationContent key={data.id} conversation={data} />}
      </QueryBoundary>
    </Screen>
  );
}
