import { Redirect, useLocalSearchParams } from 'expo-router';

import { useSignIn } from '../../src/features/auth/api';
import { CodeEntryScreen } from '../../src/features/auth/components/CodeEntryScreen';

export default function CodeScreen() {
  const { phone } = useLocalSearchParams();
  const signIn = useSignIn();
  if (!phone) return <Redirect href="/sign-in" />;
  return <CodeEntryScreen phone={phone} verification={signIn} />;
}
