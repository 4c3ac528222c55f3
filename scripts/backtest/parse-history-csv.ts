import { DateTime } from 'luxon';
import Papa from 'papaparse';

import type { HistoricalRoast } from '@domain/plan/predict-phase-durations';
import { toIsoDateTime, type IsoDateTime } from '@domain/time/iso-date-time';

type Column = keyof HistoricalRoast;

const REQUIRED_COLUMNS: readonly Column[] = ['roastedAt', 'actualDryingSec', 'actualMaillardSec'];
const OPTIONAL_COLUMNS: readonly Column[] = [
  'beanId',
  'profileId',
  'chargeWeightG',
  'weatherTempC',
  'weatherHumidityPct',
  'actualDevelopmentSec',
];
const DELIMITERS = [',', ';', '\t', '|'];
const MISSING_VALUE_PATTERN = /^(|-|#?n\/?a|nan|null|none)$/i;
const NUMBER_PATTERN = /^[+-]?\d+([.,]\d+)?(e[+-]?\d{1,2})?$/i;
/** `1,250` and `1.250` are each a thousand times larger in one locale than in another. */
const AMBIGUOUS_NUMBER_PATTERN = /^([1-9]\d{0,2},|[1-9]\.)\d{3}$/;

/** Makes `Roasted At`, `roasted_at` and `roastedAt` equal. */
function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z\d]/g, '');
}

function isHeader(cells: readonly string[]): boolean {
  return cells.map(normalizeColumnName).includes(normalizeColumnName('roastedAt'));
}

/** Splits `text` with the delimiter that yields a header. Papa Parse's own detection fails below a title row. */
function parseRows(text: string): string[][] {
  for (const delimiter of DELIMITERS) {
    const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter });
    if (!data.some(isHeader)) continue;
    const [error] = errors;
    if (error !== undefined) throw new Error(`Row ${(error.row ?? 0) + 1}: ${error.message}`);
    return data;
  }
  throw new Error(`No header row. Expected a UTF-8 CSV file with the columns ${REQUIRED_COLUMNS.join(', ')}`);
}

function findColumnIndices(header: readonly string[]): Map<Column, number> {
  const names = header.map(normalizeColumnName);
  const columnIndices = new Map<Column, number>();
  for (const column of [...REQUIRED_COLUMNS, ...OPTIONAL_COLUMNS]) {
    const index = names.indexOf(normalizeColumnName(column));
    if (index !== names.lastIndexOf(normalizeColumnName(column))) throw new Error(`Duplicate column: ${column}`);
    if (index !== -1) columnIndices.set(column, index);
    else if (REQUIRED_COLUMNS.includes(column)) throw new Error(`Missing column: ${column}`);
  }
  return columnIndices;
}

function parseRoast(cells: readonly string[], columnIndices: Map<Column, number>, rowNumber: number): HistoricalRoast {
  function readText(column: Column): string | null {
    const text = cells[columnIndices.get(column) ?? -1]?.trim() ?? '';
    return MISSING_VALUE_PATTERN.test(text) ? null : text;
  }

  function createCellError(column: Column, expectation: string): Error {
    return new Error(`Row ${rowNumber}, ${column}: expected ${expectation}, received "${readText(column) ?? ''}"`);
  }

  function readNumber(column: Column): number | null {
    const text = readText(column)?.replace('\u2212', '-');
    if (text === undefined) return null;
    if (!NUMBER_PATTERN.test(text)) throw createCellError(column, 'a number without a unit, such as 250 or 21.5');
    if (AMBIGUOUS_NUMBER_PATTERN.test(text))
      throw createCellError(column, 'no thousands separator and at most two decimals');
    const number = Number(text.replace(',', '.'));
    if (number < 0 && column !== 'weatherTempC') throw createCellError(column, 'a number of at least 0');
    return number;
  }

  function readDate(column: Column): IsoDateTime {
    const text = readText(column) ?? '';
    // Only the intervals between roasts matter, so a time without an offset can be read as UTC.
    const dateTime = [DateTime.fromISO(text, { zone: 'utc' }), DateTime.fromSQL(text, { zone: 'utc' })].find(
      ({ isValid }) => isValid,
    );
    // Luxon would read a time without a date as today.
    if (dateTime === undefined || !/^\d{4}-/.test(text))
      throw createCellError(column, 'a date such as 2027-01-31 09:30');
    return toIsoDateTime(dateTime.toMillis());
  }

  return {
    roastedAt: readDate('roastedAt'),
    beanId: readText('beanId'),
    profileId: readText('profileId'),
    chargeWeightG: readNumber('chargeWeightG'),
    weatherTempC: readNumber('weatherTempC'),
    weatherHumidityPct: readNumber('weatherHumidityPct'),
    actualDryingSec: readNumber('actualDryingSec'),
    actualMaillardSec: readNumber('actualMaillardSec'),
    actualDevelopmentSec: readNumber('actualDevelopmentSec'),
  };
}

/** Returns the roasts of `text`, oldest first. Throws an error that names the row and the value it cannot read. */
export function parseHistoryCsv(text: string): HistoricalRoast[] {
  const rows = parseRows(text);
  const headerIndex = rows.findIndex(isHeader);
  const header = rows[headerIndex] ?? [];
  const columnIndices = findColumnIndices(header);

  const roasts = rows.flatMap((cells, index) => {
    if (index <= headerIndex || isHeader(cells) || cells.join('').trim() === '') return [];
    if (cells.slice(header.length).join('').trim() !== '') {
      throw new Error(`Row ${index + 1}: expected ${header.length} cells, received ${cells.length}`);
    }
    return [parseRoast(cells, columnIndices, index + 1)];
  });
  return roasts.sort((left, right) => Date.parse(left.roastedAt) - Date.parse(right.roastedAt));
}
