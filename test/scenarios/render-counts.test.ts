import { recordRenders } from '@test/support/record-renders';

import { HomeScreen } from '@presentation/screens/home/home-screen';
import { installFakeTime } from '@test/support/fake-time';
import { renderAppWithWeather } from '@test/support/render-app';
import { startRoast } from '@test/support/roast-actions';
import { pressButton, waitSec } from '@test/support/user-actions';

installFakeTime();
beforeEach(() => renderAppWithWeather());

/** Waits in short steps, because React merges all the updates of one step into one render. */
function recordRendersForTenSeconds() {
  return recordRenders(async () => {
    for (let step = 0; step < 40; step += 1) await waitSec(0.25);
  });
}

it('runs the screens as the React Compiler emits them', () => {
  expect(HomeScreen.toString()).toContain('_compilerRuntime');
});

it('re-renders only the time displays of a running Timer, once a second', async () => {
  await startRoast();

  expect(await recordRendersForTenSeconds()).toEqual({
    ElapsedTime: 10,
    RemainingTime: 10,
    PhaseSegment: 10,
    PhaseLabel: 10,
  });
});

it('adds only the development ratio to those after first crack', async () => {
  await startRoast();
  await waitSec(60);
  await pressButton('Next phase', 'Next phase');

  expect(await recordRendersForTenSeconds()).toEqual({
    ElapsedTime: 10,
    RemainingTime: 10,
    DevelopmentRatio: 10,
    PhaseSegment: 10,
    PhaseLabel: 10,
  });
});

it('does not re-render a paused Timer', async () => {
  await startRoast();
  await pressButton('Pause');

  expect(await recordRendersForTenSeconds()).toEqual({});
});

it('does not re-render an idle Home', async () => {
  expect(await recordRendersForTenSeconds()).toEqual({});
});

it('re-renders only the elapsed time on Home during a roast', async () => {
  await startRoast();
  await pressButton('Leave the timer');

  expect(await recordRendersForTenSeconds()).toEqual({ ElapsedTime: 10 });
});
