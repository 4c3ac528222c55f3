import { Socket } from 'node:net';
import axios from 'axios';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createProductionServices } from '@presentation/bootstrap/create-production-services';
import { installFakeTime } from '@test/support/fake-time';
import { mountApp } from '@test/support/render-app';
import { completePhases, startRoast } from '@test/support/roast-actions';
import { fillFields, pressButton, waitSec } from '@test/support/user-actions';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@assets/sounds/phase-end.wav', () => 'phase-end.wav');
jest.mock('@assets/sounds/phase-warning.wav', () => 'phase-warning.wav');
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => ({ play: jest.fn(), seekTo: jest.fn() }),
  setAudioModeAsync: async () => undefined,
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', temperatureUnit: 'celsius' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock('expo-location', () => ({
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 45.464211, longitude: 9.191383 } }),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

installFakeTime();
afterEach(() => jest.restoreAllMocks());

/** Replaces every transport with a recorder. Only axios gets a response; the others throw. */
function stubNetwork() {
  const requests = [];
  const createRefusal = (transport) =>
    function refuseRequest(target) {
      requests.push({ transport, target });
      throw new Error(`Unexpected request through ${transport}`);
    };

  for (const transport of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
    Object.defineProperty(globalThis, transport, { configurable: true, value: createRefusal(transport) });
  }
  jest.spyOn(Socket.prototype, 'connect').mockImplementation(createRefusal('socket'));
  jest.replaceProperty(axios.defaults, 'adapter', async (config) => {
    const { method, headers, data: body } = config;
    requests.push({ method, url: axios.getUri(config), headers: { ...headers.toJSON() }, body });
    return { status: 200, data: { current: { temperature_2m: 10, relative_humidity_2m: 70 } }, config };
  });
  return requests;
}

it('sends only the two rounded coordinates, to Open-Meteo, during a refresh, a roast and an export', async () => {
  const requests = stubNetwork();
  await mountApp(createProductionServices());

  await pressButton('Refresh weather');
  await startRoast();
  await completePhases(320, 240, 120);
  await fillFields({ Notes: 'Private note' });
  await pressButton('Save', 'Back', 'Logs', 'Export', 'CSV');
  await waitSec(120);

  expect(await new File(shareAsync.mock.lastCall[0]).text()).toContain('Private note');
  expect(requests).toEqual([
    {
      method: 'get',
      url:
        'https://api.open-meteo.com/v1/forecast?latitude=45.46&longitude=9.19' +
        '&current=temperature_2m,relative_humidity_2m&hourly=temperature_2m,relative_humidity_2m' +
        '&forecast_hours=48&timeformat=unixtime',
      headers: { Accept: 'application/json, text/plain, */*' },
      body: undefined,
    },
  ]);
});
