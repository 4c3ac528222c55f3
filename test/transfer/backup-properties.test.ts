import fc from 'fast-check';

import { BEAN_DENSITIES, BEAN_PROCESSES } from '@domain/beans/bean';
import { ROAST_LEVELS } from '@domain/profiles/roast-profile';
import { buildBean } from '@test/builders/bean';
import { buildProfile } from '@test/builders/profile';
import { buildCompletedRoast, buildCompletedRoasts, buildPlannedRoast } from '@test/builders/roast';

import {
  createBackupText,
  exportBackupText,
  getAppData,
  importTexts,
  launchAppWithData,
  previewTexts,
} from './transfer-support';

const SAMPLE_DATA = {
  beans: [buildBean()],
  profiles: [buildProfile()],
  plans: [buildPlannedRoast()],
  logs: buildCompletedRoasts(2, { beanId: 'bean-1', profileId: 'profile-1' }),
};

const timestampArbitrary = fc.nat({ max: 2 ** 31 - 1 }).map((epochSec) => new Date(epochSec * 1000).toISOString());

const beanArbitrary = fc
  .record({
    name: fc.string({ unit: 'binary', maxLength: 30 }).filter((name) => name.trim() !== ''),
    density: fc.constantFrom(...BEAN_DENSITIES),
    process: fc.constantFrom(...BEAN_PROCESSES),
    moisturePct: fc.option(fc.double({ min: 6, max: 14, noNaN: true })),
  })
  .map(buildBean);

const eventTimesArbitrary = fc
  .tuple(fc.tuple(fc.nat(600), fc.nat(600), fc.nat(600)), fc.boolean(), fc.boolean())
  .map(([[dryingSec, maillardSec, developmentSec], hasDryEnd, hasFirstCrack]) => ({
    dryEndSec: hasDryEnd ? dryingSec : null,
    firstCrackSec: hasFirstCrack ? dryingSec + maillardSec : null,
    totalSec: dryingSec + maillardSec + developmentSec,
  }));

const logFieldsArbitrary = fc.record({
  id: fc.uuid(),
  state: fc.constantFrom('finished', 'aborted'),
  entrySource: fc.constantFrom('timer', 'manual', 'artisan'),
  startedAt: timestampArbitrary,
  updatedAt: timestampArbitrary,
  beanId: fc.constantFrom(null, 'bean-1'),
  profileId: fc.constantFrom(null, ...ROAST_LEVELS),
  weatherTempC: fc.option(fc.integer({ min: -600, max: 600 }).map((value) => value / 9)),
  chargeWeightG: fc.option(fc.double({ min: 1, max: 500_000, noNaN: true })),
  rating: fc.option(fc.integer({ min: 1, max: 5 })),
  notes: fc.oneof(fc.string({ unit: 'binary' }), fc.json()),
});

const logArbitrary = fc
  .tuple(logFieldsArbitrary, eventTimesArbitrary)
  .map(([fields, eventTimes]) => buildCompletedRoast({ ...fields, ...eventTimes }));

function sortById(records) {
  return [...records].sort((first, second) => first.id.localeCompare(second.id));
}

/** Whatever an import of `text` stores must pass the import of the app's next backup. */
async function expectValidDataAfterImport(text) {
  const { app, relaunchApp } = await launchAppWithData();
  await importTexts(app, text);
  const relaunchedApp = await relaunchApp();

  const preview = await previewTexts(relaunchedApp, await exportBackupText(relaunchedApp));

  expect(preview).toMatchObject({ problems: [], hasChanges: false });
  expect(getAppData(relaunchedApp)).toEqual(getAppData(app));
}

it('restores any beans and logs unchanged', async () => {
  const logsArbitrary = fc.uniqueArray(logArbitrary, { selector: ({ id }) => id });
  await fc.assert(
    fc.asyncProperty(beanArbitrary, logsArbitrary, async (bean, logs) => {
      const { app } = await launchAppWithData();

      await importTexts(app, await createBackupText({ beans: [bean], logs }));

      expect(getAppData(app).beans).toEqual([bean]);
      expect(sortById(getAppData(app).logs)).toEqual(sortById(logs));
    }),
  );
});

it('stores only valid data from a backup with any text replaced', async () => {
  const text = await createBackupText(SAMPLE_DATA);
  await fc.assert(
    fc.asyncProperty(fc.nat(text.length), fc.nat(8), fc.string({ maxLength: 3 }), (index, length, replacement) =>
      expectValidDataAfterImport(text.slice(0, index) + replacement + text.slice(index + length)),
    ),
  );
});

it('stores only valid data from a backup with any field replaced', async () => {
  const text = await createBackupText(SAMPLE_DATA);
  const valueArbitrary = fc.oneof(fc.jsonValue(), fc.integer({ min: -1, max: 700 }), fc.string());
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.nat(), valueArbitrary, (objectIndex, fieldIndex, value) => {
      const backup = JSON.parse(text);
      const objects = [backup, backup.settings, ...backup.beans, ...backup.profiles, ...backup.plans, ...backup.logs];
      const object = objects[objectIndex % objects.length];
      const fields = Object.keys(object);
      object[fields[fieldIndex % fields.length]] = value;
      return expectValidDataAfterImport(JSON.stringify(backup));
    }),
  );
});
