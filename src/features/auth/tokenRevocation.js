import { useEffect } from 'react';

import { useAdapters } from '../../adapters/AdaptersContext';
import { createApiClient } from '../../api/client';
import { useIsOnline } from '../../api/connectivity';
import { isTransientError } from '../../api/errors';
import { useSession } from '../../api/SessionProvider';

// A sign-out must work offline, and still stop push. Its token waits here until it is revoked.
const STORAGE_KEY = 'tokensToRevoke';

async function readQueuedTokens(secureStorage) {
  return JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? '[]');
}

export async function queueTokenRevocation({ secureStorage }, token) {
  await secureStorage.setItem(
    STORAGE_KEY,
    JSON.stringify([...(await readQueuedTokens(secureStorage)), token]),
  );
}

async function revokeQueuedTokens({ apiUrl, secureStorage }) {
  for (const token of await readQueuedTokens(secureStorage)) {
    const api = createApiClient({ apiUrl, token, onSessionEnd() {}, onNetworkError() {} });
    try {
      await api.post('/auth/sign-out');
    } catch (error) {
      if (isTransientError(error)) return;
    }
    const remainingTokens = (await readQueuedTokens(secureStorage)).filter(
      (other) => other !== token,
    );
    await secureStorage.setItem(STORAGE_KEY, JSON.stringify(remainingTokens));
  }
}

export function useTokenRevocation() {
  const adapters = useAdapters();
  const isOnline = useIsOnline();
  const { accountId } = useSession();
  useEffect(() => {
    if (isOnline) revokeQueuedTokens(adapters);
  }, [accountId, adapters, isOnline]);
}
