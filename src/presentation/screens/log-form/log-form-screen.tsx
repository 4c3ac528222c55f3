import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { App } from '@application/app';
import { createManualLog, type CompletedRoast } from '@domain/roast/roast-log';
import { completeRoast } from '@domain/roast/roast-timer';
import { useApp, useAppStore } from '@presentation/base/hooks/app-context';
import { useLog } from '@presentation/base/hooks/use-log';
import { MissingLogScreen } from '@presentation/base/widgets/feedback/missing-log-screen';
import type { ScreenProps } from '@presentation/navigation/routes';

import { LogEditor } from './components/log-editor';
import type { LogFormMode } from './log-form-values';

/** Returns the log that the form starts from in the modes that have no stored log yet. */
function createUnsavedLog({ services, stores }: App, mode: LogFormMode): CompletedRoast | null {
  if (mode === 'add') return createManualLog(services.createId(), services.clock.getNow());
  const { roast, elapsedSec } = stores.timer.getState();
  return mode === 'overdue' && roast ? completeRoast(roast, 'finished', elapsedSec) : null;
}

export function LogFormScreen({ route: { params } }: ScreenProps<'LogForm'>): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const [unsavedLog] = useState(() => createUnsavedLog(app, params.mode));
  const log = useLog('logId' in params ? params.logId : null) ?? unsavedLog;
  const areLogsLoaded = useAppStore('logs', ({ isLoaded }) => isLoaded);

  if (!log || !areLogsLoaded) return <MissingLogScreen title={t(`logForm.title.${params.mode}`)} />;
  return <LogEditor log={log} mode={params.mode} />;
}
