const STYLE_RULES = [
  // On a phone a covered screen keeps its layout. In a browser React Navigation gives it `display: none`, after which
  // FlashList measures every row as 0 high and mounts all of them.
  '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }',
  // The picker over a field keeps a minimal opacity for Android's screen reader, which a browser does not need.
  'select { opacity: 0 !important; }',
];

/** Corrects the differences between the browser preview and a phone. */
export function applyBrowserStyles(): void {
  const style = document.createElement('style');
  style.textContent = STYLE_RULES.join('\n');
  document.head.append(style);
}
