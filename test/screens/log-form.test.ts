import { screen } from '@testing-library/react-native';
import { buildBean } from '@test/builders/bean';
import { buildCompletedRoast } from '@test/builders/roast';
import { installFakeTime } from '@test/support/fake-time';
import { pickDateTime } from '@test/support/pick-date-time';
import { readStoredRecords } from '@test/support/read-stored-records';
import { relaunchApp, renderApp, renderAppWithWeather } from '@test/support/render-app';
import { completePhases, startRoast } from '@test/support/roast-actions';
import { getButton, getPhaseBar } from '@test/support/screen-queries';
import {
  fillFields,
  pickValue,
  pressButton,
  pressButtonTwice,
  pressControl,
  selectChoice,
} from '@test/support/user-actions';

installFakeTime();

async function editLog(overrides = {}, records = {}) {
  const context = await renderApp({ logs: [buildCompletedRoast(overrides)], ...records });
  await pressButton('Logs', /^#1/, 'Edit');
  return context;
}

describe('Log entry', () => {
  beforeEach(async () => {
    await renderAppWithWeather({ settings: { lastChargeWeightG: 250 } });
    await startRoast();
    await completePhases(300, 240, 120);
  });

  it('is prefilled from the plan and the timer', () => {
    expect(screen.getByLabelText('Charge weight')).toHaveDisplayValue('250');
    expect(screen.getByLabelText('First crack')).toHaveDisplayValue('9:00');
    expect(getPhaseBar('5:18', '4:05', '1:53')).toBeVisible();
  });

  it('saves the level, rating and notes', async () => {
    await pickValue('Roast level reached', 'Dark');
    await pressControl('radio', '4 stars');
    await fillFields({ Notes: 'Cocoa' });

    await pressButton('Save');

    expect(screen.getByText('Reached dark')).toBeVisible();
    expect(screen.getByRole('img', { name: '4 stars' })).toBeVisible();
    expect(screen.getByText('Cocoa')).toBeVisible();
  });

  it('lets the end weight be added later', async () => {
    await pressButton('Save', 'Add end weight');

    await fillFields({ 'End weight': '212,5' });
    await pressButton('Save');

    expect(screen.getByLabelText('Weight loss: 15.0 %')).toBeVisible();
  });
});

describe('editing', () => {
  it('shows a loss of 13.9 % for 300 g and 258.3 g after a relaunch', async () => {
    const context = await editLog();
    await fillFields({ 'Charge weight': '300', 'End weight': '258.3' });
    await pressButton('Save');

    await relaunchApp(context);
    await pressButton('Logs', /^#1/);

    expect(screen.getByLabelText('Weight loss: 13.9 %')).toBeVisible();
  });

  it('previews the weight loss while typing', async () => {
    await editLog({ chargeWeightG: 500 });

    await fillFields({ 'End weight': '425' });

    expect(screen.getByText('Weight loss: 15.0 %')).toBeVisible();
  });

  it.each([
    ['End weight', '280'],
    ['Charge weight', '400'],
  ])('clears the weight error when %s is corrected', async (label, text) => {
    await editLog({ chargeWeightG: 300 });
    await fillFields({ 'End weight': '320' });
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter less than the charge weight.');

    await fillFields({ [label]: text });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    ['First crack', '9:00'],
    ['Dry end', '3:00'],
  ])('clears the event order error when %s is corrected', async (label, text) => {
    await editLog();
    await fillFields({ 'First crack': '4:00' });
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a time after dry end.');

    await fillFields({ [label]: text });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('accepts a blank dry end', async () => {
    await editLog();

    await fillFields({ 'Dry end': '' });
    await pressButton('Save');

    expect(getPhaseBar('–', '–', '2:00')).toBeVisible();
  });

  it('turns the point of a number pad into a colon', async () => {
    await editLog();

    await fillFields({ 'First crack': '8.30' });

    expect(screen.getByLabelText('First crack')).toHaveDisplayValue('8:30');
  });

  it('refuses notes of more than 2,000 characters', async () => {
    await editLog();

    await fillFields({ Notes: 'a'.repeat(2001) });
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Shorten the notes to 2,000 characters.');
  });

  it('clears the rating when its star is tapped again', async () => {
    const { store } = await editLog({ rating: 3 });

    await pressControl('radio', '3 stars');
    await pressButton('Save');

    expect(await readStoredRecords(store, 'logs')).toMatchObject([{ rating: null }]);
  });

  it('shows a corrected bean in the list', async () => {
    await editLog({}, { beans: [buildBean()] });

    await selectChoice('Bean', 'Guji');
    await pressButton('Save', 'Back');

    expect(getButton(/^#1/)).toHaveTextContent(/Guji/);
  });

  it('keeps the stored log when the changes are discarded', async () => {
    await editLog({ notes: 'Floral' });
    await fillFields({ Notes: 'Baked' });

    await pressButton('Back', 'Discard changes');

    expect(screen.getByText('Floral')).toBeVisible();
  });
});

describe('adding a roast by hand', () => {
  let context;

  beforeEach(async () => {
    context = await renderApp();
    await pressButton('Logs', 'Add a roast by hand');
  });

  it('requires the drop time', async () => {
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the drop time.');
  });

  it('logs the roast with no plan', async () => {
    await fillFields({ 'Dry end': '4:30', 'First crack': '8:00', Drop: '10:00' });

    await pressButton('Save');

    expect(getPhaseBar('4:30', '3:30', '2:00')).toBeVisible();
    expect(screen.getByText('Added by hand')).toBeVisible();
    expect(screen.queryByText('Planned')).toBeNull();
  });

  it('takes the date and time from the native picker', async () => {
    await fillFields({ Drop: '10:00' });

    await pickDateTime('Date and time', '2027-01-08T15:30:00.000Z');
    await pressButton('Save');

    expect(screen.getByText('8 Jan 2027, 16:30')).toBeVisible();
  });

  it('refuses a date in the future', async () => {
    await fillFields({ Drop: '10:00' });

    await pickDateTime('Date and time', '2027-01-12T15:30:00.000Z');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a date and time in the past.');
  });

  it('uses one batch number on a double tap of Save', async () => {
    await fillFields({ Drop: '10:00' });

    await pressButtonTwice('Save');

    expect(await readStoredRecords(context.store, 'logs')).toMatchObject([{ batchNumber: 1 }]);
  });
});
