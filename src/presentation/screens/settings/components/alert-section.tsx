import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { useApp, useAppStore } from '@presentation/base/hooks/app-context';
import { Notice } from '@presentation/base/widgets/feedback/notice';
import { Section } from '@presentation/base/widgets/layout/section';
import { RowGroup } from '@presentation/base/widgets/lists/row-group';
import { SwitchRow } from '@presentation/base/widgets/lists/switch-row';
import { Caption } from '@presentation/base/widgets/text/app-text';

import { usePreference } from '../hooks/use-preference';

/** True once the user has been asked and has refused. It is read again on return from the system settings. */
function useAreNotificationsRefused(): boolean {
  const { phaseNotifier, lifecycle } = useApp().services;
  const wasAsked = useAppStore('settings', (settings) => settings.notificationPermissionRequested);
  const [isGranted, setIsGranted] = useState(true);

  useEffect(() => {
    const readPermission = (): void => void phaseNotifier.isPermissionGranted().then(setIsGranted);
    readPermission();
    return lifecycle.subscribe(readPermission);
  }, [phaseNotifier, lifecycle]);

  return wasAsked && !isGranted;
}

export function AlertSection(): ReactElement {
  const { t } = useTranslation();
  const { alertOutput, device } = useApp().services;
  const { languageTag } = useFormatter();
  const [isHapticOn, setIsHapticOn] = usePreference('hapticAlertsEnabled');
  const [isToneOn, setIsToneOn] = usePreference('toneAlertsEnabled');
  const [isSpeechOn, setIsSpeechOn] = usePreference('spokenAlertsEnabled');
  const areNotificationsRefused = useAreNotificationsRefused();

  /** Switching a kind on plays a sample of it. */
  const addSample =
    (setIsOn: (isOn: boolean) => void, playSample: () => void) =>
    (isOn: boolean): void => {
      setIsOn(isOn);
      if (isOn) playSample();
    };

  return (
    <Section title={t('settings.alerts.title')}>
      <RowGroup>
        <SwitchRow
          icon="pulse-outline"
          title={t('settings.alerts.haptic')}
          isOn={isHapticOn}
          onChange={addSample(setIsHapticOn, () => alertOutput.playHaptic('phaseEnd'))}
        />
        <SwitchRow
          icon="volume-high-outline"
          title={t('settings.alerts.tone')}
          isOn={isToneOn}
          onChange={addSample(setIsToneOn, () => alertOutput.playTone('phaseEnd'))}
        />
        <SwitchRow
          icon="chatbubble-outline"
          title={t('settings.alerts.speech')}
          isOn={isSpeechOn}
          onChange={addSample(setIsSpeechOn, () => alertOutput.speak(t('alert.warning.maillard'), languageTag))}
        />
      </RowGroup>
      <Caption>{t('settings.alerts.help')}</Caption>
      {areNotificationsRefused && (
        <Notice
          tone="warning"
          icon="notifications-off-outline"
          message={t('settings.alerts.notificationsOff')}
          action={{ label: t('common.openSystemSettings'), onPress: device.openSystemSettings }}
        />
      )}
    </Section>
  );
}
