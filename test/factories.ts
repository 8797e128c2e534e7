import {
  type ActiveAttempt,
  createActiveAttempt,
  type DraftAnswer,
} from '../src/domain/activeAttempt';
import type {
  Attempt,
  AttemptAnswer,
  Certification,
  Mistake,
  Progress,
  Question,
} from '../src/domain/models';
import { CLOUD_PRACTITIONER } from './certifications';
import { getTimestamp, HOUR_MS, START_TIME } from './clock';
import { createSeededRandom } from './random';

const OPTION_KEYS = ['A', 'B', 'C', 'D'];

/** The keys of every single-answer question, unless a test overrides them. */
export const CORRECT_KEY = 'A';
export const WRONG_KEY = 'B';

export const WRONG_ANSWER = { selectedKeys: [WRONG_KEY], isCorrect: false };
export const NO_ANSWER = { selectedKeys: [], isCorrect: false, answeredAt: null };

export function buildList<T>(length: number, buildItem: (index: number) => T): T[] {
  return Array.from({ length }, (_, index) => buildItem(index));
}

export function buildQuestion(overrides: Partial<Question> = {}): Question {
  const { id = 'clf-1-0' } = overrides;
  return {
    id,
    certificationId: 'clf-c02',
    domainId: 'clf-1',
    type: 'single',
    requiredCount: 1,
    topic: `Topic ${id}`,
    difficulty: 'easy',
    stem: `Stem ${id}`,
    options: OPTION_KEYS.map(key => ({
      key,
      text: `Option ${key}`,
      rationale: `Rationale ${key}`,
    })),
    correctKeys: [CORRECT_KEY],
    explanation: 'Amazon S3 stores objects.',
    keywords: ['Amazon S3'],
    reference: { title: 'S3 user guide', url: 'https://docs.example.com/s3' },
    isFree: true,
    version: 1,
    retired: false,
    updatedAt: START_TIME,
    ...overrides,
  };
}

export function buildMultiSelectQuestion(overrides: Partial<Question> = {}): Question {
  return buildQuestion({ type: 'multi', requiredCount: 2, correctKeys: ['B', 'D'], ...overrides });
}

/** Spreads the certification's questions evenly over its domains, with ids such as `clf-2-0`. */
export function buildBank(certification: Certification = CLOUD_PRACTITIONER): Question[] {
  const { id: certificationId, domains, questionCount, freeQuestionCount } = certification;
  return domains.flatMap(({ id: domainId }) =>
    buildList(questionCount / domains.length, index =>
      buildQuestion({
        id: `${domainId}-${index}`,
        certificationId,
        domainId,
        isFree: index < freeQuestionCount / domains.length,
      }),
    ),
  );
}

export function buildAnswer(overrides: Partial<AttemptAnswer> = {}): AttemptAnswer {
  return {
    questionId: 'clf-1-0',
    questionVersion: 1,
    domainId: 'clf-1',
    optionOrder: OPTION_KEYS,
    selectedKeys: [CORRECT_KEY],
    flagged: false,
    isCorrect: true,
    answeredAt: START_TIME,
    ...overrides,
  };
}

/** Answers consecutive questions of a domain in `buildBank`, the correct ones first. */
export function buildAnswers({
  domainId = 'clf-1',
  correctCount = 0,
  wrongCount = 0,
  startIndex = 0,
}): AttemptAnswer[] {
  return buildList(correctCount + wrongCount, index =>
    buildAnswer({
      questionId: `${domainId}-${startIndex + index}`,
      domainId,
      ...(index >= correctCount && WRONG_ANSWER),
    }),
  );
}

/** The score fields are not derived from `answers`. The fake server rescores what it stores. */
export function buildAttempt(overrides: Partial<Attempt> = {}): Attempt {
  const { answers = [buildAnswer()], submittedAt = getTimestamp(-HOUR_MS) } = overrides;
  return {
    id: `attempt-${Date.parse(submittedAt)}`,
    certificationId: 'clf-c02',
    mode: 'quick',
    length: answers.length,
    timed: false,
    state: 'submitted',
    startedAt: new Date(Date.parse(submittedAt) - HOUR_MS).toISOString(),
    submittedAt,
    utcOffsetMinutes: 0,
    scorePct: 100,
    passed: true,
    xpEarned: 30,
    rejectionReason: null,
    answers,
    ...overrides,
  };
}

export function buildDraftAnswer(overrides: Partial<DraftAnswer> = {}): DraftAnswer {
  return {
    optionOrder: OPTION_KEYS,
    selectedKeys: [],
    flagged: false,
    isChecked: false,
    answeredAt: null,
    ...overrides,
  };
}

export function buildActiveAttempt(
  overrides: Partial<Parameters<typeof createActiveAttempt>[0]> = {},
): ActiveAttempt {
  return createActiveAttempt({
    id: 'active-attempt',
    certification: CLOUD_PRACTITIONER,
    mode: 'simulation',
    timed: false,
    questions: buildBank().slice(0, 10),
    now: new Date(START_TIME),
    random: createSeededRandom(),
    ...overrides,
  });
}

export function buildMistake(overrides: Partial<Mistake> = {}): Mistake {
  return {
    questionId: 'clf-1-0',
    wrongCount: 1,
    consecutiveCorrect: 0,
    cleared: false,
    lastSeenAt: START_TIME,
    ...overrides,
  };
}

export function buildProgress(overrides: Partial<Progress> = {}): Progress {
  return {
    totalXp: 0,
    rankId: 'bronze',
    weekStart: '2027-01-04',
    weeklyXp: 0,
    streakDays: 0,
    lastActiveDate: null,
    mistakes: [],
    ...overrides,
  };
}
