import type { Result } from '@core/result';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** `permissionBlocked` means that only the system settings can grant the permission. */
export type LocationFailure = 'permissionDenied' | 'permissionBlocked' | 'servicesOff' | 'positionUnavailable';

export interface LocationSource {
  getCoordinates: (options: { canPrompt: boolean }) => Promise<Result<Coordinates, LocationFailure>>;
}
