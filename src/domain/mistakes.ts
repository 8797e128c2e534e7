import type { Attempt, Mistake, Question } from './models';
import { indexQuestions } from './questions';

export const CORRECT_ANSWERS_TO_CLEAR = 2;

/** Returns the entries after `attempt`, cleared ones included. */
export function applyAttemptToMistakes(mistakes: Mistake[], attempt: Attempt): Mistake[] {
  const mistakesById = new Map(mistakes.map(mistake => [mistake.questionId, mistake]));
  for (const { questionId, isCorrect } of attempt.answers) {
    const previous = mistakesById.get(questionId);
    if (isCorrect && !previous) {
      continue;
    }
    const consecutiveCorrect = isCorrect && previous ? previous.consecutiveCorrect + 1 : 0;
    mistakesById.set(questionId, {
      questionId,
      wrongCount: (previous?.wrongCount ?? 0) + (isCorrect ? 0 : 1),
      consecutiveCorrect,
      cleared: consecutiveCorrect >= CORRECT_ANSWERS_TO_CLEAR,
      lastSeenAt: attempt.submittedAt,
    });
  }
  return [...mistakesById.values()];
}

export interface OpenMistake extends Mistake {
  question: Question;
}

/** Returns the uncleared mistakes among `questions`, least recently seen first. */
export function listOpenMistakes(mistakes: Mistake[], questions: Question[]): OpenMistake[] {
  const questionsById = indexQuestions(questions);
  return mistakes
    .flatMap(mistake => {
      const question = questionsById.get(mistake.questionId);
      return question && !mistake.cleared ? [{ ...mistake, question }] : [];
    })
    .sort((first, second) => Date.parse(first.lastSeenAt) - Date.parse(second.lastSeenAt));
}
