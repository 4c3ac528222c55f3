import { exceedsNestingLimit } from '../nesting-limit';

it('accepts a depth of 64', () => {
  expect(exceedsNestingLimit('['.repeat(64) + ']'.repeat(64))).toBe(false);
});

it.each(['[', '(', '{"key":', "{'key': "])('refuses a depth of 65 made of %s', (opening) => {
  expect(exceedsNestingLimit(opening.repeat(65))).toBe(true);
});

it('accepts many siblings', () => {
  expect(exceedsNestingLimit(JSON.stringify(Array(1000).fill({ values: ['text'] })))).toBe(false);
});

it.each([
  ['a JSON string', `["${'['.repeat(100)}"]`],
  ['a Python string', `['${'['.repeat(100)}']`],
  ['a string after an escaped quote', `["\\"${'['.repeat(100)}"]`],
  ['each of many strings', JSON.stringify(Array(1000).fill('['.repeat(100)))],
  ['an unterminated string', `["${'['.repeat(100)}`],
])('ignores brackets inside %s', (_description, text) => {
  expect(exceedsNestingLimit(text)).toBe(false);
});

it.each([
  ['closing brackets', '["]",'],
  ['an apostrophe', `["it's",`],
  ['a final escaped backslash', '["\\\\",'],
])('counts the brackets between strings that hold %s', (_description, level) => {
  expect(exceedsNestingLimit(level.repeat(65))).toBe(true);
});
