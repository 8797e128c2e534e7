import type { Question } from '../../src/domain/models';

export type Verdict = 'correct' | 'wrong';

export function buildVerdicts(correctCount: number, wrongCount: number): Verdict[] {
  return [...Array(correctCount).fill('correct'), ...Array(wrongCount).fill('wrong')];
}

/** Returns a complete selection that is scored as `verdict`. */
export function chooseKeys({ options, correctKeys }: Question, verdict: Verdict): string[] {
  const wrongKey = options.find(option => !correctKeys.includes(option.key))!.key;
  return verdict === 'correct' ? correctKeys : [wrongKey, ...correctKeys.slice(1)];
}

export function getOptionText(question: Question, key: string): string {
  return question.options.find(option => option.key === key)!.text;
}
