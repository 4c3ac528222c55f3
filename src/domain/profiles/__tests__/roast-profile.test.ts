import { buildProfile } from '@test/builders/profile';

import { findProfile, isBuiltInProfileId } from '../roast-profile';

it.each([
  ['light', 50, 38, 12, 540],
  ['medium', 45, 37, 18, 630],
  ['dark', 40, 37, 23, 750],
])('has the built-in profile %s: %p/%p/%p in %p s', (id, dryingPct, maillardPct, developmentPct, baseTotalSec) => {
  expect(findProfile([], id)).toMatchObject({ builtIn: true, dryingPct, maillardPct, developmentPct, baseTotalSec });
});

it('finds a custom profile by id', () => {
  const profile = buildProfile();

  expect(findProfile([profile], profile.id)).toBe(profile);
});

it('finds no profile for a null id', () => {
  expect(findProfile([buildProfile()], null)).toBeNull();
});

it('tells built-in ids from custom ones', () => {
  expect(['light', 'profile-1', 'dark'].filter(isBuiltInProfileId)).toEqual(['light', 'dark']);
});
