import fc from 'fast-check';

import { HISTORY_WINDOW_SIZE, predictPhaseDurations } from '../predict-phase-durations';

const NEXT_ROAST = {
  roastedAt: '2027-06-01T09:00:00.000Z',
  beanId: null,
  profileId: null,
  chargeWeightG: null,
  weatherTempC: null,
  weatherHumidityPct: null,
};
const FAST = { actualDryingSec: 240, actualMaillardSec: 150 };
const SLOW = { actualDryingSec: 330, actualMaillardSec: 220 };
const FAST_PREDICTION = { dryingSec: 240, maillardSec: 150 };
const SLOW_PREDICTION = { dryingSec: 330, maillardSec: 220 };

/** Builds one roast a day, oldest first. */
function buildHistory(...roasts) {
  return roasts.map((overrides, index) => ({
    ...NEXT_ROAST,
    roastedAt: new Date(Date.UTC(2027, 0, 1 + index, 9)).toISOString(),
    actualDevelopmentSec: 110,
    ...overrides,
  }));
}

function repeatRoast(roast, count) {
  return Array(count).fill(roast);
}

describe('usable roasts', () => {
  it.each([0, 1, 2])('returns null for %i roasts', (roastCount) => {
    expect(predictPhaseDurations(buildHistory(...repeatRoast(FAST, roastCount)), NEXT_ROAST)).toBeNull();
  });

  it('predicts from three roasts', () => {
    expect(predictPhaseDurations(buildHistory(FAST, FAST, FAST), NEXT_ROAST)).toEqual({
      ...FAST_PREDICTION,
      sampleCount: 3,
    });
  });

  it.each([
    ['a missed dry end', { actualDryingSec: null, actualMaillardSec: null }],
    ['an abort part-way through Maillard', { actualDryingSec: 250, actualMaillardSec: 40, actualDevelopmentSec: null }],
    ['an abort before first crack', { actualDryingSec: 250, actualMaillardSec: null, actualDevelopmentSec: null }],
    ['a double tap', { actualDryingSec: 250, actualMaillardSec: 0 }],
    ['a first crack within the first minute', { actualDryingSec: 4, actualMaillardSec: 3 }],
  ])('does not count a roast with %s', (_description, unusableRoast) => {
    expect(predictPhaseDurations(buildHistory(FAST, FAST, unusableRoast), NEXT_ROAST)).toBeNull();
  });

  it('counts every roast of a log that records no Development', () => {
    const history = buildHistory(...Array(3).fill({ ...FAST, actualDevelopmentSec: null }));

    expect(predictPhaseDurations(history, NEXT_ROAST).sampleCount).toBe(3);
  });

  it('reads no more roasts than the window holds', () => {
    const history = buildHistory(...repeatRoast(FAST, HISTORY_WINDOW_SIZE + 10));

    expect(predictPhaseDurations(history, NEXT_ROAST).sampleCount).toBe(HISTORY_WINDOW_SIZE);
  });

  it('does not let unusable roasts fill the window', () => {
    const unusableRoasts = repeatRoast({ actualDryingSec: null, actualMaillardSec: null }, HISTORY_WINDOW_SIZE);

    expect(predictPhaseDurations(buildHistory(FAST, FAST, FAST, ...unusableRoasts), NEXT_ROAST).sampleCount).toBe(3);
  });
});

describe('weights', () => {
  it('favors recent roasts over more numerous older ones', () => {
    const history = buildHistory(...repeatRoast(SLOW, 20), ...repeatRoast(FAST, 6));

    expect(predictPhaseDurations(history, NEXT_ROAST)).toMatchObject(FAST_PREDICTION);
  });

  it.each([
    ['the same bean', { beanId: 'kenya' }, { beanId: 'kenya' }],
    ['the same profile', { profileId: 'dark' }, { profileId: 'dark' }],
    ['a charge weight within 10 %', { chargeWeightG: 230 }, { chargeWeightG: 250 }],
  ])('favors roasts with %s', (_description, pastFields, nextFields) => {
    const matchingRoast = { ...SLOW, ...pastFields };
    const history = buildHistory(matchingRoast, FAST, matchingRoast, FAST);

    expect(predictPhaseDurations(history, { ...NEXT_ROAST, ...nextFields })).toMatchObject(SLOW_PREDICTION);
  });

  it('does not favor a charge weight that differs by more than 10 %', () => {
    const smallerRoast = { ...SLOW, chargeWeightG: 220 };
    const history = buildHistory(smallerRoast, FAST, smallerRoast, FAST);

    expect(predictPhaseDurations(history, { ...NEXT_ROAST, chargeWeightG: 250 })).toMatchObject(FAST_PREDICTION);
  });

  it('does not treat two unknown beans as the same bean', () => {
    const history = buildHistory(SLOW, { ...FAST, beanId: 'kenya' }, SLOW, { ...FAST, beanId: 'kenya' });

    expect(predictPhaseDurations(history, NEXT_ROAST)).toMatchObject(FAST_PREDICTION);
  });

  it.each([
    ['warm', '2027-01-02T09:40:00Z', FAST_PREDICTION],
    ['cold', '2027-01-02T15:00:00Z', SLOW_PREDICTION],
  ])('favors earlier %s starts for a start of that kind', (_kind, roastedAt, expectedPrediction) => {
    const history = buildHistory(
      { ...SLOW, roastedAt: '2027-01-01T09:00:00Z' },
      { ...FAST, roastedAt: '2027-01-01T09:20:00Z' },
      { ...SLOW, roastedAt: '2027-01-02T09:00:00Z' },
      { ...FAST, roastedAt: '2027-01-02T09:20:00Z' },
    );

    expect(predictPhaseDurations(history, { ...NEXT_ROAST, roastedAt })).toMatchObject(expectedPrediction);
  });

  it('ignores the weather', () => {
    const coldRoast = { ...NEXT_ROAST, weatherTempC: -5, weatherHumidityPct: 95 };

    expect(predictPhaseDurations(buildHistory(FAST, FAST, FAST), coldRoast)).toMatchObject(FAST_PREDICTION);
  });
});

describe('robustness', () => {
  it('ignores a mistimed first crack in the latest roast', () => {
    const history = buildHistory(FAST, FAST, { ...FAST, actualMaillardSec: 900 });

    expect(predictPhaseDurations(history, NEXT_ROAST)).toMatchObject(FAST_PREDICTION);
  });

  it('predicts the same first crack wherever dry end was marked', () => {
    const roasts = [30, 200, 380, 100].map((dryEndSec) => ({
      actualDryingSec: dryEndSec,
      actualMaillardSec: 390 - dryEndSec,
    }));

    const { dryingSec, maillardSec } = predictPhaseDurations(buildHistory(...roasts), NEXT_ROAST);

    expect(dryingSec + maillardSec).toBe(390);
  });

  it('returns positive whole seconds for any usable history', () => {
    const roastArbitrary = fc.record({
      actualDryingSec: fc.double({ min: 1, max: 900, noNaN: true }),
      actualMaillardSec: fc.double({ min: 60, max: 900, noNaN: true }),
      beanId: fc.constantFrom(null, 'kenya', 'brazil'),
    });

    fc.assert(
      fc.property(fc.array(roastArbitrary, { minLength: 3, maxLength: 40 }), (roasts) => {
        const { dryingSec, maillardSec } = predictPhaseDurations(buildHistory(...roasts), {
          ...NEXT_ROAST,
          beanId: 'kenya',
        });

        return [dryingSec, maillardSec].every((durationSec) => Number.isInteger(durationSec) && durationSec > 0);
      }),
    );
  });
});
