import { matchLocale } from './languages';

describe('matchLocale', () => {
  it.each([
    [['pt-PT'], 'pt-BR'],
    [['es-419', 'en-US'], 'es'],
    [['de-DE', 'pt-BR'], 'pt-BR'],
    [['ja'], 'en'],
    [[], 'en'],
  ])('maps %j to %s', (languageTags, expected) => {
    expect(matchLocale(languageTags)).toBe(expected);
  });
});
