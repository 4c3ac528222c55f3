import { fail, succeed, type Result } from '@core/result';

import { decodePythonEscapes } from './decode-python-escapes';
import { findClosingQuote } from './quoted-string';

/** JSON has no non-finite numbers, so they become null. `NaN` and `Infinity` are how Python's `json` writes them. */
const JSON_BY_PYTHON_TOKEN: Record<string, string> = {
  '(': '[',
  ')': ']',
  ',)': ']',
  True: 'true',
  False: 'false',
  None: 'null',
  nan: 'null',
  inf: 'null',
  '-inf': 'null',
  NaN: 'null',
  Infinity: 'null',
  '-Infinity': 'null',
};

/**
 * Rewrites the tokens that differ between Python and JSON, and copies the text between them. Most of a profile is
 * lists of numbers, which this leaves to the native `JSON.parse`. Returns null if a string is unterminated.
 */
function convertToJson(text: string): string | null {
  const tokenPattern = /[ub]?['"]|\(|,?\)|True|False|None|nan|NaN|-?inf|-?Infinity/g;
  const segments: string[] = [];
  let copiedLength = 0;
  for (let match = tokenPattern.exec(text); match !== null; match = tokenPattern.exec(text)) {
    segments.push(text.slice(copiedLength, match.index));
    const replacement = JSON_BY_PYTHON_TOKEN[match[0]];
    if (replacement === undefined) {
      const contentIndex = tokenPattern.lastIndex;
      const closingIndex = findClosingQuote(text, contentIndex - 1);
      if (closingIndex === -1) return null;
      segments.push(JSON.stringify(decodePythonEscapes(text.slice(contentIndex, closingIndex))));
      tokenPattern.lastIndex = closingIndex + 1;
    } else {
      segments.push(replacement);
    }
    copiedLength = tokenPattern.lastIndex;
  }
  segments.push(text.slice(copiedLength));
  return segments.join('');
}

export function parseJson(text: string): Result<unknown, 'malformed'> {
  try {
    return succeed<unknown>(JSON.parse(text));
  } catch {
    return fail('malformed');
  }
}

/** Parses the output of Python's `repr` without evaluating it. The caller checks the nesting depth first. */
export function parsePythonLiteral(text: string): Result<unknown, 'malformed'> {
  const json = convertToJson(text);
  return json === null ? fail('malformed') : parseJson(json);
}
