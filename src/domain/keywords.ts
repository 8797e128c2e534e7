export interface TextSegment {
  text: string;
  isKeyword: boolean;
}

/** `\w` alone omits the accented letters of Portuguese and Spanish AI explanations. */
const WORD_CHARACTER = '[\\wÀ-ÿ]';

/** Splits `text` at whole-word, case-insensitive matches. The longest keyword wins an overlap. */
export function splitByKeywords(text: string, keywords: string[]): TextSegment[] {
  if (keywords.length === 0) {
    return [{ text, isKeyword: false }];
  }
  const alternatives = [...keywords]
    .sort((first, second) => second.length - first.length)
    .map(keyword => keyword.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'))
    .join('|');
  // With one capture group, `split` returns the matches at the odd indexes.
  return text
    .split(new RegExp(`(?<!${WORD_CHARACTER})(${alternatives})(?!${WORD_CHARACTER})`, 'i'))
    .map((segmentText, index) => ({ text: segmentText, isKeyword: index % 2 === 1 }))
    .filter(segment => segment.text !== '');
}
