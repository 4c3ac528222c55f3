import { detachBean } from '@domain/roast/detach-references';
import { buildBean } from '@test/builders/bean';
import { buildProfile } from '@test/builders/profile';
import { buildCompletedRoast, buildPlannedRoast } from '@test/builders/roast';

import { readBeanRecord, readProfileRecord } from '../read-catalog-records';
import { readLogRecord, readPlanRecord } from '../read-roast-records';

function readLog(overrides) {
  return readLogRecord({ ...buildCompletedRoast(), ...overrides }).value.log;
}

describe('readLogRecord', () => {
  it.each([
    ['zero-length phases', buildCompletedRoast({ dryEndSec: 0, firstCrackSec: 0, secondCrackSec: 0, totalSec: 0 })],
    ['an abort while drying', buildCompletedRoast({ state: 'aborted', dryEndSec: null, firstCrackSec: null })],
    ['a second crack but no first', buildCompletedRoast({ firstCrackSec: null, secondCrackSec: 600 })],
    ['a timer left running for a month', buildCompletedRoast({ totalSec: 2_600_000 })],
    ['full notes after a deletion', detachBean(buildCompletedRoast({ notes: 'n'.repeat(2000) }), 'Guji')],
    ['no profile', buildCompletedRoast({ profileId: null })],
    ['a forecast below the manual range', buildCompletedRoast({ weatherTempC: -41.5 })],
    ['an end weight but no charge weight', buildCompletedRoast({ endWeightG: 212.5 })],
  ])('accepts a log with %s', (_, log) => {
    expect(readLogRecord(log).value.log).toEqual(log);
  });

  it.each([
    ['id', { id: '' }],
    ['state', { state: 'running' }],
    ['startedAt', { startedAt: null }],
    ['startedAt', { startedAt: '2027-02-30T09:00:00.000Z' }],
    ['startedAt', { startedAt: '01/02/2027' }],
    ['startedAt', { startedAt: '9999-12-31T23:00:00-05:00' }],
    ['totalSec', { totalSec: '660' }],
    ['totalSec', { totalSec: 539 }],
    ['dryEndSec', { dryEndSec: -1 }],
    ['firstCrackSec', { firstCrackSec: 299 }],
    ['weatherTempC', { weatherTempC: Infinity }],
    ['weatherHumidityPct', { weatherHumidityPct: 101 }],
    ['chargeWeightG', { chargeWeightG: 0 }],
    ['endWeightG', { chargeWeightG: 250, endWeightG: 250 }],
    ['rating', { rating: 4.5 }],
    ['beanName', { beanName: 'n'.repeat(61) }],
  ])('names %s as the invalid field of %j', (field, overrides) => {
    expect(readLogRecord({ ...buildCompletedRoast(), ...overrides })).toEqual({ ok: false, error: field });
  });

  it('refuses notes that are too long to store', () => {
    expect(readLogRecord(buildCompletedRoast({ notes: 'n'.repeat(100_001) })).error).toBe('notes');
  });

  it.each([[null], [7], ['log'], [[]]])('refuses the value %j', (value) => {
    expect(readLogRecord(value).ok).toBe(false);
  });

  it.each(['2027-01-11T09:00:00Z', '2027-01-11T11:00:00+02:00', '2027-01-11T10:00', '2027-01-11 09:00:00Z'])(
    'normalizes the timestamp %s',
    (startedAt) => {
      expect(readLog({ startedAt }).startedAt).toBe('2027-01-11T09:00:00.000Z');
    },
  );

  it('drops unknown fields', () => {
    expect(readLog({ latitude: 45.46 })).toStrictEqual(buildCompletedRoast());
  });

  it('reads a missing optional field as null', () => {
    expect(readLog({ rating: undefined }).rating).toBeNull();
  });

  it('derives the phase durations from the event times', () => {
    expect(readLog({ actualDryingSec: 1, actualMaillardSec: 'x' })).toEqual(buildCompletedRoast());
  });
});

describe('readPlanRecord', () => {
  it('accepts a saved plan', () => {
    expect(readPlanRecord(buildPlannedRoast()).value).toEqual(buildPlannedRoast());
  });

  it('refuses a plan without times', () => {
    expect(readPlanRecord(buildPlannedRoast({ plannedDryingSec: null })).error).toBe('plannedDryingSec');
  });

  it('drops event marks, which would start the timer in a later phase', () => {
    expect(readPlanRecord(buildPlannedRoast({ dryEndSec: 300 })).value.dryEndSec).toBeNull();
  });
});

describe('readBeanRecord', () => {
  it.each([
    ['name', { name: '  ' }],
    ['density', { density: 'heavy' }],
    ['moisturePct', { moisturePct: 15 }],
  ])('names %s as the invalid field of %j', (field, overrides) => {
    expect(readBeanRecord(buildBean(overrides)).error).toBe(field);
  });
});

describe('readProfileRecord', () => {
  it('accepts decimal ratios that total 100', () => {
    expect(readProfileRecord(buildProfile({ dryingPct: 33.3, maillardPct: 33.3, developmentPct: 33.4 })).ok).toBe(true);
  });

  it.each([
    ['id', { id: 'medium' }],
    ['builtIn', { builtIn: true }],
    ['developmentPct', { developmentPct: 16 }],
    ['baseTotalSec', { baseTotalSec: 239 }],
  ])('names %s as the invalid field of %j', (field, overrides) => {
    expect(readProfileRecord(buildProfile(overrides)).error).toBe(field);
  });
});
