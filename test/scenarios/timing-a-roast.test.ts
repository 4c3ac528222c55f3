import { screen } from '@testing-library/react-native';
import { installFakeTime, shiftDeviceClockSec } from '@test/support/fake-time';
import { readStoredRecords } from '@test/support/read-stored-records';
import { relaunchApp, renderAppWithWeather } from '@test/support/render-app';
import { completePhases, startRoast } from '@test/support/roast-actions';
import { getButton, getHeading, getPhaseBar, queryButton } from '@test/support/screen-queries';
import { fillFields, goBackWithSystem, pressButton, pressButtonTwice, waitSec } from '@test/support/user-actions';

installFakeTime();

let context;

beforeEach(async () => {
  context = await renderAppWithWeather();
  await startRoast();
});

describe('marks', () => {
  it('counts both taps of a double tap, and Undo mark reverts the second with no time lost', async () => {
    await waitSec(300);
    await pressButtonTwice('Next phase');
    expect(getHeading('Development')).toBeVisible();
    await waitSec(5);

    await pressButton('Undo mark');

    expect(getHeading('Maillard')).toBeVisible();
    expect(screen.getByRole('timer')).toHaveTextContent('5:05');
    expect(screen.getByText('0:05 / 4:05')).toBeVisible();
  });

  it('shows the target drop time from the actual first crack', async () => {
    await waitSec(300);
    await pressButton('Next phase, Mark dry end');
    await waitSec(278);

    await pressButton('Next phase, Mark first crack');

    expect(screen.getByText('11:45')).toBeVisible();
  });

  it('offers one optional second crack mark in Development', async () => {
    await pressButton('Next phase', 'Next phase');
    await waitSec(70);

    await pressButton('Second crack, Optional mark');

    expect(getButton('Second crack, Marked at 1:10')).toBeDisabled();
  });

  it('shows overtime with a sign and a word, and stays in the phase', async () => {
    await waitSec(330);

    expect(screen.getByText('+0:12')).toBeVisible();
    expect(screen.getByText('over')).toBeVisible();
    expect(getHeading('Drying')).toBeVisible();
  });
});

describe('the clock', () => {
  it('excludes a pause that spans a relaunch', async () => {
    await waitSec(30);
    await pressButton('Pause');
    await relaunchApp(context, 600);

    await pressButton('Resume');
    await waitSec(5);

    expect(screen.getByRole('timer')).toHaveTextContent('0:35');
  });

  it('keeps counting when the device clock is set back an hour', async () => {
    await waitSec(90);

    shiftDeviceClockSec(-3600);
    await waitSec(10);

    expect(screen.getByRole('timer')).toHaveTextContent('1:40');
  });

  it('saves the second shown at the tap as the total', async () => {
    await waitSec(419.999);
    shiftDeviceClockSec(0.05);
    expect(screen.getByRole('timer')).toHaveTextContent('6:59');

    await pressButton('Finish', 'Save');

    expect(screen.getByLabelText('Total time: 6:59')).toBeVisible();
  });
});

describe('Finish', () => {
  it('shows 7:19 when a roast finished at 6:59 is resumed 20 s later', async () => {
    await waitSec(419);
    await pressButton('Finish');
    await waitSec(20);

    await pressButton('Resume roast');

    expect(screen.getByRole('timer')).toHaveTextContent('7:19');
    expect(await readStoredRecords(context.store, 'logs')).toEqual([]);
  });

  it('withdraws Resume roast after two minutes', async () => {
    await pressButton('Finish');

    await waitSec(121);

    expect(queryButton('Resume roast')).toBeNull();
  });

  it('asks before Resume roast drops what was typed in Log entry', async () => {
    await pressButton('Finish');
    await fillFields({ Notes: 'Smoky' });

    await pressButton('Resume roast', 'Discard changes');

    expect(screen.getByRole('timer')).toBeVisible();
  });

  it('keeps the roast when the app is killed on Log entry', async () => {
    await completePhases(300, 240, 120);

    await relaunchApp(context);
    await pressButton('Logs');

    expect(getPhaseBar('5:00', '4:00', '2:00')).toBeVisible();
  });

  it('changes Maillard and Development but not the total when first crack is corrected', async () => {
    await completePhases(300, 240, 120);

    await fillFields({ 'First crack': '8:30' });
    await pressButton('Save');

    expect(getPhaseBar('5:00', '3:30', '2:30')).toBeVisible();
    expect(screen.getByLabelText('Total time: 11:00')).toBeVisible();
  });
});

describe('Abort', () => {
  it('keeps the timer running when the confirmation is declined', async () => {
    await pressButton('Abort');
    await waitSec(4);

    await pressButton('Keep roasting');

    expect(screen.getByRole('timer')).toHaveTextContent('0:04');
  });

  it('logs the roast as aborted once confirmed', async () => {
    await waitSec(45);

    await pressButton('Abort', 'Abort roast', 'Logs');

    expect(getButton('Generic bean')).toHaveTextContent(/0:45.*Aborted/);
  });
});

describe('consecutive batches', () => {
  it('reaches a running timer in three taps, counting Save', async () => {
    await completePhases(300, 240, 120);

    await pressButton('Save', 'Next batch', 'Start');
    await waitSec(1);

    expect(getHeading(/^#2/)).toBeVisible();
    expect(screen.getByRole('timer')).toHaveTextContent('0:01');
  });

  it('keeps the times of each of three batches', async () => {
    await completePhases(300, 240, 120);
    await pressButton('Save', 'Next batch', 'Start');
    await completePhases(290, 230, 110);
    await pressButton('Save', 'Next batch', 'Start');
    await completePhases(280, 220, 100);

    await pressButton('Save', 'Back', 'Logs');

    expect(getButton(/^#1/)).toContainElement(getPhaseBar('5:00', '4:00', '2:00'));
    expect(getButton(/^#2/)).toContainElement(getPhaseBar('4:50', '3:50', '1:50'));
    expect(getButton(/^#3/)).toContainElement(getPhaseBar('4:40', '3:40', '1:40'));
  });
});

describe('leaving the Timer', () => {
  it('goes Home on the system back action and keeps the roast running', async () => {
    await goBackWithSystem();
    await waitSec(12);

    await pressButton('Roasting · Drying');

    expect(screen.getByRole('timer')).toHaveTextContent('0:12');
  });

  it('keeps the screen awake only while the Timer is showing', async () => {
    expect(context.device.keepAwakeCount).toBe(1);

    await pressButton('Leave the timer');

    expect(context.device.keepAwakeCount).toBe(0);
  });
});

describe('a roast left running for over an hour', () => {
  beforeEach(() => relaunchApp(context, 3700));

  it('is logged with the corrected times', async () => {
    await pressButton('Finish with corrected times');
    await fillFields({ 'Dry end': '5:00', 'First crack': '9:00', Drop: '11:00' });

    await pressButton('Save');

    expect(screen.getByLabelText('Total time: 11:00')).toBeVisible();
    expect(await readStoredRecords(context.store, 'activeRoasts')).toEqual([]);
  });

  it('is asked about again when its correction is abandoned', async () => {
    await pressButton('Finish with corrected times', 'Back');

    expect(getHeading('Is this roast still going?')).toBeVisible();
  });

  it('leaves no log when discarded', async () => {
    await pressButton('Discard roast');

    expect(getButton('Logs')).toHaveTextContent(/None yet/);
    expect(queryButton(/Roasting/)).toBeNull();
  });

  it('keeps running when the question is closed', async () => {
    await pressButton('Close');
    await waitSec(1);

    expect(screen.getByRole('timer')).toHaveTextContent('1:01:41');
  });
});
