/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';

import axios from 'axios';

import { fail, succeed } from '@core/result';
import { NOW } from '@test/builders/time';

import { createOpenMeteoSource } from '../open-meteo-source';

const CURRENT = { temperature_2m: 10.4, relative_humidity_2m: 70 };
const BODY = {
  current: CURRENT,
  hourly: { time: [Date.parse(NOW) / 1000], temperature_2m: [10], relative_humidity_2m: [71] },
};

const handleRequest = jest.fn();
const server = createServer(handleRequest);

beforeAll(async () => {
  // A proxy variable in the environment must not divert requests from the loopback server.
  axios.defaults.proxy = false;
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => {
  handleRequest.mockReset();
  server.closeAllConnections();
});

afterAll(() => once(server.close(), 'close'));

function respondWith(status, text) {
  handleRequest.mockImplementation((_, response) => {
    response.writeHead(status, { 'Content-Type': 'application/json', Connection: 'close' }).end(text);
  });
}

function requestWeather(options = {}) {
  const url = `http://127.0.0.1:${server.address().port}/v1/forecast`;
  return createOpenMeteoSource({ getNow: () => NOW }, { ...options, url }).getCurrent(45.464211, -9.196383);
}

it("returns the current and hourly values with the device's time", async () => {
  respondWith(200, JSON.stringify(BODY));

  expect(await requestWeather()).toEqual(
    succeed({
      temperatureC: 10.4,
      humidityPct: 70,
      fetchedAt: NOW,
      hourly: [{ startsAt: NOW, temperatureC: 10, humidityPct: 71 }],
    }),
  );
});

it('sends the rounded coordinates and nothing else about the user', async () => {
  respondWith(200, JSON.stringify(BODY));

  await requestWeather();

  const [[request]] = handleRequest.mock.calls;
  expect(Object.fromEntries(new URLSearchParams(request.url.split('?')[1]))).toEqual({
    latitude: '45.46',
    longitude: '-9.2',
    current: 'temperature_2m,relative_humidity_2m',
    hourly: 'temperature_2m,relative_humidity_2m',
    forecast_hours: '48',
    timeformat: 'unixtime',
  });
});

it.each([
  ['null values', JSON.stringify({ current: { ...CURRENT, temperature_2m: null } })],
  ['a truncated body', JSON.stringify(BODY).slice(0, -10)],
  ['an empty body', ''],
  ["a captive portal's page", '<html>Sign in</html>'],
])('fails as malformed on %s', async (_, text) => {
  respondWith(200, text);

  expect(await requestWeather()).toEqual(fail('malformed'));
});

it.each([400, 429, 500])('fails as refused on status %p', async (status) => {
  respondWith(status, JSON.stringify({ error: true, reason: 'Refused' }));

  expect(await requestWeather()).toEqual(fail('refused'));
});

it('fails as unreachable if the connection drops', async () => {
  handleRequest.mockImplementation((request) => request.socket.destroy());

  expect(await requestWeather()).toEqual(fail('unreachable'));
});

it('times out if there is no response', async () => {
  expect(await requestWeather({ timeoutMs: 50 })).toEqual(fail('timeout'));
});

it('times out if the body never ends', async () => {
  handleRequest.mockImplementation((_, response) => response.writeHead(200).write('{"current":'));

  expect(await requestWeather({ timeoutMs: 50 })).toEqual(fail('timeout'));
});
