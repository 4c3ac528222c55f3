import type { App } from '@application/app';
import { correctClockRollback, getElapsedSec, type ActiveRoast } from '@domain/roast/roast-timer';
import type { WriteResult } from '@domain/storage/database';

function showActiveRoast(app: App, roast: ActiveRoast): void {
  app.stores.timer.setState({ roast, elapsedSec: getElapsedSec(roast, app.services.clock.getNow()) });
}

/** Shows a stored roast. Its clock continues from the present, so alerts that it missed do not fire. */
export function restoreActiveRoast(app: App, storedRoast: ActiveRoast): void {
  const roast = correctClockRollback(storedRoast, storedRoast.recordedElapsedMs, app.services.clock.getNow());
  showActiveRoast(app, roast);
  if (roast !== storedRoast) void app.database.save('activeRoasts', [roast]);
}

export function saveActiveRoast(app: App, roast: ActiveRoast): Promise<WriteResult> {
  const savedRoast = { ...roast, updatedAt: app.services.clock.getNow() };
  showActiveRoast(app, savedRoast);
  return app.database.save('activeRoasts', [savedRoast]);
}

export function clearActiveRoast(app: App, roastId: string): Promise<WriteResult> {
  if (app.stores.timer.getState().roast?.id === roastId) app.stores.timer.setState({ roast: null });
  return app.database.remove('activeRoasts', [roastId]);
}
