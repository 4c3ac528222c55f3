import { getFormErrors } from '@test/support/get-form-errors';

import { profileFormSchema, readProfileForm } from '../profile-form';

const FORM = { name: 'Filter', drying: '50', maillard: '35', development: '15', baseTime: '10:00' };

it.each([
  { drying: '33,3', maillard: '33.3', development: '33.4' },
  { drying: '90', maillard: '5', development: '5' },
  { baseTime: '4:00' },
  { baseTime: '25' },
])('accepts %j', (changes) => {
  expect(getFormErrors(profileFormSchema, { ...FORM, ...changes })).toEqual({});
});

it.each([
  [{ drying: '50', maillard: '40', development: '20' }, { development: 'ratioTotal' }],
  [{ development: '14.9' }, { development: 'ratioTotal' }],
  [{ drying: '4', maillard: '81' }, { drying: 'ratioRange' }],
  [{ development: '' }, { development: 'ratioRange' }],
  [{ baseTime: '3:59' }, { baseTime: 'baseTimeRange' }],
  [{ baseTime: '25:01' }, { baseTime: 'baseTimeRange' }],
  [{ baseTime: '' }, { baseTime: 'baseTimeRange' }],
  [{ baseTime: '630' }, { baseTime: 'notADuration' }],
  [{ name: ' ' }, { name: 'nameRequired' }],
])('refuses %j with %j', (changes, expected) => {
  expect(getFormErrors(profileFormSchema, { ...FORM, ...changes })).toEqual(expected);
});

it('reads the typed values', () => {
  expect(readProfileForm({ ...FORM, name: ' Filter ' })).toEqual({
    name: 'Filter',
    dryingPct: 50,
    maillardPct: 35,
    developmentPct: 15,
    baseTotalSec: 600,
  });
});

it('reads unfinished numbers as 0 for the preview', () => {
  expect(readProfileForm({ ...FORM, drying: '', maillard: ',', development: '', baseTime: '9:5' })).toMatchObject({
    dryingPct: 0,
    maillardPct: 0,
    developmentPct: 0,
    baseTotalSec: 0,
  });
});
