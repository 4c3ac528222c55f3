import fc from 'fast-check';

import {
  buildAlogText,
  buildArtisanProfile,
  buildLargeAlogText,
  escapeArtisanText,
} from '@test/builders/artisan-profile';

import { parseArtisanProfile, readArtisanProfile } from '../parse-artisan-profile';

const EXPECTED_RESULT = {
  ok: true,
  value: {
    roastUuid: '0123456789abcdef0123456789abcdef',
    roastedAt: '2027-01-10T09:30:00.000Z',
    beanName: 'Kenya Nyeri',
    notes: '',
    dryEndSec: 280,
    firstCrackSec: 480,
    secondCrackSec: null,
    totalSec: 600,
    chargeWeightG: 250,
    endWeightG: 212.5,
    weatherTempC: 18.5,
    weatherHumidityPct: 62,
    moisturePct: 10.5,
  },
};

function parseRoast(overrides) {
  return parseArtisanProfile(buildAlogText(overrides)).value;
}

describe('formats', () => {
  it.each([
    ['an .alog file', buildAlogText()],
    ['a 430 kB .alog file', buildLargeAlogText()],
    ['a byte order mark and CRLF', `\ufeff${buildAlogText().replaceAll(', ', ',\r\n')}\r\n`],
    ['Python 2 string prefixes', buildAlogText().replaceAll(": '", ": u'")],
    ['non-finite samples', buildAlogText({ temp1: [NaN, Infinity, -Infinity] })],
    ['numbers stored as strings', buildAlogText({ weight: ['250', '212.5', 'g'], ambientTemp: '18.5' })],
    ['JSON', JSON.stringify(buildArtisanProfile())],
    ['indented JSON with a byte order mark', `\ufeff${JSON.stringify(buildArtisanProfile(), null, 2)}`],
    ["Python's JSON with NaN", JSON.stringify(buildArtisanProfile({ temp1: [null] })).replace('null', 'NaN')],
  ])('reads %s', (_description, text) => {
    expect(parseArtisanProfile(text)).toEqual(EXPECTED_RESULT);
  });

  it('reads an already parsed profile', () => {
    expect(readArtisanProfile(buildArtisanProfile())).toEqual(EXPECTED_RESULT);
  });

  it('reads a profile without a UUID', () => {
    expect(parseRoast({ roastUUID: undefined }).roastUuid).toBeNull();
  });
});

describe('marks', () => {
  it.each([
    ['counts from the start of the recording without a charge', [-1, 150, 250, 0, 0, 0, 310, 0], [301, 501, null, 621]],
    ['accepts a charge at the first sample', [0, 150, 250, 0, 0, 0, 310, 0], [300, 500, null, 620]],
    ['reads second crack', [10, 150, 250, 270, 300, 0, 310, 0], [280, 480, 580, 600]],
    ['leaves a missing dry end unset', [10, 0, 250, 0, 0, 0, 310, 0], [null, 480, null, 600]],
    ['leaves a missing first crack unset', [10, 150, 0, 0, 0, 0, 310, 0], [280, null, null, 600]],
    ['discards a dry end before the charge', [10, 5, 250, 0, 0, 0, 310, 0], [null, 480, null, 600]],
    ['discards a dry end that is not before first crack', [10, 250, 250, 0, 0, 0, 310, 0], [null, 480, null, 600]],
    ['discards a first crack after the drop', [10, 150, 320, 0, 0, 0, 310, 0], [280, null, null, 600]],
    ['discards a second crack before first crack', [10, 150, 250, 0, 200, 0, 310, 0], [280, 480, null, 600]],
  ])('%s', (_description, timeindex, [dryEndSec, firstCrackSec, secondCrackSec, totalSec]) => {
    expect(parseRoast({ timeindex })).toMatchObject({ dryEndSec, firstCrackSec, secondCrackSec, totalSec });
  });
});

