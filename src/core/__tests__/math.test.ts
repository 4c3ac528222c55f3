import { calculateMean, clamp, isInRange, roundHalfUp } from '../math';

const RANGE = { min: 1, max: 5 };

describe('roundHalfUp', () => {
  it.each([
    [283.5, 0, 284],
    [283.49999999999994, 0, 284],
    [283.499, 0, 283],
    [1.005, 2, 1.01],
    [-2.5, 0, -2],
  ])('rounds %p with decimalCount %p to %p', (value, decimalCount, expected) => {
    expect(roundHalfUp(value, decimalCount)).toBe(expected);
  });

  it('never returns negative zero', () => {
    expect(roundHalfUp(-0.04, 1)).toBe(0);
  });
});

it('clamps a value to the nearest bound', () => {
  expect([0, 3, 6].map((value) => clamp(value, RANGE))).toEqual([1, 3, 5]);
});

it('includes both bounds in a range', () => {
  expect([0.9, 1, 5, 5.1].filter((value) => isInRange(value, RANGE))).toEqual([1, 5]);
});

describe('calculateMean', () => {
  it('skips null values and counts zeros', () => {
    expect(calculateMean([0, null, 3])).toBe(1.5);
  });

  it('returns null if there is no number', () => {
    expect(calculateMean([null])).toBeNull();
  });
});
