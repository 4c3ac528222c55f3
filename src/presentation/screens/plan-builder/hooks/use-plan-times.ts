import { calculateRoastPlan } from '@domain/plan/calculate-roast-plan';
import { suggestFromHistory, type HistorySuggestion } from '@domain/plan/history-suggestion';
import type { PlanSelection, PlanTimes } from '@domain/plan/planned-roast';
import type { CompletedRoast } from '@domain/roast/roast-log';
import { getActualDurations } from '@domain/roast/roast-metrics';
import type { WeatherConditions } from '@domain/weather/weather-conditions';
import { useAppStore } from '@presentation/base/hooks/app-context';
import { useLog } from '@presentation/base/hooks/use-log';
import { useNow } from '@presentation/base/hooks/use-now';

interface PlanTimesState {
  times: PlanTimes;
  suggestion: HistorySuggestion | null;
  repeatedLog: CompletedRoast | null;
}

/** A repeated roast takes precedence, then the history if it is switched on and sufficient, then the formula. */
export function usePlanTimes(
  selection: PlanSelection,
  weather: WeatherConditions,
  repeatedLogId: string | null,
): PlanTimesState {
  const now = useNow();
  const logs = useAppStore('logs', (state) => state.logs);
  const isHistoryEnabled = useAppStore('settings', (settings) => settings.historyPlanningEnabled);
  const repeatedLog = useLog(repeatedLogId);
  const repeatedDurations = repeatedLog && getActualDurations(repeatedLog);
  if (repeatedDurations)
    return { times: { basis: 'repeat', durations: repeatedDurations }, suggestion: null, repeatedLog };

  const suggestion = suggestFromHistory(logs, selection, weather, now);
  const times: PlanTimes =
    suggestion && isHistoryEnabled
      ? { basis: 'history', durations: suggestion.durations }
      : { basis: 'formula', durations: calculateRoastPlan({ ...selection, weather }) };
  return { times, suggestion, repeatedLog: null };
}
