import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createInMemoryKeyValueStore } from '@dev/fakes/in-memory-key-value-store';
import { createTestServices, launchTestApp } from '@test/support/create-test-services';

import { getAppData, importTexts, launchAppWithData } from './transfer-support';

// The fixtures are what version 1 wrote. A format change adds new fixtures and leaves these as they are.
function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures', fileName), 'utf8');
}

const EXPECTED_DATA = {
  beans: [{ name: 'Tarrazú Honey', density: 'high', process: 'honey', moisturePct: 11.4 }],
  profiles: [{ name: 'Filter', dryingPct: 50, maillardPct: 35, developmentPct: 15, baseTotalSec: 600 }],
  plans: [{ id: 'plan-1', beanId: 'bean-1', plannedDryingSec: 318 }],
  logs: [
    { batchNumber: 2, state: 'aborted', deletedBeanName: 'Huila', notes: '[Huila]', totalSec: 200 },
    { batchNumber: 1, beanId: 'bean-1', profileId: 'profile-1', endWeightG: 258.3, notes: 'Cocoa, "bright"\n☕' },
    { batchNumber: 3, entrySource: 'artisan', plannedDryingSec: null, actualDevelopmentSec: 120 },
  ],
};
const EXPECTED_SETTINGS = { unit: 'F', language: 'it', lastBatchNumber: 4 };

describe('stored data', () => {
  function launchFixtureApp() {
    const store = createInMemoryKeyValueStore(Object.entries(JSON.parse(readFixture('storage-v1.json'))));
    return launchTestApp(createTestServices({ store }).services);
  }

  it('opens with its records', async () => {
    expect(getAppData(await launchFixtureApp())).toMatchObject(EXPECTED_DATA);
  });

  it('opens with its settings', async () => {
    expect((await launchFixtureApp()).stores.settings.getState()).toMatchObject(EXPECTED_SETTINGS);
  });

  it('opens with its paused roast', async () => {
    expect((await launchFixtureApp()).stores.timer.getState()).toMatchObject({
      roast: { state: 'paused', batchNumber: 4 },
      elapsedSec: 95,
    });
  });

  it('opens with its weather and tips', async () => {
    expect((await launchFixtureApp()).stores.records.getState()).toMatchObject({
      snapshots: [{ temperatureC: 10, humidityPct: 70 }],
      tips: [{ id: 'transaction-1' }],
    });
  });
});

describe('a backup', () => {
  it('restores its records', async () => {
    const { app } = await launchAppWithData();

    await importTexts(app, readFixture('backup-v1.json'));

    expect(getAppData(app)).toMatchObject(EXPECTED_DATA);
  });

  it('restores its settings', async () => {
    const { app } = await launchAppWithData();

    await importTexts(app, readFixture('backup-v1.json'));

    expect(app.stores.settings.getState()).toMatchObject(EXPECTED_SETTINGS);
  });
});