describe('measurements', () => {
  it.each([
    [[1.2, 1.02, 'Kg'], 1200, 1020],
    [[1, 0.85, 'lb'], 453.6, 385.6],
    [[8, 7, 'oz'], 226.8, 198.4],
    [[0, 0, 'g'], null, null],
    [[250, 0, 'g'], 250, null],
    [[250, 250, 'g'], 250, null],
    [[0, 200, 'g'], null, null],
    [[250, 200, 'sacks'], null, null],
  ])('reads the weight %j as %s g and %s g', (weight, chargeWeightG, endWeightG) => {
    expect(parseRoast({ weight })).toMatchObject({ chargeWeightG, endWeightG });
  });

  it.each([
    [79, 'F', 26.1],
    [-5, 'C', -5],
    [0, 'F', null],
    [0, 'C', null],
    [400, 'F', null],
    [170, 'C', null],
  ])('reads the ambient temperature %d °%s as %s', (ambientTemp, mode, expectedTempC) => {
    expect(parseRoast({ ambientTemp, mode }).weatherTempC).toBe(expectedTempC);
  });

  it.each([0, -1, 101, undefined])('leaves the humidity %s unset', (humidity) => {
    expect(parseRoast({ ambient_humidity: humidity }).weatherHumidityPct).toBeNull();
  });

  it.each([0, 5.9, 14.1])('leaves the moisture %d unset', (moisture) => {
    expect(parseRoast({ moisture_greens: moisture }).moisturePct).toBeNull();
  });
});

describe('date', () => {
  it.each([
    ['prefers the epoch', { roastisodate: '2020-01-01' }, '2027-01-10T09:30:00.000Z'],
    [
      "uses the profile's offset without an epoch",
      { roastepoch: 0, roasttzoffset: 18_000 },
      '2027-01-10T15:30:00.000Z',
    ],
    [
      "uses the device's zone without an offset",
      { roastepoch: undefined, roasttzoffset: undefined },
      '2027-01-10T09:30:00.000Z',
    ],
    ['uses noon without a time', { roastepoch: undefined, roasttime: undefined }, '2027-01-10T11:00:00.000Z'],
    ['reads an English roastdate', { roastepoch: undefined, roastisodate: undefined }, '2027-01-10T09:30:00.000Z'],
    ['ignores an epoch that is out of range', { roastepoch: 1e20 }, '2027-01-10T09:30:00.000Z'],
  ])('%s', (_description, overrides, expectedDate) => {
    expect(parseRoast(overrides).roastedAt).toBe(expectedDate);
  });
});

describe('bean name and notes', () => {
  it('decodes both escape layers', () => {
    expect(parseRoast({ beans: escapeArtisanText('Paraíso 烘焙 🔥') }).beanName).toBe('Paraíso 烘焙 🔥');
  });

  it('keeps unescaped non-ASCII text', () => {
    expect(readArtisanProfile(buildArtisanProfile({ beans: 'Xô 烘焙' })).value.beanName).toBe('Xô 烘焙');
  });

  it('takes the name from the title without beans', () => {
    expect(parseRoast({ beans: '\\n', title: ' Guji  natural ' })).toMatchObject({
      beanName: 'Guji natural',
      notes: '',
    });
  });

  it.each(['Roaster Scope', 'Tostascopio', '烘焙记录仪'])('ignores the default title %s', (title) => {
    expect(parseRoast({ beans: '', title: escapeArtisanText(title) })).toMatchObject({ beanName: null, notes: '' });
  });

  it('keeps the title and the other lines of beans before the notes', () => {
    const roast = parseRoast({
      title: 'Batch 4',
      beans: 'Guji\\r\\nLot 12',
      roastingnotes: 'Even',
      cuppingnotes: 'Sweet',
    });

    expect(roast).toMatchObject({ beanName: 'Guji', notes: 'Batch 4\n\nLot 12\n\nEven\n\nSweet' });
  });

  it('truncates a long name between words and keeps it whole in the notes', () => {
    const beans = 'Ethiopia Yirgacheffe Kochere washed heirloom grade one, harvested in 2026';

    expect(parseRoast({ beans })).toMatchObject({
      beanName: 'Ethiopia Yirgacheffe Kochere washed heirloom grade one,',
      notes: beans,
    });
  });

  it('does not truncate a name inside a surrogate pair', () => {
    expect(parseRoast({ beans: escapeArtisanText(`${'a'.repeat(59)}🔥`) }).beanName).toBe('a'.repeat(59));
  });

  it('keeps very long notes whole', () => {
    const notes = 'It\'s "sweet" \\ é\n'.repeat(50_000).trim();

    expect(parseRoast({ roastingnotes: escapeArtisanText(notes) }).notes).toBe(notes);
  });
});

