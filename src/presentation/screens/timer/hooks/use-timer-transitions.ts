import { usePreventRemoveContext, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RESUME_WINDOW_MS, resumeFinishedRoast, startTimer, stopTimer } from '@application/timer/timer-operations';
import type { PlannedRoast } from '@domain/roast/roast-log';
import { useApp } from '@presentation/base/hooks/app-context';
import { hideToast, showToast } from '@presentation/base/widgets/feedback/toast';
import { useAppNavigation } from '@presentation/navigation/routes';

type TimerTransitions = Record<'startRoast' | 'finishRoast' | 'abortRoast', () => void>;

/** The Timer's actions that also navigate. */
export function useTimerTransitions(roast: PlannedRoast): TimerTransitions {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useAppNavigation();
  const timerRouteKey = useRoute().key;
  const { preventedRoutes } = usePreventRemoveContext();
  const isLogging = (): boolean => app.stores.settings.getState().loggingEnabled;

  function startRoast(): void {
    hideToast();
    void startTimer(app, roast);
    // Going back from a running roast leads Home or to an unsaved form, not to the plan. The keys keep them mounted.
    const keptRoutes = navigation
      .getState()
      .routes.filter(({ name, key }) => name === 'Home' || key in preventedRoutes)
      .map(({ name, key, params }) => ({ name, key, params }));
    navigation.reset({ index: keptRoutes.length, routes: [...keptRoutes, { name: 'Timer', key: timerRouteKey }] });
  }

  async function resumeRoast(): Promise<void> {
    if (await resumeFinishedRoast(app)) navigation.navigate('Timer');
  }

  function finishRoast(): void {
    // A second tap can arrive while the screen is closing.
    if (!navigation.isFocused()) return;
    void stopTimer(app, 'finished');
    if (isLogging()) {
      navigation.replace('LogForm', { mode: 'entry', logId: roast.id });
      return;
    }
    navigation.goBack();
    showToast({
      message: t('timer.finishedNotLogged'),
      durationMs: RESUME_WINDOW_MS,
      action: { label: t('timer.resumeRoast'), onPress: () => void resumeRoast() },
    });
  }

  function abortRoast(): void {
    void stopTimer(app, 'aborted');
    navigation.goBack();
    if (isLogging()) showToast({ message: t('timer.abort.done') });
  }

  return { startRoast, finishRoast, abortRoast };
}
