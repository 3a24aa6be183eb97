import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import i18next from '..';
import { TRANSLATIONS } from '../translations';

const PLURAL_SUFFIX = /_(one|other)$/;

function flattenTexts(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

const english = new Map(
  flattenTexts(TRANSLATIONS.en).map(([key, text]) => [key.replace(PLURAL_SUFFIX, ''), text]),
);
const japanese = new Map(flattenTexts(TRANSLATIONS.ja));

function listPlaceholders(text) {
  return [...new Set(text.match(/{{\w+}}/g))].filter((name) => name !== '{{count}}').sort();
}

function listKeysInSource() {
  return readdirSync('src', { recursive: true })
    .filter((path) => path.endsWith('.js') && !path.includes('__tests__'))
    .flatMap((path) => [
      ...readFileSync(join('src', path), 'utf8').matchAll(/\b(?:t|translate)\(\s*'([\w.]+)'/g),
    ])
    .map((match) => match[1]);
}

afterEach(() => {
  jest.restoreAllMocks();
  return i18next.changeLanguage('en');
});

test('Japanese has the same keys as English, without plural suffixes', () => {
  expect([...japanese.keys()].sort()).toEqual([...english.keys()].sort());
});

test('both languages use the same placeholders', () => {
  const isMismatch = ([key, text]) =>
    listPlaceholders(text).join() !== listPlaceholders(japanese.get(key)).join();
  expect([...english].filter(isMismatch)).toEqual([]);
});

test('every key that the source names exists', () => {
  expect(listKeysInSource().filter((key) => !english.has(key))).toEqual([]);
});

test('plurals resolve in both languages without Intl.PluralRules, which Hermes can lack', async () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const instance = i18next.createInstance();
  await instance.init({ resources: i18next.options.resources, fallbackLng: 'en' });
  const translate = (lng) => [1, 2].map((count) => instance.t('format.ageDays', { lng, count }));

  expect([...translate('en'), ...translate('ja')]).toEqual(['1 day', '2 days', '1日', '2日']);
});

test("a user's text is not read as a placeholder or a nested key", () => {
  const name = '{{name}} $t(common.save)';
  expect(i18next.t('common.loggedBy', { name })).toBe(`Logged by ${name}`);
});
