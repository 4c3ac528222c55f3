import { launchApp } from '@application/launch-app';
import { getLogs } from '@application/logs/log-operations';
import { getRecords } from '@application/records';
import { resumeFinishedRoast, stopTimer } from '@application/timer/timer-operations';
import { buildBean } from '@test/builders/bean';
import { buildProfile } from '@test/builders/profile';
import { buildCompletedRoast, buildPlannedRoast, buildRunningRoast } from '@test/builders/roast';
import { getTimeAfterSec, NOW } from '@test/builders/time';
import { createSeededStore, createTestApp } from '@test/support/create-test-app';
import { createTestServices, launchTestApp } from '@test/support/create-test-services';
import { advanceTimeSec, flushPromises, installFakeTime } from '@test/support/fake-time';

import { deleteBean, deleteProfile, saveBean, saveProfile } from '../catalog-operations';

installFakeTime();

const BEAN = buildBean({ name: 'Guji' });
const PROFILE = buildProfile({ name: 'Filter' });
const CATALOG = { beans: [BEAN], profiles: [PROFILE] };
const REFERENCES = { beanId: BEAN.id, profileId: PROFILE.id };

describe('saving', () => {
  const beanValues = { name: 'Huila', origin: null, density: 'high', process: 'honey', moisturePct: 11 };

  it('stores a new bean', async () => {
    const { app, services } = await createTestApp(CATALOG);

    const { id } = saveBean(app, null, beanValues);
    await flushPromises();

    expect(getRecords(await launchTestApp(services), 'beans')).toEqual([
      BEAN,
      { ...beanValues, id, createdAt: NOW, updatedAt: NOW },
    ]);
  });

  it('keeps the id and creation time of an edited bean', async () => {
    const { app } = await createTestApp(CATALOG);
    await advanceTimeSec(60);

    saveBean(app, BEAN.id, beanValues);

    expect(getRecords(app, 'beans')).toEqual([
      { ...beanValues, id: BEAN.id, createdAt: NOW, updatedAt: getTimeAfterSec(60) },
    ]);
  });

  it('stores a copy of a built-in profile as a custom one', async () => {
    const { app } = await createTestApp();

    saveProfile(app, null, buildProfile({ id: 'medium', builtIn: true }));

    expect(getRecords(app, 'profiles')).toMatchObject([{ id: expect.stringMatching(/^id-/), builtIn: false }]);
  });
});

describe.each([
  {
    collection: 'beans',
    deleteRecord: (app) => deleteBean(app, BEAN),
    header: '[Guji]',
    detachedFields: { beanId: null, deletedBeanName: 'Guji', profileId: PROFILE.id },
    expectedSettings: { lastBeanId: null, lastProfileId: PROFILE.id },
  },
  {
    collection: 'profiles',
    deleteRecord: (app) => deleteProfile(app, PROFILE),
    header: '[Filter]',
    detachedFields: { profileId: null, deletedProfileName: 'Filter', beanId: BEAN.id },
    expectedSettings: { lastBeanId: BEAN.id, lastProfileId: 'medium' },
  },
])('deleting from $collection', ({ collection, deleteRecord, header, detachedFields, expectedSettings }) => {
  /** Deletes the record before the logs have loaded, and returns the relaunched app. */
  async function deleteAndRelaunch(records = {}) {
    const { services } = createTestServices({ store: await createSeededStore({ ...CATALOG, ...records }) });
    await deleteRecord((await launchApp(services)).value);
    return launchTestApp(services);
  }

  it('removes the record', async () => {
    expect(getRecords(await deleteAndRelaunch(), collection)).toEqual([]);
  });

  it('keeps a log, with the name in its notes', async () => {
    const app = await deleteAndRelaunch({ logs: [buildCompletedRoast(REFERENCES)] });

    expect(getLogs(app)).toMatchObject([{ ...detachedFields, notes: header }]);
  });

  it('does not truncate notes of the maximum length', async () => {
    const notes = 'x'.repeat(2000);

    const app = await deleteAndRelaunch({ logs: [buildCompletedRoast({ ...REFERENCES, notes })] });

    expect(getLogs(app)[0].notes).toBe(`${header}\n${notes}`);
  });

  it('leaves other logs unchanged', async () => {
    const log = buildCompletedRoast({ updatedAt: getTimeAfterSec(-60) });

    expect(getLogs(await deleteAndRelaunch({ logs: [log] }))).toEqual([log]);
  });

  it('keeps a saved plan', async () => {
    const app = await deleteAndRelaunch({ plans: [buildPlannedRoast(REFERENCES)] });

    expect(getRecords(app, 'plans')).toMatchObject([{ ...detachedFields, plannedDryingSec: 318 }]);
  });

  it('keeps the active roast running', async () => {
    const app = await deleteAndRelaunch({ activeRoasts: [buildRunningRoast(REFERENCES)] });

    expect(app.stores.timer.getState().roast).toMatchObject({ ...detachedFields, state: 'running' });
  });

  it('does not restore the reference when a finished roast is resumed', async () => {
    const { app } = await createTestApp({ ...CATALOG, activeRoasts: [buildRunningRoast(REFERENCES)] });
    await stopTimer(app, 'finished');

    await deleteRecord(app);
    await resumeFinishedRoast(app);

    expect(app.stores.timer.getState().roast).toMatchObject({ ...detachedFields, notes: header });
  });

  it("resets the Plan builder's last selection", async () => {
    const app = await deleteAndRelaunch({ settings: { lastBeanId: BEAN.id, lastProfileId: PROFILE.id } });

    expect(app.stores.settings.getState()).toMatchObject(expectedSettings);
  });
});
