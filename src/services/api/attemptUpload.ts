import type { ApiSchemas, Attempt } from '../../domain/models';

/** Omits the fields that the server derives itself. */
export function buildAttemptUpload(attempt: Attempt): ApiSchemas['AttemptUpload'] {
  return {
    id: attempt.id,
    certificationId: attempt.certificationId,
    mode: attempt.mode,
    timed: attempt.timed,
    state: attempt.state,
    startedAt: attempt.startedAt,
    submittedAt: attempt.submittedAt,
    utcOffsetMinutes: attempt.utcOffsetMinutes,
    xpEarned: attempt.xpEarned,
    answers: attempt.answers.map(answer => ({
      questionId: answer.questionId,
      questionVersion: answer.questionVersion,
      optionOrder: answer.optionOrder,
      selectedKeys: answer.selectedKeys,
      flagged: answer.flagged,
      answeredAt: answer.answeredAt,
    })),
  };
}
