import * as v from 'valibot';

import type { ActiveAttempt } from '../../domain/activeAttempt';
import type {
  AiUsage,
  Attempt,
  Certification,
  Entitlement,
  Profile,
  Progress,
  Question,
} from '../../domain/models';
import {
  aiUsageSchema,
  attemptSchema,
  certificationListSchema,
  entitlementSchema,
  profileSchema,
  progressSchema,
  questionListSchema,
} from '../api/schemas';
import { parseRecord, RecordStorage } from './RecordStorage';

export interface StoredAttempt extends Attempt {
  /** `uploadFailed` means that the server will never accept the attempt; it stays on the device. */
  syncStatus: 'queued' | 'synced' | 'uploadFailed';
  /** The questions as they were shown. Empty once the server can provide them. */
  questions: Question[];
}

export type Preferences = Partial<Pick<Profile, 'locale' | 'reminderTime'>>;

/** An account's stored values, each under the key of its name. */
export interface AccountRecords {
  profile: Profile;
  /** Changes that are applied to `profile` but not yet confirmed by the server. */
  pendingPreferences: Preferences | null;
  certifications: Certification[] | null;
  entitlement: Entitlement | null;
  /** As the server reported it: without the queued attempts. */
  serverProgress: Progress | null;
  historyCursor: number;
  aiUsage: AiUsage | null;
  isDownloadEnabled: boolean;
  activeAttempt: ActiveAttempt | null;
  /** Separate from `activeAttempt`, so that an answer does not rewrite the questions. */
  activeQuestions: Question[];
}

export interface StoredAccount extends AccountRecords {
  attempts: StoredAttempt[];
}

const ATTEMPT_KEY_PREFIX = 'attempts/';

const storedAttemptSchema: v.GenericSchema<StoredAttempt> = v.object({
  ...attemptSchema.entries,
  syncStatus: v.picklist(['queued', 'synced', 'uploadFailed']),
  questions: questionListSchema,
});

const activeAttemptSchema: v.GenericSchema<ActiveAttempt> = v.object({
  ...v.pick(attemptSchema, ['id', 'certificationId', 'mode', 'startedAt']).entries,
  passMarkPct: v.number(),
  deadlineAt: v.nullable(v.string()),
  pausedAt: v.nullable(v.string()),
  currentIndex: v.number(),
  answers: v.array(
    v.object({
      optionOrder: v.array(v.string()),
      selectedKeys: v.array(v.string()),
      flagged: v.boolean(),
      isChecked: v.boolean(),
      answeredAt: v.nullable(v.string()),
    }),
  ),
});

const recordSchemas: { [Key in keyof AccountRecords]: v.GenericSchema<AccountRecords[Key]> } = {
  profile: profileSchema,
  pendingPreferences: v.partial(v.pick(profileSchema, ['locale', 'reminderTime'])),
  certifications: certificationListSchema,
  entitlement: entitlementSchema,
  serverProgress: progressSchema,
  historyCursor: v.number(),
  aiUsage: aiUsageSchema,
  isDownloadEnabled: v.boolean(),
  activeAttempt: activeAttemptSchema,
  activeQuestions: questionListSchema,
};

export function getAttemptKey(attempt: Attempt): string {
  return ATTEMPT_KEY_PREFIX + attempt.id;
}

/** Reads an account and skips its unreadable records. Returns null if there is no profile. */
export async function loadAccount(
  storage: RecordStorage,
  signInProfile: Profile | null,
): Promise<StoredAccount | null> {
  const attemptKeys = await storage.listKeys(ATTEMPT_KEY_PREFIX);
  const texts = await storage.readTexts([...Object.keys(recordSchemas), ...attemptKeys]);
  const readRecord = <Key extends keyof AccountRecords>(key: Key): AccountRecords[Key] | null =>
    parseRecord(recordSchemas[key], texts[key]);

  const profile = signInProfile ?? readRecord('profile');
  if (!profile) {
    return null;
  }
  const pendingPreferences = readRecord('pendingPreferences');
  const attempts = attemptKeys.flatMap(key => parseRecord(storedAttemptSchema, texts[key]) ?? []);
  const isHistoryIntact = attempts.length === attemptKeys.length;
  const activeQuestions = readRecord('activeQuestions') ?? [];
  return {
    profile: { ...profile, ...pendingPreferences },
    pendingPreferences,
    certifications: readRecord('certifications'),
    entitlement: readRecord('entitlement'),
    serverProgress: readRecord('serverProgress'),
    // Downloading the history from the start restores an unreadable attempt.
    historyCursor: isHistoryIntact ? (readRecord('historyCursor') ?? 0) : 0,
    aiUsage: readRecord('aiUsage'),
    isDownloadEnabled: readRecord('isDownloadEnabled') ?? false,
    activeAttempt: activeQuestions.length > 0 ? readRecord('activeAttempt') : null,
    activeQuestions,
    attempts,
  };
}
