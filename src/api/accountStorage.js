import AsyncStorage from '@react-native-async-storage/async-storage';

const ACCOUNT_KEY_PREFIX = 'account:';

/** AsyncStorage for one account. Writes after `close` are ignored, so none outlives a sign-out. */
export function createAccountStorage(accountId) {
  const getStorageKey = (key) => `${ACCOUNT_KEY_PREFIX}${accountId}:${key}`;
  let isClosed = false;
  return {
    getItem: (key) => AsyncStorage.getItem(getStorageKey(key)),
    async setItem(key, value) {
      if (!isClosed) await AsyncStorage.setItem(getStorageKey(key), value);
    },
    removeItem: (key) => AsyncStorage.removeItem(getStorageKey(key)),
    close() {
      isClosed = true;
    },
  };
}

export async function eraseAccountStorage() {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX)));
}
