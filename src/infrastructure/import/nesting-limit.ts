import { findClosingQuote } from './quoted-string';

/** Far above the depth of any backup or Artisan profile, and far below the depth that overflows a parser's stack. */
const MAX_NESTING_DEPTH = 64;

/**
 * Returns whether the brackets of `text`, which is JSON or a Python literal, nest deeper than `MAX_NESTING_DEPTH`.
 * Brackets inside strings do not count. The syntax is not validated.
 */
export function exceedsNestingLimit(text: string): boolean {
  const delimiterPattern = /["'()[\]{}]/g;
  let depth = 0;
  while (delimiterPattern.test(text)) {
    const index = delimiterPattern.lastIndex - 1;
    const delimiter = text.charAt(index);
    if (delimiter === '"' || delimiter === "'") {
      const closingIndex = findClosingQuote(text, index);
      if (closingIndex === -1) return false;
      delimiterPattern.lastIndex = closingIndex + 1;
    } else {
      depth += '([{'.includes(delimiter) ? 1 : -1;
      if (depth > MAX_NESTING_DEPTH) return true;
    }
  }
  return false;
}
