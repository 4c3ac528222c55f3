/**
 * On a phone a covered screen keeps its layout. In a browser React Navigation gives it `display: none`, after which
 * FlashList measures every row as 0 high and mounts all of them.
 */
export function keepCoveredScreensLaidOut(): void {
  const style = document.createElement('style');
  style.textContent = '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
