import { DARK_COLORS, LIGHT_COLORS, TIMER_COLORS, WEATHER_CARD_COLORS, WEATHER_GRADIENT } from '../colors';

const MIN_TEXT_RATIO = 4.5;
const MIN_GRAPHIC_RATIO = 3;

const PAGE_BACKGROUNDS = ['background', 'surface'];
const PHASE_COLORS = ['phaseDrying', 'phaseMaillard', 'phaseDevelopment'];

function parseColor(hexColor) {
  const [red, green, blue, alpha = 1] = hexColor.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

/** Returns the channels of `hexColors` painted over each other, the first on top. */
function blendColors(...hexColors) {
  return hexColors
    .map(parseColor)
    .reduceRight(
      (backdrop, { channels, alpha }) =>
        channels.map((channel, index) => channel * alpha + backdrop[index] * (1 - alpha)),
      [0, 0, 0],
    );
}

/** As defined by WCAG 2. */
function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(foreground, ...backgrounds) {
  const luminances = [blendColors(foreground, ...backgrounds), blendColors(...backgrounds)].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));
}

const TEXT_PAIRS = [
  ...createPairs(['textPrimary', 'textSecondary', 'primary', 'warning', 'success', 'danger'], PAGE_BACKGROUNDS),
  ...createPairs(['onPrimary'], ['primary', 'danger']),
  ...['primary', 'warning', 'danger'].flatMap((tone) => createPairs([tone, 'textPrimary'], [`${tone}Container`])),
];

describe.each([
  ['light', LIGHT_COLORS, []],
  ['dark', DARK_COLORS, []],
  ['Timer', TIMER_COLORS, [...createPairs(PHASE_COLORS, PAGE_BACKGROUNDS), ['onPrimary', 'warning']]],
])('the %s theme', (_, colors, extraTextPairs) => {
  it.each([...TEXT_PAIRS, ...extraTextPairs])('has 4.5:1 for %s text on %s', (foreground, background) => {
    expect(calculateContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
  });

  it.each(createPairs([...PHASE_COLORS, 'inputBorder'], PAGE_BACKGROUNDS))(
    'has 3:1 for %s on %s',
    (foreground, background) => {
      expect(calculateContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_GRAPHIC_RATIO);
    },
  );
});

describe.each(WEATHER_GRADIENT)('the weather card at the gradient stop %s', (stop) => {
  const { textPrimary, surface, warning, warningContainer, primary } = WEATHER_CARD_COLORS;

  it.each(['textPrimary', 'textSecondary'])('has 4.5:1 for %s text', (foreground) => {
    expect(calculateContrastRatio(WEATHER_CARD_COLORS[foreground], stop)).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
  });

  it('has 4.5:1 for the text of a button', () => {
    expect(calculateContrastRatio(textPrimary, surface, stop)).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
  });

  it('has 4.5:1 for the stale badge', () => {
    expect(calculateContrastRatio(warning, warningContainer, stop)).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
  });

  it('has 3:1 for the gauge', () => {
    expect(calculateContrastRatio(primary, stop)).toBeGreaterThanOrEqual(MIN_GRAPHIC_RATIO);
  });
});
