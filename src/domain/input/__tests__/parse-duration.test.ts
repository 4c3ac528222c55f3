import fc from 'fast-check';

import { fail, succeed } from '@core/result';

import { parseDuration, readDuration } from '../parse-duration';

it.each([
  ['10:30', 630],
  ['10.30', 630],
  ['10,30', 630],
  [' 09:05 ', 545],
  ['9', 540],
  ['9:', 540],
  ['0:00', 0],
  ['120:00', 7200],
  ['1:05:00', 3900],
])('parses %p as %p s', (text, expected) => {
  expect(parseDuration(text)).toEqual(succeed(expected));
});

it('parses blank text as null', () => {
  expect(parseDuration(' ')).toEqual(succeed(null));
});

it.each(['9:5', '10.5', '630', '9:60', '-9:00', ':30', '9 min', '1:00:00:00'])('refuses %p', (text) => {
  expect(parseDuration(text)).toEqual(fail('notADuration'));
});

it('reads invalid text as null', () => {
  expect(readDuration('9:5')).toBeNull();
});

it('reads back any duration written as m:ss', () => {
  fc.assert(
    fc.property(fc.nat(59_999), (totalSec) => {
      expect(readDuration(`${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`)).toBe(totalSec);
    }),
  );
});
