import type { App } from '@application/app';
import { getLogs } from '@application/logs/log-operations';
import { findRecord, getRecords, saveRecords } from '@application/records';
import { updateSettings } from '@application/settings/settings-operations';
import { getCurrentSnapshot } from '@application/weather/weather-operations';
import { calculateRoastPlan } from '@domain/plan/calculate-roast-plan';
import { suggestFromHistory } from '@domain/plan/history-suggestion';
import { PHASES } from '@domain/plan/phase';
import { applyWeather, createPlannedRoast, type PlanSelection, type PlanTimes } from '@domain/plan/planned-roast';
import { findProfile } from '@domain/profiles/roast-profile';
import { hasPlan, type PlannedRoast, type RoastLog } from '@domain/roast/roast-log';
import { getPlannedDurations } from '@domain/roast/roast-metrics';
import { getRememberedSelection } from '@domain/settings/settings';
import type { WriteResult } from '@domain/storage/database';
import type { WeatherSnapshot } from '@domain/weather/weather-snapshot';

/** Returns an unsaved plan. */
export function createPlan(
  app: App,
  selection: PlanSelection,
  times: PlanTimes,
  weather: WeatherSnapshot,
): PlannedRoast {
  const { createId, clock } = app.services;
  return createPlannedRoast({ id: createId(), now: clock.getNow(), selection, times, weather });
}

export function savePlan(app: App, plan: PlannedRoast): Promise<WriteResult> {
  void updateSettings(app, getRememberedSelection(plan));
  return saveRecords(app, 'plans', [plan]);
}

function recalculateTimes(app: App, log: RoastLog, selection: PlanSelection, weather: WeatherSnapshot): PlanTimes {
  if (log.planBasis === 'repeat' && hasPlan(log)) return { basis: 'repeat', durations: getPlannedDurations(log) };

  const suggestion =
    log.planBasis === 'history' && suggestFromHistory(getLogs(app), selection, weather, app.services.clock.getNow());
  if (suggestion) return { basis: 'history', durations: suggestion.durations };
  return { basis: 'formula', durations: calculateRoastPlan({ ...selection, weather }) };
}

/**
 * Returns an unsaved plan with the bean, profile, weight and basis of `log`, under the current weather.
 * Returns null if there is no weather or the profile no longer exists.
 */
export function replanRoast(app: App, log: RoastLog): PlannedRoast | null {
  const weather = getCurrentSnapshot(app);
  const profile = findProfile(getRecords(app, 'profiles'), log.profileId);
  if (!weather || !profile) return null;

  const selection = {
    profile,
    bean: findRecord(app, 'beans', log.beanId),
    baseTotalSec: log.baseTotalSec ?? profile.baseTotalSec,
    chargeWeightG: log.chargeWeightG,
  };
  return createPlan(app, selection, recalculateTimes(app, log, selection, weather), weather);
}

export interface SavedPlanOptions {
  /** The saved times, with the current weather recorded. */
  saved: PlannedRoast;
  /** Null unless the weather has changed the times. */
  recalculated: PlannedRoast | null;
}

export function getSavedPlanOptions(app: App, plan: PlannedRoast): SavedPlanOptions {
  const weather = getCurrentSnapshot(app);
  if (!weather) return { saved: plan, recalculated: null };

  const saved = applyWeather(plan, weather, findRecord(app, 'beans', plan.beanId));
  const hasWeatherChanged =
    weather.temperatureC !== plan.weatherTempC || weather.humidityPct !== plan.weatherHumidityPct;
  // The factors of a deleted bean are unknown, so its plan keeps the saved times.
  const canRecalculate = hasWeatherChanged && plan.planBasis === 'formula' && plan.deletedBeanName === null;
  const newPlan = canRecalculate ? replanRoast(app, plan) : null;
  if (!newPlan) return { saved, recalculated: null };

  const hasDifferentTimes = PHASES.some(
    (phase) => getPlannedDurations(newPlan)[`${phase}Sec`] !== getPlannedDurations(plan)[`${phase}Sec`],
  );
  return { saved, recalculated: hasDifferentTimes ? { ...newPlan, id: plan.id, createdAt: plan.createdAt } : null };
}
