import { getCalendarDate, getWeekStart } from '../../domain/calendar';
import type { Certification } from '../../domain/models';
import {
  calculateCurrentProgress,
  type CurrentDates,
  type CurrentProgress,
} from '../../domain/progress';
import type { Clock } from '../../platform/clock';
import type { StoredAttempt } from '../storage/accountRecords';
import type { QuestionBank } from '../storage/bankRecords';
import type { AccountState } from './AccountStore';

export function findCertification(
  { certifications }: AccountState,
  certificationId: string | null,
): Certification | null {
  return certifications?.find(certification => certification.id === certificationId) ?? null;
}

/** Returns the certification with `certificationId`, by default the one in the profile. */
export function getCertification(
  state: AccountState,
  certificationId: string | null = state.profile.certificationId,
): Certification {
  const certification = findCertification(state, certificationId);
  if (!certification) {
    throw new Error(`Certification is not loaded: certificationId=${certificationId}`);
  }
  return certification;
}

/** Returns the bank in memory if it belongs to the profile's certification. */
export function getSelectedBank({ bank, profile }: AccountState): QuestionBank | null {
  return bank?.certificationId === profile.certificationId ? bank : null;
}

/** Returns the offline download if it belongs to the profile's certification. */
export function getSelectedDownload({
  downloadedBank,
  profile,
}: AccountState): QuestionBank | null {
  return downloadedBank?.certificationId === profile.certificationId ? downloadedBank : null;
}

export function canStartOffline(state: AccountState, isPremium: boolean): boolean {
  return isPremium && getSelectedDownload(state) !== null;
}

export function listQueuedAttempts(attempts: StoredAttempt[]): StoredAttempt[] {
  return attempts.filter(attempt => attempt.syncStatus === 'queued');
}

export function isXpCredited(attempt: StoredAttempt): boolean {
  return attempt.rejectionReason === null && attempt.syncStatus !== 'uploadFailed';
}

export function getCurrentDates(clock: Clock): CurrentDates {
  const now = clock.now();
  return { weekStart: getWeekStart(now), today: getCalendarDate(now, clock.getUtcOffsetMinutes()) };
}

export function getCurrentProgress(
  { serverProgress, attempts }: Pick<AccountState, 'serverProgress' | 'attempts'>,
  dates: CurrentDates,
): CurrentProgress {
  return calculateCurrentProgress(serverProgress, listQueuedAttempts(attempts), dates);
}
