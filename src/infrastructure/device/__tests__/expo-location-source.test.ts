import * as Location from 'expo-location';

import { fail, succeed } from '@core/result';
import { advanceTimeSec, installFakeTime } from '@test/support/fake-time';

import { expoLocationSource } from '../expo-location-source';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

installFakeTime();

const GRANTED = { granted: true, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };
const COORDINATES = { latitude: 45.4642, longitude: 9.1914 };

function getCoordinates(canPrompt = true) {
  return expoLocationSource.getCoordinates({ canPrompt });
}

beforeEach(() => {
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { ...COORDINATES, altitude: 120 } });
});

it('requests a low-accuracy position without a system dialog', async () => {
  expect(await getCoordinates()).toEqual(succeed(COORDINATES));
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Low,
    mayShowUserSettingsDialog: false,
  });
});

it('prefers a recent known position', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });

  expect(await getCoordinates()).toEqual(succeed({ latitude: 1, longitude: 2 }));
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it.each([
  [GRANTED, succeed(COORDINATES)],
  [DENIED, fail('permissionDenied')],
  [BLOCKED, fail('permissionBlocked')],
])('turns the prompt answer %j into %j', async (answer, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(DENIED);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(answer);

  expect(await getCoordinates()).toEqual(expected);
});

it.each([
  [GRANTED, true],
  [BLOCKED, true],
  [DENIED, false],
])('does not prompt with the permission %j and canPrompt %p', async (permission, canPrompt) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

  await getCoordinates(canPrompt);

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('reports disabled services ahead of the permission', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.getForegroundPermissionsAsync.mockResolvedValue(BLOCKED);

  expect(await getCoordinates()).toEqual(fail('servicesOff'));
});

it('reports a native error as an unavailable position', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

  expect(await getCoordinates()).toEqual(fail('positionUnavailable'));
});

it('times out after 10 s without a position', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const result = getCoordinates();
  await advanceTimeSec(10);

  expect(await result).toEqual(fail('positionUnavailable'));
});
