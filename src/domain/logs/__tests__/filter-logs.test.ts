import { buildCompletedRoast } from '@test/builders/roast';

import { filterLogs, GENERIC_BEAN_ID, isFilterActive, NO_FILTER } from '../filter-logs';
import { createLogNames } from '../log-names';

const NAMES = createLogNames(
  [{ id: 'narino', name: 'Nariño' }],
  [
    { id: 'medium', name: 'Medium' },
    { id: 'dark', name: 'Dark' },
  ],
);
const LOGS = [
  { id: 'a', batchNumber: 12, beanId: 'narino', notes: 'Caffè dolce' },
  { id: 'b', batchNumber: 1, beanId: 'narino', profileId: 'dark', notes: 'Smoky (too hot)' },
  { id: 'c', batchNumber: 2 },
  { id: 'd', batchNumber: null, deletedBeanName: 'Sidamo', profileId: null, deletedProfileName: 'Filter' },
].map((overrides) => buildCompletedRoast(overrides));

it.each([
  ['keeps every log with no filter', {}, ['a', 'b', 'c', 'd']],
  ['filters by bean', { beanId: 'narino' }, ['a', 'b']],
  ['does not count a deleted bean as the generic one', { beanId: GENERIC_BEAN_ID }, ['c']],
  ['filters by profile', { profileId: 'medium' }, ['a', 'c']],
  ['combines bean and profile', { beanId: 'narino', profileId: 'dark' }, ['b']],
  ['searches names without case or accents', { searchText: 'NARINO' }, ['a', 'b']],
  ['searches notes without case or accents', { searchText: 'caffé' }, ['a']],
  ['searches the name of a deleted bean', { searchText: 'sidamo' }, ['d']],
  ['searches the name of a deleted profile', { searchText: 'filter' }, ['d']],
  ['requires every word, in any order', { searchText: ' smoky  nariño ' }, ['b']],
  ['searches punctuation literally', { searchText: '(too' }, ['b']],
  ['finds an exact batch number', { searchText: '#1' }, ['b']],
  ['finds nothing for an unknown word', { searchText: 'kenya' }, []],
])('%s', (_, filter, expectedIds) => {
  expect(filterLogs(LOGS, { ...NO_FILTER, ...filter }, NAMES).map(({ id }) => id)).toEqual(expectedIds);
});

it.each([
  [{ searchText: '  ' }, false],
  [{ searchText: 'a' }, true],
  [{ beanId: 'narino' }, true],
  [{ profileId: 'dark' }, true],
])('for %j, isFilterActive is %p', (filter, expected) => {
  expect(isFilterActive({ ...NO_FILTER, ...filter })).toBe(expected);
});
