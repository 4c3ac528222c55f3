import { calculateMean } from '@core/math';
import type { CompletedRoast } from '@domain/roast/roast-log';
import { calculateDevelopmentRatioPct, calculateWeightLossPct } from '@domain/roast/roast-metrics';

export interface BeanStatistics {
  /** Finished roasts, newest first. Aborted roasts would distort every figure. */
  roasts: CompletedRoast[];
  meanRating: number | null;
  meanWeightLossPct: number | null;
  meanDevelopmentRatioPct: number | null;
  /** The newest roast with the highest rating. */
  bestRoast: CompletedRoast | null;
}

export function calculateBeanStatistics(logs: readonly CompletedRoast[], beanId: string): BeanStatistics {
  const roasts = logs.filter((log) => log.beanId === beanId && log.state === 'finished');
  return {
    roasts,
    meanRating: calculateMean(roasts.map(({ rating }) => rating)),
    meanWeightLossPct: calculateMean(roasts.map(calculateWeightLossPct)),
    meanDevelopmentRatioPct: calculateMean(roasts.map(calculateDevelopmentRatioPct)),
    bestRoast: roasts.reduce<CompletedRoast | null>(
      (best, roast) => ((roast.rating ?? 0) > (best?.rating ?? 0) ? roast : best),
      null,
    ),
  };
}
