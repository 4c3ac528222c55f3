import type { TFunction } from 'i18next';

import { roundHalfUp } from '@core/math';
import { GENERIC_BEAN } from '@domain/beans/bean';
import type { Phase } from '@domain/plan/phase';
import { calculateBeanFactors, calculateWeatherFactors } from '@domain/plan/phase-factors';
import type { PlanSelection } from '@domain/plan/planned-roast';
import type { PlanBasis } from '@domain/roast/roast-log';
import type { WeatherConditions } from '@domain/weather/weather-conditions';
import type { Formatter } from '@presentation/base/formatting/create-formatter';
import { joinParts } from '@presentation/base/formatting/join-parts';

interface PhaseFactorsInput {
  phase: Phase;
  basis: PlanBasis;
  selection: PlanSelection;
  weather: WeatherConditions;
}

/** Says what produced the planned duration of `phase`. */
export function describePhaseFactors(
  t: TFunction,
  formatter: Formatter,
  { phase, basis, selection, weather }: PhaseFactorsInput,
): string {
  if (basis === 'repeat') return t('plan.factors.repeated');
  if (phase === 'development') {
    return basis === 'history'
      ? t('plan.factors.profileShare', { share: formatter.formatPercent(selection.profile.developmentPct) })
      : t('plan.factors.notAffected');
  }
  if (basis === 'history') return t('plan.factors.history');

  const bean = selection.bean ?? GENERIC_BEAN;
  const { temperatureEffect, humidityEffect, multiplier, isClamped } = calculateWeatherFactors(phase, weather);
  const { density, process, moisture } = calculateBeanFactors(phase, bean);
  const describeEffect = (name: string, effect: number): string | false => {
    const effectPct = roundHalfUp(effect * 100, 1);
    return effectPct !== 0 && `${name}\u00a0${formatter.formatSignedPercent(effectPct)}`;
  };

  const weatherParts = isClamped
    ? [describeEffect(t('plan.factors.weatherLimit'), multiplier - 1)]
    : [
        describeEffect(temperatureEffect > 0 ? t('plan.factors.cool') : t('plan.factors.warm'), temperatureEffect),
        describeEffect(humidityEffect > 0 ? t('plan.factors.damp') : t('plan.factors.dry'), humidityEffect),
      ];
  const description = joinParts(
    ...weatherParts,
    describeEffect(t(`bean.densitySummaries.${bean.density}`), density - 1),
    describeEffect(t(`bean.processes.${bean.process}`), process - 1),
    describeEffect(t('plan.factors.moisture'), moisture - 1),
  );
  return description || t('plan.factors.none');
}
