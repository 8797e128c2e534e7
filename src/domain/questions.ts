import type { Question, QuestionDelta, QuestionOption } from './models';

/** Maps each id to the highest version of that question in `questions`. */
export function indexQuestions(questions: Question[]): Map<string, Question> {
  const questionsById = new Map<string, Question>();
  for (const question of questions) {
    if (question.version > (questionsById.get(question.id)?.version ?? 0)) {
      questionsById.set(question.id, question);
    }
  }
  return questionsById;
}

export function listDrawableQuestions(questions: Question[], isPremium: boolean): Question[] {
  return questions.filter(question => !question.retired && (isPremium || question.isFree));
}

/** Returns `questions` itself when `delta` is empty, so that dependent values stay memoized. */
export function applyQuestionDelta(questions: Question[], delta: QuestionDelta): Question[] {
  if (delta.isSnapshot) {
    return delta.questions;
  }
  const outdatedIds = new Set([...delta.removedIds, ...delta.questions.map(({ id }) => id)]);
  if (outdatedIds.size === 0) {
    return questions;
  }
  return [...questions.filter(({ id }) => !outdatedIds.has(id)), ...delta.questions];
}

/** Returns the options in the order that was shown. Options added since then come last. */
export function orderOptions(question: Question, optionOrder: string[]): QuestionOption[] {
  const shownOptions = optionOrder.flatMap(key =>
    question.options.filter(option => option.key === key),
  );
  const addedOptions = question.options.filter(option => !optionOrder.includes(option.key));
  return [...shownOptions, ...addedOptions];
}
