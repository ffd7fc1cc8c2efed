import fs from 'node:fs';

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
  ['AuditAction', 'admin.actions'],
  ['CommitteeRole', 'facilities.roles'],
  ['CreatedFor', 'matrimony.managers'],
  ['CreatedFor', 'matrimony.subjects'],
  ['FacilityPostKind', 'facilities.postKinds'],
  ['FacilityType', 'facilities.types'],
  ['MaritalStatus', 'matrimony.maritalStatuses'],
  ['Offer', 'professionals.offers'],
  ['PostCategory', 'news.categories'],
  ['ProfessionalCategory', 'professionals.categories'],
  ['Relation', 'families.relations'],
  ['Relation', 'families.relationsTo'],
  ['ReportCategory', 'safety.categories'],
  ['ReportTarget', 'admin.reportTargets'],
  ['RowProblem', 'memberList.problems'],
])('every %s of the server has a translation', (enumName, keyPrefix) => {
  const keys = Object.keys(getPlaceholdersByKey('en')).map((key) =>
    key.replace(PLURAL_SUFFIX_PATTERN, ''),
  );
  const untranslatedValues = constraints.enums[enumName].filter(
    (value) => !keys.includes(`${keyPrefix}.${value}`),
  );
  expect(untranslatedValues).toEqual([]);
});

test('every literal key in the source has a translation', () => {
  const source = ['app', 'src']
    .flatMap((directory) =>
      fs.readdirSync(directory, { recursive: true }).map((name) => `${directory}/${name}`),
    )
    .filter((path) => path.endsWith('.js'))
    .map((path) => fs.readFileSync(path, 'utf8'))
    .join('');
  const groupNames = Object.keys(i18n.getResourceBundle('en', 'translation')).join('|');
  const keys = source.match(new RegExp(`(?<=')(${groupNames})\\.[\\w.]+(?=')`, 'g'));
  expect(keys.filter((key) => !i18n.exists(key, { count: 2 }))).toEqual([]);
});
