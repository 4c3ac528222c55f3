import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RefreshFailure } from '@application/weather/weather-operations';
import type { PlannedRoast } from '@domain/roast/roast-log';

/** The Plan builder's selection. It lives in the route, so a form opened from there can return a new bean or profile. */
export interface PlanParams {
  profileId: string | null;
  beanId: string | null;
  chargeWeightG: number | null;
  /** Null uses the profile's base time. */
  baseTotalSec: number | null;
  /** The log whose actual times are planned. */
  repeatedLogId: string | null;
}

export type Routes = {
  Home: undefined;
  /** With `nextPlan`, saving continues to the Plan builder. */
  ManualWeather: { failure?: RefreshFailure; nextPlan?: PlanParams };
  PlanBuilder: Partial<PlanParams>;
  /** Shows the active roast if there is one, or else `plan`, ready to start. */
  Timer: { plan: PlannedRoast } | undefined;
  /** `add` logs a roast timed elsewhere. `overdue` finishes an active roast that was left running. */
  LogForm: { mode: 'entry' | 'edit'; logId: string } | { mode: 'add' | 'overdue' };
  LogDetail: { logId: string; isJustRoasted?: boolean };
  /** With `comparedLogId`, the list picks the roast to compare that log with. */
  Logs: { beanId?: string; comparedLogId?: string };
  CompareLogs: { logId: string; otherLogId: string };
  Beans: undefined;
  BeanDetail: { beanId: string };
  /** With `isForPlan`, saving selects the new record in the Plan builder. */
  BeanForm: { beanId?: string; isForPlan?: boolean };
  Profiles: undefined;
  ProfileForm: { profileId?: string; duplicatedProfileId?: string; isForPlan?: boolean };
  Settings: undefined;
  Import: undefined;
  TipJar: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
