import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updatePreferences } from '@application/settings/settings-operations';
import type { HistorySuggestion } from '@domain/plan/history-suggestion';
import { sumPhaseDurations } from '@domain/plan/phase';
import { MIN_HISTORY_SAMPLE_COUNT } from '@domain/plan/predict-phase-durations';
import type { CompletedRoast } from '@domain/roast/roast-log';
import { formatDuration } from '@presentation/base/formatting/format-duration';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { useApp, useAppStore } from '@presentation/base/hooks/app-context';
import { Notice } from '@presentation/base/widgets/feedback/notice';
import { RowGroup } from '@presentation/base/widgets/lists/row-group';
import { SwitchRow } from '@presentation/base/widgets/lists/switch-row';
import { Caption } from '@presentation/base/widgets/text/app-text';

interface PlanBasisControlProps {
  suggestion: HistorySuggestion | null;
  repeatedLog: CompletedRoast | null;
  onStopRepeating: () => void;
}

export function PlanBasisControl({
  suggestion,
  repeatedLog,
  onStopRepeating,
}: PlanBasisControlProps): ReactElement | null {
  const { t } = useTranslation();
  const app = useApp();
  const { formatDate } = useFormatter();
  const isHistoryEnabled = useAppStore('settings', (settings) => settings.historyPlanningEnabled);
  const areLogsLoaded = useAppStore('logs', ({ isLoaded }) => isLoaded);

  if (repeatedLog) {
    return (
      <Notice
        icon="repeat"
        message={t('plan.repeating', { date: formatDate(repeatedLog.startedAt) })}
        action={{ label: t('plan.stopRepeating'), onPress: onStopRepeating }}
      />
    );
  }
  if (!areLogsLoaded) return null;
  if (!suggestion)
    return <Caption isCentered>{t('plan.history.unavailable', { minimum: MIN_HISTORY_SAMPLE_COUNT })}</Caption>;

  const { durations, sampleCount } = suggestion;
  return (
    <RowGroup>
      <SwitchRow
        icon="analytics-outline"
        title={t('plan.history.title')}
        subtitle={t('plan.history.suggestion', {
          sampleCount,
          firstCrack: formatDuration(durations.dryingSec + durations.maillardSec),
          drop: formatDuration(sumPhaseDurations(durations)),
        })}
        isOn={isHistoryEnabled}
        onChange={(historyPlanningEnabled) => void updatePreferences(app, { historyPlanningEnabled })}
      />
    </RowGroup>
  );
}
