import { NOW } from './time';

/** Returns a custom profile. */
export function buildProfile(overrides = {}) {
  return {
    id: 'profile-1',
    name: 'Filter',
    builtIn: false,
    dryingPct: 50,
    maillardPct: 35,
    developmentPct: 15,
    baseTotalSec: 600,
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}
