import type { AppServices } from '@presentation/bootstrap/create-app';

import { createFakePhaseNotifier } from '../fakes/fake-phase-notifier';
import { BrowserDateTimeInput } from './browser-date-time-input';
import { browserFilePicker, browserFileSharer } from './browser-files';

/** Replaces the adapters whose native module has no browser implementation. */
export function createBrowserAdapters(): Pick<
  AppServices,
  'fileSharer' | 'filePicker' | 'phaseNotifier' | 'DateTimeInput'
> {
  return {
    fileSharer: browserFileSharer,
    filePicker: browserFilePicker,
    phaseNotifier: createFakePhaseNotifier(),
    DateTimeInput: BrowserDateTimeInput,
  };
}
