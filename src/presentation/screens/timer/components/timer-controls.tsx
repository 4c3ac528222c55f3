import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { markEvent, pauseTimer, resumeTimer, undoMark } from '@application/timer/timer-operations';
import type { PlannedRoast } from '@domain/roast/roast-log';
import { getLastMark, getNextMark } from '@domain/roast/roast-timer';
import { formatDuration } from '@presentation/base/formatting/format-duration';
import { useApp, useAppStore } from '@presentation/base/hooks/app-context';
import { Column, Row } from '@presentation/base/widgets/layout/stack';
import { ConfirmSheet } from '@presentation/base/widgets/sheets/confirm-sheet';

import { useTimerTransitions } from '../hooks/use-timer-transitions';
import { MainButton, QuietButton, SideButton } from './timer-buttons';

function MarkButton({ roast }: { roast: PlannedRoast }): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const mark = getNextMark(roast);
  const onPress = (): void => void markEvent(app);

  if (mark === 'dryEnd' || mark === 'firstCrack') {
    return (
      <MainButton
        label={t('timer.nextPhase')}
        description={t(`timer.mark.${mark}`)}
        isPrimary={roast.state === 'running'}
        onPress={onPress}
      />
    );
  }
  const description = mark
    ? t('timer.optionalMark')
    : t('timer.markedAt', { time: formatDuration(roast.secondCrackSec) });
  return (
    <MainButton
      label={t('event.secondCrack')}
      description={description}
      isPrimary={false}
      isDisabled={!mark}
      onPress={onPress}
    />
  );
}

/** Every control keeps its position from before Start until the end of the roast. */
export function TimerControls({ roast }: { roast: PlannedRoast }): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const isLogging = useAppStore('settings', (settings) => settings.loggingEnabled);
  const { startRoast, finishRoast, abortRoast } = useTimerTransitions(roast);
  const [isConfirmingAbort, setIsConfirmingAbort] = useState(false);
  const isReady = roast.state === 'planned';

  return (
    <Column gap="xs">
      <Column gap="md">
        {isReady ? (
          <MainButton isPrimary label={t('timer.start')} description={t('timer.startHint')} onPress={startRoast} />
        ) : (
          <MarkButton roast={roast} />
        )}
        <Row gap="md">
          {roast.state === 'paused' ? (
            <SideButton isPrimary icon="play" label={t('timer.resume')} onPress={() => void resumeTimer(app)} />
          ) : (
            <SideButton
              isPrimary={false}
              icon="pause"
              label={t('timer.pause')}
              isDisabled={isReady}
              onPress={() => void pauseTimer(app)}
            />
          )}
          <SideButton
            isPrimary={roast.state === 'running' && roast.currentPhase === 'development'}
            icon="flag"
            label={t('timer.finish')}
            isDisabled={isReady}
            onPress={finishRoast}
          />
        </Row>
      </Column>
      <Row gap="md">
        <QuietButton
          icon="arrow-undo"
          color="textSecondary"
          label={t('timer.undoMark')}
          isDisabled={getLastMark(roast) === null}
          onPress={() => void undoMark(app)}
        />
        <QuietButton
          icon="close"
          color="danger"
          label={t('timer.abort.label')}
          isDisabled={isReady}
          onPress={() => setIsConfirmingAbort(true)}
        />
      </Row>
      {isConfirmingAbort && (
        <ConfirmSheet
          title={t('timer.abort.title')}
          message={isLogging ? t('timer.abort.logged') : t('timer.abort.notLogged')}
          confirmLabel={t('timer.abort.confirm')}
          cancelLabel={t('timer.abort.cancel')}
          onConfirm={abortRoast}
          onClose={() => setIsConfirmingAbort(false)}
        />
      )}
    </Column>
  );
}
