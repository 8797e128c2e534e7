import uuid from 'react-native-uuid';

import {
  type ActiveAttempt,
  createActiveAttempt,
  pauseAttempt,
  resumeAttempt,
  toggleKey,
  updateCurrentAnswer,
} from '../../domain/activeAttempt';
import { drawQuestions, MAX_REDO_LENGTH, QUICK_PRACTICE_LENGTH } from '../../domain/draw';
import { gradeAttempt } from '../../domain/gradeAttempt';
import { listOpenMistakes } from '../../domain/mistakes';
import type { Question, RankId } from '../../domain/models';
import type { CurrentProgress } from '../../domain/progress';
import { shuffleItems } from '../../domain/shuffle';
import { isPastDeadline } from '../../domain/timer';
import type { AppDependencies } from '../../platform/dependencies';
import { AttemptSync } from '../sync/AttemptSync';
import { BankSync } from '../sync/BankSync';
import { AccountStore } from './AccountStore';
import { getCertification, getCurrentDates, getCurrentProgress } from './selectors';

export type AttemptRequest =
  | { mode: 'simulation'; length: number; timed: boolean }
  | { mode: 'quick'; domainId?: string }
  | { mode: 'review' };

export interface AttemptOutcome {
  attemptId: string;
  /** Set when the attempt's XP raised the user's rank. */
  reachedRankId?: RankId;
}

export class EmptyPoolError extends Error {}

/** Runs the account's one unfinished attempt, and saves it on every change. */
export class ExamService {
  constructor(
    private readonly store: AccountStore,
    private readonly bankSync: BankSync,
    private readonly attemptSync: AttemptSync,
    private readonly dependencies: Pick<AppDependencies, 'clock' | 'random'>,
  ) {}

  /** Draws a new attempt. It replaces the unfinished one only if the draw succeeds. */
  async startAttempt(request: AttemptRequest): Promise<ActiveAttempt> {
    const questions = this.chooseQuestions(request, await this.bankSync.loadDrawableQuestions());
    if (questions.length === 0) {
      throw new EmptyPoolError(`No question can be drawn for mode=${request.mode}`);
    }
    const activeAttempt = createActiveAttempt({
      id: uuid.v4(),
      certification: getCertification(this.store.state),
      mode: request.mode,
      timed: request.mode === 'simulation' && request.timed,
      questions,
      now: this.dependencies.clock.now(),
      random: this.dependencies.random,
    });
    this.store.commitChanges({ activeAttempt, activeQuestions: questions });
    return activeAttempt;
  }

  /** Applies a tap on an option of the current question. Returns false if it is not allowed. */
  selectOption(key: string): boolean {
    return this.updateAttempt((attempt, now) => {
      const answer = attempt.answers[attempt.currentIndex];
      const { requiredCount } = this.store.state.activeQuestions[attempt.currentIndex];
      const selectedKeys = toggleKey(answer.selectedKeys, key, requiredCount);
      if (!selectedKeys || answer.isChecked) {
        return attempt;
      }
      const answeredAt = selectedKeys.length > 0 ? now.toISOString() : null;
      return updateCurrentAnswer(attempt, { selectedKeys, answeredAt });
    });
  }

  setFlag(flagged: boolean): void {
    this.updateAttempt(attempt => updateCurrentAnswer(attempt, { flagged }));
  }

  checkAnswer(): void {
    this.updateAttempt(attempt => updateCurrentAnswer(attempt, { isChecked: true }));
  }

  showQuestion(currentIndex: number): void {
    this.updateAttempt(attempt => ({ ...attempt, currentIndex }));
  }

  setPaused(isPaused: boolean): void {
    this.updateAttempt(isPaused ? pauseAttempt : resumeAttempt);
  }

  discardAttempt(): void {
    this.store.commitChanges({ activeAttempt: null, activeQuestions: [] });
  }

  /** Scores and queues the attempt. Returns null if it is already finished. */
  finishAttempt(): AttemptOutcome | null {
    const { activeAttempt, activeQuestions: questions } = this.store.state;
    if (!activeAttempt) {
      return null;
    }
    // A restart after a failed write can restore an attempt that the server has already scored.
    if (this.store.state.attempts.some(({ id }) => id === activeAttempt.id)) {
      this.discardAttempt();
      return { attemptId: activeAttempt.id };
    }
    const { clock } = this.dependencies;
    const attempt = gradeAttempt(
      activeAttempt,
      questions,
      clock.now(),
      clock.getUtcOffsetMinutes(),
    );
    const previousRankId = this.getProgress().rankId;
    this.store.commitChanges({ activeAttempt: null, activeQuestions: [] }, [
      { ...attempt, syncStatus: 'queued', questions },
    ]);
    this.attemptSync.syncInBackground();

    const { rankId } = this.getProgress();
    return { attemptId: attempt.id, reachedRankId: rankId === previousRankId ? undefined : rankId };
  }

  private chooseQuestions(request: AttemptRequest, pool: Question[]): Question[] {
    const { random } = this.dependencies;
    if (request.mode === 'review') {
      const mistakes = listOpenMistakes(this.getProgress().mistakes, pool).slice(
        0,
        MAX_REDO_LENGTH,
      );
      return shuffleItems(mistakes, random).map(mistake => mistake.question);
    }
    const domainId = request.mode === 'quick' ? request.domainId : undefined;
    return drawQuestions({
      pool: domainId ? pool.filter(question => question.domainId === domainId) : pool,
      domains: getCertification(this.store.state).domains,
      length: request.mode === 'quick' ? QUICK_PRACTICE_LENGTH : request.length,
      pastAttempts: this.store.state.attempts,
      random,
    });
  }

  /** Returns whether `update` changed the attempt. Nothing changes after the deadline. */
  private updateAttempt(update: (attempt: ActiveAttempt, now: Date) => ActiveAttempt): boolean {
    const attempt = this.store.state.activeAttempt;
    const now = this.dependencies.clock.now();
    if (!attempt || isPastDeadline(attempt.deadlineAt, now)) {
      return false;
    }
    const activeAttempt = update(attempt, now);
    if (activeAttempt === attempt) {
      return false;
    }
    this.store.commitChanges({ activeAttempt });
    return true;
  }

  private getProgress(): CurrentProgress {
    return getCurrentProgress(this.store.state, getCurrentDates(this.dependencies.clock));
  }
}
