const SAMPLE_INTERVAL_SEC = 2;
const SAMPLE_COUNT = 400;

function formatHexEscape(character) {
  const codePoint = character.codePointAt(0);
  const [prefix, digitCount] = codePoint < 0x100 ? ['x', 2] : codePoint < 0x10000 ? ['u', 4] : ['U', 8];
  return `\\${prefix}${codePoint.toString(16).padStart(digitCount, '0')}`;
}

/** Applies Python's `unicode_escape`, as Artisan does to every text field before it writes a profile. */
export function escapeArtisanText(text) {
  const shortEscapes = { '\\': '\\\\', '\n': '\\n', '\r': '\\r', '\t': '\\t' };
  return text.replace(/\\|[^ -~]/gu, (character) => shortEscapes[character] ?? formatHexEscape(character));
}

function formatPythonString(text) {
  const escapedText = escapeArtisanText(text);
  return text.includes("'") && !text.includes('"') ? `"${escapedText}"` : `'${escapedText.replaceAll("'", "\\'")}'`;
}

/** Formats `value` as Python's `ascii` does. Keys whose value is undefined are omitted. */
export function formatPythonLiteral(value) {
  if (value === null) return 'None';
  if (typeof value === 'boolean') return value ? 'True' : 'False';
  if (typeof value === 'number') return String(value).replace('NaN', 'nan').replace('Infinity', 'inf');
  if (typeof value === 'string') return formatPythonString(value);
  if (Array.isArray(value)) return `[${value.map(formatPythonLiteral).join(', ')}]`;

  const entries = Object.entries(value).filter(([, item]) => item !== undefined);
  return `{${entries.map(([key, item]) => `${formatPythonString(key)}: ${formatPythonLiteral(item)}`).join(', ')}}`;
}

function buildCurve(sampleCount, startTemperature, endTemperature) {
  const step = (endTemperature - startTemperature) / sampleCount;
  return Array.from({ length: sampleCount }, (_, index) => startTemperature + index * step + Math.sin(index));
}

/**
 * Builds a completed roast with dry end at 280 s, first crack at 480 s and the drop at 600 s. `overrides` uses
 * Artisan's keys, and undefined removes one. `JSON.stringify` of the result is Artisan's JSON export.
 */
export function buildArtisanProfile(overrides = {}) {
  return {
    version: '3.2.0',
    mode: 'C',
    viewerMode: false,
    title: 'Roaster Scope',
    beans: 'Kenya Nyeri',
    weight: [250, 212.5, 'g'],
    roastdate: 'Sun Jan 10 2027',
    roastisodate: '2027-01-10',
    roasttime: '10:30:00',
    roastepoch: Date.UTC(2027, 0, 10, 9, 30) / 1000,
    roasttzoffset: -3600,
    roastUUID: '0123456789abcdef0123456789abcdef',
    roastingnotes: '',
    cuppingnotes: '',
    ambientTemp: 18.5,
    ambient_humidity: 62,
    moisture_greens: 10.5,
    timeindex: [10, 150, 250, 0, 0, 0, 310, 0],
    timex: Array.from({ length: SAMPLE_COUNT }, (_, index) => 0.5 + index * SAMPLE_INTERVAL_SEC),
    temp1: buildCurve(SAMPLE_COUNT, 180, 240),
    temp2: buildCurve(SAMPLE_COUNT, 90, 215),
    ...overrides,
  };
}

/** Builds the content of an `.alog` file from `buildArtisanProfile(overrides)`. */
export function buildAlogText(overrides = {}) {
  return formatPythonLiteral(buildArtisanProfile(overrides));
}

/** Builds an `.alog` of about 430 kB. As in real files of that size, most of it is the curves of extra sensors. */
export function buildLargeAlogText(overrides = {}) {
  const extraCurves = Array.from({ length: 52 }, (_, index) => buildCurve(SAMPLE_COUNT, 100 + index, 200 + index));
  return buildAlogText({ extratemp1: extraCurves, ...overrides });
}
