// Sets i18next up for one language, with keys checked against the English text.
import { createInstance } from 'i18next';

import { type Language, LANGUAGES } from '../inventory/vocabulary';
import { en } from './en';
import { ko } from './ko';
import { zh } from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const MESSAGES = { en, ko, zh };

/** The first of the wanted language codes that the app speaks, or else English. */
export function pickLanguage(wanted: readonly (string | null)[]): Language {
  const spoken = wanted.flatMap((code) => LANGUAGES.filter((ours) => ours === code?.toLowerCase()));
  return spoken[0] ?? 'en';
}

/** In a message, `{{count, n}}` is written by `formatCount`. */
export function createTranslator(language: Language, formatCount: (count: number) => string) {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: { translation: MESSAGES[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  translator.services.formatter?.add('n', formatCount);
  return translator;
}
