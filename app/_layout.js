import { Stack } from 'expo-router';

import { AppProviders } from '../src/AppProviders';
import { CrashScreen } from '../src/components/navigation/CrashScreen';
import { useStackOptions } from '../src/components/navigation/useStackOptions';
import { useAccountStage } from '../src/features/account/useAccountStage';
import { useLanguageSync } from '../src/features/account/useLanguageSync';
import { useTokenRevocation } from '../src/features/auth/tokenRevocation';

export const ErrorBoundary = CrashScreen;

/** When a stage ends, its routes leave the stack and `index` redirects to the next stage. */
function RootNavigator() {
  const stage = useAccountStage();
  const stackOptions = useStackOptions();
  // Member routes stay in the stack while the profile loads, so that an opened link is kept.
  const mayBeMember = stage === 'member' || stage === 'loading';
  useLanguageSync();
  useTokenRevocation();
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={stage === 'signedOut'}>
        <Stack.Screen name="(auth)/sign-in" options={{ animation: 'none' }} />
        <Stack.Screen name="(auth)/code" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'suspended'}>
        <Stack.Screen name="(auth)/suspended" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'setup'}>
        <Stack.Screen name="(auth)/profile-setup" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'applicant'}>
        <Stack.Screen name="(auth)/application" />
      </Stack.Protected>
      <Stack.Protected guard={mayBeMember}>
        <Stack.Screen name="(app)" options={{ animation: 'none' }} />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'applicant' || mayBeMember}>
        <Stack.Screen name="(profile)/edit-profile" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout() {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
