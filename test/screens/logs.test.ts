import { screen } from '@testing-library/react-native';
import { buildBean } from '@test/builders/bean';
import { buildCompletedRoast, buildCompletedRoasts } from '@test/builders/roast';
import { createSeededStore } from '@test/support/create-test-app';
import { createTestServices } from '@test/support/create-test-services';
import { installFakeTime } from '@test/support/fake-time';
import { mountApp, renderAppWithWeather } from '@test/support/render-app';
import { getButton, getHeading, getPhaseBar, queryButton } from '@test/support/screen-queries';
import {
  fillFields,
  goBackWithSystem,
  pressButton,
  pressControl,
  selectChoice,
  waitSec,
} from '@test/support/user-actions';

installFakeTime();

const RECORDS = {
  beans: [buildBean(), buildBean({ id: 'bean-2', name: 'Nariño' })],
  logs: [
    buildCompletedRoast({ id: 'log-1', batchNumber: 1, startedAt: '2026-12-20T09:00:00.000Z', beanId: 'bean-1' }),
    buildCompletedRoast({
      id: 'log-2',
      batchNumber: 2,
      startedAt: '2027-01-08T09:00:00.000Z',
      beanId: 'bean-2',
      profileId: 'dark',
      chargeWeightG: 250,
      totalSec: 726,
      rating: 4,
    }),
    buildCompletedRoast({ id: 'log-3', batchNumber: 3, beanId: 'bean-1', notes: 'Tastes of CAFFÈ latte' }),
  ],
};

async function openLogs(records = RECORDS) {
  const context = await renderAppWithWeather(records);
  await pressButton('Logs');
  return context;
}

