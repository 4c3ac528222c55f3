import { failStorageListing, failStorageWrites } from '../page-faults';
import { buildActiveRoast, buildLongTextRecords, buildSampleRecords, buildWeatherRecords } from '../seeds';

const HOUR_SEC = 3600;
const IN_MAILLARD = { currentPhase: 'maillard', dryEndSec: 311 };
const IN_DEVELOPMENT = { currentPhase: 'development', dryEndSec: 311, firstCrackSec: 578 };

function withRoast(elapsedSec, overrides = {}, records = buildSampleRecords()) {
  return { ...records, activeRoasts: [buildActiveRoast(elapsedSec, overrides)] };
}

const longTextRecords = buildLongTextRecords();
const longTextReferences = { beanId: longTextRecords.beans[0].id, profileId: longTextRecords.profiles[0].id };

/** Each scene has the launch options of `app.launch`, and `steps` that lead to the state it names. */
export const ROAST_SCENES = {
  'launch-storage-unavailable': { initScript: failStorageListing },
  // A snapshot without its hourly list makes Home throw while rendering.
  'launch-crash': { records: buildWeatherRecords({ hourly: null }) },
  'home-empty': {},
  'home-refreshing': { behavior: { network: 'timeout' }, steps: ({ tap, t }) => tap(t('weather.refresh')) },
  home: { records: buildSampleRecords() },
  'home-hour-selected': {
    records: buildSampleRecords(),
    steps: ({ tapContaining, t }) => tapContaining(`${t('home.hours.now')}\u00a0·`),
  },
  'home-refresh-failed': {
    records: buildWeatherRecords(),
    behavior: { network: 'refused' },
    steps: ({ tap, t }) => tap(t('weather.refresh')),
  },
  'home-stale-offline': { records: buildWeatherRecords({ ageSec: 20 * HOUR_SEC }), behavior: { network: 'offline' } },
  'home-manual-fahrenheit': {
    records: buildWeatherRecords({
      source: 'manual',
      hourly: [],
      temperatureC: 38.5,
      humidityPct: 20,
      settings: { unit: 'F' },
    }),
  },
  'home-active-roast': { records: withRoast(462, IN_MAILLARD), steps: ({ tap, t }) => tap(t('timer.leave')) },
  'home-long-text': { records: longTextRecords },
  'home-unreadable-data': { records: buildWeatherRecords(), rawEntries: [['roastcast/logs/1', '{"formatVers']] },
  'home-write-failed': {
    steps: async (app) => {
      await failStorageWrites(app);
      await app.tap(app.t('weather.refresh'));
    },
  },
  'home-recalculation-sheet': {
    records: buildSampleRecords(),
    steps: ({ tapContaining, t }) => tapContaining(t('home.startPlan', { name: '' })),
  },
  'home-delete-plan-sheet': {
    records: buildSampleRecords(),
    steps: ({ tapContaining, t }) => tapContaining(t('home.deletePlan.label', { name: '' })),
  },
  'weather-location-blocked': {
    behavior: { location: 'permissionBlocked' },
    steps: ({ tap, t }) => tap(t('weather.refresh')),
  },
  'weather-filled': {
    steps: async ({ tap, fill, t }) => {
      await tap(t('plan.title'));
      await fill(t('weather.temperature'), '-2');
      await fill(t('weather.humidity'), '85');
    },
  },
  'weather-errors': {
    steps: async ({ tap, fill, t }) => {
      await tap(t('weather.enterManually'));
      await fill(t('weather.temperature'), '72');
      await tap(t('common.save'));
    },
  },
  'weather-discard-sheet': {
    steps: async ({ tap, fill, t }) => {
      await tap(t('weather.enterManually'));
      await fill(t('weather.temperature'), '12');
      await tap(t('common.back'));
    },
  },
  'plan-first': { records: buildWeatherRecords(), steps: ({ tap, t }) => tap(t('plan.title')) },
  'plan-history': {
    records: buildSampleRecords(48, { settings: { historyPlanningEnabled: true } }),
    steps: ({ tap, t }) => tap(t('plan.title')),
  },
  'plan-long-text': { records: longTextRecords, steps: ({ tap, t }) => tap(t('plan.title')) },
  'plan-stale-weight-error': {
    records: buildWeatherRecords({ ageSec: 7 * HOUR_SEC }),
    behavior: { network: 'offline' },
    steps: async ({ tap, fill, t }) => {
      await tap(t('plan.title'));
      await fill(t('roast.chargeWeight'), '1,000');
    },
  },
  'plan-bean-sheet': {
    records: buildSampleRecords(),
    steps: async ({ tap, tapContaining, t }) => {
      await tap(t('plan.title'));
      await tapContaining(t('bean.generic'));
    },
  },
  'plan-profile-sheet': {
    records: buildSampleRecords(),
    steps: async ({ tap, choose, t }) => {
      await tap(t('plan.title'));
      await choose(t('plan.custom'));
    },
  },
  'timer-ready': {
    records: buildSampleRecords(),
    steps: async ({ tap, t }) => {
      await tap(t('plan.title'));
      await tap(t('plan.startTimer'));
    },
  },
  'timer-drying-ending': { records: withRoast(295) },
  'timer-maillard': { records: withRoast(460, IN_MAILLARD) },
  'timer-overtime': { records: withRoast(572, IN_MAILLARD) },
  'timer-development': { records: withRoast(656, IN_DEVELOPMENT) },
  'timer-paused-long-text': {
    records: withRoast(
      670,
      { ...IN_DEVELOPMENT, ...longTextReferences, state: 'paused', secondCrackSec: 660 },
      longTextRecords,
    ),
  },
  'timer-write-failed': {
    records: withRoast(200),
    steps: async (app) => {
      await failStorageWrites(app);
      await app.tapContaining(app.t('timer.nextPhase'));
    },
  },
  'timer-abort-sheet': { records: withRoast(200), steps: ({ tap, t }) => tap(t('timer.abort.label')) },
  'timer-alert-sheet': {
    records: withRoast(200),
    steps: async ({ page, tap, getText, t }) => {
      await tap(t('timer.abort.label'));
      await page.clock.runFor('02:00');
      await getText(t('alert.phaseEnd.drying')).waitFor();
    },
    hasFakeTimers: true,
  },
  'timer-overdue-sheet': { records: withRoast(2 * HOUR_SEC, IN_DEVELOPMENT) },
  'timer-finished-not-logged': {
    records: withRoast(690, IN_DEVELOPMENT, buildWeatherRecords({ settings: { loggingEnabled: false } })),
    steps: ({ tap, t }) => tap(t('timer.finish')),
  },
  'log-entry': { records: withRoast(700, IN_DEVELOPMENT), steps: ({ tap, t }) => tap(t('timer.finish')) },
  'log-entry-errors': {
    records: withRoast(700, IN_DEVELOPMENT),
    steps: async ({ tap, fill, t }) => {
      await tap(t('timer.finish'));
      await fill(t('roast.endWeight'), '520');
      await fill(t('event.firstCrack'), '4.30');
      await tap(t('common.save'));
    },
  },
  'log-entry-overdue': {
    records: withRoast(2 * HOUR_SEC, IN_DEVELOPMENT),
    steps: ({ tap, t }) => tap(t('timer.overdue.finish')),
  },
  'log-detail-just-roasted': {
    records: withRoast(700, IN_DEVELOPMENT),
    steps: async ({ tap, t }) => {
      await tap(t('timer.finish'));
      await tap(t('common.save'));
    },
  },
};
