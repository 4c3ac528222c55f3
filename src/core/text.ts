const NON_ASCII = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns `text` in lower case and without accents, for comparison. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // Unicode normalization is a slow native call on Hermes, and ASCII text does not need it.
  return NON_ASCII.test(lowerCaseText) ? lowerCaseText.normalize('NFD').replace(COMBINING_MARKS, '') : lowerCaseText;
}

export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}
