import { getCurrentSnapshot } from '@application/weather/weather-operations';
import { useApp } from '@presentation/base/hooks/app-context';

import { getRememberedPlanParams } from './plan-params';
import { useAppNavigation, type PlanParams } from './routes';

/** Opens the Plan builder on the last selection with `overrides` applied. With no weather yet, it asks for that first. */
export function useOpenPlanBuilder(): (overrides?: Partial<PlanParams>) => void {
  const app = useApp();
  const navigation = useAppNavigation();
  return (overrides) => {
    const params = { ...getRememberedPlanParams(app.stores.settings.getState()), ...overrides };
    if (getCurrentSnapshot(app)) navigation.navigate('PlanBuilder', params);
    else navigation.navigate('ManualWeather', { nextPlan: params });
  };
}
