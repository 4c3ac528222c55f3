import { buildAlogText, buildArtisanProfile } from '@test/builders/artisan-profile';
import { buildCompletedRoast } from '@test/builders/roast';

import { parseImportFile } from '../parse-import-file';

const BACKUP = { format: 'roastcast-backup', formatVersion: 1, beans: [], profiles: [], plans: [], logs: [] };
const LOG_EXPORT = [buildCompletedRoast()];
const TEXTS_BY_DESCRIPTION = {
  backup: JSON.stringify(BACKUP),
  'log export': JSON.stringify(LOG_EXPORT),
  '.alog file': buildAlogText(),
};

it.each([
  ['a backup', JSON.stringify(BACKUP), 'backup'],
  ['a log export', JSON.stringify(LOG_EXPORT), 'logExport'],
  ['an .alog file', buildAlogText(), 'artisan'],
  ['an Artisan JSON export', JSON.stringify(buildArtisanProfile()), 'artisan'],
])('recognizes %s', (_, text, kind) => {
  expect(parseImportFile(text).value.kind).toBe(kind);
});

it.each([BACKUP, LOG_EXPORT].map((value) => [value]))('ignores a byte order mark, CRLF and indentation', (value) => {
  const reformattedText = `\ufeff${JSON.stringify(value, null, '\t')}\n`.replaceAll('\n', '\r\n');

  expect(parseImportFile(reformattedText)).toEqual(parseImportFile(JSON.stringify(value)));
});

it.each([
  ['no text', '', 'empty'],
  ['only a byte order mark and spaces', '\ufeff \r\n', 'empty'],
  ['an empty list', '[]', 'empty'],
  ['a PNG image', '\ufffdPNG\r\n\x1a\n\0\0\0\rIHDR', 'binary'],
  ['a ZIP archive', 'PK\x03\x04\x14\0', 'binary'],
  ['UTF-16 text', '{\0"\0a\0"\0', 'binary'],
  ['a comma-separated table', '\ufeffbatch_number,bean\r\n1,"Guji, natural"\r\n', 'csv'],
  ['a semicolon-separated table', 'bean;weight\nGuji;212,5\n', 'csv'],
  ["Artisan's CSV export", 'Date:10.01.2027\tUnit:C\tCHARGE:00:20\nTime1\tTime2\n', 'csv'],
  ['prose', 'Dear roaster, hello.\nThe beans have shipped.', 'unrelated'],
  ['an INI file', '[General]\nmode=C', 'unrelated'],
  ['an RTF document', '{\\rtf1 Notes}', 'unrelated'],
  ['another JSON object', '{"name":"roastcast"}', 'unrelated'],
  ['another JSON list', '[{"id":1,"state":"open"}]', 'unrelated'],
  ['another Python dictionary', "{'alarms': []}", 'unrelated'],
  ['a JSON number', '42', 'unrelated'],
  ['deeply nested lists', '['.repeat(1_000_000), 'tooDeep'],
  ['a backup from a newer version', JSON.stringify({ format: BACKUP.format, formatVersion: 2 }), 'newerVersion'],
  ['a backup without a version', JSON.stringify({ ...BACKUP, formatVersion: undefined }), 'truncated'],
  ['a backup without its logs', JSON.stringify({ ...BACKUP, logs: undefined }), 'truncated'],
  ['a profile without a drop', buildAlogText({ timeindex: [10, 150, 250, 0, 0, 0, 0, 0] }), 'noDrop'],
  ['a profile without a date', buildAlogText({ roastepoch: 0, roastisodate: '', roastdate: '' }), 'noDate'],
])('refuses %s', (_, text, cause) => {
  expect(parseImportFile(text)).toEqual({ ok: false, error: cause });
});

it.each(Object.entries(TEXTS_BY_DESCRIPTION))('reports a %s that is cut anywhere as truncated', (_, text) => {
  const lengths = Array.from({ length: 100 }, (_, index) => 1 + Math.floor((index * (text.length - 1)) / 100));

  const causes = lengths.map((length) => parseImportFile(text.slice(0, length)).error);

  expect(new Set(causes)).toEqual(new Set(['truncated']));
});
