import { object, type ObjectSchema } from 'yup';

import { createDecimalSchema } from '@domain/input/field-schemas';
import { readDecimal } from '@domain/input/parse-decimal';

import {
  AMBIENT_TEMPERATURE_RANGE_C,
  convertFromCelsius,
  convertToCelsius,
  HUMIDITY_RANGE_PCT,
  type TemperatureUnit,
  type WeatherConditions,
} from './weather-conditions';

export interface WeatherForm {
  temperature: string;
  humidity: string;
}

export function createWeatherFormSchema(unit: TemperatureUnit, isRequired: boolean): ObjectSchema<WeatherForm> {
  const range = {
    min: convertFromCelsius(AMBIENT_TEMPERATURE_RANGE_C.min, unit),
    max: convertFromCelsius(AMBIENT_TEMPERATURE_RANGE_C.max, unit),
  };
  return object({
    temperature: createDecimalSchema({ range, rangeCode: `temperatureRange${unit}`, isRequired }),
    humidity: createDecimalSchema({ range: HUMIDITY_RANGE_PCT, rangeCode: 'humidityRange', isRequired }),
  });
}

export function readTemperatureC(text: string, unit: TemperatureUnit): number | null {
  const temperature = readDecimal(text);
  return temperature === null ? null : convertToCelsius(temperature, unit);
}

/** Returns null unless both fields hold a number. */
export function readWeatherForm(form: WeatherForm, unit: TemperatureUnit): WeatherConditions | null {
  const temperatureC = readTemperatureC(form.temperature, unit);
  const humidityPct = readDecimal(form.humidity);
  return temperatureC === null || humidityPct === null ? null : { temperatureC, humidityPct };
}
