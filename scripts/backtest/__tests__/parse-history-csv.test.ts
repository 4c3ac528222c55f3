import { parseHistoryCsv } from '../parse-history-csv';

const HEADER = 'roastedAt,chargeWeightG,actualDryingSec,actualMaillardSec';
const ROW = '2027-01-31T09:30:00Z,250.5,280,190';

it.each([
  ['plain CSV', `${HEADER}\n${ROW}`],
  ['a byte order mark and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
  ['a title and empty rows', `My roasts\n\n${HEADER}\n,,,\n${ROW}\n\n`],
  ['semicolons and a decimal comma', `${HEADER.replaceAll(',', ';')}\n2027-01-31 09:30;250,5;280;190`],
  [
    'renamed and reordered columns',
    'Actual Maillard Sec,actual_drying_sec, RoastedAt ,chargeWeightG,beanId\n190,280,2027-01-31 09:30,250.5,N/A',
  ],
])('reads %s', (_description, text) => {
  expect(parseHistoryCsv(text)).toEqual([
    {
      roastedAt: '2027-01-31T09:30:00.000Z',
      beanId: null,
      profileId: null,
      chargeWeightG: 250.5,
      weatherTempC: null,
      weatherHumidityPct: null,
      actualDryingSec: 280,
      actualMaillardSec: 190,
      actualDevelopmentSec: null,
    },
  ]);
});

it('sorts the roasts oldest first', () => {
  const roasts = parseHistoryCsv(`${HEADER}\n2027-02-01,250,300,190\n2027-01-01,250,200,190`);

  expect(roasts.map(({ actualDryingSec }) => actualDryingSec)).toEqual([200, 300]);
});

it.each([
  ['an empty file', '', 'No header row'],
  ['a missing column', 'roastedAt,actualDryingSec', 'Missing column: actualMaillardSec'],
  ['a duplicate column', `${HEADER},actualDryingSec`, 'Duplicate column: actualDryingSec'],
  ['an ambiguous date', `${HEADER}\n01/02/2027,250,280,190`, /Row 2, roastedAt: .*"01\/02\/2027"/],
  ['an ambiguous number', `${HEADER}\n2027-01-31,"1,250",280,190`, /Row 2, chargeWeightG: .*thousands.*"1,250"/],
  ['a duration in minutes', `${HEADER}\n2027-01-31,250,4:40,190`, /Row 2, actualDryingSec: .*"4:40"/],
  ['a negative duration', `${HEADER}\n2027-01-31,250,280,-190`, /Row 2, actualMaillardSec: .*"-190"/],
  ['an unquoted decimal comma', `${HEADER}\n2027-01-31,250,5,280,190`, 'Row 2: expected 4 cells, received 5'],
  ['an unterminated quote', `${HEADER}\n"${ROW}`, 'Row 2: Quoted field unterminated'],
])('names the cause for %s', (_description, text, expectedMessage) => {
  expect(() => parseHistoryCsv(text)).toThrow(expectedMessage);
});
