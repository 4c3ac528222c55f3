import { screen } from '@testing-library/react-native';
import { DARK_COLORS } from '@presentation/base/theme/colors';
import { buildBean } from '@test/builders/bean';
import { buildCompletedRoasts } from '@test/builders/roast';
import { buildSnapshot } from '@test/builders/snapshot';
import { installFakeTime } from '@test/support/fake-time';
import { readStoredRecords } from '@test/support/read-stored-records';
import { relaunchApp, renderApp, renderAppWithWeather } from '@test/support/render-app';
import { getButton, getHeading } from '@test/support/screen-queries';
import { pressButton, pressControl, runAndSettle, selectChoice, waitSec } from '@test/support/user-actions';

installFakeTime();

async function openSettings(records, options) {
  const context = await renderAppWithWeather(records, options);
  await pressButton('Settings');
  return context;
}

describe('display', () => {
  it('keeps the temperature unit across a relaunch', async () => {
    const context = await openSettings();

    await pressControl('radio', '°F');
    await relaunchApp(context);

    expect(screen.getByText('50 °F')).toBeVisible();
  });

  it('applies the theme at once', async () => {
    await openSettings();

    await selectChoice('Theme', 'Dark');

    expect(getHeading('Settings')).toHaveStyle({ color: DARK_COLORS.textPrimary });
  });

  it('uses the language and number format of the device by default', async () => {
    await renderAppWithWeather(
      { snapshots: [buildSnapshot({ temperatureC: 12.5 })] },
      { locale: { languageTags: ['de-DE', 'es-ES'] } },
    );

    expect(getButton('Granos')).toBeVisible();
    expect(screen.getByText('12,5 °C')).toBeVisible();
  });

  it('follows a device language that changed in the background', async () => {
    const locale = { languageTags: ['en-GB'] };
    const { lifecycle } = await openSettings({}, { locale });

    locale.languageTags = ['it-IT'];
    await runAndSettle(lifecycle.emitForeground);

    expect(getHeading('Impostazioni')).toBeVisible();
  });
});

describe('alerts', () => {
  it('plays a sample of a kind that is switched on', async () => {
    const { alertOutput } = await openSettings({ settings: { toneAlertsEnabled: false } });

    await pressControl('switch', 'Sound');

    expect(screen.getByRole('switch', { name: 'Sound' })).toBeChecked();
    expect(alertOutput.playTone).toHaveBeenCalledTimes(1);
  });

  it('says that notifications are off until they are allowed in the system settings', async () => {
    const { phaseNotifier, lifecycle } = await renderApp({ settings: { notificationPermissionRequested: true } });
    phaseNotifier.shouldGrantPermission = false;
    await pressButton('Settings');
    expect(screen.getByText(/Notifications are off/)).toBeVisible();

    phaseNotifier.shouldGrantPermission = true;
    await runAndSettle(lifecycle.emitForeground);

    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });
});

describe('data', () => {
  it('shares a backup and shows its date', async () => {
    const { fileSharer } = await openSettings({ logs: buildCompletedRoasts(2) });

    await pressButton('Back up to a file');
    await waitSec(1);

    expect(fileSharer.sharedFiles).toMatchObject([{ name: 'roastcast-backup-2027-01-11.json' }]);
    expect(screen.getByText('Last backup created 11 Jan 2027')).toBeVisible();
  });

  it('records no date for a failed backup', async () => {
    const { fileSharer } = await openSettings();
    fileSharer.failure = 'writeFailed';

    await pressButton('Back up to a file');
    await waitSec(1);

    expect(screen.getByText(/could not be written/)).toBeOnTheScreen();
    expect(screen.getByText('No backup yet')).toBeVisible();
  });

  it('returns to a fresh install after Delete all data', async () => {
    const { store, fileSharer } = await openSettings({ beans: [buildBean()], logs: buildCompletedRoasts(2) });

    await pressButton('Delete all data', 'Delete everything');

    expect(getHeading(/No weather yet/)).toBeVisible();
    expect(store.entries.size).toBe(0);
    expect(fileSharer.clearCachedFiles).toHaveBeenCalledTimes(1);
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    const { store } = await openSettings({ logs: buildCompletedRoasts(2) });

    await pressButton('Delete all data', 'Cancel');

    expect(await readStoredRecords(store, 'logs')).toHaveLength(2);
  });
});

describe('about', () => {
  beforeEach(() => openSettings());

  it('shows the version', () => {
    expect(screen.getByText('1.0.0')).toBeVisible();
  });

  it.each([
    ['Privacy', /no account, no advertising and no analytics/],
    ['Attributions', /Open-Meteo, under the CC BY 4.0/],
  ])('opens %s', async (name, text) => {
    await pressButton(name);

    expect(screen.getByText(text)).toBeVisible();
  });
});

describe('the tip jar', () => {
  async function openTipJar(billing = 'available') {
    const context = await openSettings({}, { behavior: { billing } });
    await pressButton('Tip jar');
    return context;
  }

  it('shows a loading state and then three tips at the prices of the store', async () => {
    await openTipJar('slow');
    expect(screen.getByText('Getting prices from the store…')).toBeVisible();

    await waitSec(5);

    expect(screen.getAllByRole('button', { name: /tip, €/ })).toHaveLength(3);
  });

  it('says that tips are unavailable, and loads them on retry', async () => {
    const { behavior } = await openTipJar('unavailable');
    expect(screen.getByText(/Tips are not available/)).toBeVisible();

    behavior.setState({ billing: 'available' });
    await pressButton('Try again');

    expect(getButton('Small tip, €1.99')).toBeVisible();
  });

  it('thanks for a tip, also after a relaunch', async () => {
    const context = await openTipJar();

    await pressButton('Medium tip, €4.99');
    await relaunchApp(context);
    await pressButton('Settings', 'Tip jar');

    expect(getHeading('Thank you for your tip!')).toBeVisible();
  });

  it('shows a neutral message for a failed purchase', async () => {
    await openTipJar('failed');

    await pressButton('Small tip, €1.99');

    expect(screen.getByText(/could not complete the tip. Nothing has changed/)).toBeVisible();
  });

  it('shows a pending purchase until it is approved', async () => {
    const { tipBilling } = await openTipJar('pending');
    await pressButton('Small tip, €1.99');
    expect(screen.getByText(/waiting for approval/)).toBeVisible();

    await runAndSettle(tipBilling.approvePendingPurchases);

    expect(screen.queryByText(/waiting for approval/)).toBeNull();
    expect(getHeading('Thank you for your tip!')).toBeVisible();
  });

  it('ignores a second tap during a purchase', async () => {
    const { confirmPurchase } = await openTipJar();
    confirmPurchase.mockReturnValue(new Promise(() => undefined));

    await pressButton('Small tip, €1.99', 'Large tip, €9.99');

    expect(confirmPurchase).toHaveBeenCalledTimes(1);
  });
});
