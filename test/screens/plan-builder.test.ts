import { screen } from '@testing-library/react-native';
import { buildBean } from '@test/builders/bean';
import { buildProfile } from '@test/builders/profile';
import { buildCompletedRoast, buildCompletedRoasts } from '@test/builders/roast';
import { installFakeTime } from '@test/support/fake-time';
import { readStoredRecords } from '@test/support/read-stored-records';
import { relaunchApp, renderAppWithWeather } from '@test/support/render-app';
import { getButton, getPhaseBar } from '@test/support/screen-queries';
import {
  fillFields,
  pressButton,
  pressButtonTwice,
  pressControl,
  selectChoice,
  waitSec,
} from '@test/support/user-actions';

installFakeTime();

async function openPlanBuilder(records) {
  const context = await renderAppWithWeather(records);
  await pressButton('New roast plan');
  return context;
}

describe('the plan', () => {
  it('follows the profile', async () => {
    await openPlanBuilder();

    await pressControl('radio', 'Light');

    expect(getPhaseBar('5:02', '3:35', '1:05')).toBeVisible();
  });

  it('follows the base time', async () => {
    await openPlanBuilder();

    await pressButton('Shorten base time', 'Shorten base time');

    expect(getPhaseBar('5:02', '3:53', '1:48')).toBeVisible();
  });

  it('follows the density of the bean', async () => {
    await openPlanBuilder({ beans: [buildBean({ density: 'high' })] });

    await selectChoice('Bean', 'Guji');

    expect(getPhaseBar('5:30', '4:15', '1:53')).toBeVisible();
    expect(screen.getByRole('img', { name: /^Difficulty 51/ })).toBeVisible();
  });

  it('names the factors behind a phase', async () => {
    await openPlanBuilder();

    expect(screen.getByText('Cool +8 % · Damp +4 %')).toBeVisible();
  });

  it('warns about stale weather', async () => {
    await openPlanBuilder();

    await waitSec(6 * 3600 + 1);

    expect(screen.getByText(/more than 6 hours old/)).toBeVisible();
  });

  it.each(['1,000', '1.000'])('cannot start with the ambiguous weight %s', async (text) => {
    await openPlanBuilder();

    await fillFields({ 'Charge weight': text });

    expect(screen.getByRole('alert')).toHaveTextContent(/thousands or decimals/);
    expect(getButton('Start timer')).toBeDisabled();
  });

  it.each(['212,5', '212.5'])('is saved on Home with "%s" as 212.5 g', async (text) => {
    await openPlanBuilder();
    await fillFields({ 'Charge weight': text });

    await pressButton('Save as plan only');

    expect(screen.getByText(/212\.5 g/)).toBeVisible();
  });

  it('is saved once on a double tap', async () => {
    const { store } = await openPlanBuilder();

    await pressButtonTwice('Save as plan only');

    expect(await readStoredRecords(store, 'plans')).toHaveLength(1);
  });
});

describe('the selection', () => {
  it('gains a new bean without losing the rest', async () => {
    await openPlanBuilder();
    await pressControl('radio', 'Dark');
    await fillFields({ 'Charge weight': '250' });

    await pressButton('Bean', 'Add bean');
    await fillFields({ Name: 'Huila' });
    await pressButton('Save');

    expect(getButton('Bean')).toHaveTextContent(/Huila/);
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
    expect(screen.getByLabelText('Charge weight')).toHaveDisplayValue('250');
  });

  it('gains a new profile without losing the rest', async () => {
    await openPlanBuilder({ beans: [buildBean()] });
    await selectChoice('Bean', 'Guji');

    await pressControl('radio', 'Custom');
    await fillFields({ Name: 'Espresso' });
    await pressButton('Save');

    expect(screen.getByText(/^Espresso/)).toBeVisible();
    expect(getButton('Bean')).toHaveTextContent(/Guji/);
  });

  it('takes a custom profile from a sheet', async () => {
    await openPlanBuilder({ profiles: [buildProfile()] });

    await pressControl('radio', 'Custom');
    await pressControl('radio', 'Filter');

    expect(getPhaseBar('5:36', '3:41', '1:30')).toBeVisible();
  });

  it('is remembered from the last roast across a relaunch', async () => {
    const context = await openPlanBuilder({ beans: [buildBean()] });
    await pressControl('radio', 'Dark');
    await selectChoice('Bean', 'Guji');
    await fillFields({ 'Charge weight': '250' });
    await pressButton('Start timer', 'Start', 'Finish');

    await relaunchApp(context);
    await pressButton('New roast plan');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
    expect(getButton('Bean')).toHaveTextContent(/Guji/);
    expect(screen.getByLabelText('Charge weight')).toHaveDisplayValue('250');
  });
});

describe('planning from history', () => {
  it('says when it will be available with fewer than three roasts', async () => {
    await openPlanBuilder({ logs: buildCompletedRoasts(2) });

    expect(screen.getByText(/After 3 logged roasts/)).toBeVisible();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('shows the suggestion and keeps the formula by default', async () => {
    await openPlanBuilder({ logs: buildCompletedRoasts(3) });

    expect(screen.getByText(/last 3 roasts suggest first crack at 9:00/)).toBeVisible();
    expect(getPhaseBar('5:18', '4:05', '1:53')).toBeVisible();
  });

  it('plans the suggested times once switched on, also after a relaunch', async () => {
    const context = await openPlanBuilder({ logs: buildCompletedRoasts(3) });

    await pressControl('switch', 'Plan from my roasts');
    await relaunchApp(context);
    await pressButton('New roast plan');

    expect(getPhaseBar('5:00', '4:00', '1:59')).toBeVisible();
  });

  it('is recorded in the log as its basis', async () => {
    await openPlanBuilder({ logs: buildCompletedRoasts(3), settings: { historyPlanningEnabled: true } });

    await pressButton('Start timer', 'Start', 'Finish', 'Save');

    expect(screen.getByText('My roasts')).toBeVisible();
  });
});

describe('repeating a roast', () => {
  beforeEach(async () => {
    await renderAppWithWeather({ beans: [buildBean()], logs: [buildCompletedRoast({ beanId: 'bean-1', rating: 5 })] });
    await pressButton('Beans', 'Guji', 'Repeat this roast');
  });

  it('plans its actual times', () => {
    expect(screen.getByText(/Repeating the actual times/)).toBeVisible();
    expect(getPhaseBar('5:00', '4:00', '2:00')).toBeVisible();
  });

  it('can be dropped for the formula', async () => {
    await pressButton('Plan from the weather instead');

    expect(getPhaseBar('5:18', '4:05', '1:53')).toBeVisible();
  });
});
