import type { Question } from '../../src/domain/models';
import type { AccountSeed } from '../support/DevServer';
import type { Verdict } from '../support/answers';

export const FREE_LEARNER: AccountSeed = { attemptCount: 8 };
export const PREMIUM_LEARNER: AccountSeed = {
  isPremium: true,
  certificationId: 'saa-c03',
  attemptCount: 12,
};
export const LONGEST_VALUES: AccountSeed = {
  email: 'a.very.long.mailbox.name.for.layout.checks@subdomain.example.com',
  displayName: 'Multiregion Workload',
  certificationId: 'saa-c03',
  totalXp: 128_450,
  weeklyXp: 12_380,
};

export interface PastAttemptOptions extends AccountSeed {
  selectQuestions?(bank: Question[]): Question[];
  verdict?: Verdict;
}

export const MULTI_SELECT_QUESTIONS: PastAttemptOptions = {
  selectQuestions: bank => bank.filter(question => question.requiredCount === 2).slice(0, 10),
};

export const LONGEST_QUESTION: PastAttemptOptions = {
  isPremium: true,
  certificationId: 'saa-c03',
  selectQuestions: bank =>
    bank.toSorted((first, second) => countCharacters(second) - countCharacters(first)).slice(0, 1),
};

function countCharacters({ stem, options }: Question): number {
  return options.reduce((sum, option) => sum + option.text.length, stem.length);
}
