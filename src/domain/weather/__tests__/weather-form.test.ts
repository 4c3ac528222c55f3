import fc from 'fast-check';

import { getFormErrors } from '@test/support/get-form-errors';

import { convertFromCelsius } from '../weather-conditions';
import { createWeatherFormSchema, readTemperatureC, readWeatherForm } from '../weather-form';

const BLANK_FORM = { temperature: '', humidity: '' };

it.each([
  ['C', '-20', '0'],
  ['C', '50', '100'],
  ['F', '-4', '50'],
  ['F', '122', '50'],
])('accepts the bounds in °%s: %p and %p', (unit, temperature, humidity) => {
  expect(getFormErrors(createWeatherFormSchema(unit, true), { temperature, humidity })).toEqual({});
});

it.each([
  ['C', '-20,1', '50', { temperature: 'temperatureRangeC' }],
  ['C', '50.1', '50', { temperature: 'temperatureRangeC' }],
  ['F', '-5', '50', { temperature: 'temperatureRangeF' }],
  ['F', '123', '50', { temperature: 'temperatureRangeF' }],
  ['C', '20', '101', { humidity: 'humidityRange' }],
])('refuses in °%s the values %p and %p', (unit, temperature, humidity, expected) => {
  expect(getFormErrors(createWeatherFormSchema(unit, true), { temperature, humidity })).toEqual(expected);
});

it('refuses blank fields that are required', () => {
  expect(getFormErrors(createWeatherFormSchema('C', true), BLANK_FORM)).toEqual({
    temperature: 'temperatureRangeC',
    humidity: 'humidityRange',
  });
});

it('accepts blank fields that are optional', () => {
  expect(getFormErrors(createWeatherFormSchema('C', false), BLANK_FORM)).toEqual({});
});

it('reads 50 °F as 10 °C', () => {
  expect(readWeatherForm({ temperature: '50', humidity: '70' }, 'F')).toEqual({ temperatureC: 10, humidityPct: 70 });
});

it.each(['temperature', 'humidity'])('reads no conditions while %s is blank', (field) => {
  expect(readWeatherForm({ temperature: '10', humidity: '70', [field]: '' }, 'C')).toBeNull();
});

it('reads back any temperature typed in °F', () => {
  fc.assert(
    fc.property(fc.integer({ min: -40, max: 1220 }), (tenths) => {
      expect(convertFromCelsius(readTemperatureC(String(tenths / 10), 'F'), 'F')).toBe(tenths / 10);
    }),
  );
});
