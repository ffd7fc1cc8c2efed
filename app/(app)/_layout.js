import { Stack } from 'expo-router';

import { useStackOptions } from '../../src/components/navigation/useStackOptions';
import { ProfileLoadingScreen } from '../../src/features/account/components/ProfileLoadingScreen';
import { useAccountStage } from '../../src/features/account/useAccountStage';

// A screen opened by a link gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout() {
  const stackOptions = useStackOptions();
  if (useAccountStage() !== 'member') return <ProfileLoadingScreen />;
  return <Stack screenOptions={stackOptions} />;
}
