import { formatReport } from '../format-report';
import { runBacktest } from '../run-backtest';

/** Builds one roast a day. In neutral weather the formula plans 284 s of drying and 233 s of Maillard. */
function buildRoasts(count, lastRoastOverrides = {}) {
  return Array.from({ length: count }, (_, index) => ({
    roastedAt: new Date(Date.UTC(2027, 0, 1 + index)).toISOString(),
    beanId: null,
    profileId: null,
    chargeWeightG: null,
    weatherTempC: null,
    weatherHumidityPct: null,
    actualDryingSec: 250,
    actualMaillardSec: 200,
    actualDevelopmentSec: 100,
    ...(index === count - 1 ? lastRoastOverrides : {}),
  }));
}

describe('runBacktest', () => {
  it('returns null for five roasts', () => {
    expect(runBacktest(buildRoasts(5))).toBeNull();
  });

  it('scores from the sixth roast', () => {
    expect(runBacktest(buildRoasts(8)).scoredRoastCount).toBe(3);
  });

  it('does not score a roast without both marks', () => {
    expect(runBacktest(buildRoasts(8, { actualMaillardSec: null })).scoredRoastCount).toBe(2);
  });

  it('measures the history errors against the earlier roasts', () => {
    const { history } = runBacktest(buildRoasts(6, { actualDryingSec: 280, actualMaillardSec: 190 }));

    expect(history).toEqual({ beforeRoastSec: 20, afterDryEndSec: 10 });
  });

  it('gives the formula neutral weather where it is missing', () => {
    expect(runBacktest(buildRoasts(6)).formula).toEqual({ beforeRoastSec: 67, afterDryEndSec: 33 });
  });

  it('gives the formula the recorded weather', () => {
    const { formula } = runBacktest(buildRoasts(6, { weatherTempC: 10, weatherHumidityPct: 70 }));

    expect(formula).toEqual({ beforeRoastSec: 318 + 245 - 450, afterDryEndSec: 245 - 200 });
  });
});

describe('formatReport', () => {
  it("compares both history errors with the formula's error before the roast", () => {
    const report = formatReport({
      scoredRoastCount: 10,
      formula: { beforeRoastSec: 100, afterDryEndSec: 80 },
      history: { beforeRoastSec: 110, afterDryEndSec: 50 },
    });

    expect(report).toMatch(/Before the roast +100\.0 s +110\.0 s +10\.0 % above 100\.0 s .*missed/);
    expect(report).toMatch(/Dry end known +80\.0 s +50\.0 s +50\.0 % below 100\.0 s .*met/);
  });
});
