import type { App } from '@application/app';
import { getLogs, loadLogs, saveLogs } from '@application/logs/log-operations';
import { findRecord, getRecords, removeRecords, saveRecords } from '@application/records';
import { updateSettings } from '@application/settings/settings-operations';
import { saveActiveRoast } from '@application/timer/active-roast';
import type { Bean, BeanValues } from '@domain/beans/bean';
import { DEFAULT_PROFILE, type ProfileValues, type RoastProfile } from '@domain/profiles/roast-profile';
import { detachBean, detachProfile } from '@domain/roast/detach-references';
import type { RoastLog } from '@domain/roast/roast-log';
import type { WriteResult } from '@domain/storage/database';

type RecordIdentity = Pick<Bean, 'id' | 'createdAt' | 'updatedAt'>;

function getIdentity(app: App, existing: RecordIdentity | null): RecordIdentity {
  const now = app.services.clock.getNow();
  return { id: existing?.id ?? app.services.createId(), createdAt: existing?.createdAt ?? now, updatedAt: now };
}

/** Creates a bean if `beanId` is null, and returns the saved bean. */
export function saveBean(app: App, beanId: string | null, values: BeanValues): Bean {
  const bean = { ...values, ...getIdentity(app, findRecord(app, 'beans', beanId)) };
  void saveRecords(app, 'beans', [bean]);
  return bean;
}

/** Creates a custom profile if `profileId` is null, and returns the saved profile. */
export function saveProfile(app: App, profileId: string | null, values: ProfileValues): RoastProfile {
  const profile = { ...values, ...getIdentity(app, findRecord(app, 'profiles', profileId)), builtIn: false };
  void saveRecords(app, 'profiles', [profile]);
  return profile;
}

/** Applies `detach` to every log, saved plan and active roast for which `hasReference` is true. */
function detachRoasts(
  app: App,
  hasReference: (log: RoastLog) => boolean,
  detach: <Log extends RoastLog>(log: Log) => Log,
): void {
  const updatedAt = app.services.clock.getNow();
  const detachAll = <Log extends RoastLog>(logs: readonly Log[]): Log[] =>
    logs.filter(hasReference).map((log) => ({ ...detach(log), updatedAt }));

  void saveLogs(app, detachAll(getLogs(app)));
  void saveRecords(app, 'plans', detachAll(getRecords(app, 'plans')));

  const { roast, resumable } = app.stores.timer.getState();
  if (roast && hasReference(roast)) void saveActiveRoast(app, detach(roast));
  if (resumable && hasReference(resumable.roast)) {
    app.stores.timer.setState({ resumable: { ...resumable, roast: detach(resumable.roast) } });
  }
}

/** The bean is removed last, so an interruption leaves no dangling reference. */
export async function deleteBean(app: App, bean: Bean): Promise<WriteResult> {
  await loadLogs(app);
  detachRoasts(
    app,
    (log) => log.beanId === bean.id,
    (log) => detachBean(log, bean.name),
  );
  if (app.stores.settings.getState().lastBeanId === bean.id) void updateSettings(app, { lastBeanId: null });
  return removeRecords(app, 'beans', [bean.id]);
}

/** The profile is removed last, so an interruption leaves no dangling reference. */
export async function deleteProfile(app: App, profile: RoastProfile): Promise<WriteResult> {
  await loadLogs(app);
  detachRoasts(
    app,
    (log) => log.profileId === profile.id,
    (log) => detachProfile(log, profile.name),
  );
  if (app.stores.settings.getState().lastProfileId === profile.id) {
    void updateSettings(app, { lastProfileId: DEFAULT_PROFILE.id });
  }
  return removeRecords(app, 'profiles', [profile.id]);
}
