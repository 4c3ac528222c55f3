import * as Location from 'expo-location';

import { fail, succeed, type Result } from '@core/result';
import type { Coordinates, LocationFailure, LocationSource } from '@domain/device/location-source';
import { MINUTE_MS } from '@domain/time/iso-date-time';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 30 * MINUTE_MS;

async function getPermission(canPrompt: boolean): Promise<Location.LocationPermissionResponse> {
  const permission = await Location.getForegroundPermissionsAsync();
  const shouldPrompt = canPrompt && !permission.granted && permission.canAskAgain;
  return shouldPrompt ? Location.requestForegroundPermissionsAsync() : permission;
}

async function getPosition(): Promise<Location.LocationObject> {
  const lastPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  return (
    lastPosition ??
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false })
  );
}

/** `getCurrentPositionAsync` has no timeout of its own and can hang. */
function getPositionWithTimeout(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    getPosition()
      .finally(() => clearTimeout(timeout))
      .then(resolve, reject);
  });
}

async function locateDevice(canPrompt: boolean): Promise<Result<Coordinates, LocationFailure>> {
  // With location services off, iOS reports the permission as denied, so the services are checked first.
  if (!(await Location.hasServicesEnabledAsync())) return fail('servicesOff');

  const { granted, canAskAgain } = await getPermission(canPrompt);
  if (!granted) return fail(canAskAgain ? 'permissionDenied' : 'permissionBlocked');

  const { coords } = await getPositionWithTimeout();
  return succeed({ latitude: coords.latitude, longitude: coords.longitude });
}

export const expoLocationSource: LocationSource = {
  getCoordinates: ({ canPrompt }) => locateDevice(canPrompt).catch(() => fail('positionUnavailable')),
};
