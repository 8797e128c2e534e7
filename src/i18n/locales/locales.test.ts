import { createI18n } from '../createI18n';
import { en } from './en';
import { es } from './es';
import { ptBR } from './ptBR';

/** Returns each text with its dotted key. */
function flattenTexts(translations: object, keyPrefix = ''): [key: string, text: string][] {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenTexts(value, `${keyPrefix}${key}.`),
  );
}

/** A language can add a `_zero` form where its plural rule reads badly for 0. */
function listRequiredTexts(translations: object) {
  return flattenTexts(translations).filter(([key]) => !key.endsWith('_zero'));
}

function listKeys(translations: object) {
  return listRequiredTexts(translations)
    .map(([key]) => key)
    .sort();
}

function mapPlaceholders(translations: object) {
  return Object.fromEntries(
    listRequiredTexts(translations).map(([key, text]) => [key, text.match(/(?<={{)\w+/g)?.sort()]),
  );
}

describe.each([
  { locale: 'pt-BR', translations: ptBR },
  { locale: 'es', translations: es },
] as const)('locale $locale', ({ locale, translations }) => {
  it('has the same keys as English', () => {
    expect(listKeys(translations)).toEqual(listKeys(en));
  });

  it('has the same placeholders as English in each text', () => {
    expect(mapPlaceholders(translations)).toEqual(mapPlaceholders(en));
  });

  it('has no empty text', () => {
    expect(flattenTexts(translations).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it.each([0, 1, 2, 1040])('has its own plural form for count=%i', count => {
    expect(
      createI18n(locale).t('common.questionCount', { count, returnDetails: true }).usedLng,
    ).toBe(locale);
  });
});
