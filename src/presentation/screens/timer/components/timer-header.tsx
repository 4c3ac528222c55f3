import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { updateSettings } from '@application/settings/settings-operations';
import type { PlannedRoast } from '@domain/roast/roast-log';
import { getUpcomingBatchNumber } from '@domain/settings/settings';
import { joinParts } from '@presentation/base/formatting/join-parts';
import { useApp, useAppStore } from '@presentation/base/hooks/app-context';
import { useLogNames } from '@presentation/base/hooks/use-catalog';
import { contentColumn, sizes, spacing } from '@presentation/base/theme/metrics';
import { IconButton } from '@presentation/base/widgets/buttons/icon-button';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';
import { Row } from '@presentation/base/widgets/layout/stack';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { useAppNavigation } from '@presentation/navigation/routes';

const TITLE_PROPS = { variant: 'control', isCentered: true, numberOfLines: 2, maxFontSizeMultiplier: 1.1 } as const;

export function TimerHeader({ roast }: { roast: PlannedRoast }): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useAppNavigation();
  const names = useLogNames();
  const isMuted = useAppStore('settings', (settings) => settings.timerMuted);
  const upcomingBatchNumber = useAppStore('settings', getUpcomingBatchNumber);
  const hasFailedWrite = useAppStore('storage', (storage) => storage.hasFailedWrite);
  const batchNumber = roast.state === 'planned' ? upcomingBatchNumber : roast.batchNumber;

  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon="chevron-down"
        color="textSecondary"
        label={t('timer.leave')}
        onPress={() => navigation.goBack()}
      />
      {/* The failure takes the place of the title, so that nothing on the screen moves. */}
      {hasFailedWrite ? (
        <Touchable onPress={() => void app.database.retryWrites()} style={[styles.title, styles.retry]}>
          <AppText {...TITLE_PROPS} role="alert" color="danger">
            {t('timer.writeFailed')}
          </AppText>
        </Touchable>
      ) : (
        <AppText {...TITLE_PROPS} role="heading" color="textSecondary" style={styles.title}>
          {joinParts(batchNumber !== null && `#${batchNumber}`, names.getBeanName(roast), names.getProfileName(roast))}
        </AppText>
      )}
      <IconButton
        icon={isMuted ? 'volume-mute-outline' : 'volume-high-outline'}
        color={isMuted ? 'warning' : 'textSecondary'}
        label={isMuted ? t('timer.unmute') : t('timer.mute')}
        onPress={() => void updateSettings(app, { timerMuted: !isMuted })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { ...contentColumn, height: 48, paddingHorizontal: spacing.sm },
  title: { flex: 1 },
  retry: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
