import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useAdapters } from '../../adapters/AdaptersContext';
import { useIsOnline } from '../../api/connectivity';
import { invalidatePaths } from '../../api/hooks';
import { useSession } from '../../api/SessionProvider';
import { useSetPushToken } from './api';

const PERMISSION_QUERY_KEY = ['pushPermission'];
const PROMPT_STORAGE_KEY = 'hasPromptedForPush';

/** `permission` is read again whenever the app returns to the foreground. */
export function usePushPermission() {
  const { push } = useAdapters();
  const { data: permission, refetch } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: push.getPermission,
    networkMode: 'always',
    staleTime: 0,
  });
  const requestPermission = useCallback(async () => {
    await push.requestPermission();
    return (await refetch()).data;
  }, [push, refetch]);
  return { permission, requestPermission };
}

/** Asks for permission once per sign-in, and keeps the server's token in step with it. */
export function usePushRegistration() {
  const { push } = useAdapters();
  const { storage } = useSession();
  const isOnline = useIsOnline();
  const { permission, requestPermission } = usePushPermission();
  const { mutate: setPushToken } = useSetPushToken();

  useEffect(() => {
    storage.getItem(PROMPT_STORAGE_KEY).then(async (hasPrompted) => {
      if (hasPrompted) return;
      await storage.setItem(PROMPT_STORAGE_KEY, 'true');
      await requestPermission();
    });
  }, [requestPermission, storage]);

  useEffect(() => {
    if (!isOnline || !permission) return;
    if (permission === 'granted') push.getToken().then((token) => token && setPushToken(token));
    else setPushToken(null);
  }, [isOnline, permission, push, setPushToken]);
}

export function usePushEvents() {
  const { push } = useAdapters();
  const queryClient = useQueryClient();
  useEffect(() => {
    const refreshData = () => invalidatePaths(queryClient, ['/']);
    return push.subscribe({
      onReceive: refreshData,
      onOpen(link) {
        refreshData();
        // The router would hand any other URL to the browser.
        if (/^\/\w/.test(link)) router.navigate(link);
      },
    });
  }, [push, queryClient]);
}
