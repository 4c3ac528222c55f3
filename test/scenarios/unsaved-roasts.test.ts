import { screen } from '@testing-library/react-native';
import { installFakeTime } from '@test/support/fake-time';
import { readStoredRecords } from '@test/support/read-stored-records';
import { renderAppWithWeather } from '@test/support/render-app';
import { startRoast } from '@test/support/roast-actions';
import { getButton, getHeading } from '@test/support/screen-queries';
import { pressButton, pressButtonTwice, waitSec } from '@test/support/user-actions';

installFakeTime();

describe('with logging off', () => {
  beforeEach(async () => {
    await renderAppWithWeather({ settings: { loggingEnabled: false } });
    await startRoast();
    await waitSec(419);
  });

  it('offers to resume a finished roast in a toast', async () => {
    await pressButton('Finish');
    await waitSec(20);

    await pressButton('Resume roast');

    expect(screen.getByRole('timer')).toHaveTextContent('7:19');
  });

  it('goes back one screen on a double tap of Finish', async () => {
    await pressButtonTwice('Finish');

    expect(getHeading('Roastcast')).toBeVisible();
  });

  it('logs nothing on Abort', async () => {
    await pressButton('Abort', 'Abort roast');

    expect(getButton('Logs')).toHaveTextContent(/None yet/);
  });
});

it('stores nothing when the Timer is left without Start', async () => {
  const { store } = await renderAppWithWeather();
  const { writeCount } = store;

  await pressButton('New roast plan', 'Start timer', 'Leave the timer');

  expect(getHeading('New roast plan')).toBeVisible();
  expect(store.writeCount).toBe(writeCount);
});

it('keeps timing through a failed write, and saves the roast on retry', async () => {
  const { store } = await renderAppWithWeather();
  store.remainingWriteCount = 0;
  await startRoast();
  await waitSec(10);
  expect(screen.getByRole('timer')).toHaveTextContent('0:10');

  store.remainingWriteCount = Infinity;
  await pressButton('Not saved. Tap to try again.');

  expect(await readStoredRecords(store, 'activeRoasts')).toHaveLength(1);
});
