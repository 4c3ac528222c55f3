import { screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import italian from '@presentation/i18n/locales/it.json';
import { buildBean } from '@test/builders/bean';
import { buildCompletedRoast, buildCompletedRoasts } from '@test/builders/roast';
import { installFakeTime } from '@test/support/fake-time';
import { readStoredRecords } from '@test/support/read-stored-records';
import { relaunchApp, renderApp, renderAppWithWeather } from '@test/support/render-app';
import { completePhases, startRoast } from '@test/support/roast-actions';
import { getButton, getHeading, getPhaseBar } from '@test/support/screen-queries';
import { fillFields, pressButton, pressControl, selectChoice, waitSec } from '@test/support/user-actions';

installFakeTime();

async function enterWeatherWithLocationDenied() {
  await renderApp({}, { behavior: { location: 'permissionDenied' } });
  await pressButton('Refresh weather');
  await fillFields({ 'Air temperature': '10', 'Air humidity': '70' });
  await pressButton('Save');
}

it('check 1: shows difficulty 41, Moderate, for 10 °C and 70 % entered with location denied', async () => {
  await enterWeatherWithLocationDenied();

  expect(getHeading('Roastcast')).toBeVisible();
  expect(screen.getByRole('img', { name: 'Difficulty 41 of 100, Moderate' })).toBeVisible();
});

it('check 2: plans 318 s, 245 s and 113 s for Medium with the generic bean', async () => {
  await enterWeatherWithLocationDenied();

  await pressButton('New roast plan');
  await pressControl('radio', 'Medium');

  expect(getButton('Bean')).toHaveTextContent(/Generic bean/);
  expect(getPhaseBar('5:18', '4:05', '1:53')).toBeVisible();
  expect(screen.getByText('+0:34')).toBeVisible();
});

it('check 3: refuses a custom profile of 50/40/20', async () => {
  const { store } = await renderApp();
  await pressButton('Profiles', 'Add profile');

  await fillFields({ Name: 'Espresso', Drying: '50', Maillard: '40', Development: '20' });
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/must total 100/);
  expect(await readStoredRecords(store, 'profiles')).toEqual([]);
});

it('check 4: shows 30 s and keeps running after a relaunch', async () => {
  const context = await renderAppWithWeather();
  await startRoast();
  await waitSec(30);

  await relaunchApp(context);

  expect(screen.getByRole('timer')).toHaveTextContent('0:30');
  await waitSec(2);
  expect(screen.getByRole('timer')).toHaveTextContent('0:32');
});

it('check 5: reaches Development with a haptic per tap, and records the Drying and Maillard seconds', async () => {
  const { store, alertOutput } = await renderAppWithWeather();
  await startRoast();
  alertOutput.playHaptic.mockClear();

  await waitSec(40);
  await pressButton('Next phase');
  await waitSec(25);
  await pressButton('Next phase');

  expect(getHeading('Development')).toBeVisible();
  expect(alertOutput.playHaptic).toHaveBeenCalledTimes(2);
  expect(await readStoredRecords(store, 'activeRoasts')).toMatchObject([
    { actualDryingSec: 40, actualMaillardSec: 25 },
  ]);
});

it('check 6: shows a weight loss of 15.0 % for 500 g and 425 g', async () => {
  await renderAppWithWeather();
  await startRoast();
  await completePhases(300, 240, 120);

  await fillFields({ 'Charge weight': '500', 'End weight': '425' });
  await pressButton('Save');

  expect(screen.getByLabelText('Weight loss: 15.0 %')).toBeVisible();
});

it('check 7: returns to Home and stores no log when logging is off', async () => {
  const { store } = await renderAppWithWeather();
  await pressButton('Settings');
  await pressControl('switch', 'Log roasts');
  await pressButton('Back');
  await startRoast();

  await completePhases(300, 240, 120);

  expect(getHeading('Roastcast')).toBeVisible();
  expect(await readStoredRecords(store, 'logs')).toEqual([]);
});

it('check 8: shares a CSV file with a header row and 2 data rows', async () => {
  const { fileSharer } = await renderApp({ logs: buildCompletedRoasts(2) });

  await pressButton('Logs', 'Export', 'CSV');
  await waitSec(1);

  expect(fileSharer.sharedFiles).toMatchObject([{ name: 'roastcast-logs-2027-01-11.csv', mimeType: 'text/csv' }]);
  const rows = parse(fileSharer.sharedFiles[0].text, { bom: true, columns: true });
  expect(rows.map(({ id }) => id)).toEqual(['log-2', 'log-1']);
});

it('check 9: shows a toast, keeps the prior weather and still plans when offline', async () => {
  await renderAppWithWeather({}, { behavior: { network: 'offline' } });

  await pressButton('Refresh weather');
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.getByText('10 °C')).toBeVisible();

  await pressButton('New roast plan');
  expect(getPhaseBar('5:18', '4:05', '1:53')).toBeVisible();
});

it('check 10: keeps the log of a deleted bean, with the bean name in its notes', async () => {
  await renderApp({ beans: [buildBean()], logs: [buildCompletedRoast({ beanId: 'bean-1', notes: 'Floral' })] });

  await pressButton('Beans', 'Guji', 'Delete', 'Delete bean', 'Back');
  await pressButton('Logs', 'Guji');

  expect(screen.getByText(/Guji.*Floral/)).toBeVisible();
});

it('check 11: shows the screens in Italian once that language is set', async () => {
  await renderAppWithWeather();
  await pressButton('Settings');

  await selectChoice('Language', 'Italiano');
  expect(getHeading('Impostazioni')).toBeVisible();

  await pressButton('Indietro');
  expect(getButton('Chicchi')).toBeVisible();

  await pressButton(italian.plan.title);
  expect(screen.getByText('Asciugatura')).toBeVisible();

  await pressButton(italian.plan.startTimer);
  expect(getButton(italian.timer.undoMark)).toBeVisible();
});

it('check 12: shows a neutral message and stores nothing when a tip is cancelled', async () => {
  const { store, confirmPurchase } = await renderApp();
  confirmPurchase.mockResolvedValue(false);
  const { writeCount } = store;

  await pressButton('Settings', 'Tip jar', 'Small tip, €1.99');

  expect(screen.getByText('No tip was sent. Nothing has changed.')).toBeVisible();
  expect(store.writeCount).toBe(writeCount);
});
