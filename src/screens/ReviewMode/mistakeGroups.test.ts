import { CLOUD_PRACTITIONER } from '../../../test/certifications';
import {
  buildAnswer,
  buildAnswers,
  buildAttempt,
  buildBank,
  buildMistake,
  WRONG_ANSWER,
} from '../../../test/factories';
import { listOpenMistakes } from '../../domain/mistakes';
import type { AttemptAnswer } from '../../domain/models';
import { findLastWrongAnswer, groupMistakes } from './mistakeGroups';

function buildGroups(questionIds: string[], answers: AttemptAnswer[] = []) {
  const mistakes = questionIds.map(questionId => buildMistake({ questionId }));
  return groupMistakes(
    CLOUD_PRACTITIONER,
    [buildAttempt({ answers })],
    listOpenMistakes(mistakes, buildBank()),
  );
}

describe('groupMistakes', () => {
  it('returns no group without a mistake or a weak domain', () => {
    expect(buildGroups([], buildAnswers({ correctCount: 5 }))).toEqual([]);
  });

  it('orders domains by their mistake count', () => {
    const groups = buildGroups(['clf-1-0', 'clf-3-0', 'clf-3-1']);

    expect(groups.map(({ domain, mistakes }) => [domain.id, mistakes.length])).toEqual([
      ['clf-3', 2],
      ['clf-1', 1],
    ]);
  });

  it('lists a weak domain first, even with no open mistake', () => {
    const groups = buildGroups(['clf-1-0'], buildAnswers({ domainId: 'clf-4', wrongCount: 5 }));

    expect(groups).toMatchObject([
      { domain: { id: 'clf-4' }, isWeak: true, mistakes: [] },
      { domain: { id: 'clf-1' }, isWeak: false },
    ]);
  });
});

describe('findLastWrongAnswer', () => {
  const questionId = 'clf-2-0';
  const wrongAnswer = buildAnswer({ questionId, ...WRONG_ANSWER });

  it('skips older wrong answers and newer correct ones', () => {
    const attempts = [
      buildAttempt({ id: 'first', answers: [wrongAnswer] }),
      buildAttempt({ id: 'second', answers: [buildAnswer(), wrongAnswer] }),
      buildAttempt({ id: 'third', answers: [buildAnswer({ questionId })] }),
    ];

    expect(findLastWrongAnswer(attempts, questionId)).toEqual({
      attemptId: 'second',
      answerIndex: 1,
    });
  });

  it('returns null when no attempt on the device has the wrong answer', () => {
    expect(findLastWrongAnswer([buildAttempt()], questionId)).toBeNull();
  });
});
