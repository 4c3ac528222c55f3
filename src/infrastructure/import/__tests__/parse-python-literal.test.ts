import fc from 'fast-check';

import { formatPythonLiteral } from '@test/builders/artisan-profile';

import { parsePythonLiteral } from '../parse-python-literal';

it.each([
  ['[True, False, None]', [true, false, null]],
  ['[-1, 2.5, 1e-05, 1e+16]', [-1, 2.5, 1e-5, 1e16]],
  ['[nan, inf, -inf, NaN, -Infinity]', [null, null, null, null, null]],
  ['[(), (1,), (1, (2, 3))]', [[], [1], [1, [2, 3]]]],
  ["{u'key': b'value'}", { key: 'value' }],
  [`["it's", 'a "b"', 'it\\'s "b"']`, ["it's", 'a "b"', `it's "b"`]],
  ["'True (nan,) None'", 'True (nan,) None'],
  ["'\\xed \\u70d8 \\U0001f525 \\n \\\\n \\q'", 'í 烘 🔥 \n \\n \\q'],
])('parses %s', (text, expectedValue) => {
  expect(parsePythonLiteral(text)).toEqual({ ok: true, value: expectedValue });
});

it.each(['', "{'key': 'val", "{'key': [1, 2", "{'key': 1 + 1}", "{'key': open('file')}", '{} {}'])(
  'refuses %j',
  (text) => {
    expect(parsePythonLiteral(text)).toEqual({ ok: false, error: 'malformed' });
  },
);

it('reads back any value that Python can write', () => {
  fc.assert(
    fc.property(fc.jsonValue({ stringUnit: 'binary' }), (value) => {
      expect(JSON.stringify(parsePythonLiteral(formatPythonLiteral(value)))).toBe(JSON.stringify({ ok: true, value }));
    }),
  );
});
