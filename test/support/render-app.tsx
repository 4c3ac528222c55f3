import { render, screen } from '@testing-library/react-native';

import { NativeDateTimeInput } from '@presentation/base/widgets/inputs/native-date-time-input';
import { createApp } from '@presentation/bootstrap/create-app';
import { buildSnapshot } from '@test/builders/snapshot';

import { createSeededStore } from './create-test-app';
import { createTestServices } from './create-test-services';
import { advanceTimeSec } from './fake-time';
import { settleApp } from './settle-app';

/** Mounts the root component on `services`, and resolves once the launch has settled. */
export async function mountApp(services) {
  const Root = createApp({ DateTimeInput: NativeDateTimeInput, ...services });
  render(<Root />);
  await settleApp();
}

/** Renders the app on storage that holds `records`. Returns everything that `createTestServices` returns. */
export async function renderApp(records = {}, options = {}) {
  const context = createTestServices({ ...options, store: await createSeededStore(records) });
  await mountApp(context.services);
  return context;
}

/** As `renderApp`, with the first of `records.snapshots` as the current weather: 10 °C and 70 % by default. */
export function renderAppWithWeather({ snapshots = [buildSnapshot()], settings, ...records } = {}, options = {}) {
  return renderApp({ ...records, snapshots, settings: { lastWeatherId: snapshots[0].id, ...settings } }, options);
}

/** Kills the app, and launches it again on the same storage after `downtimeSec`. */
export async function relaunchApp({ services }, downtimeSec = 0) {
  screen.unmount();
  await advanceTimeSec(downtimeSec);
  await mountApp(services);
}
