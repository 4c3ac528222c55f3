import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { createBlankLog } from '@domain/roast/roast-log';
import { convertToCelsius } from '@domain/weather/weather-conditions';
import { buildBean } from '@test/builders/bean';
import { buildProfile } from '@test/builders/profile';
import { buildCompletedRoast } from '@test/builders/roast';
import { NOW } from '@test/builders/time';

import { createCsvWriter } from '../csv-writer';

function formatCsv(batches, catalog = {}) {
  const writer = createCsvWriter({ beans: [], profiles: [], ...catalog });
  return writer.joinBatches(batches.map(writer.formatBatch));
}

function readRows(text) {
  return parse(text, { bom: true, columns: true });
}

function exportRow(overrides, catalog) {
  const [row] = readRows(formatCsv([[buildCompletedRoast(overrides)]], catalog));
  return row;
}

it('writes every field of a roast', () => {
  const overrides = { beanId: 'bean-1', chargeWeightG: 300, endWeightG: 258.3, levelReached: 'light', rating: 4 };

  expect(exportRow(overrides, { beans: [buildBean({ moisturePct: 10.8 })] })).toEqual({
    batch_number: '1',
    started_at_utc: '2027-01-11T09:00:00.000Z',
    state: 'finished',
    bean: 'Guji',
    bean_origin: 'Ethiopia',
    bean_density: 'medium',
    bean_process: 'washed',
    bean_moisture_pct: '10.8',
    profile: 'Medium',
    temperature_c: '10',
    humidity_pct: '70',
    weather_source: 'forecast',
    difficulty_index: '41',
    plan_basis: 'formula',
    base_total_sec: '630',
    planned_drying_sec: '318',
    planned_maillard_sec: '245',
    planned_development_sec: '113',
    target_development_pct: '18',
    actual_drying_sec: '300',
    actual_maillard_sec: '240',
    actual_development_sec: '120',
    dry_end_sec: '300',
    first_crack_sec: '540',
    second_crack_sec: '',
    total_sec: '660',
    development_ratio_pct: '18.2',
    charge_weight_g: '300',
    end_weight_g: '258.3',
    weight_loss_pct: '13.9',
    level_reached: 'light',
    rating: '4',
    notes: '',
    entry_source: 'timer',
    id: 'roast-1',
  });
});

it('starts with a byte order mark', () => {
  expect(formatCsv([[buildCompletedRoast()]])).toMatch(/^\ufeffbatch_number,/);
});

it('ends the header and each row with CRLF, across batches', () => {
  const text = formatCsv([[buildCompletedRoast(), buildCompletedRoast()], [buildCompletedRoast()]]);

  expect(text).toMatch(/^([^\r\n]+\r\n){4}$/);
});

it('leaves the unknown values of a roast without a plan empty', () => {
  const log = { ...createBlankLog('log-1', 'artisan', NOW), state: 'finished', startedAt: NOW, totalSec: 600 };

  const [row] = readRows(formatCsv([[log]]));

  expect(Object.keys(row).filter((column) => row[column] !== '')).toEqual([
    'started_at_utc',
    'state',
    'total_sec',
    'entry_source',
    'id',
  ]);
});

it('writes the name of a custom profile', () => {
  expect(exportRow({ profileId: 'profile-1' }, { profiles: [buildProfile()] }).profile).toBe('Filter');
});

it('writes the last name of a deleted bean', () => {
  expect(exportRow({ deletedBeanName: 'Huila' }).bean).toBe('Huila');
});

it('keeps a negative temperature a number', () => {
  expect(exportRow({ weatherTempC: -5 }).temperature_c).toBe('-5');
});

it('rounds a temperature that was typed in Fahrenheit', () => {
  expect(exportRow({ weatherTempC: convertToCelsius(70, 'F') }).temperature_c).toBe('21.11');
});

it.each(['sweet, bright', 'a "baked" note', 'one\ntwo\r\nthree', 'Tarrazú café', 'great ☕🔥'])(
  'preserves the notes %j',
  (notes) => {
    expect(exportRow({ notes }).notes).toBe(notes);
  },
);

it.each(['=1+1', '+1', '-5', '@SUM(A1)', '\t=1', '\r=1', '=1+1\nsecond line'])('escapes the notes %j', (notes) => {
  expect(exportRow({ notes }).notes).toBe(`'${notes}`);
});

it('escapes a formula in a bean name', () => {
  expect(exportRow({ beanId: 'bean-1' }, { beans: [buildBean({ name: '=A1' })] }).bean).toBe("'=A1");
});

it('changes no notes except by the escape prefix', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'a ,;"\'=-\r\n\té☕') }), (notes) => {
      expect([notes, `'${notes}`]).toContain(exportRow({ notes }).notes);
    }),
  );
});
