import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RefreshFailure } from '@application/weather/weather-operations';
import { useApp } from '@presentation/base/hooks/app-context';
import { isLocationFailure } from '@presentation/base/hooks/use-weather-refresh';
import { Notice } from '@presentation/base/widgets/feedback/notice';

export function LocationFailureNotice({ failure }: { failure: RefreshFailure | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const { device } = useApp().services;
  if (!isLocationFailure(failure)) return null;

  const settingsAction = { label: t('common.openSystemSettings'), onPress: device.openSystemSettings };
  return (
    <Notice
      tone="warning"
      icon="location-outline"
      message={t(`weather.failure.${failure}`)}
      action={failure === 'positionUnavailable' ? undefined : settingsAction}
    />
  );
}
