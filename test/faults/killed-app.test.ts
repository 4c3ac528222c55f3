import { deleteBean, deleteProfile } from '@application/catalog/catalog-operations';
import { deleteLog, getLogs, saveLog } from '@application/logs/log-operations';
import { getRecords } from '@application/records';
import { deleteAllData } from '@application/settings/delete-all-data';
import { markEvent, resumeFinishedRoast, startTimer, stopTimer } from '@application/timer/timer-operations';
import { getCurrentSnapshot, saveManualWeather } from '@application/weather/weather-operations';
import { createInMemoryKeyValueStore } from '@dev/fakes/in-memory-key-value-store';
import { BUILT_IN_PROFILES } from '@domain/profiles/roast-profile';
import { buildBean } from '@test/builders/bean';
import { buildProfile } from '@test/builders/profile';
import { buildCompletedRoasts, buildPlannedRoast, buildRunningRoast } from '@test/builders/roast';
import { buildSnapshot } from '@test/builders/snapshot';
import { getTimeAfterSec } from '@test/builders/time';
import { createTestApp } from '@test/support/create-test-app';
import { createTestServices, launchTestApp } from '@test/support/create-test-services';
import { flushPromises, installFakeTime } from '@test/support/fake-time';

installFakeTime();

const BEAN = buildBean({ name: 'Guji' });
const PROFILE = buildProfile({ name: 'Filter' });
const COMMON_FIELDS = { beanId: BEAN.id, profileId: PROFILE.id, updatedAt: getTimeAfterSec(-300) };
/** Three chunks. */
const LOGS = buildCompletedRoasts(250, COMMON_FIELDS);
const SAVED_PLAN = buildPlannedRoast({ ...COMMON_FIELDS, id: 'saved-plan' });
const ACTIVE_ROAST = buildRunningRoast({
  ...COMMON_FIELDS,
  id: 'active',
  batchNumber: 251,
  startedAt: getTimeAfterSec(-300),
});

const IDLE_RECORDS = {
  settings: { lastBeanId: BEAN.id, lastProfileId: PROFILE.id, lastWeatherId: 'snapshot-1', lastBatchNumber: 251 },
  snapshots: [buildSnapshot()],
  beans: [BEAN],
  profiles: [PROFILE],
  plans: [SAVED_PLAN],
  logs: LOGS,
};
const ROASTING_RECORDS = { ...IDLE_RECORDS, activeRoasts: [ACTIVE_ROAST] };

function getAllRoasts(app) {
  const { roast } = app.stores.timer.getState();
  return [...(roast ? [roast] : []), ...getRecords(app, 'plans'), ...getLogs(app)];
}

function getIds(records) {
  return records.map(({ id }) => id);
}

function findDuplicateIds(app) {
  return getIds(getAllRoasts(app)).filter((id, index, ids) => ids.indexOf(id) !== index);
}

function findDanglingIds(app) {
  const { lastBeanId, lastProfileId, lastWeatherId } = app.stores.settings.getState();
  const referencedIds = getAllRoasts(app).flatMap(({ beanId, profileId }) => [beanId, profileId]);
  const { beans, profiles, snapshots } = app.stores.records.getState();
  const validIds = [null, ...getIds([...beans, ...profiles, ...BUILT_IN_PROFILES, ...snapshots])];
  return [...referencedIds, lastBeanId, lastProfileId, lastWeatherId].filter((id) => !validIds.includes(id));
}

async function relaunchOnCopy(store) {
  const { services } = createTestServices({ store: createInMemoryKeyValueStore(store.entries) });
  const app = await launchTestApp(services);
  await flushPromises();
  return app;
}

/**
 * Runs `operation` with the app killed after 0 writes, then after 1, and so on until all of them succeed. Returns the
 * relaunched app of each run.
 */
async function relaunchAfterEachWrite({ records, prepare, operation }) {
  const relaunchedApps = [];
  for (let writeCount = 0; ; writeCount += 1) {
    const { app, store } = await createTestApp(records);
    await prepare?.(app);
    store.remainingWriteCount = writeCount;
    await operation(app);
    await flushPromises();
    relaunchedApps.push(await relaunchOnCopy(store));
    if (!app.stores.storage.getState().hasFailedWrite) return relaunchedApps;
  }
}

/** 100 of these fill a chunk to just below its length limit. */
const LONG_LOGS = buildCompletedRoasts(100, { ...COMMON_FIELDS, notes: 'x'.repeat(4000) });
const SPLITTING_NOTES = 'y'.repeat(40_000);

function createSplitScenario(editedLog) {
  return {
    name: `an edit of ${editedLog.id} that splits its chunk`,
    records: { ...IDLE_RECORDS, logs: LONG_LOGS },
    operation: (app) => saveLog(app, { ...editedLog, notes: SPLITTING_NOTES }),
    observe: (app) => getLogs(app).find(({ id }) => id === editedLog.id).notes.length,
  };
}

function getRoastState(app, roastId) {
  return getAllRoasts(app).find(({ id }) => id === roastId)?.state ?? 'absent';
}

