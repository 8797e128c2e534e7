import { buildQuestion } from '../../test/factories';
import {
  applyQuestionDelta,
  indexQuestions,
  listDrawableQuestions,
  orderOptions,
} from './questions';

const freeQuestion = buildQuestion({ id: 'free' });
const premiumQuestion = buildQuestion({ id: 'premium', isFree: false });

describe('indexQuestions', () => {
  it('keeps the highest version of a question', () => {
    const versions = [1, 3, 2].map(version => ({ ...freeQuestion, version }));

    expect(indexQuestions(versions).get('free')?.version).toBe(3);
  });
});

describe('listDrawableQuestions', () => {
  const questions = [freeQuestion, premiumQuestion, buildQuestion({ retired: true })];

  it('gives a free user the free questions that are not retired', () => {
    expect(listDrawableQuestions(questions, false)).toEqual([freeQuestion]);
  });

  it('gives a premium user every question that is not retired', () => {
    expect(listDrawableQuestions(questions, true)).toEqual([freeQuestion, premiumQuestion]);
  });
});

describe('applyQuestionDelta', () => {
  const questions = [freeQuestion, premiumQuestion];
  const emptyDelta = { questions: [], removedIds: [], cursor: 'cursor', isSnapshot: false };

  it('replaces everything with a snapshot', () => {
    const delta = { ...emptyDelta, questions: [freeQuestion], isSnapshot: true };

    expect(applyQuestionDelta(questions, delta)).toEqual([freeQuestion]);
  });

  it('replaces a changed question', () => {
    const changed = { ...premiumQuestion, version: 2 };

    expect(applyQuestionDelta(questions, { ...emptyDelta, questions: [changed] })).toEqual([
      freeQuestion,
      changed,
    ]);
  });

  it('drops a removed question', () => {
    expect(applyQuestionDelta(questions, { ...emptyDelta, removedIds: ['free'] })).toEqual([
      premiumQuestion,
    ]);
  });

  it('returns the same array for an empty delta', () => {
    expect(applyQuestionDelta(questions, emptyDelta)).toBe(questions);
  });
});

describe('orderOptions', () => {
  it.each([
    ['keeps the order that was shown', 'CADB', 'CADB'],
    ['appends an option that was added later', 'DCB', 'DCBA'],
    ['skips an option that was removed later', 'DECBA', 'DCBA'],
  ])('%s', (_, shownKeys, expectedKeys) => {
    const options = orderOptions(freeQuestion, [...shownKeys]);

    expect(options.map(({ key }) => key)).toEqual([...expectedKeys]);
  });
});
