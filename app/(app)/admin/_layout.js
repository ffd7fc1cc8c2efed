import { Redirect, Stack } from 'expo-router';

import { useStackOptions } from '../../../src/components/navigation/useStackOptions';
import { useHasRole } from '../../../src/features/members/api';

export default function AdminLayout() {
  const stackOptions = useStackOptions();
  return useHasRole('admin') ? <Stack screenOptions={stackOptions} /> : <Redirect href="/more" />;
}
