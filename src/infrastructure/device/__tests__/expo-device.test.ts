import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';

import { flushPromises, installFakeTime } from '@test/support/fake-time';

import { expoDevice } from '../expo-device';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => undefined), openURL: jest.fn(async () => true) }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

installFakeTime();

describe('getLocale', () => {
  it('returns every language, and the unit of the first', () => {
    getLocales.mockReturnValue([
      { languageTag: 'es-US', temperatureUnit: 'fahrenheit' },
      { languageTag: 'it-IT', temperatureUnit: 'celsius' },
    ]);
    getCalendars.mockReturnValue([{ uses24hourClock: false }]);

    expect(expoDevice.getLocale()).toEqual({
      languageTags: ['es-US', 'it-IT'],
      temperatureUnit: 'F',
      uses24HourClock: false,
    });
  });

  it('defaults to °C and a 24-hour clock', () => {
    getLocales.mockReturnValue([{ languageTag: 'en', temperatureUnit: null }]);
    getCalendars.mockReturnValue([{ uses24hourClock: null }]);

    expect(expoDevice.getLocale()).toMatchObject({ temperatureUnit: 'C', uses24HourClock: true });
  });
});

describe('keepScreenAwake', () => {
  const activeTags = new Set();

  beforeEach(() => {
    activeTags.clear();
    activateKeepAwakeAsync.mockImplementation((tag) => Promise.resolve().then(() => activeTags.add(tag)));
    deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
  });

  it('releases the screen even before the activation has finished', async () => {
    const release = expoDevice.keepScreenAwake();

    release();
    await flushPromises();

    expect(activeTags.size).toBe(0);
  });

  it('keeps the screen on for a second caller', async () => {
    const release = expoDevice.keepScreenAwake();
    expoDevice.keepScreenAwake();

    release();
    await flushPromises();

    expect(activeTags.size).toBe(1);
  });
});

it('opens the system settings', () => {
  expoDevice.openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('opens a link', () => {
  expoDevice.openUrl('https://example.com/');

  expect(openURL).toHaveBeenCalledWith('https://example.com/');
});
