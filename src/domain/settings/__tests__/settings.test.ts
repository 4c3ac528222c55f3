import { resolveLanguage } from '../settings';

it.each([
  ['the first supported device language', 'system', ['de-DE', 'es-MX', 'en-US'], 'es', 'es-MX'],
  ['English if no device language is supported', 'system', ['de-DE', 'est'], 'en', 'en'],
  ["the device's variant of the chosen language", 'it', ['en-US', 'it-CH'], 'it', 'it-CH'],
  ['the chosen language if the device lacks it', 'it', ['en-US'], 'it', 'it'],
])('resolves to %s', (_, preference, deviceLanguageTags, language, languageTag) => {
  expect(resolveLanguage(preference, deviceLanguageTags)).toEqual({ language, languageTag });
});
