import { readEventTimes, readWeightLossPct } from '../log-form';

describe('readEventTimes', () => {
  const form = { dryEnd: '5:00', firstCrack: '9:00', secondCrack: '', drop: '11:00' };

  it('reads each time, and a blank mark as null', () => {
    expect(readEventTimes(form)).toEqual({ dryEndSec: 300, firstCrackSec: 540, secondCrackSec: null, totalSec: 660 });
  });

  it.each([
    ['a blank drop', { drop: '' }],
    ['an incomplete time', { firstCrack: '9:5' }],
    ['times out of order', { firstCrack: '4:00' }],
  ])('returns null for %s', (_, overrides) => {
    expect(readEventTimes({ ...form, ...overrides })).toBeNull();
  });
});

describe('readWeightLossPct', () => {
  it('reads a decimal comma and rounds to one decimal', () => {
    expect(readWeightLossPct({ chargeWeight: '300', endWeight: '258,3' })).toBe(13.9);
  });

  it.each([
    ['', '250'],
    ['300', ''],
    ['300', '300'],
    ['1,000', '850'],
  ])('returns null for chargeWeight "%s" and endWeight "%s"', (chargeWeight, endWeight) => {
    expect(readWeightLossPct({ chargeWeight, endWeight })).toBeNull();
  });
});
