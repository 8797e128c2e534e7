import type { AttemptAnswer } from '../../domain/models';

const FILTER_PREDICATES = {
  all: () => true,
  wrong: answer => !answer.isCorrect,
  flagged: answer => answer.flagged,
} satisfies Record<string, (answer: AttemptAnswer) => boolean>;

export type AnswerFilter = keyof typeof FILTER_PREDICATES;

export const ANSWER_FILTERS = Object.keys(FILTER_PREDICATES) as AnswerFilter[];

export function listAnswerIndexes(answers: AttemptAnswer[], filter: AnswerFilter): number[] {
  return answers.flatMap((answer, index) => (FILTER_PREDICATES[filter](answer) ? [index] : []));
}
