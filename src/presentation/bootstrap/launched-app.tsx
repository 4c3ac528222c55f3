import { useEffect, type ReactElement } from 'react';

import { runBackgroundTasks } from '@application/run-background-tasks';
import { useApp, useAppStore } from '@presentation/base/hooks/app-context';
import { ToastHost } from '@presentation/base/widgets/feedback/toast';
import { AppNavigator } from '@presentation/navigation/app-navigator';

import { AppearanceProvider } from './appearance-provider';
import { ErrorBoundary } from './error-boundary';
import { PhaseNotificationScheduler } from './phase-notification-scheduler';

export function LaunchedApp(): ReactElement {
  const app = useApp();
  const { device, lifecycle } = app.services;
  const language = useAppStore('settings', (settings) => settings.language);
  const theme = useAppStore('settings', (settings) => settings.theme);
  const unit = useAppStore('settings', (settings) => settings.unit);

  useEffect(() => runBackgroundTasks(app), [app]);

  return (
    <AppearanceProvider language={language} theme={theme} unit={unit} device={device} lifecycle={lifecycle}>
      <ErrorBoundary>
        <AppNavigator />
      </ErrorBoundary>
      <PhaseNotificationScheduler />
      <ToastHost />
    </AppearanceProvider>
  );
}
