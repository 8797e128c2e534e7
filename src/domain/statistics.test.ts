import { CLOUD_PRACTITIONER } from '../../test/certifications';
import {
  buildAnswer,
  buildAnswers,
  buildAttempt,
  NO_ANSWER,
  WRONG_ANSWER,
} from '../../test/factories';
import { calculateDomainAccuracies, isWeakDomain, listAttemptedAnswers } from './statistics';

const { domains, passMarkPct } = CLOUD_PRACTITIONER;

describe('listAttemptedAnswers', () => {
  it('omits questions without a selection', () => {
    const wrongAnswer = buildAnswer(WRONG_ANSWER);
    const attempt = buildAttempt({ answers: [buildAnswer(NO_ANSWER), wrongAnswer] });

    expect(listAttemptedAnswers([attempt])).toEqual([wrongAnswer]);
  });
});

describe('calculateDomainAccuracies', () => {
  it('scores each domain by its own answers, and one without answers as 0', () => {
    const answers = [
      ...buildAnswers({ domainId: 'clf-1', correctCount: 2, wrongCount: 1 }),
      ...buildAnswers({ domainId: 'clf-3', correctCount: 5, wrongCount: 3 }),
    ];

    const accuracies = calculateDomainAccuracies(domains, answers);

    expect(accuracies.map(({ accuracyPct }) => accuracyPct)).toEqual([67, 0, 63, 0]);
  });
});

describe('isWeakDomain', () => {
  it.each([
    { correctCount: 0, wrongCount: 4, expected: false },
    { correctCount: 3, wrongCount: 2, expected: true },
    { correctCount: 7, wrongCount: 3, expected: false },
    { correctCount: 69, wrongCount: 31, expected: true },
  ])(
    'is $expected with $correctCount correct and $wrongCount wrong answers',
    ({ expected, ...counts }) => {
      const [accuracy] = calculateDomainAccuracies(domains, buildAnswers(counts));

      expect(isWeakDomain(accuracy, passMarkPct)).toBe(expected);
    },
  );
});
