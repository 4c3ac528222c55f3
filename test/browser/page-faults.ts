/** Makes every later write fail, as on a full disk. */
export function failStorageWrites({ page }) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage quota exceeded');
    };
  });
}

/** Runs in the page before the app, and makes the listing of the stored keys fail. */
export function failStorageListing() {
  Storage.prototype.key = () => {
    throw new Error('Storage is unavailable');
  };
}

/** Drops the zero-delay timeouts with which export and import yield, so that their progress stays on screen. */
export function suspendBatches({ page }) {
  return page.evaluate(() => {
    const { setTimeout } = window;
    const isPromiseResolver = (callback) => callback.name === '' && callback.length === 1;
    window.setTimeout = (callback, delayMs, ...rest) =>
      delayMs === 0 && isPromiseResolver(callback) ? 0 : setTimeout(callback, delayMs, ...rest);
  });
}
