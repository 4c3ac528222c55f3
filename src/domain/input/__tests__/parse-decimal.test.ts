import fc from 'fast-check';

import { fail, succeed } from '@core/result';

import { parseDecimal, readDecimal } from '../parse-decimal';

it.each([
  ['212.5', 212.5],
  ['212,5', 212.5],
  [' 500 ', 500],
  ['500.', 500],
  [',5', 0.5],
  ['0,500', 0.5],
  ['1000,125', 1000.125],
  ['+5', 5],
  ['-2', -2],
  ['−2', -2],
  ['- 2', -2],
  ['-0', 0],
  ['1 250', 1250],
  ['1\u00a0250,5', 1250.5],
  ['1,250.5', 1250.5],
  ['1.250,5', 1250.5],
  ['1.250.000', 1_250_000],
])('parses %p as %p', (text, expected) => {
  expect(parseDecimal(text)).toEqual(succeed(expected));
});

it.each(['', '   '])('parses the blank text %p as null', (text) => {
  expect(parseDecimal(text)).toEqual(succeed(null));
});

it.each(['1,000', '1.000', '12,500', ' -1.250 '])('refuses %p as ambiguous', (text) => {
  expect(parseDecimal(text)).toEqual(fail('ambiguousNumber'));
});

it.each(['-', '.', 'abc', '500 g', '1e3', '0x10', 'Infinity', '1,2,3', '1..5', '12 5', '--2'])(
  'refuses %p as not a number',
  (text) => {
    expect(parseDecimal(text)).toEqual(fail('notANumber'));
  },
);

it('reads any number with two decimals the same with a comma or a point', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -99_999_999, max: 99_999_999 }),
      fc.constantFrom('.', ','),
      (hundredths, separator) => {
        expect(readDecimal((hundredths / 100).toFixed(2).replace('.', separator))).toBe(hundredths / 100);
      },
    ),
  );
});

it('reads any sequence of keypad characters as a finite number or null', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,- ') }), (text) => {
      expect(Number.isFinite(readDecimal(text) ?? 0)).toBe(true);
    }),
  );
});
