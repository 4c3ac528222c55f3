import axios from 'axios';

import { fail, succeed } from '@core/result';
import type { Clock } from '@domain/time/clock';
import {
  roundCoordinate,
  WEATHER_TIMEOUT_MS,
  type WeatherFailure,
  type WeatherSource,
} from '@domain/weather/weather-source';

import { parseForecastBody } from './parse-forecast-body';

const FORECAST_URL = 'https://api.open-meteo.com/v1/forecast';
const VARIABLES = 'temperature_2m,relative_humidity_2m';

interface OpenMeteoOptions {
  url?: string;
  timeoutMs?: number;
}

function classifyError(error: unknown): WeatherFailure {
  if (axios.isCancel(error)) return 'timeout';
  return axios.isAxiosError(error) && error.response ? 'refused' : 'unreachable';
}

export function createOpenMeteoSource(
  clock: Clock,
  { url = FORECAST_URL, timeoutMs = WEATHER_TIMEOUT_MS }: OpenMeteoOptions = {},
): WeatherSource {
  return {
    getCurrent: async (latitude, longitude) => {
      // The axios `timeout` option is not a total deadline on React Native.
      const controller = new AbortController();
      const timeout = setTimeout(() => controller.abort(), timeoutMs);
      try {
        const response = await axios.get<unknown>(url, {
          signal: controller.signal,
          withCredentials: false,
          params: {
            latitude: roundCoordinate(latitude),
            longitude: roundCoordinate(longitude),
            current: VARIABLES,
            hourly: VARIABLES,
            forecast_hours: 48,
            timeformat: 'unixtime',
          },
        });
        const forecast = parseForecastBody(response.data);
        return forecast ? succeed({ ...forecast, fetchedAt: clock.getNow() }) : fail('malformed');
      } catch (error) {
        return fail(classifyError(error));
      } finally {
        clearTimeout(timeout);
      }
    },
  };
}
