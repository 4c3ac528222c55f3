import { createInstance, type i18n } from 'i18next';

import type { Language } from '@domain/settings/settings';

import en from './locales/en.json';
import es from './locales/es.json';
import it from './locales/it.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const TRANSLATIONS: Record<Language, typeof en> = { en, it, es };

/** Each language is named in that language, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', it: 'Italiano', es: 'Español' };

const instances: Partial<Record<Language, i18n>> = {};

function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** There is one instance per language, so a language change applies in the same render as the setting. */
export function getI18n(language: Language): i18n {
  return (instances[language] ??= createI18n(language));
}
