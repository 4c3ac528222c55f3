import { addMs, countCalendarDays, getDurationMs, HOUR_MS } from '../iso-date-time';

it('measures real time across a daylight saving change', () => {
  expect(getDurationMs('2027-03-28T01:30:00+01:00', '2027-03-28T03:30:00+02:00')).toBe(HOUR_MS);
});

it('returns a UTC instant from an addition', () => {
  expect(addMs('2027-01-11T10:00:00+01:00', 1500)).toBe('2027-01-11T09:00:01.500Z');
});

it.each([
  ['2027-01-11T00:05:00+01:00', '2027-01-11T23:55:00+01:00', 0],
  ['2027-01-11T23:55:00+01:00', '2027-01-12T00:05:00+01:00', 1],
  ['2027-03-27T12:00:00+01:00', '2027-03-29T12:00:00+02:00', 2],
])('counts the local midnights from %s to %s as %p', (start, end, expected) => {
  expect(countCalendarDays(start, end)).toBe(expected);
});
