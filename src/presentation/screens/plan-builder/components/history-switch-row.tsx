import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updatePreferences } from '@application/settings/settings-operations';
import type { HistorySuggestion } from '@domain/plan/history-suggestion';
import { sumPhaseDurations } from '@domain/plan/phase';
import { formatDuration } from '@presentation/base/formatting/format-duration';
import { useApp, useAppStore } from '@presentation/base/hooks/app-context';
import { SwitchRow } from '@presentation/base/widgets/lists/switch-row';

export function HistorySwitchRow({
  suggestion: { durations, sampleCount },
}: {
  suggestion: HistorySuggestion;
}): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const isHistoryEnabled = useAppStore('settings', (settings) => settings.historyPlanningEnabled);

  return (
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
  );
}
