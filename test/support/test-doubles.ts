import { fail, succeed } from '@core/result';

export function createTestDevice(locale = {}) {
  const device = {
    appVersion: '1.0.0',
    /** The number of `keepScreenAwake` calls that have not been released. */
    keepAwakeCount: 0,
    getLocale: () => ({ languageTags: ['en-GB'], temperatureUnit: 'C', uses24HourClock: true, ...locale }),
    openSystemSettings: jest.fn(),
    openUrl: jest.fn(),
    keepScreenAwake: () => {
      device.keepAwakeCount += 1;
      return () => {
        device.keepAwakeCount -= 1;
      };
    },
  };
  return device;
}

export function createTestLifecycle() {
  const listeners = new Set();
  // A listener that subscribes during an event does not receive it, as with AppState.
  const emit = (isForeground) => [...listeners].forEach((listener) => listener(isForeground));
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitForeground: () => emit(true),
    emitBackground: () => emit(false),
  };
}

export function createTestAlertOutput() {
  return { playHaptic: jest.fn(), playTone: jest.fn(), speak: jest.fn() };
}

export function createTestFileSharer() {
  const fileSharer = {
    sharedFiles: [],
    /** Set to `writeFailed` or `shareFailed` to make `shareFile` fail. */
    failure: null,
    shareFile: async (file) => {
      if (fileSharer.failure) return fail(fileSharer.failure);
      fileSharer.sharedFiles.push(file);
      return succeed(undefined);
    },
    clearCachedFiles: jest.fn(() => succeed(undefined)),
  };
  return fileSharer;
}

function toIncomingFile({ name, text = '', sizeBytes = Buffer.byteLength(text), readText = async () => text }) {
  return { name, sizeBytes, readText };
}

export function createTestFilePicker(files = []) {
  const filePicker = {
    /** What the user picks: `{ name, text }`, with an optional `sizeBytes` or `readText`. Empty means cancelled. */
    files,
    /** Set to `pickerFailed` to make `pickFiles` fail. */
    failure: null,
    pickFiles: async () =>
      filePicker.failure ? fail(filePicker.failure) : succeed(filePicker.files.map(toIncomingFile)),
  };
  return filePicker;
}
