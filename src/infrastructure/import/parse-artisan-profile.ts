import { fail, succeed, type Result } from '@core/result';
import type { ArtisanRoast } from '@domain/transfer/artisan-roast';

import { readText, type ArtisanProfile } from './artisan-fields';
import { exceedsNestingLimit } from './nesting-limit';
import { parseJson, parsePythonLiteral } from './parse-python-literal';
import { readArtisanDate } from './read-artisan-date';
import { readArtisanDescription } from './read-artisan-description';
import { readArtisanMarks } from './read-artisan-marks';
import { readArtisanMeasurements } from './read-artisan-measurements';

type ProfileFailure = 'notArtisan' | 'noDrop' | 'noDate';

/** `malformed`: the text is truncated, or is neither JSON nor a Python literal. */
type ArtisanFailure = 'malformed' | 'tooDeep' | ProfileFailure;

function isArtisanProfile(value: unknown): value is ArtisanProfile {
  return typeof value === 'object' && value !== null && 'timex' in value && Array.isArray(value.timex);
}

/** Reads the roast from `value`, an already parsed profile. */
export function readArtisanProfile(value: unknown): Result<ArtisanRoast, ProfileFailure> {
  if (!isArtisanProfile(value)) return fail('notArtisan');

  const marks = readArtisanMarks(value);
  if (marks === null) return fail('noDrop');

  const roastedAt = readArtisanDate(value);
  if (roastedAt === null) return fail('noDate');

  const roastUuid = readText(value['roastUUID']);
  return succeed({
    roastUuid: roastUuid === '' ? null : roastUuid,
    roastedAt,
    ...readArtisanDescription(value),
    ...marks,
    ...readArtisanMeasurements(value),
  });
}

/** Reads the roast from `text`, the content of an `.alog` file or of Artisan's JSON export. */
export function parseArtisanProfile(text: string): Result<ArtisanRoast, ArtisanFailure> {
  // `trim` also removes a byte order mark.
  const literal = text.trim();
  if (exceedsNestingLimit(literal)) return fail('tooDeep');

  const json = parseJson(literal);
  const profile = json.ok ? json : parsePythonLiteral(literal);
  return profile.ok ? readArtisanProfile(profile.value) : profile;
}
