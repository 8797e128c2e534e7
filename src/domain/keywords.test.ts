import fc from 'fast-check';

import { splitByKeywords } from './keywords';

function listHighlights(text: string, keywords: string[]) {
  return splitByKeywords(text, keywords)
    .filter(segment => segment.isKeyword)
    .map(segment => segment.text);
}

describe('splitByKeywords', () => {
  it('highlights nothing without keywords', () => {
    expect(listHighlights('Use S3.', [])).toEqual([]);
  });

  it('highlights every match, whatever its case', () => {
    expect(listHighlights('Elasticity saves money: use elasticity', ['ELASTICITY'])).toEqual([
      'Elasticity',
      'elasticity',
    ]);
  });

  it('does not match inside a longer word', () => {
    expect(listHighlights('It forwards records to RDS.', ['RDS'])).toEqual(['RDS']);
  });

  it('does not match next to an accented letter', () => {
    expect(listHighlights('SES envia para vários países.', ['SES'])).toEqual(['SES']);
  });

  it('prefers the longest of overlapping keywords', () => {
    expect(listHighlights('Use S3 Glacier.', ['S3', 'S3 Glacier'])).toEqual(['S3 Glacier']);
  });

  it('treats regular expression syntax in a keyword as text', () => {
    expect(listHighlights('Allow s3:* (all) on t3xmicro', ['s3:* (all)', 't3.micro'])).toEqual([
      's3:* (all)',
    ]);
  });

  it('returns segments that join to the original text', () => {
    fc.assert(
      fc.property(fc.array(fc.string({ minLength: 1 })), fc.string(), (keywords, separator) => {
        const text = keywords.join(separator);

        expect(
          splitByKeywords(text, keywords)
            .map(segment => segment.text)
            .join(''),
        ).toBe(text);
      }),
    );
  });
});
