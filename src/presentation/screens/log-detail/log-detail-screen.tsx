import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteLog } from '@application/logs/log-operations';
import { hasPlan } from '@domain/roast/roast-log';
import { useApp, useAppStore } from '@presentation/base/hooks/app-context';
import { useIsFirstPaint } from '@presentation/base/hooks/use-is-first-paint';
import { useLog } from '@presentation/base/hooks/use-log';
import { Button } from '@presentation/base/widgets/buttons/button';
import { DeleteButton } from '@presentation/base/widgets/buttons/delete-button';
import { IconButton } from '@presentation/base/widgets/buttons/icon-button';
import { MissingLogScreen } from '@presentation/base/widgets/feedback/missing-log-screen';
import { Screen } from '@presentation/base/widgets/layout/screen';
import { Section } from '@presentation/base/widgets/layout/section';
import { PlannedAndActual } from '@presentation/base/widgets/roast/planned-and-actual';
import type { ScreenProps } from '@presentation/navigation/routes';

import { LogFacts } from './components/log-facts';
import { LogHeading } from './components/log-heading';
import { LogNotes } from './components/log-notes';
import { LogStatistics } from './components/log-statistics';
import { RoastAgainButton } from './components/roast-again-button';

export function LogDetailScreen({ navigation, route }: ScreenProps<'LogDetail'>): ReactElement {
  const { logId, isJustRoasted = false } = route.params;
  const { t } = useTranslation();
  const app = useApp();
  const isFirstPaint = useIsFirstPaint();
  const log = useLog(logId);
  const hasOtherLogs = useAppStore('logs', ({ logs }) => logs.length > 1);
  if (!log) return <MissingLogScreen title={t('log.title')} />;

  const editLog = (): void => navigation.navigate('LogForm', { mode: 'edit', logId });

  function deleteAndLeave(): void {
    void deleteLog(app, logId);
    navigation.goBack();
  }

  return (
    <Screen
      title={t('log.title')}
      actions={
        <>
          <IconButton icon="create-outline" label={t('common.edit')} onPress={editLog} />
          <DeleteButton
            title={t('log.delete.title')}
            message={t('log.delete.message')}
            confirmLabel={t('log.delete.confirm')}
            onConfirm={deleteAndLeave}
          />
        </>
      }
      footer={<RoastAgainButton log={log} isJustRoasted={isJustRoasted} />}
    >
      <LogHeading log={log} />
      <LogStatistics log={log} />
      {log.state === 'finished' && log.endWeightG === null && (
        <Button isSmall variant="tonal" icon="scale-outline" label={t('log.addEndWeight')} onPress={editLog} />
      )}
      <Section title={hasPlan(log) ? t('log.plannedAndActual') : t('log.phases')}>
        <PlannedAndActual log={log} />
        {hasOtherLogs && (
          <Button
            isSmall
            variant="outlined"
            icon="git-compare-outline"
            label={t('log.compare')}
            onPress={() => navigation.push('Logs', { comparedLogId: logId })}
          />
        )}
      </Section>
      <LogNotes log={log} />
      {!isFirstPaint && <LogFacts log={log} />}
    </Screen>
  );
}
