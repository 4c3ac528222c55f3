import { findClosingQuote } from './quoted-string';

/** Far above the depth of any backup or Artisan profile, and far below the depth that overflows a parser's stack. */
const MAX_NESTING_DEPTH = 64;

/**
 * Returns whether the brackets of `text`, which is JSON or a Python literal, nest deeper than `MAX_NESTING_DEPTH`.
 * Brackets inside strings do not count. The syntax is not validated.
 */
export function exceedsNestingLimit(text: string): boolean {
  // Matches the text up to the next bracket or quote, passing over JSON strings that have no escapes, so the loop runs
  // a few times per record, not once per string. The repetition bound limits the engine's backtracking stack.
  const skipPattern = /[^"'()[\]{}]*(?:"[^"\\]*"[^"'()[\]{}]*){0,100}/y;
  let depth = 0;
  while (skipPattern.test(text) && skipPattern.lastIndex < text.length) {
    const index = skipPattern.lastIndex;
    const delimiter = text.charAt(index);
    if (delimiter === '"' || delimiter === "'") {
      const closingIndex = findClosingQuote(text, index);
      if (closingIndex === -1) return false;
      skipPattern.lastIndex = closingIndex + 1;
    } else {
      depth += '([{'.includes(delimiter) ? 1 : -1;
      if (depth > MAX_NESTING_DEPTH) return true;
      skipPattern.lastIndex = index + 1;
    }
  }
  return false;
}
