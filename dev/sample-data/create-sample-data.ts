import { roundHalfUp } from '@core/math';
import type { Bean, BeanValues } from '@domain/beans/bean';
import { calculateRoastPlan } from '@domain/plan/calculate-roast-plan';
import { createPlannedRoast } from '@domain/plan/planned-roast';
import { BUILT_IN_PROFILES, isBuiltInProfileId, type RoastProfile } from '@domain/profiles/roast-profile';
import type { CompletedRoast, PlannedRoast } from '@domain/roast/roast-log';
import { completeRoast, markNextEvent, startRoast } from '@domain/roast/roast-timer';
import { HOUR_MS, MINUTE_MS, toIsoDateTime, type IsoDateTime } from '@domain/time/iso-date-time';

export interface SampleData {
  beans: Bean[];
  profiles: RoastProfile[];
  plans: PlannedRoast[];
  /** Oldest first. */
  logs: CompletedRoast[];
}

const BEANS: BeanValues[] = [
  { name: 'Guji Natural', origin: 'Ethiopia', density: 'high', process: 'natural', moisturePct: 10.8 },
  { name: 'Huila Washed', origin: 'Colombia', density: 'high', process: 'washed', moisturePct: 11.4 },
  { name: 'Cerrado', origin: 'Brazil', density: 'low', process: 'natural', moisturePct: null },
  { name: 'Tarrazú Honey', origin: 'Costa Rica', density: 'medium', process: 'honey', moisturePct: 11 },
  { name: 'Nyeri AB', origin: 'Kenya', density: 'high', process: 'washed', moisturePct: 10.2 },
  { name: 'Gayo Wet-Hulled', origin: 'Indonesia', density: 'low', process: 'other', moisturePct: 12.6 },
];

const NOTES = [
  '',
  'Quiet first crack. Blueberry and cocoa on day four.',
  'Stalled before first crack; more heat after dry end next time.',
  '',
  'Even color, little chaff. Caramel, red apple and a long finish.',
  'Good as espresso, a bit flat as café au lait.',
];

const BATCHES_PER_DAY = 3;
const SAMPLE_PERIOD_HOURS = 10 * 365 * 24;

type Random = () => number;

/** A Lehmer generator, so that the same arguments always give the same data. */
function createRandom(): Random {
  let state = 20270111;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

function pickItem<Item>(items: readonly Item[], random: Random): Item {
  return items[Math.floor(random() * items.length)] as Item;
}

/** Returns an id with the length and shape of a UUID. */
function createSampleId(kindIndex: number, index: number): string {
  return `5a3b1e00-000${kindIndex}-4000-8000-${String(index).padStart(12, '0')}`;
}

function createPlan(id: string, now: IsoDateTime, bean: Bean, profile: RoastProfile, random: Random): PlannedRoast {
  const weather = {
    id: createSampleId(0, 0),
    fetchedAt: now,
    latitude: null,
    longitude: null,
    source: 'forecast' as const,
    expiresAt: null,
    hourly: [],
    forecastHourAt: null,
    temperatureC: roundHalfUp(4 + random() * 20),
    humidityPct: roundHalfUp(45 + random() * 40),
  };
  const selection = { profile, bean, baseTotalSec: profile.baseTotalSec, chargeWeightG: pickItem([250, 500], random) };
  const durations = calculateRoastPlan({ ...selection, weather });
  return createPlannedRoast({ id, now, selection, weather, times: { basis: 'formula', durations } });
}

function simulateRoast(plan: PlannedRoast, random: Random): CompletedRoast {
  const varySec = (plannedSec: number): number => roundHalfUp(plannedSec * (0.9 + random() * 0.16));
  const dryEndSec = varySec(plan.plannedDryingSec);
  const firstCrackSec = dryEndSec + varySec(plan.plannedMaillardSec);
  const roastInMaillard = markNextEvent(startRoast(plan, plan.createdAt), dryEndSec);
  if (random() < 0.06) return completeRoast(roastInMaillard, 'aborted', dryEndSec + 40);

  const totalSec = firstCrackSec + varySec(plan.plannedDevelopmentSec);
  return {
    ...completeRoast(markNextEvent(roastInMaillard, firstCrackSec), 'finished', totalSec),
    endWeightG: roundHalfUp((plan.chargeWeightG ?? 0) * (0.83 + random() * 0.04)),
    levelReached: plan.profileId !== null && isBuiltInProfileId(plan.profileId) ? plan.profileId : 'medium',
    rating: pickItem([3, 4, 4, 5], random),
    notes: pickItem(NOTES, random),
  };
}

/** Returns `logCount` roasts before `now`, in weekly runs of three, or denser if those would span over ten years. */
export function createSampleData(logCount: number, now: IsoDateTime): SampleData {
  const random = createRandom();
  const timestamps = { createdAt: now, updatedAt: now };
  const beans = BEANS.map((values, index) => ({ ...values, ...timestamps, id: createSampleId(1, index) }));
  const espressoProfile = {
    ...timestamps,
    id: createSampleId(2, 0),
    name: 'Slow espresso',
    builtIn: false,
    dryingPct: 42,
    maillardPct: 37,
    developmentPct: 21,
    baseTotalSec: 720,
  };
  const profiles = [...BUILT_IN_PROFILES, espressoProfile];
  const createRandomPlan = (id: string, createdAt: IsoDateTime): PlannedRoast =>
    createPlan(id, createdAt, pickItem(beans, random), pickItem(profiles, random), random);

  const runIntervalMs = Math.min(7 * 24, Math.floor((SAMPLE_PERIOD_HOURS * BATCHES_PER_DAY) / logCount)) * HOUR_MS;
  const logs = Array.from({ length: logCount }, (_, index) => {
    const laterLogCount = logCount - 1 - index;
    const ageMs =
      42 * HOUR_MS +
      Math.floor(laterLogCount / BATCHES_PER_DAY) * runIntervalMs +
      (laterLogCount % BATCHES_PER_DAY) * 20 * MINUTE_MS;
    const plan = createRandomPlan(createSampleId(3, index), toIsoDateTime(Date.parse(now) - ageMs));
    return { ...simulateRoast(plan, random), batchNumber: index + 1 };
  });
  return { beans, profiles: [espressoProfile], plans: [createRandomPlan(createSampleId(4, 0), now)], logs };
}
