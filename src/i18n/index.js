// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { ENGLISH_RESOURCES } from './locales/en';
import { HINDI_RESOURCES } from './locales/hi';

/** Each language's name in that language. */
export const LANGUAGE_NAMES = { en: 'English', hi: 'हिन्दी' };

const RESOURCES = { en: ENGLISH_RESOURCES, hi: HINDI_RESOURCES };
const indianNumberFormat = new Intl.NumberFormat('en-IN');

export const i18n = createInstance();

export function formatNumber(value) {
  return indianNumberFormat.format(value);
}

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
});
i18n.services.formatter.add('number', formatNumber);

// A deep merge lets each feature's file add keys to `errors` and `fieldErrors`.
for (const [language, resources] of Object.entries(RESOURCES)) {
  resources.forEach((resource) => i18n.addResourceBundle(language, 'translation', resource, true));
}
