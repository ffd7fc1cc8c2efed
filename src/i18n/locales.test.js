import constraints from '../api/constraints.json';
import { i18n } from './index';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|other)$/;

function flattenEntries(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  const entries = flattenEntries(i18n.getResourceBundle(language, 'translation'));
  return Object.fromEntries(
    entries.map(([key, text]) => [key, [...new Set(text.match(/{{(?!meridiem)\w+/g))].sort()]),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey('hi')).toEqual(getPlaceholdersByKey('en'));
});

test.each([
  ['ErrorCode', 'errors'],
  ['Gender', 'genders'],
  ['MemberStatus', 'statuses'],
])('every %s of the server has a translation', (enumName, keyPrefix) => {
  const keys = Object.keys(getPlaceholdersByKey('en')).map((key) =>
    key.replace(PLURAL_SUFFIX_PATTERN, ''),
  );
  const untranslatedValues = constraints.enums[enumName].filter(
    (value) => !keys.includes(`${keyPrefix}.${value}`),
  );
  expect(untranslatedValues).toEqual([]);
});
