import type { Locale } from '../domain/models';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  'pt-BR': 'Português (Brasil)',
  es: 'Español',
};

export const LOCALES = Object.keys(LANGUAGE_NAMES) as Locale[];

/** Returns the locale of the first supported language in `languageTags`, or English. */
export function matchLocale(languageTags: string[]): Locale {
  const getLanguage = (tag: string): string => tag.split('-')[0];
  const matches = languageTags.flatMap(tag =>
    LOCALES.filter(locale => getLanguage(locale) === getLanguage(tag)),
  );
  return matches[0] ?? 'en';
}
