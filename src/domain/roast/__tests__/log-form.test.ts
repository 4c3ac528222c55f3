import { buildBean } from '@test/builders/bean';
import { buildCompletedRoast } from '@test/builders/roast';
import { getTimeAfterSec, NOW } from '@test/builders/time';
import { getFormErrors } from '@test/support/get-form-errors';

import { detachBean } from '../detach-references';
import { applyLogForm, createLogFormSchema } from '../log-form';

const TIMED_LOG = buildCompletedRoast();
const MANUAL_LOG = buildCompletedRoast({ entrySource: 'manual' });
const FORM = {
  beanId: null,
  profileId: 'medium',
  startedAt: NOW,
  temperature: '',
  humidity: '',
  dryEnd: '5:00',
  firstCrack: '9:00',
  secondCrack: '',
  drop: '11:00',
  chargeWeight: '',
  endWeight: '',
  levelReached: null,
  rating: null,
  notes: '',
};

function getErrors(changes, log = TIMED_LOG) {
  return getFormErrors(
    createLogFormSchema(log, 'C', () => NOW),
    { ...FORM, ...changes },
  );
}

function applyChanges(changes, log = TIMED_LOG, bean = null) {
  return applyLogForm(log, { ...FORM, ...changes }, 'C', bean);
}

describe('createLogFormSchema', () => {
  it.each([
    ['blank outcome fields', {}],
    ['a missed dry end', { dryEnd: '' }],
    ['two events in the same second', { firstCrack: '5:00' }],
    ['an end weight without a charge weight', { endWeight: '425' }],
    ['notes of 2,000 characters', { notes: 'x'.repeat(2000) }],
  ])('accepts %s', (_, changes) => {
    expect(getErrors(changes)).toEqual({});
  });

  it.each([
    [{ drop: '' }, { drop: 'dropRequired' }],
    [{ dryEnd: '5:5' }, { dryEnd: 'notADuration' }],
    [{ firstCrack: '4:59' }, { firstCrack: 'beforeDryEnd' }],
    [{ secondCrack: '8:59' }, { secondCrack: 'beforeFirstCrack' }],
    [{ secondCrack: '11:01' }, { drop: 'beforeSecondCrack' }],
    [{ firstCrack: '', drop: '4:00' }, { drop: 'beforeDryEnd' }],
    [{ chargeWeight: '500', endWeight: '500' }, { endWeight: 'endWeightNotBelowCharge' }],
    [{ chargeWeight: '0' }, { chargeWeight: 'weightRange' }],
    [{ chargeWeight: '1,000', endWeight: '850' }, { chargeWeight: 'ambiguousNumber' }],
    [{ startedAt: getTimeAfterSec(1) }, { startedAt: 'dateInFuture' }],
  ])('refuses %j with %j', (changes, expected) => {
    expect(getErrors(changes)).toEqual(expected);
  });

  it('refuses notes above 2,000 characters', () => {
    expect(getErrors({ notes: 'x'.repeat(2001) })).toEqual({ notes: 'notesTooLong' });
  });

  it('accepts notes that a deletion header made longer than the limit', () => {
    const log = detachBean(buildCompletedRoast({ notes: 'x'.repeat(2000) }), 'Guji');

    expect(getErrors({ notes: log.notes }, log)).toEqual({});
  });

  it('accepts an unchanged date that lies ahead of the device clock', () => {
    const startedAt = getTimeAfterSec(3600);

    expect(getErrors({ startedAt }, buildCompletedRoast({ startedAt }))).toEqual({});
  });

  it('accepts the forecast temperature of a timed roast outside the manual range', () => {
    expect(getErrors({ temperature: '-25' }, buildCompletedRoast({ weatherTempC: -25 }))).toEqual({});
  });

  it('refuses a typed temperature outside the manual range', () => {
    expect(getErrors({ temperature: '-25' }, MANUAL_LOG)).toEqual({ temperature: 'temperatureRangeC' });
  });
});

describe('applyLogForm', () => {
  it('stores the outcome', () => {
    const log = applyChanges({
      chargeWeight: '300',
      endWeight: '258,3',
      levelReached: 'dark',
      rating: 4,
      notes: ' Sweet\n',
    });

    expect(log).toMatchObject({
      chargeWeightG: 300,
      endWeightG: 258.3,
      levelReached: 'dark',
      rating: 4,
      notes: 'Sweet',
    });
  });

  it('moves Maillard and development, but not the total, with a corrected first crack', () => {
    expect(applyChanges({ firstCrack: '8:30' })).toMatchObject({
      actualDryingSec: 300,
      actualMaillardSec: 210,
      actualDevelopmentSec: 150,
      totalSec: 660,
    });
  });

  it('leaves drying and Maillard unknown without a dry end', () => {
    expect(applyChanges({ dryEnd: '' })).toMatchObject({
      actualDryingSec: null,
      actualMaillardSec: null,
      actualDevelopmentSec: 120,
    });
  });

  it('does not invent a Maillard time for an untimed roast without a first crack', () => {
    expect(applyChanges({ firstCrack: '' }, MANUAL_LOG).actualMaillardSec).toBeNull();
  });

  it('keeps the date, profile and weather of a timed roast', () => {
    expect(applyChanges({ startedAt: getTimeAfterSec(-60), profileId: 'dark', temperature: '30' })).toEqual(TIMED_LOG);
  });

  it('stores the date, profile and weather of an untimed roast', () => {
    const changes = { startedAt: getTimeAfterSec(-60), profileId: 'dark' };

    expect(applyChanges({ ...changes, temperature: '30', humidity: '50' }, MANUAL_LOG)).toMatchObject({
      ...changes,
      weatherTempC: 30,
      weatherHumidityPct: 50,
      weatherSource: 'manual',
      difficultyIndex: 25,
    });
  });

  it('has no weather source or difficulty if the weather is blank', () => {
    expect(applyChanges({}, MANUAL_LOG)).toMatchObject({ weatherSource: null, difficultyIndex: null });
  });

  it('recalculates the difficulty for a corrected bean', () => {
    const bean = buildBean({ density: 'high' });

    expect(applyChanges({ beanId: bean.id }, TIMED_LOG, bean).difficultyIndex).toBe(51);
  });

  it('keeps the names of a deleted bean and profile while none is selected', () => {
    const names = { deletedBeanName: 'Guji', deletedProfileName: 'Filter' };

    expect(applyChanges({ profileId: null }, { ...MANUAL_LOG, ...names })).toMatchObject(names);
  });

  it('forgets the names of a deleted bean and profile once others are selected', () => {
    const log = { ...MANUAL_LOG, deletedBeanName: 'Guji', deletedProfileName: 'Filter' };

    expect(applyChanges({ beanId: 'bean-1', profileId: 'dark' }, log, buildBean())).toMatchObject({
      deletedBeanName: null,
      deletedProfileName: null,
    });
  });
});
