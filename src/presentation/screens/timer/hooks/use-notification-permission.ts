import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '@presentation/base/hooks/app-context';

/** Asks while the Timer waits for the first Start, so the prompt never interrupts a roast. */
export function useNotificationPermission(): void {
  const { t } = useTranslation();
  const { services, stores } = useApp();

  useEffect(() => {
    if (stores.timer.getState().roast || stores.settings.getState().notificationPermissionRequested) return;
    void services.phaseNotifier.requestPermission({
      audible: t('alert.channel.audible'),
      silent: t('alert.channel.silent'),
    });
  }, [services, stores, t]);
}
