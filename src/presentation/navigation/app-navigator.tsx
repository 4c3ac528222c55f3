import { NavigationContainer, useNavigationContainerRef, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { App } from '@application/app';
import { useApp } from '@presentation/base/hooks/app-context';
import { TIMER_COLORS } from '@presentation/base/theme/colors';
import { useTheme } from '@presentation/base/theme/theme-context';
import { BeanDetailScreen } from '@presentation/screens/bean-detail/bean-detail-screen';
import { BeanFormScreen } from '@presentation/screens/bean-form/bean-form-screen';
import { BeansScreen } from '@presentation/screens/beans/beans-screen';
import { CompareLogsScreen } from '@presentation/screens/compare-logs/compare-logs-screen';
import { HomeScreen } from '@presentation/screens/home/home-screen';
import { ImportScreen } from '@presentation/screens/import/import-screen';
import { LogDetailScreen } from '@presentation/screens/log-detail/log-detail-screen';
import { LogFormScreen } from '@presentation/screens/log-form/log-form-screen';
import { LogsScreen } from '@presentation/screens/logs/logs-screen';
import { ManualWeatherScreen } from '@presentation/screens/manual-weather/manual-weather-screen';
import { PlanBuilderScreen } from '@presentation/screens/plan-builder/plan-builder-screen';
import { ProfileFormScreen } from '@presentation/screens/profile-form/profile-form-screen';
import { ProfilesScreen } from '@presentation/screens/profiles/profiles-screen';
import { SettingsScreen } from '@presentation/screens/settings/settings-screen';
import { TimerScreen } from '@presentation/screens/timer/timer-screen';
import { TipJarScreen } from '@presentation/screens/tip-jar/tip-jar-screen';

import type { Routes } from './routes';
import { useRoastAlerts } from './use-roast-alerts';

const Stack = createNativeStackNavigator<Routes>();

function getInitialState(app: App): InitialState {
  return { routes: app.stores.timer.getState().roast ? [{ name: 'Home' }, { name: 'Timer' }] : [{ name: 'Home' }] };
}

export function AppNavigator(): ReactElement {
  const app = useApp();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [initialState] = useState(() => getInitialState(app));
  const navigationRef = useNavigationContainerRef<Routes>();
  useRoastAlerts(navigationRef);

  return (
    <NavigationContainer ref={navigationRef} initialState={initialState} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          contentStyle: { backgroundColor: colors.background },
        }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="ManualWeather" component={ManualWeatherScreen} />
        <Stack.Screen name="PlanBuilder" component={PlanBuilderScreen} />
        <Stack.Screen
          name="Timer"
          component={TimerScreen}
          // On iOS 26 a back swipe can start anywhere, so a sliding thumb on a control would leave the screen.
          options={{
            animation: 'fade',
            fullScreenGestureEnabled: false,
            contentStyle: { backgroundColor: TIMER_COLORS.background },
          }}
        />
        <Stack.Screen name="LogForm" component={LogFormScreen} />
        <Stack.Screen name="LogDetail" component={LogDetailScreen} />
        <Stack.Screen name="Logs" component={LogsScreen} />
        <Stack.Screen name="CompareLogs" component={CompareLogsScreen} />
        <Stack.Screen name="Beans" component={BeansScreen} />
        <Stack.Screen name="BeanDetail" component={BeanDetailScreen} />
        <Stack.Screen name="BeanForm" component={BeanFormScreen} />
        <Stack.Screen name="Profiles" component={ProfilesScreen} />
        <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="TipJar" component={TipJarScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
