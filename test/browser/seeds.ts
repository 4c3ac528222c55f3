import { createHourlyForecast } from '@dev/fakes/fake-weather-source';
import { createSampleData } from '@dev/sample-data/create-sample-data';
import { applyEventTimes } from '@domain/roast/event-times';
import { buildRunningRoast } from '@test/builders/roast';
import { buildSnapshot } from '@test/builders/snapshot';
import { getTimeAfterSec, NOW } from '@test/builders/time';

export const LONG_NAME = 'Finca Los Pirineos Pacamara Anaeróbico, microlote de altura7';

export function buildWeatherRecords({ ageSec = 300, settings = {}, ...overrides } = {}) {
  const fetchedAt = getTimeAfterSec(-ageSec);
  const hourly = createHourlyForecast({ temperatureC: 10, humidityPct: 70 }, fetchedAt);
  const snapshot = buildSnapshot({ fetchedAt, hourly, ...overrides });
  return { snapshots: [snapshot], settings: { lastWeatherId: snapshot.id, lastChargeWeightG: 500, ...settings } };
}

export function buildSampleRecords(logCount = 48, weatherOptions = {}) {
  const records = { ...createSampleData(logCount, NOW), ...buildWeatherRecords(weatherOptions) };
  return { ...records, settings: { ...records.settings, lastBatchNumber: logCount } };
}

/** Returns the sample records with 60-character names, and long notes and weights, on everything. */
export function buildLongTextRecords() {
  const { beans, profiles, plans, logs, snapshots, settings } = buildSampleRecords(48, {
    temperatureC: -12.5,
    humidityPct: 100,
  });
  const references = { beanId: beans[0].id, profileId: profiles[0].id, chargeWeightG: 120_000.5 };
  const notes = 'Quiet first crack, then a flick that needed less heat. '.repeat(8);
  return {
    snapshots,
    settings: { ...settings, lastBeanId: references.beanId, lastProfileId: references.profileId },
    beans: Array.from({ length: 14 }, (_, index) => ({
      ...beans[0],
      ...(index > 0 && { id: `bean-${index}` }),
      name: LONG_NAME,
      origin: LONG_NAME,
      moisturePct: 13.5,
    })),
    profiles: profiles.map((profile) => ({ ...profile, name: LONG_NAME })),
    plans: plans.map((plan) => ({ ...plan, ...references })),
    logs: logs.map((log) => ({
      ...log,
      ...references,
      notes,
      endWeightG: 101_250.5,
      weatherTempC: -12.5,
      batchNumber: log.batchNumber + 10_000,
    })),
  };
}

/** Returns a roast that has run for `elapsedSec` at `NOW`. */
export function buildActiveRoast(elapsedSec, overrides = {}) {
  const roast = buildRunningRoast({
    batchNumber: 49,
    chargeWeightG: 500,
    startedAt: getTimeAfterSec(-elapsedSec),
    recordedElapsedMs: elapsedSec * 1000,
    ...overrides,
  });
  return applyEventTimes(roast, roast);
}