function countLogsWithNotes(app, expectedNotes) {
  return getLogs(app).filter(({ notes }) => notes === expectedNotes).length;
}

/** `expected` lists what `observe` returns after a kill at each write, from none to all. */
const SCENARIOS = [
  {
    name: 'Start',
    records: IDLE_RECORDS,
    operation: (app) => startTimer(app, buildPlannedRoast({ ...COMMON_FIELDS, id: 'new' })),
    observe: (app) => getRoastState(app, 'new'),
    expected: ['absent', 'absent', 'running'],
  },
  {
    name: 'Start from a saved plan',
    records: IDLE_RECORDS,
    operation: (app) => startTimer(app, SAVED_PLAN),
    observe: (app) => getRoastState(app, SAVED_PLAN.id),
    expected: ['planned', 'planned', 'running', 'running'],
  },
  {
    name: 'a mark',
    records: ROASTING_RECORDS,
    operation: markEvent,
    observe: (app) => app.stores.timer.getState().roast.dryEndSec,
    expected: [null, 300],
  },
  {
    name: 'Finish',
    records: ROASTING_RECORDS,
    operation: (app) => stopTimer(app, 'finished'),
    observe: (app) => getRoastState(app, ACTIVE_ROAST.id),
    expected: ['running', 'finished', 'finished'],
  },
  {
    name: 'Resume after Finish',
    records: ROASTING_RECORDS,
    prepare: (app) => stopTimer(app, 'finished'),
    operation: resumeFinishedRoast,
    observe: (app) => getRoastState(app, ACTIVE_ROAST.id),
    expected: ['finished', 'finished', 'running'],
  },
  {
    name: 'an edit',
    records: IDLE_RECORDS,
    operation: (app) => saveLog(app, { ...LOGS[0], rating: 5 }),
    observe: (app) => getLogs(app)[0].rating,
    expected: [null, 5],
  },
  { ...createSplitScenario(LONG_LOGS[0]), expected: [4000, 4000, 40_000] },
  { ...createSplitScenario(LONG_LOGS[99]), expected: [4000, 40_000, 40_000] },
  {
    name: 'a log deletion',
    records: IDLE_RECORDS,
    operation: (app) => deleteLog(app, 'log-7'),
    deletedIds: ['log-7'],
    observe: (app) => getRoastState(app, 'log-7'),
    expected: ['finished', 'absent'],
  },
  {
    name: 'a bean deletion',
    records: ROASTING_RECORDS,
    operation: (app) => deleteBean(app, BEAN),
    observe: (app) => countLogsWithNotes(app, '[Guji]'),
    expected: [0, 100, 200, 250, 250, 250, 250, 250],
  },
  {
    name: 'a profile deletion',
    records: ROASTING_RECORDS,
    operation: (app) => deleteProfile(app, PROFILE),
    observe: (app) => countLogsWithNotes(app, '[Filter]'),
    expected: [0, 100, 200, 250, 250, 250, 250, 250],
  },
  {
    name: 'a weather entry',
    records: IDLE_RECORDS,
    operation: (app) => saveManualWeather(app, { temperatureC: 22, humidityPct: 40 }),
    observe: (app) => getCurrentSnapshot(app).temperatureC,
    expected: [10, 10, 22, 22],
  },
  {
    name: 'Delete all data',
    records: ROASTING_RECORDS,
    operation: deleteAllData,
    deletedIds: getIds([ACTIVE_ROAST, SAVED_PLAN, ...LOGS]),
    observe: (app) => getAllRoasts(app).length,
    expected: [252, 252, 251, 250, 150, 50, 0, 0, 0, 0],
  },
];

describe.each(SCENARIOS)('killed after each write of $name', (scenario) => {
  let relaunchedApps;
  beforeEach(async () => {
    relaunchedApps = await relaunchAfterEachWrite(scenario);
  });

  it('loses no other roast', () => {
    const { logs, plans, activeRoasts = [] } = scenario.records;
    const keptIds = getIds([...logs, ...plans, ...activeRoasts]).filter((id) => !scenario.deletedIds?.includes(id));
    const findLostIds = (app) => keptIds.filter((id) => getRoastState(app, id) === 'absent');

    expect(relaunchedApps.flatMap(findLostIds)).toEqual([]);
  });

  it('duplicates no roast', () => {
    expect(relaunchedApps.flatMap(findDuplicateIds)).toEqual([]);
  });

  it('leaves no dangling reference', () => {
    expect(relaunchedApps.flatMap(findDanglingIds)).toEqual([]);
  });

  it('shows the changes that were written', () => {
    expect(relaunchedApps.map(scenario.observe)).toEqual(scenario.expected);
  });
});

it('adds the notes header once when an interrupted bean deletion is repeated', async () => {
  const operation = (app) => deleteBean(app, BEAN);
  const relaunchedApps = await relaunchAfterEachWrite({ records: ROASTING_RECORDS, operation });

  await Promise.all(relaunchedApps.map(operation));

  expect(new Set(relaunchedApps.flatMap(getAllRoasts).map(({ notes }) => notes))).toEqual(new Set(['[Guji]']));
});
