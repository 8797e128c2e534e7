import { normalizeDisplayName, validateDisplayName } from './displayName';

describe('normalizeDisplayName', () => {
  it('trims the name', () => {
    expect(normalizeDisplayName('  Cloud fan \n')).toBe('Cloud fan');
  });

  it('composes accents', () => {
    expect(normalizeDisplayName('Cafe\u0301')).toBe('Caf\u00e9');
  });
});

describe('validateDisplayName', () => {
  it.each([
    ['3 characters', 'abc'],
    ['20 characters', 'a'.repeat(20)],
    ['20 emoji', '🚀'.repeat(20)],
    ['accents', 'Ação útil'],
    ['markup', '<b>bold</b>'],
  ])('accepts %s', (_, displayName) => {
    expect(validateDisplayName(displayName)).toBeNull();
  });

  it.each([
    ['a blank name', 'tooShort', '     '],
    ['2 characters', 'tooShort', 'ab'],
    ['2 emoji', 'tooShort', '🚀🚀'],
    ['21 characters', 'tooLong', 'a'.repeat(21)],
    ['a line break', 'controlCharacter', 'two\nlines'],
    ['a NUL character', 'controlCharacter', 'abc\0'],
  ])('refuses %s as %s', (_, expected, input) => {
    expect(validateDisplayName(normalizeDisplayName(input))).toBe(expected);
  });
});
