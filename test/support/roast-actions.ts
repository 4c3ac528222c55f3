import { pressButton, waitSec } from './user-actions';

/** Goes from Home to a running timer with the remembered selection. */
export function startRoast() {
  return pressButton('New roast plan', 'Start timer', 'Start');
}

/** Marks both phase changes of a roast that has just started, and finishes it. */
export async function completePhases(dryingSec, maillardSec, developmentSec) {
  await waitSec(dryingSec);
  await pressButton('Next phase');
  await waitSec(maillardSec);
  await pressButton('Next phase');
  await waitSec(developmentSec);
  await pressButton('Finish');
}
