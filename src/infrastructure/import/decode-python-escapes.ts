const ESCAPE_PATTERN = /\\(?:x[\da-fA-F]{2}|u[\da-fA-F]{4}|U(?:000[\da-fA-F]|0010)[\da-fA-F]{4}|[\\'"abfnrtv])/g;

const SINGLE_CHARACTER_ESCAPES: Record<string, string> = {
  '\\\\': '\\',
  "\\'": "'",
  '\\"': '"',
  '\\a': '\x07',
  '\\b': '\b',
  '\\f': '\f',
  '\\n': '\n',
  '\\r': '\r',
  '\\t': '\t',
  '\\v': '\v',
};

/** Decodes one layer of Python string escapes. As in Python, an unknown escape keeps its backslash. */
export function decodePythonEscapes(text: string): string {
  if (!text.includes('\\')) return text;
  return text.replace(
    ESCAPE_PATTERN,
    (escape) => SINGLE_CHARACTER_ESCAPES[escape] ?? String.fromCodePoint(parseInt(escape.slice(2), 16)),
  );
}
