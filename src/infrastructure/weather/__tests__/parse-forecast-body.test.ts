import fc from 'fast-check';

import { parseForecastBody } from '../parse-forecast-body';

const CURRENT = { temperature_2m: 10, relative_humidity_2m: 70 };

it('accepts a temperature outside the manual range and a humidity of 0', () => {
  expect(parseForecastBody({ current: { temperature_2m: -35, relative_humidity_2m: 0 } })).toEqual({
    temperatureC: -35,
    humidityPct: 0,
    hourly: [],
  });
});

it.each([{ temperature_2m: '10' }, { relative_humidity_2m: null }, { relative_humidity_2m: 101 }])(
  'refuses the current values %j',
  (changes) => {
    expect(parseForecastBody({ current: { ...CURRENT, ...changes } })).toBeNull();
  },
);

it('skips hours with a null, missing or impossible value', () => {
  const hourly = {
    time: [0, 3600, 1e20, 7200, 10_800],
    temperature_2m: [null, 11, 12, 13, 14],
    relative_humidity_2m: [70, 71, 72, null],
  };

  expect(parseForecastBody({ current: CURRENT, hourly }).hourly).toEqual([
    { startsAt: '1970-01-01T01:00:00.000Z', temperatureC: 11, humidityPct: 71 },
  ]);
});

it('keeps the current values whatever the hourly field holds', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (hourly) => {
      expect(parseForecastBody({ current: CURRENT, hourly })).toMatchObject({ temperatureC: 10, humidityPct: 70 });
    }),
  );
});

it('returns null for any unrelated JSON', () => {
  fc.assert(fc.property(fc.jsonValue(), (body) => expect(parseForecastBody(body)).toBeNull()));
});
