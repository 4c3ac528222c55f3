import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getI18n } from '../get-i18n';
import en from '../locales/en.json';
import es from '../locales/es.json';
import italian from '../locales/it.json';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../..');

function flattenTranslations(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTranslations(value, `${prefix}${name}.`),
  );
}

function getPlaceholdersByKey(translations) {
  return Object.fromEntries(
    flattenTranslations(translations).map(([key, text]) => [key, [...(text.match(/{{.*?}}/g) ?? [])].sort()]),
  );
}

function getKeys(translations) {
  return flattenTranslations(translations).map(([key]) => key);
}

const SOURCE_TEXT = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((fileName) => /\.tsx?$/.test(fileName) && !fileName.includes('__tests__'))
  .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
  .join('\n');
const STRING_LITERALS = new Set([...SOURCE_TEXT.matchAll(/['"](\w+)['"]/g)].map(([, literal]) => literal));

/** One pattern for the key of each `t` call. An interpolation matches, and captures, one segment. */
const KEY_PATTERNS = [...SOURCE_TEXT.matchAll(/\bt\(\s*(['`])(.*?)\1/g)].map(
  ([, , key]) => new RegExp(`^${key.replace(/\$\{.*?}/g, '(\\w+)').replaceAll('.', '\\.')}$`),
);
const BASE_KEYS = getKeys(en).map((key) => key.replace(/_(one|other)$/, ''));

/** An interpolated segment counts as used only if the source also has it as a string literal. */
function isKeyUsed(key) {
  return KEY_PATTERNS.some((pattern) =>
    pattern
      .exec(key)
      ?.slice(1)
      .every((segment) => STRING_LITERALS.has(segment)),
  );
}

it('defines every key that the source uses', () => {
  expect(KEY_PATTERNS.filter((pattern) => !BASE_KEYS.some((key) => pattern.test(key)))).toEqual([]);
});

it('uses every key', () => {
  expect(BASE_KEYS.filter((key) => !isKeyUsed(key))).toEqual([]);
});

describe.each([
  ['Italian', italian],
  ['Spanish', es],
])('%s', (_, translations) => {
  it('has the keys of English', () => {
    expect(getKeys(translations).sort()).toEqual(getKeys(en).sort());
  });

  it('has the placeholders of English', () => {
    expect(getPlaceholdersByKey(translations)).toEqual(getPlaceholdersByKey(en));
  });

  it('has no blank text', () => {
    expect(flattenTranslations(translations).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

it.each([
  ['en', 1, '1 roast'],
  ['en', 10_000, '10,000 roasts'],
  ['it', 1, '1 tostatura'],
  ['it', 10_000, '10.000 tostature'],
  ['es', 0, '0 tuestes'],
])('pluralizes in %s for %d without Intl.PluralRules', (language, count, expected) => {
  expect(getI18n(language).t('roast.count', { count })).toBe(expected);
});
