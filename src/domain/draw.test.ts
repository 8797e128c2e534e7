import fc from 'fast-check';

import { CLOUD_PRACTITIONER, SOLUTIONS_ARCHITECT } from '../../test/certifications';
import {
  buildAnswer,
  buildAttempt,
  buildBank,
  buildQuestion,
  NO_ANSWER,
} from '../../test/factories';
import { createSeededRandom, seedArbitrary } from '../../test/random';
import { allocateQuotas, drawQuestions } from './draw';
import type { AttemptAnswer, Question } from './models';

const { domains } = CLOUD_PRACTITIONER;
const bank = buildBank();
const lengthArbitrary = fc.integer({ min: 1, max: 65 });

function drawFromBank(overrides: Partial<Parameters<typeof drawQuestions>[0]>) {
  return drawQuestions({
    pool: bank,
    domains,
    length: 10,
    pastAttempts: [],
    random: createSeededRandom(),
    ...overrides,
  });
}

function countByDomain(questions: Question[]) {
  return domains.map(({ id }) => questions.filter(({ domainId }) => domainId === id).length);
}

function listIds(questions: Question[]) {
  return questions.map(({ id }) => id);
}

describe('allocateQuotas', () => {
  const domainsArbitrary = fc
    .array(fc.integer({ min: 1, max: 100 }), { minLength: 1, maxLength: 6 })
    .map(weights =>
      weights.map((weightPct, index) => ({ id: String(index), name: '', weightPct })),
    );

  it.each([
    { certification: CLOUD_PRACTITIONER, length: 10, expected: [3, 3, 3, 1] },
    { certification: CLOUD_PRACTITIONER, length: 20, expected: [5, 6, 7, 2] },
    { certification: CLOUD_PRACTITIONER, length: 65, expected: [16, 19, 22, 8] },
    { certification: SOLUTIONS_ARCHITECT, length: 65, expected: [19, 17, 16, 13] },
  ])('splits $length questions of $certification.code', ({ certification, length, expected }) => {
    expect(allocateQuotas(certification.domains, length)).toEqual(expected);
  });

  it('returns quotas that add up to the length', () => {
    fc.assert(
      fc.property(domainsArbitrary, lengthArbitrary, (weightedDomains, length) => {
        expect(allocateQuotas(weightedDomains, length).reduce((sum, quota) => sum + quota)).toBe(
          length,
        );
      }),
    );
  });

  it('keeps each quota within one question of its exact share', () => {
    fc.assert(
      fc.property(domainsArbitrary, lengthArbitrary, (weightedDomains, length) => {
        const totalWeight = weightedDomains.reduce((sum, { weightPct }) => sum + weightPct, 0);

        allocateQuotas(weightedDomains, length).forEach((quota, index) => {
          const exactShare = (weightedDomains[index].weightPct * length) / totalWeight;
          expect(Math.abs(quota - exactShare)).toBeLessThan(1);
        });
      }),
    );
  });
});

describe('drawQuestions', () => {
  it('draws in proportion to the domain weights', () => {
    expect(countByDomain(drawFromBank({ length: 65 }))).toEqual([16, 19, 22, 8]);
  });

  it("fills a domain's shortfall from the other domains", () => {
    const pool = bank.filter(({ domainId }) => domainId !== 'clf-3');

    expect(drawFromBank({ pool, length: 20 })).toHaveLength(20);
  });

  it('does not group the questions by domain', () => {
    const domainIds = drawFromBank({ length: 65 }).map(({ domainId }) => domainId);

    expect(domainIds).not.toEqual([...domainIds].sort());
  });

  it('draws other questions with another random sequence', () => {
    const [firstIds, secondIds] = [1, 2].map(seed =>
      listIds(drawFromBank({ random: createSeededRandom(seed) })).sort(),
    );

    expect(firstIds).not.toEqual(secondIds);
  });

  it('draws distinct questions, as many as the length and the pool allow', () => {
    fc.assert(
      fc.property(fc.subarray(bank), lengthArbitrary, seedArbitrary, (pool, length, seed) => {
        const ids = listIds(drawFromBank({ pool, length, random: createSeededRandom(seed) }));

        expect(ids).toHaveLength(Math.min(length, pool.length));
        expect(new Set(ids).size).toBe(ids.length);
      }),
    );
  });

  describe('within a domain', () => {
    const pool = ['first', 'second', 'third'].map(id => buildQuestion({ id }));

    function drawOneAfter(answers: Partial<AttemptAnswer>[], seed: number) {
      const pastAttempts = answers.map(answer => buildAttempt({ answers: [buildAnswer(answer)] }));
      return drawFromBank({ pool, pastAttempts, length: 1, random: createSeededRandom(seed) })[0]
        .id;
    }

    it.each([
      {
        behavior: 'prefers an unseen question',
        answers: [{ questionId: 'first' }, { questionId: 'third' }],
      },
      {
        behavior: 'prefers the least recently seen question',
        answers: ['first', 'second', 'third', 'first'].map(questionId => ({ questionId })),
      },
      {
        behavior: 'treats a question that was left unanswered as unseen',
        answers: [
          { questionId: 'first' },
          { questionId: 'third' },
          { questionId: 'second', ...NO_ANSWER },
        ],
      },
    ])('$behavior', ({ answers }) => {
      fc.assert(
        fc.property(seedArbitrary, seed => {
          expect(drawOneAfter(answers, seed)).toBe('second');
        }),
      );
    });
  });
});
