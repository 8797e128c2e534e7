import fc from 'fast-check';

import { getTimestamp, MINUTE_MS } from '../../test/clock';
import {
  buildActiveAttempt,
  buildDraftAnswer,
  buildMultiSelectQuestion,
  buildQuestion,
} from '../../test/factories';
import {
  countAnswers,
  listIncompleteIndexes,
  pauseAttempt,
  resumeAttempt,
  toggleKey,
  updateCurrentAnswer,
} from './activeAttempt';

function getDateAtMinute(minute: number) {
  return new Date(getTimestamp(minute * MINUTE_MS));
}

describe('createActiveAttempt', () => {
  it('gives a timed attempt of 10 questions a deadline in 15 minutes', () => {
    expect(buildActiveAttempt({ timed: true }).deadlineAt).toBe(getTimestamp(15 * MINUTE_MS));
  });

  it('gives an untimed attempt no deadline', () => {
    expect(buildActiveAttempt({ timed: false }).deadlineAt).toBeNull();
  });

  it("shuffles each question's options separately", () => {
    const orders = buildActiveAttempt().answers.map(answer => answer.optionOrder.join(''));

    expect(new Set(orders).size).toBeGreaterThan(1);
  });
});

describe('toggleKey', () => {
  it('replaces the selection of a single-answer question', () => {
    expect(toggleKey(['A'], 'C', 1)).toEqual(['C']);
  });

  it('adds a key to a multi-select answer', () => {
    expect(toggleKey(['D'], 'B', 2)).toEqual(['B', 'D']);
  });

  it('removes a selected key from a full multi-select answer', () => {
    expect(toggleKey(['B', 'D'], 'B', 2)).toEqual(['D']);
  });

  it('refuses a key beyond requiredCount', () => {
    expect(toggleKey(['B', 'D'], 'A', 2)).toBeNull();
  });

  it('keeps at most requiredCount distinct keys after any sequence of taps', () => {
    const tapsArbitrary = fc.array(fc.constantFrom('A', 'B', 'C', 'D', 'E'));
    fc.assert(
      fc.property(tapsArbitrary, fc.integer({ min: 1, max: 3 }), (taps, requiredCount) => {
        const keys = taps.reduce<string[]>(
          (selected, key) => toggleKey(selected, key, requiredCount) ?? selected,
          [],
        );

        expect(keys.length).toBeLessThanOrEqual(requiredCount);
        expect(new Set(keys).size).toBe(keys.length);
      }),
    );
  });
});

describe('updateCurrentAnswer', () => {
  it('changes only the answer at currentIndex', () => {
    const attempt = { ...buildActiveAttempt(), currentIndex: 3 };

    const { answers } = updateCurrentAnswer(attempt, { flagged: true });

    expect(answers.flatMap((answer, index) => (answer.flagged ? [index] : []))).toEqual([3]);
  });
});

describe('pausing', () => {
  it('does not pause a timed attempt', () => {
    expect(
      pauseAttempt(buildActiveAttempt({ timed: true }), getDateAtMinute(1)).pausedAt,
    ).toBeNull();
  });

  it('keeps the first pause time when paused twice', () => {
    const paused = pauseAttempt(buildActiveAttempt(), getDateAtMinute(1));

    expect(pauseAttempt(paused, getDateAtMinute(5)).pausedAt).toBe(getTimestamp(MINUTE_MS));
  });

  it('excludes the pause from the duration', () => {
    const paused = pauseAttempt(buildActiveAttempt(), getDateAtMinute(2));

    expect(resumeAttempt(paused, getDateAtMinute(32))).toMatchObject({
      startedAt: getTimestamp(30 * MINUTE_MS),
      pausedAt: null,
    });
  });

  it('does not change a running attempt on resume', () => {
    const attempt = buildActiveAttempt();

    expect(resumeAttempt(attempt, getDateAtMinute(5))).toBe(attempt);
  });
});

describe('countAnswers', () => {
  it('counts flags independently of selections', () => {
    const answers = [{ selectedKeys: ['A'], flagged: true }, { flagged: true }, {}, {}].map(
      buildDraftAnswer,
    );
    const questions = answers.map(() => buildQuestion());

    expect(countAnswers(answers, questions)).toEqual({
      answeredCount: 1,
      flaggedCount: 2,
      unansweredCount: 3,
    });
  });

  it('counts an incomplete multi-select answer as unanswered', () => {
    const answers = [buildDraftAnswer({ selectedKeys: ['A'] })];

    expect(countAnswers(answers, [buildMultiSelectQuestion()]).unansweredCount).toBe(1);
  });
});

describe('listIncompleteIndexes', () => {
  it('lists unanswered questions and partial multi-select answers', () => {
    const questions = [buildQuestion(), buildQuestion(), buildMultiSelectQuestion()];
    const answers = [[], ['A'], ['B']].map(selectedKeys => buildDraftAnswer({ selectedKeys }));

    expect(listIncompleteIndexes(answers, questions)).toEqual([0, 2]);
  });
});
