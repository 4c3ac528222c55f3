import { summarizeWeather } from '../weather-summary';

it.each([
  [17, 'cool'],
  [17.1, 'mild'],
  [22.9, 'mild'],
  [23, 'warm'],
])('calls %d °C %s', (temperatureC, expected) => {
  expect(summarizeWeather({ temperatureC, humidityPct: 50 }).temperature).toBe(expected);
});

it.each([
  [40, 'dry'],
  [41, 'average'],
  [59, 'average'],
  [60, 'damp'],
])('calls a humidity of %d %s', (humidityPct, expected) => {
  expect(summarizeWeather({ temperatureC: 20, humidityPct }).humidity).toBe(expected);
});

it.each([
  [10, 70, 'longer', 12],
  [30, 40, 'shorter', 10],
  [20, 51, 'unchanged', 0],
  [-20, 100, 'longer', 20],
])(
  'finds Drying at %d °C and humidity %d %s by %d percent',
  (temperatureC, humidityPct, dryingEffect, dryingChangePct) => {
    expect(summarizeWeather({ temperatureC, humidityPct })).toMatchObject({ dryingEffect, dryingChangePct });
  },
);
