import { splitParagraphs } from './paragraphs';

describe('splitParagraphs', () => {
  it('splits at blank lines only', () => {
    expect(splitParagraphs('One\nline\n \n\nTwo\n')).toEqual(['One\nline', 'Two']);
  });
});
