import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createStoreTipBilling } from '@infrastructure/billing/store-tip-billing';
import { appStateLifecycle } from '@infrastructure/device/app-state-lifecycle';
import { createExpoAlertOutput } from '@infrastructure/device/expo-alert-output';
import { expoDevice } from '@infrastructure/device/expo-device';
import { expoLocationSource } from '@infrastructure/device/expo-location-source';
import { createExpoPhaseNotifier } from '@infrastructure/device/expo-phase-notifier';
import { createNetInfoConnectivity } from '@infrastructure/device/netinfo-connectivity';
import { systemClock } from '@infrastructure/device/system-clock';
import { fileFormats } from '@infrastructure/export/file-formats';
import { expoFilePicker } from '@infrastructure/files/expo-file-picker';
import { expoFileSharer } from '@infrastructure/files/expo-file-sharer';
import { createDatabaseOpener } from '@infrastructure/storage/open-database';
import { createOpenMeteoSource } from '@infrastructure/weather/open-meteo-source';
import { NativeDateTimeInput } from '@presentation/base/widgets/inputs/native-date-time-input';

import type { AppServices } from './create-app';

export function createProductionServices(): AppServices {
  return {
    openDatabase: createDatabaseOpener(AsyncStorage),
    clock: systemClock,
    createId: randomUUID,
    device: expoDevice,
    lifecycle: appStateLifecycle,
    connectivity: createNetInfoConnectivity(),
    locationSource: expoLocationSource,
    weatherSource: createOpenMeteoSource(systemClock),
    alertOutput: createExpoAlertOutput(),
    phaseNotifier: createExpoPhaseNotifier(),
    fileFormats,
    fileSharer: expoFileSharer,
    filePicker: expoFilePicker,
    tipBilling: createStoreTipBilling(),
    DateTimeInput: NativeDateTimeInput,
  };
}
