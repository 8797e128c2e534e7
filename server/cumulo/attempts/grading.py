"""Turns a validated upload into a scored attempt. The device's own result is not trusted."""

from datetime import datetime, timedelta

from cumulo.attempts import scoring
from cumulo.attempts.schemas import AnswerUpload, Attempt, AttemptAnswer, AttemptUpload
from cumulo.questions.versions import QuestionVersions

MAX_CLOCK_SKEW = timedelta(hours=3)


def get_clock_correction(submitted_at: datetime, now: datetime) -> timedelta:
    """Return what to add to the timestamps of an attempt from a device whose clock is far ahead.

    Left in the future, the attempt would count as the latest until then, which would freeze the
    streak and keep its mistakes from clearing.
    """
    return now - submitted_at if submitted_at > now + MAX_CLOCK_SKEW else timedelta()


def grade_answer(
    answer: AnswerUpload, versions: QuestionVersions, clock_correction: timedelta
) -> AttemptAnswer:
    version = versions[answer.question_id, answer.question_version]
    return AttemptAnswer(
        question_id=answer.question_id,
        question_version=answer.question_version,
        domain_id=version.domain_id,
        option_order=answer.option_order,
        selected_keys=answer.selected_keys,
        flagged=answer.flagged,
        is_correct=scoring.is_correct_answer(answer.selected_keys, version.correct_keys),
        answered_at=answer.answered_at + clock_correction if answer.answered_at else None,
    )


def grade_upload(
    upload: AttemptUpload, versions: QuestionVersions, pass_mark_pct: int, now: datetime
) -> Attempt:
    clock_correction = get_clock_correction(upload.submitted_at, now)
    answers = [grade_answer(answer, versions, clock_correction) for answer in upload.answers]
    length = len(answers)
    correct_count = sum(answer.is_correct for answer in answers)
    score_pct = scoring.calculate_score_pct(correct_count, length)
    passed = score_pct >= pass_mark_pct
    return Attempt(
        id=upload.id,
        certification_id=upload.certification_id,
        mode=upload.mode,
        length=length,
        timed=upload.timed,
        state=upload.state,
        started_at=upload.started_at + clock_correction,
        submitted_at=upload.submitted_at + clock_correction,
        utc_offset_minutes=upload.utc_offset_minutes,
        score_pct=score_pct,
        passed=passed,
        xp_earned=scoring.calculate_xp(
            mode=upload.mode,
            state=upload.state,
            length=length,
            correct_count=correct_count,
            attempted_count=sum(bool(answer.selected_keys) for answer in answers),
            passed=passed,
        ),
        rejection_reason=scoring.get_rejection_reason(
            upload.submitted_at - upload.started_at, length, upload.xp_earned
        ),
        answers=answers,
    )
