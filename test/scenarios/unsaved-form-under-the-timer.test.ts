import { screen } from '@testing-library/react-native';
import { installFakeTime } from '@test/support/fake-time';
import { renderAppWithWeather } from '@test/support/render-app';
import { startRoast } from '@test/support/roast-actions';
import { getHeading } from '@test/support/screen-queries';
import { fillFields, pressButton, runAndSettle } from '@test/support/user-actions';

installFakeTime();

// The roaster types a bean during a roast, is called to the Timer, and logs that roast.
beforeEach(async () => {
  const { phaseNotifier } = await renderAppWithWeather();
  await startRoast();
  await pressButton('Leave the timer', 'Beans', 'Add bean');
  await fillFields({ Name: 'Huila' });
  await runAndSettle(phaseNotifier.tapNotification);
  await pressButton('Finish', 'Save');
});

it('starts the next batch without a question, and keeps the form for the way back', async () => {
  await pressButton('Next batch', 'Start', 'Leave the timer');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Huila');
  expect(screen.queryByText('Discard changes?')).toBeNull();
});

it('shows the form and asks before a return to Home would drop it', async () => {
  await pressButton('Next batch', 'Leave the timer', 'Save as plan only');

  expect(getHeading('Discard changes?')).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Huila');
});

it('completes the return to Home once the form is discarded', async () => {
  await pressButton('Next batch', 'Leave the timer', 'Save as plan only', 'Discard changes');

  expect(getHeading('Saved plans')).toBeVisible();
});
