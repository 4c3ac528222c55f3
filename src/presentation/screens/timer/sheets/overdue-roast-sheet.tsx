import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { discardActiveRoast } from '@application/timer/timer-operations';
import { MAX_PLAUSIBLE_ROAST_SEC } from '@domain/roast/roast-timer';
import { useApp, useAppStore } from '@presentation/base/hooks/app-context';
import { Button } from '@presentation/base/widgets/buttons/button';
import { Sheet } from '@presentation/base/widgets/sheets/sheet';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { useAppNavigation } from '@presentation/navigation/routes';

/** Opens by itself when the roast has run for more than an hour. Closing it keeps the timer running. */
export function OverdueRoastSheet(): ReactElement | null {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useAppNavigation();
  const isOverdue = useAppStore(
    'timer',
    ({ roast, elapsedSec }) => roast !== null && elapsedSec > MAX_PLAUSIBLE_ROAST_SEC,
  );
  const isLogging = useAppStore('settings', (settings) => settings.loggingEnabled);
  const [isDismissed, setIsDismissed] = useState(false);
  if (!isOverdue || isDismissed) return null;

  return (
    <Sheet
      title={t('timer.overdue.title')}
      onClose={() => setIsDismissed(true)}
      footer={
        <>
          {isLogging && (
            <Button
              label={t('timer.overdue.finish')}
              onPress={() => navigation.navigate('LogForm', { mode: 'overdue' })}
            />
          )}
          <Button
            variant="outlined"
            icon="trash-outline"
            label={t('timer.overdue.discard')}
            onPress={() => void discardActiveRoast(app)}
          />
        </>
      }
    >
      <AppText color="textSecondary">{t('timer.overdue.message')}</AppText>
    </Sheet>
  );
}
