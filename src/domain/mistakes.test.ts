import { DAY_MS, getTimestamp } from '../../test/clock';
import {
  buildAnswer,
  buildAttempt,
  buildBank,
  buildMistake,
  NO_ANSWER,
} from '../../test/factories';
import { applyAttemptToMistakes, listOpenMistakes } from './mistakes';

describe('applyAttemptToMistakes', () => {
  it('records an unanswered question as a mistake', () => {
    const attempt = buildAttempt({ answers: [buildAnswer(NO_ANSWER)] });

    expect(applyAttemptToMistakes([], attempt)).toMatchObject([{ wrongCount: 1, cleared: false }]);
  });

  it('keeps the entries of questions outside the attempt', () => {
    const mistake = buildMistake({ questionId: 'clf-4-9' });

    expect(applyAttemptToMistakes([mistake], buildAttempt())).toEqual([mistake]);
  });
});

describe('listOpenMistakes', () => {
  it('omits a cleared mistake', () => {
    expect(listOpenMistakes([buildMistake({ cleared: true })], buildBank())).toEqual([]);
  });

  it('omits a mistake whose question cannot be drawn', () => {
    expect(listOpenMistakes([buildMistake({ questionId: 'retired' })], buildBank())).toEqual([]);
  });

  it('lists the least recently seen mistake first', () => {
    const recent = buildMistake({ questionId: 'clf-1-0' });
    const older = buildMistake({ questionId: 'clf-1-1', lastSeenAt: getTimestamp(-DAY_MS) });

    expect(listOpenMistakes([recent, older], buildBank())).toMatchObject([older, recent]);
  });
});
