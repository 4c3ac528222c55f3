import Papa from 'papaparse';

import type { FileCause } from '@domain/transfer/import-preview';

const SAMPLE_LENGTH = 10_000;
const SAMPLE_ROW_COUNT = 3;

const CONTROL_CHARACTER = /[\x00-\x08\x0e-\x1f]/;
/** The start of a dictionary or of a list of dictionaries, in JSON or Python. */
const LITERAL_START = /^(?:\[\s*)?(?:\{\s*(?:u?['"]|$)|$)/;
/** The rows of Artisan's CSV export differ in length. */
const ARTISAN_CSV_START = /^Date:.*\t/;

function isCsv(sample: string): boolean {
  const [header = [], ...rows] = Papa.parse<string[]>(sample, { preview: SAMPLE_ROW_COUNT, skipEmptyLines: true }).data;
  return header.length > 1 && rows.length > 0 && rows.every((row) => row.length === header.length);
}

/** Returns why `text`, which is trimmed, is neither JSON nor a Python literal. */
export function diagnoseUnparsedText(text: string): FileCause {
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (sample === '') return 'empty';
  if (LITERAL_START.test(sample)) return 'truncated';
  if (CONTROL_CHARACTER.test(sample)) return 'binary';
  return ARTISAN_CSV_START.test(sample) || isCsv(sample) ? 'csv' : 'unrelated';
}
