import { createStore } from '../lib/store';
import { createAccountStorage, eraseAccountStorage } from './accountStorage';
import { createApiClient } from './client';
import { refreshConnectivity } from './connectivity';
import { persistQueryCache } from './queryCache';

const CREDENTIALS_KEY = 'credentials';

/**
 * Owns the signed-in account: its token, API client, storage and query cache. The snapshot is null
 * until `restoreSession` resolves.
 */
export function createSessionStore({ apiUrl, files, push, secureStorage }, queryClient) {
  const store = createStore(null);
  let stopPersistence;

  function publishSession({ token, accountId = null, storage = null, signOutReason = null }) {
    const api = createApiClient({
      apiUrl,
      token,
      files,
      onNetworkError: refreshConnectivity,
      // A late response to an earlier session must not end the current one.
      onSessionEnd: (reason) => store.getState().api === api && endSession(reason),
    });
    store.setState({ api, token, accountId, storage, signOutReason });
  }

  async function openSession({ token, accountId }) {
    const storage = createAccountStorage(accountId);
    stopPersistence = await persistQueryCache(queryClient, storage);
    publishSession({ token, accountId, storage });
  }

  function closeSession() {
    stopPersistence?.();
    store.getState()?.storage?.close();
    queryClient.clear();
  }

  async function restoreSession() {
    // An entry that the keystore can no longer decrypt is equivalent to none.
    const storedCredentials = await secureStorage.getItem(CREDENTIALS_KEY).catch(() => null);
    if (storedCredentials) await openSession(JSON.parse(storedCredentials));
    else publishSession({});
  }

  async function startSession({ token, accountId }) {
    await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify({ token, accountId }));
    queryClient.clear();
    await openSession({ token, accountId });
  }

  /** Erases everything about the account from the phone, because families share phones. */
  async function endSession(signOutReason) {
    closeSession();
    publishSession({ signOutReason });
    await Promise.all([
      secureStorage.removeItem(CREDENTIALS_KEY),
      eraseAccountStorage(),
      files.eraseAccountFiles(),
      push.dismissAll(),
    ]);
  }

  return { ...store, restoreSession, startSession, endSession, closeSession };
}
