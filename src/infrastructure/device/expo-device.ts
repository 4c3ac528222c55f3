import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';

import type { Device } from '@domain/device/device-ports';

import { ignoreFailure } from './ignore-failure';

export const expoDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLocale: () => ({
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    temperatureUnit: getLocales()[0].temperatureUnit === 'fahrenheit' ? 'F' : 'C',
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  }),
  openSystemSettings: () => ignoreFailure(openSettings()),
  openUrl: (url) => ignoreFailure(openURL(url)),
  keepScreenAwake: () => {
    const tag = randomUUID();
    const activation = activateKeepAwakeAsync(tag);
    ignoreFailure(activation);
    return () => ignoreFailure(activation.then(() => deactivateKeepAwake(tag)));
  },
};
