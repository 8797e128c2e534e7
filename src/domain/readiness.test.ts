import { CLOUD_PRACTITIONER } from '../../test/certifications';
import { buildAnswers, buildAttempt, NO_ANSWER } from '../../test/factories';
import type { AttemptAnswer } from './models';
import { estimateReadiness } from './readiness';

const { domains } = CLOUD_PRACTITIONER;

function answerEachDomain(counts: Parameters<typeof buildAnswers>[0]) {
  return domains.flatMap(({ id }) => buildAnswers({ ...counts, domainId: id }));
}

function estimateFromAttempts(...answerLists: AttemptAnswer[][]) {
  return estimateReadiness(
    CLOUD_PRACTITIONER,
    answerLists.map(answers => buildAttempt({ answers })),
  );
}

describe('estimateReadiness', () => {
  it('asks a new user for 40 answers', () => {
    expect(estimateFromAttempts()).toEqual({ level: 'unknown', sampleSize: 0, missingCount: 40 });
  });

  it('asks for one more answer at 39', () => {
    const answers = answerEachDomain({ correctCount: 10 }).slice(1);

    expect(estimateFromAttempts(answers)).toMatchObject({ level: 'unknown', missingCount: 1 });
  });

  it('asks for 3 answers in each domain, whatever the total', () => {
    const answers = [
      ...buildAnswers({ correctCount: 50 }),
      ...buildAnswers({ domainId: 'clf-2', correctCount: 2 }),
    ];

    expect(estimateFromAttempts(answers)).toMatchObject({ level: 'unknown', missingCount: 7 });
  });

  it.each([
    { passMarkPct: 72, level: 'ready' },
    { passMarkPct: 73, level: 'almostThere' },
    { passMarkPct: 88, level: 'almostThere' },
    { passMarkPct: 89, level: 'keepPracticing' },
  ])('rates 80% as $level against a pass mark of $passMarkPct', ({ passMarkPct, level }) => {
    const attempt = buildAttempt({ answers: answerEachDomain({ correctCount: 8, wrongCount: 2 }) });

    expect(estimateReadiness({ ...CLOUD_PRACTITIONER, passMarkPct }, [attempt])).toMatchObject({
      estimatePct: 80,
      level,
    });
  });

  it('weights a domain by weightPct, not by its answer count', () => {
    const answers = domains.flatMap(({ id: domainId }) =>
      buildAnswers(
        domainId === 'clf-4' ? { domainId, wrongCount: 40 } : { domainId, correctCount: 3 },
      ),
    );

    expect(estimateFromAttempts(answers)).toMatchObject({ estimatePct: 88 });
  });

  it('counts only the first answer to a question', () => {
    const readiness = estimateFromAttempts(
      answerEachDomain({ wrongCount: 10 }),
      answerEachDomain({ correctCount: 10 }),
    );

    expect(readiness).toMatchObject({ sampleSize: 40, estimatePct: 0 });
  });

  it('does not take an unanswered question for a first answer', () => {
    const answers = answerEachDomain({ correctCount: 10 });

    const readiness = estimateFromAttempts(
      answers.map(answer => ({ ...answer, ...NO_ANSWER })),
      answers,
    );

    expect(readiness).toMatchObject({ estimatePct: 100 });
  });

  it('uses only the latest 130 questions', () => {
    const readiness = estimateFromAttempts(
      answerEachDomain({ wrongCount: 10 }),
      answerEachDomain({ correctCount: 33, startIndex: 10 }),
    );

    expect(readiness).toMatchObject({ sampleSize: 130, estimatePct: 100 });
  });

  it('focuses on the domain that loses the most weighted points', () => {
    const answers = answerEachDomain({ correctCount: 5, wrongCount: 5 });

    expect(estimateFromAttempts(answers)).toMatchObject({ focusDomain: { id: 'clf-3' } });
  });

  it('has no focus domain without a wrong answer', () => {
    expect(estimateFromAttempts(answerEachDomain({ correctCount: 10 }))).toMatchObject({
      focusDomain: null,
    });
  });
});
