import { CLOUD_PRACTITIONER, SOLUTIONS_ARCHITECT } from '../../test/certifications';
import { DAY_MS, getTimestamp, MINUTE_MS, SECOND_MS } from '../../test/clock';
import {
  buildActiveAttempt,
  buildBank,
  buildDraftAnswer,
  buildList,
  buildMultiSelectQuestion,
  buildQuestion,
  CORRECT_KEY,
  WRONG_KEY,
} from '../../test/factories';
import { gradeAnswer, gradeAttempt } from './gradeAttempt';

function gradeSimulation({
  correctCount = 0,
  wrongCount = 0,
  unansweredCount = 0,
  elapsedMs = 10 * MINUTE_MS,
  certification = CLOUD_PRACTITIONER,
}) {
  const answers = [
    ...buildList(correctCount, () => buildDraftAnswer({ selectedKeys: [CORRECT_KEY] })),
    ...buildList(wrongCount, () => buildDraftAnswer({ selectedKeys: [WRONG_KEY] })),
    ...buildList(unansweredCount, () => buildDraftAnswer()),
  ];
  const questions = buildBank(certification).slice(0, answers.length);
  const attempt = { ...buildActiveAttempt({ certification, questions, timed: true }), answers };
  return gradeAttempt(attempt, questions, new Date(getTimestamp(elapsedMs)), 0);
}

describe('gradeAttempt', () => {
  it('gives 7 of 10 a score of 70%, a Cloud Practitioner pass and 96 XP', () => {
    expect(gradeSimulation({ correctCount: 7, wrongCount: 3 })).toMatchObject({
      state: 'submitted',
      scorePct: 70,
      passed: true,
      xpEarned: 96,
      rejectionReason: null,
    });
  });

  it('fails 70% against the Solutions Architect pass mark', () => {
    const attempt = gradeSimulation({
      correctCount: 7,
      wrongCount: 3,
      certification: SOLUTIONS_ARCHITECT,
    });

    expect(attempt).toMatchObject({ passed: false, xpEarned: 76 });
  });

  it('counts an unanswered question as wrong, with no XP', () => {
    expect(gradeSimulation({ correctCount: 5, unansweredCount: 5 })).toMatchObject({
      scorePct: 50,
      xpEarned: 50,
    });
  });

  it('ends an overdue attempt at its deadline, as expired', () => {
    expect(gradeSimulation({ unansweredCount: 10, elapsedMs: 3 * DAY_MS })).toMatchObject({
      state: 'expired',
      submittedAt: getTimestamp(15 * MINUTE_MS),
    });
  });

  it('adds 50 XP to a submitted simulation of 65 questions', () => {
    expect(gradeSimulation({ correctCount: 65 }).xpEarned).toBe(650 + 20 + 50);
  });

  it('gives an expired simulation of 65 questions only the pass bonus', () => {
    expect(gradeSimulation({ correctCount: 65, elapsedMs: DAY_MS }).xpEarned).toBe(650 + 20);
  });

  it('keeps the score and computed XP of an attempt that was too fast', () => {
    expect(gradeSimulation({ correctCount: 10, elapsedMs: 49 * SECOND_MS })).toMatchObject({
      scorePct: 100,
      xpEarned: 120,
      rejectionReason: 'too_fast',
    });
  });
});

describe('gradeAnswer', () => {
  it.each([
    { selectedKeys: ['B', 'D'], isCorrect: true },
    { selectedKeys: ['B', 'C'], isCorrect: false },
    { selectedKeys: ['B'], isCorrect: false },
  ])('grades $selectedKeys against B and D as isCorrect=$isCorrect', expected => {
    const answer = buildDraftAnswer({ selectedKeys: expected.selectedKeys });

    expect(gradeAnswer(answer, buildMultiSelectQuestion())).toMatchObject(expected);
  });

  it('records the version and the option order that were shown', () => {
    const optionOrder = ['D', 'A', 'C', 'B'];

    expect(
      gradeAnswer(buildDraftAnswer({ optionOrder }), buildQuestion({ version: 4 })),
    ).toMatchObject({ optionOrder, questionVersion: 4 });
  });
});
