import * as v from 'valibot';

import type {
  AiUsage,
  Attempt,
  Certification,
  Entitlement,
  Profile,
  Progress,
  Question,
  QuestionDelta,
} from '../../domain/models';
import { RANKS } from '../../domain/ranks';

/** Runtime checks of the API types that the device stores. */

const stringListSchema = v.array(v.string());
const timestampSchema = v.pipe(
  v.string(),
  v.check(text => !Number.isNaN(Date.parse(text))),
);

export const profileSchema = v.object({
  id: v.string(),
  email: v.string(),
  displayName: v.string(),
  certificationId: v.nullable(v.string()),
  reminderTime: v.nullable(v.string()),
  locale: v.picklist(['en', 'pt-BR', 'es']),
  createdAt: timestampSchema,
}) satisfies v.GenericSchema<Profile>;

export const certificationListSchema: v.GenericSchema<Certification[]> = v.array(
  v.object({
    id: v.string(),
    code: v.string(),
    name: v.string(),
    passMarkPct: v.number(),
    timeLimitMin: v.number(),
    fullLength: v.number(),
    questionCount: v.number(),
    freeQuestionCount: v.number(),
    domains: v.array(v.object({ id: v.string(), name: v.string(), weightPct: v.number() })),
  }),
);

export const questionListSchema: v.GenericSchema<Question[]> = v.array(
  v.object({
    id: v.string(),
    certificationId: v.string(),
    domainId: v.string(),
    type: v.picklist(['single', 'multi']),
    requiredCount: v.number(),
    topic: v.string(),
    difficulty: v.picklist(['easy', 'medium', 'hard']),
    stem: v.string(),
    options: v.array(v.object({ key: v.string(), text: v.string(), rationale: v.string() })),
    correctKeys: stringListSchema,
    explanation: v.string(),
    keywords: stringListSchema,
    reference: v.object({ title: v.string(), url: v.string() }),
    isFree: v.boolean(),
    version: v.number(),
    retired: v.boolean(),
    updatedAt: v.string(),
  }),
);

export const questionDeltaSchema: v.GenericSchema<QuestionDelta> = v.object({
  questions: questionListSchema,
  removedIds: stringListSchema,
  cursor: v.string(),
  isSnapshot: v.boolean(),
});

export const attemptSchema = v.object({
  id: v.string(),
  certificationId: v.string(),
  mode: v.picklist(['simulation', 'quick', 'review']),
  length: v.number(),
  timed: v.boolean(),
  state: v.picklist(['submitted', 'expired']),
  startedAt: timestampSchema,
  submittedAt: timestampSchema,
  utcOffsetMinutes: v.number(),
  scorePct: v.number(),
  passed: v.boolean(),
  xpEarned: v.number(),
  rejectionReason: v.nullable(v.picklist(['too_fast', 'xp_limit'])),
  answers: v.array(
    v.object({
      questionId: v.string(),
      questionVersion: v.number(),
      domainId: v.string(),
      optionOrder: stringListSchema,
      selectedKeys: stringListSchema,
      flagged: v.boolean(),
      isCorrect: v.boolean(),
      answeredAt: v.nullable(v.string()),
    }),
  ),
}) satisfies v.GenericSchema<Attempt>;

export const progressSchema: v.GenericSchema<Progress> = v.object({
  totalXp: v.number(),
  rankId: v.picklist(RANKS.map(rank => rank.id)),
  weekStart: v.string(),
  weeklyXp: v.number(),
  streakDays: v.number(),
  lastActiveDate: v.nullable(v.string()),
  mistakes: v.array(
    v.object({
      questionId: v.string(),
      wrongCount: v.number(),
      consecutiveCorrect: v.number(),
      cleared: v.boolean(),
      lastSeenAt: v.string(),
    }),
  ),
});

export const entitlementSchema: v.GenericSchema<Entitlement> = v.object({
  isPremium: v.boolean(),
  productId: v.nullable(v.string()),
  expiresAt: v.nullable(timestampSchema),
  source: v.nullable(v.picklist(['apple', 'google', 'manual'])),
});

export const aiUsageSchema: v.GenericSchema<AiUsage> = v.object({
  date: v.string(),
  count: v.number(),
  limit: v.nullable(v.number()),
});
