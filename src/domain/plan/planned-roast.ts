import type { Bean, BeanProperties } from '@domain/beans/bean';
import type { RoastProfile } from '@domain/profiles/roast-profile';
import { createBlankLog, type PlanBasis, type PlannedRoast } from '@domain/roast/roast-log';
import type { IsoDateTime } from '@domain/time/iso-date-time';
import type { WeatherSnapshot } from '@domain/weather/weather-snapshot';

import { calculateDifficultyIndex } from './difficulty';
import type { PhaseDurations } from './phase';

/** What the user picks in the Plan builder. */
export interface PlanSelection {
  profile: RoastProfile;
  bean: Bean | null;
  baseTotalSec: number;
  chargeWeightG: number | null;
}

export interface PlanTimes {
  basis: PlanBasis;
  durations: PhaseDurations;
}

export function applyWeather(roast: PlannedRoast, weather: WeatherSnapshot, bean: BeanProperties | null): PlannedRoast {
  return {
    ...roast,
    weatherId: weather.id,
    weatherSource: weather.source,
    weatherTempC: weather.temperatureC,
    weatherHumidityPct: weather.humidityPct,
    difficultyIndex: calculateDifficultyIndex(weather, bean),
  };
}

interface PlannedRoastInput {
  id: string;
  now: IsoDateTime;
  selection: PlanSelection;
  times: PlanTimes;
  weather: WeatherSnapshot;
}

export function createPlannedRoast({ id, now, selection, times, weather }: PlannedRoastInput): PlannedRoast {
  const roast: PlannedRoast = {
    ...createBlankLog(id, 'timer', now),
    profileId: selection.profile.id,
    beanId: selection.bean?.id ?? null,
    chargeWeightG: selection.chargeWeightG,
    baseTotalSec: selection.baseTotalSec,
    targetDevelopmentPct: selection.profile.developmentPct,
    planBasis: times.basis,
    plannedDryingSec: times.durations.dryingSec,
    plannedMaillardSec: times.durations.maillardSec,
    plannedDevelopmentSec: times.durations.developmentSec,
  };
  return applyWeather(roast, weather, selection.bean);
}
