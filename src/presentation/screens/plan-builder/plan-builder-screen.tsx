import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createPlan, savePlan } from '@application/plans/plan-operations';
import { findWeightError } from '@domain/input/field-schemas';
import { readDecimal } from '@domain/input/parse-decimal';
import { MIN_HISTORY_SAMPLE_COUNT } from '@domain/plan/predict-phase-durations';
import { DEFAULT_PROFILE, findProfile } from '@domain/profiles/roast-profile';
import type { WeatherSnapshot } from '@domain/weather/weather-snapshot';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { useApp, useAppStore } from '@presentation/base/hooks/app-context';
import { useBean } from '@presentation/base/hooks/use-catalog';
import { useCurrentSnapshot } from '@presentation/base/hooks/use-current-snapshot';
import { Button } from '@presentation/base/widgets/buttons/button';
import { Notice } from '@presentation/base/widgets/feedback/notice';
import { showToast } from '@presentation/base/widgets/feedback/toast';
import { Screen } from '@presentation/base/widgets/layout/screen';
import { RowGroup } from '@presentation/base/widgets/lists/row-group';
import { BeanChoiceRow } from '@presentation/base/widgets/roast/bean-choice-row';
import { Caption } from '@presentation/base/widgets/text/app-text';
import type { ScreenProps } from '@presentation/navigation/routes';

import { BaseTimeRow } from './components/base-time-row';
import { ChargeWeightRow } from './components/charge-weight-row';
import { HistorySwitchRow } from './components/history-switch-row';
import { PlanPreview } from './components/plan-preview';
import { ProfileSelector } from './components/profile-selector';
import { usePlanTimes } from './hooks/use-plan-times';

function PlanBuilder({
  navigation,
  route,
  weather,
}: ScreenProps<'PlanBuilder'> & { weather: WeatherSnapshot }): ReactElement {
  const { profileId = null, beanId = null, chargeWeightG = null, baseTotalSec, repeatedLogId = null } = route.params;
  const { t } = useTranslation();
  const app = useApp();
  const { formatInput, formatDate } = useFormatter();
  const profile = useAppStore('records', ({ profiles }) => findProfile(profiles, profileId) ?? DEFAULT_PROFILE);
  const bean = useBean(beanId);
  const hasActiveRoast = useAppStore('timer', ({ roast }) => roast !== null);
  const areLogsLoaded = useAppStore('logs', ({ isLoaded }) => isLoaded);
  const [weightText, setWeightText] = useState(formatInput(chargeWeightG));

  const weightError = findWeightError(weightText);
  const selection = {
    profile,
    bean,
    baseTotalSec: baseTotalSec ?? profile.baseTotalSec,
    chargeWeightG: weightError ? null : readDecimal(weightText),
  };
  const { times, suggestion, repeatedLog } = usePlanTimes(selection, weather, repeatedLogId);

  function savePlanOnly(): void {
    // A second tap can arrive while the screen is closing.
    if (!navigation.isFocused()) return;
    void savePlan(app, createPlan(app, selection, times, weather));
    showToast({ message: t('plan.saved') });
    navigation.popToTop();
  }

  const footer = (
    <>
      {hasActiveRoast && <Caption isCentered>{t('plan.roastInProgress')}</Caption>}
      <Button
        icon="play"
        label={t('plan.startTimer')}
        isDisabled={hasActiveRoast || weightError !== null}
        onPress={() => navigation.navigate('Timer', { plan: createPlan(app, selection, times, weather) })}
      />
      <Button
        isSmall
        variant="plain"
        label={t('plan.saveOnly')}
        isDisabled={weightError !== null}
        onPress={savePlanOnly}
      />
    </>
  );

  return (
    <Screen title={t('plan.title')} footer={footer}>
      <ProfileSelector
        profile={profile}
        onSelect={(id) => navigation.setParams({ profileId: id, baseTotalSec: null })}
        onAdd={() => navigation.navigate('ProfileForm', { isForPlan: true })}
      />
      <RowGroup>
        <BeanChoiceRow
          beanId={bean?.id ?? null}
          onSelect={(id) => navigation.setParams({ beanId: id })}
          onAdd={() => navigation.navigate('BeanForm', { isForPlan: true })}
        />
        <ChargeWeightRow text={weightText} errorCode={weightError} onChangeText={setWeightText} />
        {suggestion && <HistorySwitchRow suggestion={suggestion} />}
        {times.basis === 'formula' && (
          <BaseTimeRow
            baseTotalSec={selection.baseTotalSec}
            onChange={(totalSec) => navigation.setParams({ baseTotalSec: totalSec })}
          />
        )}
      </RowGroup>
      {repeatedLog && (
        <Notice
          icon="repeat"
          message={t('plan.repeating', { date: formatDate(repeatedLog.startedAt) })}
          action={{ label: t('plan.stopRepeating'), onPress: () => navigation.setParams({ repeatedLogId: null }) }}
        />
      )}
      <PlanPreview selection={selection} times={times} weather={weather} />
      {areLogsLoaded && !suggestion && !repeatedLog && (
        <Caption isCentered>{t('plan.history.unavailable', { minimum: MIN_HISTORY_SAMPLE_COUNT })}</Caption>
      )}
    </Screen>
  );
}

/** `useOpenPlanBuilder` opens this screen only once there is a weather snapshot. */
export function PlanBuilderScreen(props: ScreenProps<'PlanBuilder'>): ReactElement | null {
  const weather = useCurrentSnapshot();
  return weather && <PlanBuilder {...props} weather={weather} />;
}
