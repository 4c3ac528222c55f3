import { createFormatter } from '../create-formatter';

const ENGLISH = createFormatter('en-GB', 'C', true);
const ITALIAN = createFormatter('it-IT', 'C', true);
const AMERICAN = createFormatter('en-US', 'F', false);

describe('numbers', () => {
  it('use the separators of the language', () => {
    expect(ITALIAN.formatNumber(12_500.5)).toBe('12.500,5');
  });

  it('have a typographic minus sign', () => {
    expect(ENGLISH.formatNumber(-2)).toBe('−2');
  });

  it('are joined to their unit by a no-break space', () => {
    expect(ENGLISH.formatWeight(212.5)).toBe('212.5\u00a0g');
  });

  it.each([
    [15, '15.0\u00a0%'],
    [null, '–'],
  ])('show the ratio %p as %s', (valuePct, expected) => {
    expect(ENGLISH.formatRatio(valuePct)).toBe(expected);
  });

  it.each([
    [8, '+8\u00a0%'],
    [-2.5, '−2.5\u00a0%'],
  ])('show the change %d as %s', (valuePct, expected) => {
    expect(ENGLISH.formatSignedPercent(valuePct)).toBe(expected);
  });
});

describe('formatInput', () => {
  it.each([
    [12_500.25, '12500,25'],
    [453.592, '453,59'],
    [null, ''],
  ])('gives %p as "%s", which a field reads without ambiguity', (value, expected) => {
    expect(ITALIAN.formatInput(value)).toBe(expected);
  });
});

describe('formatConditions', () => {
  it('converts to the temperature unit', () => {
    expect(AMERICAN.formatConditions(10, 70)).toBe('50\u00a0°F\u00a0· 70\u00a0%');
  });

  it('keeps a value of 0 and leaves out a null', () => {
    expect(ENGLISH.formatConditions(0, null)).toBe('0\u00a0°C');
  });
});

describe('dates', () => {
  it('are in local time and in the language', () => {
    expect(ITALIAN.formatMonth('2026-12-31T23:30:00.000Z')).toBe('gennaio 2027');
  });

  it('start the 24-hour day at 00', () => {
    expect(ENGLISH.formatTime('2027-01-10T23:05:00.000Z')).toBe('00:05');
  });

  it('follow the 12-hour clock of the device', () => {
    expect(AMERICAN.formatTime('2027-01-11T14:05:00.000Z')).toMatch(/^3:05\sPM$/);
  });
});
