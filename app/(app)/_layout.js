import { Stack } from 'expo-router';

import { useStackOptions } from '../../src/components/navigation/useStackOptions';
import { ProfileLoadingScreen } from '../../src/features/account/components/ProfileLoadingScreen';
import { usePendingDeepLink } from '../../src/features/account/deepLinks';
import { useAccountStage } from '../../src/features/account/useAccountStage';
import { ChatProvider } from '../../src/features/chat/ChatProvider';
import { usePushEvents, usePushRegistration } from '../../src/features/notifications/push';

// A screen opened by a link gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

function MemberNavigator() {
  usePendingDeepLink();
  usePushRegistration();
  usePushEvents();
  return (
    <ChatProvider>
      <Stack screenOptions={useStackOptions()} />
    </ChatProvider>
  );
}

export default function MemberLayout() {
  return useAccountStage() === 'member' ? <MemberNavigator /> : <ProfileLoadingScreen />;
}
