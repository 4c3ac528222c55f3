import { NOW } from '@test/builders/time';
import { createTestApp } from '@test/support/create-test-app';
import { launchTestApp } from '@test/support/create-test-services';
import { advanceTimeSec, installFakeTime } from '@test/support/fake-time';

import { updatePreferences, updateSettings } from '../settings-operations';

installFakeTime();

it('keeps changes made in quick succession across a relaunch', async () => {
  const { app, services } = await createTestApp();

  await Promise.all([updatePreferences(app, { language: 'it' }), updateSettings(app, { timerMuted: true })]);

  expect((await launchTestApp(services)).stores.settings.getState()).toMatchObject({
    language: 'it',
    timerMuted: true,
  });
});

it('dates the preferences by their own last change', async () => {
  const { app } = await createTestApp();
  await updatePreferences(app, { unit: 'F' });
  await advanceTimeSec(60);

  await updateSettings(app, { timerMuted: true });

  expect(app.stores.settings.getState().preferencesUpdatedAt).toBe(NOW);
});
