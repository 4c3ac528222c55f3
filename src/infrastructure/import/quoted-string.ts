/** Returns the index of the quote that closes the one at `openingIndex`, or -1 if the string is unterminated. */
export function findClosingQuote(text: string, openingIndex: number): number {
  const quote = text.charAt(openingIndex);
  let quoteIndex = text.indexOf(quote, openingIndex + 1);
  while (quoteIndex !== -1 && isEscaped(text, quoteIndex)) quoteIndex = text.indexOf(quote, quoteIndex + 1);
  return quoteIndex;
}

function isEscaped(text: string, index: number): boolean {
  let backslashCount = 0;
  while (text[index - backslashCount - 1] === '\\') backslashCount += 1;
  return backslashCount % 2 === 1;
}
