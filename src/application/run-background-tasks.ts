import type { Unsubscribe } from '@domain/device/device-ports';

import type { App } from './app';
import { loadLogs } from './logs/log-operations';
import { runTimerTicker } from './timer/timer-ticker';
import { recordTipPurchase } from './tips/tip-operations';
import { refreshWeatherSilently } from './weather/weather-operations';

/** Starts the work that no screen waits for, and returns the function that stops it. */
export function runBackgroundTasks(app: App): Unsubscribe {
  const { connectivity, lifecycle, tipBilling } = app.services;
  void loadLogs(app);
  void refreshWeatherSilently(app);

  const subscriptions = [
    runTimerTicker(app),
    connectivity.subscribe((isOnline) => app.stores.weather.setState({ isOnline })),
    tipBilling.subscribeToPurchases((purchase) => void recordTipPurchase(app, purchase)),
    lifecycle.subscribe((isForeground) => {
      if (!isForeground) return;
      void refreshWeatherSilently(app);
      void app.database.retryWrites();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
