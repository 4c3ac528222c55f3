import { formatDuration, formatSignedDuration } from '../format-duration';

it.each([
  [null, '–'],
  [0, '0:00'],
  [65, '1:05'],
  [3599, '59:59'],
  [3600, '1:00:00'],
])('formats the duration %p as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it.each([
  [34, '+0:34'],
  [-65, '−1:05'],
  [0, '±0:00'],
])('formats the difference %d as %s', (durationSec, expected) => {
  expect(formatSignedDuration(durationSec)).toBe(expected);
});
