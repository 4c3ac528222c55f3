import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { saveLog } from '@application/logs/log-operations';
import { findRecord } from '@application/records';
import { logActiveRoast } from '@application/timer/timer-operations';
import { applyLogForm, createLogFormSchema, getNotesLimit, type LogForm } from '@domain/roast/log-form';
import type { CompletedRoast } from '@domain/roast/roast-log';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { createResolver } from '@presentation/base/forms/create-resolver';
import { useApp, useAppStore } from '@presentation/base/hooks/app-context';
import { useDiscardGuard } from '@presentation/base/hooks/use-discard-guard';
import { useIsFirstPaint } from '@presentation/base/hooks/use-is-first-paint';
import { useValidatedForm } from '@presentation/base/hooks/use-validated-form';
import { Button } from '@presentation/base/widgets/buttons/button';
import { Screen } from '@presentation/base/widgets/layout/screen';
import { useAppNavigation } from '@presentation/navigation/routes';

import { getLogFormValues, isDropUnknown, type LogFormMode } from '../log-form-values';
import { DetailFields } from './detail-fields';
import { EventTimeFields } from './event-time-fields';
import { FinishedRoastSummary } from './finished-roast-summary';
import { OutcomeFields } from './outcome-fields';
import { WeightFields } from './weight-fields';

export function LogEditor({ log, mode }: { log: CompletedRoast; mode: LogFormMode }): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useAppNavigation();
  const isFirstPaint = useIsFirstPaint();
  const formatter = useFormatter();
  const unit = useAppStore('settings', (settings) => settings.unit);
  const { control, handleSubmit } = useValidatedForm<LogForm>(
    createResolver(createLogFormSchema(log, unit, app.services.clock.getNow)),
    getLogFormValues(log, mode, unit, formatter),
  );
  const { leaveScreen, confirmAndLeave, discardSheet } = useDiscardGuard(control);

  async function saveAndNavigate(form: LogForm): Promise<void> {
    const editedLog = applyLogForm(log, form, unit, findRecord(app, 'beans', form.beanId));
    const detailParams = { logId: log.id, isJustRoasted: mode === 'entry' };
    if (mode === 'overdue') {
      await logActiveRoast(app, editedLog);
      navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'LogDetail', params: detailParams }] });
      return;
    }
    void saveLog(app, editedLog);
    if (mode === 'edit') navigation.goBack();
    else navigation.replace('LogDetail', detailParams);
  }

  const submit = handleSubmit((form) => leaveScreen(() => void saveAndNavigate(form)));
  const detailFields = <DetailFields control={control} log={log} />;
  const eventTimeFields = <EventTimeFields control={control} log={log} />;

  return (
    <Screen
      title={t(`logForm.title.${mode}`)}
      footer={<Button label={t('common.save')} onPress={() => void submit()} />}
    >
      {mode === 'entry' && <FinishedRoastSummary log={log} confirmAndLeave={confirmAndLeave} />}
      {mode === 'add' && detailFields}
      {isDropUnknown(mode) && eventTimeFields}
      <WeightFields control={control} />
      <OutcomeFields control={control} notesLimit={getNotesLimit(log)} />
      {!isFirstPaint && !isDropUnknown(mode) && eventTimeFields}
      {!isFirstPaint && mode !== 'add' && detailFields}
      {discardSheet}
    </Screen>
  );
}
