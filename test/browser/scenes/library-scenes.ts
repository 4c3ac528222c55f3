import { buildCompletedRoast } from '@test/builders/roast';
import { createBlankLog } from '@domain/roast/roast-log';
import { applyEventTimes } from '@domain/roast/event-times';
import { NOW } from '@test/builders/time';

import { suspendBatches } from '../page-faults';
import { buildLongTextRecords, buildSampleRecords, LONG_NAME } from '../seeds';

const records = buildSampleRecords();
const longTextRecords = buildLongTextRecords();
const importedLog = applyEventTimes(
  { ...createBlankLog('imported', 'artisan', NOW), state: 'finished', startedAt: NOW, batchNumber: 48 },
  { dryEndSec: null, firstCrackSec: 374, secondCrackSec: null, totalSec: 486 },
);
const abortedLog = buildCompletedRoast({ state: 'aborted', batchNumber: 48, firstCrackSec: null, totalSec: 380 });

/** Returns steps that tap, in turn, the first button containing each name. A name is text, or a function of `t`. */
export function tapInTurn(...names) {
  return async ({ tapContaining, t }) => {
    for (const name of names) await tapContaining(typeof name === 'function' ? name(t) : name);
  };
}

const logsTile = (t) => t('logs.title');
const beansTile = (t) => new RegExp(`^${t('beans.title')}`);
const profilesTile = (t) => t('profiles.title');

export const LIBRARY_SCENES = {
  'logs-empty': { steps: tapInTurn(logsTile) },
  logs: { records, steps: tapInTurn(logsTile) },
  'logs-many': { records: buildSampleRecords(3000), steps: tapInTurn(logsTile) },
  'logs-long-text': { records: longTextRecords, steps: tapInTurn(logsTile) },
  'logs-no-match': {
    records,
    steps: async (app) => {
      await tapInTurn(logsTile)(app);
      await app.fill(app.t('logs.search'), 'geisha');
    },
  },
  'logs-filter-sheet': { records: longTextRecords, steps: tapInTurn(logsTile, (t) => t('logs.allBeans')) },
  'logs-export-sheet': {
    records,
    steps: async (app) => {
      await tapInTurn(logsTile, (t) => t('logs.allBeans'))(app);
      await app.choose('Cerrado');
      await app.tap(app.t('export.open'));
    },
  },
  'logs-export-progress-sheet': {
    records: buildSampleRecords(1200),
    steps: async (app) => {
      await tapInTurn(logsTile, (t) => t('export.open'))(app);
      await suspendBatches(app);
      await app.tapContaining('CSV');
    },
  },
  'log-add': { records, steps: tapInTurn(logsTile, (t) => t('logs.addByHand')) },
  'log-detail': { records, steps: tapInTurn(logsTile, '#48') },
  'log-detail-long-text': { records: longTextRecords, steps: tapInTurn(logsTile, '#10048') },
  'log-detail-imported': { records: { logs: [importedLog] }, steps: tapInTurn(logsTile, '#48') },
  'log-detail-aborted': { records: { logs: [abortedLog] }, steps: tapInTurn(logsTile, '#48') },
  'log-delete-sheet': { records, steps: tapInTurn(logsTile, '#48', (t) => t('common.delete')) },
  'log-compare': { records, steps: tapInTurn(logsTile, '#48', (t) => t('log.compare'), '#47') },
  'beans-empty': { steps: tapInTurn(beansTile) },
  beans: { records, steps: tapInTurn(beansTile) },
  'beans-long-text': { records: longTextRecords, steps: tapInTurn(beansTile) },
  'bean-form': { steps: tapInTurn(beansTile, (t) => t('beans.add')) },
  'bean-form-errors': {
    steps: tapInTurn(
      beansTile,
      (t) => t('beans.add'),
      (t) => t('common.save'),
    ),
  },
  'bean-detail': { records, steps: tapInTurn(beansTile, 'Guji Natural') },
  'bean-detail-empty': { records: { beans: [longTextRecords.beans[0]] }, steps: tapInTurn(beansTile, LONG_NAME) },
  'bean-detail-sparse': {
    records: { beans: records.beans, logs: [buildCompletedRoast({ beanId: records.beans[0].id })] },
    steps: tapInTurn(beansTile, 'Guji Natural'),
  },
  'bean-delete-sheet': { records, steps: tapInTurn(beansTile, 'Guji Natural', (t) => t('common.delete')) },
  'plan-repeat': { records, steps: tapInTurn(beansTile, 'Guji Natural', (t) => t('bean.best.repeat')) },
  'profiles-built-in': { steps: tapInTurn(profilesTile) },
  'profiles-long-text': { records: longTextRecords, steps: tapInTurn(profilesTile) },
  'profile-form': { records, steps: tapInTurn(profilesTile, (t) => t('profiles.edit', { name: '' })) },
  'profile-form-errors': {
    steps: async (app) => {
      await tapInTurn(profilesTile, (t) => t('profiles.add'))(app);
      await app.fill(app.t('phase.drying'), '55');
      await app.tap(app.t('common.save'));
    },
  },
};
