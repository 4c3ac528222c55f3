import { getRecords } from '@application/records';
import { calculateRoastPlan } from '@domain/plan/calculate-roast-plan';
import { getPlannedDurations } from '@domain/roast/roast-metrics';
import { buildBean } from '@test/builders/bean';
import { buildProfile } from '@test/builders/profile';
import { buildCompletedRoast, buildCompletedRoasts, buildPlannedRoast } from '@test/builders/roast';
import { buildSnapshot } from '@test/builders/snapshot';
import { getTimeAfterSec } from '@test/builders/time';
import { createTestApp } from '@test/support/create-test-app';
import { installFakeTime } from '@test/support/fake-time';

import { createPlan, getSavedPlanOptions, replanRoast, savePlan } from '../plan-operations';

installFakeTime();

const NEUTRAL_SNAPSHOT = buildSnapshot({ id: 'neutral', source: 'manual', temperatureC: 20, humidityPct: 50 });
const NEUTRAL_DURATIONS = { dryingSec: 284, maillardSec: 233, developmentSec: 113 };
const SAVED_DURATIONS = getPlannedDurations(buildPlannedRoast());

function launchWithWeather(records = {}, snapshot = NEUTRAL_SNAPSHOT) {
  return createTestApp({ snapshots: [snapshot], settings: { lastWeatherId: snapshot.id }, ...records });
}

describe('createPlan', () => {
  const selection = {
    profile: buildProfile(),
    bean: buildBean({ density: 'high' }),
    baseTotalSec: 620,
    chargeWeightG: 250,
  };
  const times = { basis: 'formula', durations: calculateRoastPlan({ ...selection, weather: NEUTRAL_SNAPSHOT }) };

  it('records the selection, times and weather', async () => {
    const { app } = await createTestApp();

    expect(createPlan(app, selection, times, NEUTRAL_SNAPSHOT)).toMatchObject({
      state: 'planned',
      profileId: 'profile-1',
      beanId: 'bean-1',
      baseTotalSec: 620,
      chargeWeightG: 250,
      targetDevelopmentPct: 15,
      plannedDryingSec: 322,
      weatherId: 'neutral',
      weatherSource: 'manual',
      difficultyIndex: 10,
    });
  });

  it('does not save the plan', async () => {
    const { app } = await createTestApp();

    createPlan(app, selection, times, NEUTRAL_SNAPSHOT);

    expect(getRecords(app, 'plans')).toEqual([]);
  });

  it.each([
    [selection.bean, 'bean-1'],
    [null, null],
  ])('remembers the selection once the plan is saved (%#)', async (bean, lastBeanId) => {
    const { app } = await createTestApp({ settings: { lastBeanId: 'other' } });

    await savePlan(app, createPlan(app, { ...selection, bean }, times, NEUTRAL_SNAPSHOT));

    expect(app.stores.settings.getState()).toMatchObject({
      lastProfileId: 'profile-1',
      lastBeanId,
      lastChargeWeightG: 250,
    });
  });
});

describe('replanRoast', () => {
  it('plans the same bean, profile and weight under the current weather', async () => {
    const { app } = await launchWithWeather({ beans: [buildBean()] });
    const log = buildCompletedRoast({ beanId: 'bean-1', chargeWeightG: 250 });

    const plan = replanRoast(app, log);

    expect(plan).toMatchObject({ beanId: 'bean-1', profileId: 'medium', chargeWeightG: 250, weatherTempC: 20 });
    expect(getPlannedDurations(plan)).toEqual(NEUTRAL_DURATIONS);
  });

  it('carries over neither the id nor the outcome', async () => {
    const { app } = await launchWithWeather();
    const log = buildCompletedRoast({ rating: 5, notes: 'Sweet' });

    const plan = replanRoast(app, log);

    expect(plan.id).not.toBe(log.id);
    expect(plan).toMatchObject({ state: 'planned', batchNumber: null, dryEndSec: null, rating: null, notes: '' });
  });

  it("uses the profile's base time for a log that has none", async () => {
    const { app } = await launchWithWeather();

    expect(replanRoast(app, buildCompletedRoast({ profileId: 'dark', baseTotalSec: null })).baseTotalSec).toBe(750);
  });

  it('keeps the times of a repeated roast', async () => {
    const { app } = await launchWithWeather();

    expect(getPlannedDurations(replanRoast(app, buildCompletedRoast({ planBasis: 'repeat' })))).toEqual(
      SAVED_DURATIONS,
    );
  });

  it.each([
    [3, { planBasis: 'history', plannedDryingSec: 300 }],
    [2, { planBasis: 'formula', plannedDryingSec: 284 }],
  ])('with %p logs, replans a history-based roast as %j', async (logCount, expected) => {
    const { app } = await launchWithWeather({ logs: buildCompletedRoasts(logCount) });

    expect(replanRoast(app, buildCompletedRoast({ planBasis: 'history' }))).toMatchObject(expected);
  });

  it('returns null without weather', async () => {
    const { app } = await createTestApp();

    expect(replanRoast(app, buildCompletedRoast())).toBeNull();
  });

  it('returns null for a deleted profile', async () => {
    const { app } = await launchWithWeather();

    expect(replanRoast(app, buildCompletedRoast({ profileId: null }))).toBeNull();
  });
});

describe('getSavedPlanOptions', () => {
  it('offers recalculated times under the identity of the saved plan', async () => {
    const { app } = await launchWithWeather();
    const plan = buildPlannedRoast({ createdAt: getTimeAfterSec(-3600) });

    const { recalculated } = getSavedPlanOptions(app, plan);

    expect(recalculated).toMatchObject({ id: plan.id, createdAt: plan.createdAt });
    expect(getPlannedDurations(recalculated)).toEqual(NEUTRAL_DURATIONS);
  });

  it('records the current weather with the saved times', async () => {
    const { app } = await launchWithWeather();

    expect(getSavedPlanOptions(app, buildPlannedRoast()).saved).toMatchObject({
      plannedDryingSec: 318,
      weatherTempC: 20,
      difficultyIndex: 0,
    });
  });

  it.each([
    ['the weather is unchanged', buildSnapshot(), {}],
    ['the new weather gives the same times', buildSnapshot({ temperatureC: 9.9 }), {}],
    ['the plan repeats a roast', NEUTRAL_SNAPSHOT, { planBasis: 'repeat' }],
    ['the bean is deleted', NEUTRAL_SNAPSHOT, { deletedBeanName: 'Guji' }],
    ['the profile is deleted', NEUTRAL_SNAPSHOT, { profileId: null }],
  ])('offers no recalculation if %s', async (_, snapshot, planOverrides) => {
    const { app } = await launchWithWeather({}, snapshot);

    expect(getSavedPlanOptions(app, buildPlannedRoast(planOverrides)).recalculated).toBeNull();
  });

  it('returns the plan unchanged without weather', async () => {
    const { app } = await createTestApp();
    const plan = buildPlannedRoast();

    expect(getSavedPlanOptions(app, plan)).toEqual({ saved: plan, recalculated: null });
  });
});
