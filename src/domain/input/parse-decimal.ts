import { fail, succeed, type Result } from '@core/result';

/** `1,000` and `1.000` are one thousand to some users and one to others. */
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the group separator of `1,250.5`, `1.250,5` or `1 250`. */
const GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}([.,\s])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;

/** Parses a number typed with a decimal comma or point. Blank text is null. */
export function parseDecimal(text: string): Result<number | null, 'notANumber' | 'ambiguousNumber'> {
  const trimmedText = text.trim().replace(/^[-−–]\s*/, '-');
  if (trimmedText === '') return succeed(null);
  if (AMBIGUOUS_NUMBER.test(trimmedText)) return fail('ambiguousNumber');

  const groupSeparator = GROUPED_NUMBER.exec(trimmedText)?.[1];
  const ungroupedText = groupSeparator ? trimmedText.replaceAll(groupSeparator, '') : trimmedText;
  if (!PLAIN_NUMBER.test(ungroupedText)) return fail('notANumber');
  // Adding 0 turns −0 into 0.
  return succeed(Number(ungroupedText.replace(',', '.')) + 0);
}

/** Returns null for text that is blank or invalid. */
export function readDecimal(text: string): number | null {
  const result = parseDecimal(text);
  return result.ok ? result.value : null;
}
