import type { Range } from '@core/math';
import type { PhaseRatios } from '@domain/plan/phase';
import type { IsoDateTime } from '@domain/time/iso-date-time';

export const ROAST_LEVELS = ['light', 'medium', 'dark'] as const;
export type RoastLevel = (typeof ROAST_LEVELS)[number];

export const BASE_TOTAL_RANGE_SEC: Range = { min: 240, max: 1500 };
export const PHASE_RATIO_RANGE_PCT: Range = { min: 5, max: 90 };

export interface ProfileValues extends PhaseRatios {
  name: string;
  baseTotalSec: number;
}

export interface RoastProfile extends ProfileValues {
  /** A built-in profile's id is its `RoastLevel`. */
  id: string;
  builtIn: boolean;
  createdAt: IsoDateTime;
  updatedAt: IsoDateTime;
}

const BUILT_IN = { builtIn: true, createdAt: '2027-01-01T00:00:00.000Z', updatedAt: '2027-01-01T00:00:00.000Z' };

export const DEFAULT_PROFILE: RoastProfile = {
  ...BUILT_IN,
  id: 'medium',
  name: 'Medium',
  dryingPct: 45,
  maillardPct: 37,
  developmentPct: 18,
  baseTotalSec: 630,
};

export const BUILT_IN_PROFILES: readonly RoastProfile[] = [
  { ...BUILT_IN, id: 'light', name: 'Light', dryingPct: 50, maillardPct: 38, developmentPct: 12, baseTotalSec: 540 },
  DEFAULT_PROFILE,
  { ...BUILT_IN, id: 'dark', name: 'Dark', dryingPct: 40, maillardPct: 37, developmentPct: 23, baseTotalSec: 750 },
];

export function isBuiltInProfileId(profileId: string): profileId is RoastLevel {
  return ROAST_LEVELS.some((level) => level === profileId);
}

export function findProfile(customProfiles: readonly RoastProfile[], profileId: string | null): RoastProfile | null {
  return [...BUILT_IN_PROFILES, ...customProfiles].find(({ id }) => id === profileId) ?? null;
}
