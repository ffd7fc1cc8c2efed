import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { i18n } from './index';

const LANGUAGE_STORAGE_KEY = 'language';

export async function setLanguage(language) {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, language);
}

async function restoreLanguage() {
  const systemLanguage = getLocales()[0].languageCode === 'hi' ? 'hi' : 'en';
  await i18n.changeLanguage((await AsyncStorage.getItem(LANGUAGE_STORAGE_KEY)) ?? systemLanguage);
}

/** Returns true once the stored language has been applied. */
export function useRestoredLanguage() {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    restoreLanguage().finally(() => setIsRestored(true));
  }, []);
  return isRestored;
}

/**
 * Returns the name in the reader's language where it is known.
 * @param {import('../api/schema').components['schemas']['LocalizedNames'] | null | undefined} names
 * @param {string} [enteredText]
 */
export function localizeName(names, enteredText) {
  return names?.[i18n.language] ?? enteredText ?? names?.en ?? names?.hi;
}