describe('failures', () => {
  it.each([
    ['malformed', 'an empty file', ''],
    ['malformed', 'a truncated file', buildAlogText().slice(0, 5000)],
    ['malformed', 'a binary file', '\x89PNG\r\n\x1a\n\0\0'],
    ['malformed', 'a CSV file', 'Date:10.01.2027\tUnit:C\nTime1\tTime2\tET\tBT'],
    ['tooDeep', 'excessive nesting', '['.repeat(1_000_000)],
    ['notArtisan', 'unrelated JSON', '{"name": "roastcast"}'],
    ['notArtisan', 'a JSON scalar', 'null'],
    ['noDrop', 'a roast without a drop', buildAlogText({ timeindex: [10, 150, 250, 0, 0, 0, 0, 0] })],
    ['noDrop', 'a drop before the charge', buildAlogText({ timeindex: [310, 0, 0, 0, 0, 0, 10, 0] })],
    ['noDrop', 'a drop beyond the samples', buildAlogText({ timex: [] })],
    [
      'noDate',
      'a localized date only',
      buildAlogText({ roastepoch: 0, roastisodate: '', roastdate: 'dom gen 10 2027' }),
    ],
  ])('returns %s for %s', (error, _description, text) => {
    expect(parseArtisanProfile(text)).toEqual({ ok: false, error });
  });
});

describe('properties', () => {
  it('reads back any notes from both formats', () => {
    const unit = fc.oneof(
      fc.constantFrom('\\', "'", '"', '\n', 'x41', '(', 'nan'),
      fc.string({ unit: 'grapheme', maxLength: 2 }),
    );

    fc.assert(
      fc.property(fc.string({ unit }), (notes) => {
        const overrides = { roastingnotes: escapeArtisanText(notes) };

        expect(parseRoast(overrides).notes).toBe(notes.trim());
        expect(parseArtisanProfile(JSON.stringify(buildArtisanProfile(overrides))).value.notes).toBe(notes.trim());
      }),
    );
  });

  it('returns only marks in ascending order', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: -1, max: 12 }), { minLength: 8, maxLength: 8 }), (timeindex) => {
        const result = readArtisanProfile(buildArtisanProfile({ timeindex }));
        fc.pre(result.ok);

        const { dryEndSec, firstCrackSec, secondCrackSec, totalSec } = result.value;
        const marks = [0, dryEndSec, firstCrackSec, secondCrackSec, totalSec].filter((mark) => mark !== null);
        return marks.slice(1).every((mark, index) => mark > marks[index]);
      }),
    );
  });

  it('never throws on mutated text', () => {
    const text = buildAlogText({
      timeindex: [0, 1, 2, 0, 0, 0, 3, 0],
      timex: [0, 280, 480, 600],
      temp1: [],
      temp2: [],
    });
    const insertion = fc.oneof(fc.constantFrom(...'\'"\\[]{}(),:-9'), fc.string({ unit: 'binary' }));

    fc.assert(
      fc.property(fc.nat(text.length), fc.nat(20), insertion, (index, deletedCount, insertedText) => {
        const mutatedText = text.slice(0, index) + insertedText + text.slice(index + deletedCount);

        expect(() => parseArtisanProfile(mutatedText)).not.toThrow();
      }),
    );
  });

  it('never throws on a field of any type', () => {
    const profile = buildArtisanProfile({ roastepoch: undefined });

    fc.assert(
      fc.property(fc.constantFrom(...Object.keys(profile)), fc.jsonValue(), (key, value) => {
        expect(() => readArtisanProfile({ ...profile, [key]: value })).not.toThrow();
      }),
    );
  });
});