function getListedBatchNumbers() {
  return screen.queryAllByText(/^#\d+ ·/).map(({ children }) => Number(/\d+/.exec(children[0])[0]));
}

async function exportAs(format) {
  await pressButton(format);
  await waitSec(1);
}

describe('the list', () => {
  it('has an empty state that leads to a plan', async () => {
    await openLogs({});
    expect(getHeading('No roasts logged yet.')).toBeVisible();

    await pressButton('New roast plan');

    expect(getButton('Start timer')).toBeVisible();
  });

  it('shows a loading state, and Home does not wait for it', async () => {
    const store = await createSeededStore(RECORDS);
    const { getItem } = store;
    store.getItem = (key) => (key.includes('/logs/') ? new Promise(() => undefined) : getItem(key));
    await mountApp(createTestServices({ store }).services);

    await pressButton('Logs');

    expect(screen.getByText('Loading your roasts…')).toBeVisible();
  });

  it('is newest first, under month headings', async () => {
    await openLogs();

    expect(getListedBatchNumbers()).toEqual([3, 2, 1]);
    expect(getHeading('January 2027 · 2 roasts')).toBeVisible();
    expect(getHeading('December 2026 · 1 roast')).toBeVisible();
  });

  it('shows the bean, total time, date, profile, rating and weather of a roast', async () => {
    await openLogs();

    expect(getButton(/^#2/)).toHaveTextContent(/Nariño.*12:06.*8 Jan · Dark.*10 °C · 70 %/);
    expect(getButton(/^#2/)).toContainElement(screen.getByRole('img', { name: '4 stars' }));
  });

  it('mounts only a screenful of 10,000 logs', async () => {
    await openLogs({ logs: buildCompletedRoasts(10_000) });

    expect(getListedBatchNumbers()[0]).toBe(10_000);
    expect(getListedBatchNumbers().length).toBeLessThan(30);
  });
});

describe('filtering', () => {
  beforeEach(() => openLogs());

  it.each([
    ['NARINO', [2]],
    ['caffe', [3]],
  ])('finds "%s" whatever the case and accents', async (text, batchNumbers) => {
    await fillFields({ 'Search names and notes': text });

    expect(getListedBatchNumbers()).toEqual(batchNumbers);
  });

  it('filters by bean', async () => {
    await selectChoice('All beans', 'Guji');

    expect(getListedBatchNumbers().sort()).toEqual([1, 3]);
  });

  it('filters by profile', async () => {
    await selectChoice('All profiles', 'Dark');

    expect(getListedBatchNumbers()).toEqual([2]);
  });

  it('offers to clear filters that match nothing', async () => {
    await fillFields({ 'Search names and notes': 'robusta' });
    expect(getHeading('No roasts match')).toBeVisible();

    await pressButton('Clear filters');

    expect(getListedBatchNumbers()).toEqual([3, 2, 1]);
  });
});

describe('export', () => {
  it('shares only the filtered roasts by default', async () => {
    const { fileSharer } = await openLogs();
    await selectChoice('All profiles', 'Dark');

    await pressButton('Export');
    await exportAs('JSON');

    expect(JSON.parse(fileSharer.sharedFiles[0].text)).toMatchObject([{ id: 'log-2', beanName: 'Nariño' }]);
  });

  it('shares all roasts on request while a filter is active', async () => {
    const { fileSharer } = await openLogs();
    await selectChoice('All profiles', 'Dark');

    await pressButton('Export');
    await pressControl('radio', 'All (3)');
    await exportAs('JSON');

    expect(JSON.parse(fileSharer.sharedFiles[0].text)).toHaveLength(3);
  });

  it('shows progress in place of the formats while it runs', async () => {
    const { fileSharer } = await openLogs();
    fileSharer.shareFile = () => new Promise(() => undefined);

    await pressButton('Export', 'CSV');

    expect(screen.getByRole('progressbar')).toBeVisible();
    expect(queryButton('CSV')).toBeNull();
  });

  it('says that there is nothing to export', async () => {
    await openLogs({});

    await pressButton('Export');

    expect(screen.getByText(/nothing to export yet/)).toBeOnTheScreen();
  });

  it.each([
    ['writeFailed', /could not be written/],
    ['shareFailed', /could not be shared/],
  ])('closes its sheet and reports %s', async (failure, message) => {
    const { fileSharer } = await openLogs();
    fileSharer.failure = failure;

    await pressButton('Export');
    await exportAs('CSV');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByText('Export logs')).toBeNull();
  });

  it('closes its sheet on the system back action', async () => {
    await openLogs();
    await pressButton('Export');

    await goBackWithSystem();

    expect(screen.queryByText('Export logs')).toBeNull();
    expect(getHeading('Logs')).toBeVisible();
  });
});

describe('Log detail', () => {
  beforeEach(async () => {
    await openLogs();
    await pressButton(/^#2/);
  });

  it('shows the planned and the actual phases', () => {
    expect(getPhaseBar('5:18', '4:05', '1:53')).toBeVisible();
    expect(getPhaseBar('5:00', '4:00', '3:06')).toBeVisible();
  });

  it('shows the development ratio, the phase percentages and the days since roasting', () => {
    expect(screen.getByLabelText('Development ratio: 25.6 %')).toBeVisible();
    expect(screen.getByText('41.3 %')).toBeVisible();
    expect(screen.getByText('3 days ago')).toBeVisible();
  });

  it('deletes the roast after confirmation', async () => {
    await pressButton('Delete', 'Delete roast');

    expect(getListedBatchNumbers().sort()).toEqual([1, 3]);
  });

  it('plans the same bean, profile and weight with Roast again', async () => {
    await pressButton('Roast again');

    expect(getButton('Bean')).toHaveTextContent(/Nariño/);
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
    expect(screen.getByLabelText('Charge weight')).toHaveDisplayValue('250');
  });

  it('offers only the other roasts for comparison', async () => {
    await pressButton('Compare with another roast');

    expect(getListedBatchNumbers()).toEqual([3, 1]);
  });

  it('compares with another roast in time and percent', async () => {
    await pressButton('Compare with another roast', /^#1/);

    expect(getPhaseBar('5:00', '4:00', '2:00')).toBeVisible();
    expect(screen.getAllByText('+1:06')).toHaveLength(2);
    expect(screen.getByText('+55 %')).toBeVisible();
  });

  it('is one step back from a comparison, also after another roast was chosen', async () => {
    await pressButton('Compare with another roast', /^#1/, 'Choose another roast', /^#3/);

    await pressButton('Back');

    expect(getButton('Roast again')).toBeVisible();
  });
});

it('offers no comparison for the only roast', async () => {
  await openLogs({ logs: [buildCompletedRoast()] });

  await pressButton(/^#1/);

  expect(queryButton('Compare with another roast')).toBeNull();
});
