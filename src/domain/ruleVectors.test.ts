import { buildAnswer, buildAttempt, NO_ANSWER } from '../../test/factories';
import vectors from '../../test/ruleVectors.json';
import { getWeekStart } from './calendar';
import { applyAttemptToMistakes } from './mistakes';
import { calculateCurrentProgress } from './progress';
import { getRank } from './ranks';
import { calculateScorePct, calculateXp, getRejectionReason, haveSameKeys } from './scoring';

describe('rules shared with the server', () => {
  it.each(vectors.correctness)('correctness: $name', ({ selectedKeys, correctKeys, expected }) => {
    expect(haveSameKeys(selectedKeys, correctKeys)).toBe(expected);
  });

  it.each(vectors.score)('score: $name', ({ correctCount, length, expected }) => {
    expect(calculateScorePct(correctCount, length)).toBe(expected);
  });

  it.each(vectors.xp)('XP: $name', vector => {
    expect(calculateXp(vector as Parameters<typeof calculateXp>[0])).toBe(vector.expected);
  });

  it.each(vectors.rank)('rank: $name', ({ totalXp, expected }) => {
    expect(getRank(totalXp).id).toBe(expected);
  });

  it.each(vectors.rejection)('rejection: $name', vector => {
    expect(getRejectionReason(vector)).toBe(vector.expected);
  });

  it.each(vectors.weekStart)('week start: $name', ({ instant, expected }) => {
    expect(getWeekStart(instant)).toBe(expected);
  });

  it.each(vectors.mistakes)('mistakes: $name', ({ answers, expected }) => {
    const questionId = 'question';
    const attempts = answers.map(({ submittedAt, isCorrect }) =>
      buildAttempt({ submittedAt, answers: [buildAnswer({ questionId, isCorrect })] }),
    );

    expect(attempts.reduce(applyAttemptToMistakes, [])).toEqual(
      expected ? [{ questionId, ...expected }] : [],
    );
  });

  it.each(vectors.streak)('streak: $name', ({ attempts, expected }) => {
    const queuedAttempts = attempts.map(({ hasAnswer, ...timing }) =>
      buildAttempt({ ...timing, answers: [buildAnswer(hasAnswer ? {} : NO_ANSWER)] }),
    );
    const today = expected.lastActiveDate ?? '2027-01-04';

    const progress = calculateCurrentProgress(null, queuedAttempts, {
      today,
      weekStart: getWeekStart(today),
    });

    expect(progress.streakDays).toBe(expected.streakDays);
  });
});
