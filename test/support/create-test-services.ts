import { launchApp } from '@application/launch-app';
import { loadLogs } from '@application/logs/log-operations';
import { createFakeBehaviorStore } from '@dev/fakes/fake-behavior';
import { createFakeConnectivity } from '@dev/fakes/fake-connectivity';
import { createFakeLocationSource } from '@dev/fakes/fake-location-source';
import { createFakePhaseNotifier } from '@dev/fakes/fake-phase-notifier';
import { createFakeTipBilling } from '@dev/fakes/fake-tip-billing';
import { createFakeWeatherSource } from '@dev/fakes/fake-weather-source';
import { createInMemoryKeyValueStore } from '@dev/fakes/in-memory-key-value-store';
import { systemClock } from '@infrastructure/device/system-clock';
import { fileFormats } from '@infrastructure/export/file-formats';
import { createDatabaseOpener } from '@infrastructure/storage/open-database';

import {
  createTestAlertOutput,
  createTestDevice,
  createTestFilePicker,
  createTestFileSharer,
  createTestLifecycle,
} from './test-doubles';

// Shared by all services in a test file, so that two sets of services on the same data never repeat an id.
let lastIdNumber = 0;

function createId() {
  lastIdNumber += 1;
  return `id-${lastIdNumber}`;
}

/**
 * Returns `services` with the real database, and each stand-in under its own name for the test to control.
 * `behavior` overrides fields of `FakeBehavior`, and `locale` fields of `DeviceLocale`. Time follows Jest's timers.
 */
export function createTestServices({
  store = createInMemoryKeyValueStore(),
  behavior: behaviorOverrides = {},
  locale = {},
  pickedFiles = [],
} = {}) {
  const clock = systemClock;
  const behavior = createFakeBehaviorStore(behaviorOverrides);
  /** The store's payment sheet. Resolve it to false to cancel. */
  const confirmPurchase = jest.fn(async () => true);
  const standIns = {
    device: createTestDevice(locale),
    lifecycle: createTestLifecycle(),
    connectivity: createFakeConnectivity(behavior),
    locationSource: createFakeLocationSource(behavior),
    weatherSource: createFakeWeatherSource(behavior, clock),
    alertOutput: createTestAlertOutput(),
    phaseNotifier: createFakePhaseNotifier(),
    fileSharer: createTestFileSharer(),
    filePicker: createTestFilePicker(pickedFiles),
    tipBilling: createFakeTipBilling({ behavior, clock, createId, confirmPurchase }),
  };
  const services = { ...standIns, openDatabase: createDatabaseOpener(store), clock, createId, fileFormats };
  return { services, store, behavior, confirmPurchase, ...standIns };
}

/** Returns the launched app with its logs loaded. A second call with the same `services` is a relaunch. */
export async function launchTestApp(services) {
  const launch = await launchApp(services);
  if (!launch.ok) throw new Error(`launchApp failed: storage is ${launch.error}`);
  await loadLogs(launch.value);
  return launch.value;
}
