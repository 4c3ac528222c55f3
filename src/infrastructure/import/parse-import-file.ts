import { fail, succeed, type Result } from '@core/result';
import { isObject } from '@domain/transfer/field-readers';
import type { ParsedFile } from '@domain/transfer/file-formats';
import type { FileCause } from '@domain/transfer/import-preview';
import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION } from '@infrastructure/export/backup-format';

import { diagnoseUnparsedText } from './diagnose-unparsed-text';
import { exceedsNestingLimit } from './nesting-limit';
import { readArtisanProfile } from './parse-artisan-profile';
import { parseJson, parsePythonLiteral } from './parse-python-literal';

type ParseResult = Result<ParsedFile, FileCause>;

function readBackup(backup: Readonly<Record<string, unknown>>): ParseResult {
  const { formatVersion, settings, beans, profiles, plans, logs } = backup;
  if (typeof formatVersion === 'number' && formatVersion > BACKUP_FORMAT_VERSION) return fail('newerVersion');

  const hasLists = Array.isArray(beans) && Array.isArray(profiles) && Array.isArray(plans) && Array.isArray(logs);
  if (formatVersion !== BACKUP_FORMAT_VERSION || !hasLists) return fail('truncated');
  return succeed({ kind: 'backup', settings, beans, profiles, plans, logs });
}

function readLogExport(logs: readonly unknown[]): ParseResult {
  if (logs.length === 0) return fail('empty');
  const hasLog = logs.some((log) => isObject(log) && 'entrySource' in log);
  return hasLog ? succeed({ kind: 'logExport', logs }) : fail('unrelated');
}

function recognizeValue(value: unknown): ParseResult {
  if (Array.isArray(value)) return readLogExport(value);
  if (isObject(value) && value['format'] === BACKUP_FORMAT) return readBackup(value);

  const roast = readArtisanProfile(value);
  if (roast.ok) return succeed({ kind: 'artisan', roast: roast.value });
  return fail(roast.error === 'notArtisan' ? 'unrelated' : roast.error);
}

function parseLiteral(literal: string): Result<unknown, 'malformed'> {
  const json = parseJson(literal);
  // Converting a damaged backup or log export token by token would take seconds, and could not repair it.
  const canBeArtisanProfile = !json.ok && literal.startsWith('{') && !literal.includes(`"${BACKUP_FORMAT}"`);
  return canBeArtisanProfile ? parsePythonLiteral(literal) : json;
}

/** Recognizes a backup, a JSON log export or an Artisan profile by its content. */
export function parseImportFile(text: string): ParseResult {
  // `trim` also removes a byte order mark.
  const literal = text.trim();
  if (!/^[{[]/.test(literal)) return fail(diagnoseUnparsedText(literal));
  if (exceedsNestingLimit(literal)) return fail('tooDeep');

  const parsed = parseLiteral(literal);
  return parsed.ok ? recognizeValue(parsed.value) : fail(diagnoseUnparsedText(literal));
}
