from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.attempts import history
from cumulo.attempts.grading import grade_upload
from cumulo.attempts.schemas import Attempt, AttemptUpload, AttemptUploadResult
from cumulo.attempts.validation import validate_upload
from cumulo.bulk_statements import insert_rows
from cumulo.entitlements import service as entitlements
from cumulo.models import AnswerRow, AttemptRow, UserRow
from cumulo.profiles import service as profiles
from cumulo.progress import service as progress
from cumulo.progress.streaks import get_active_date
from cumulo.questions.certifications import get_certification
from cumulo.questions.versions import load_question_versions
from cumulo.ranking import service as ranking
from cumulo.ranking.weeks import get_week_start


async def upload_attempt(
    db: AsyncSession, user_id: UUID, upload: AttemptUpload, now: datetime
) -> AttemptUploadResult:
    # Under this lock, only the first of several copies of an upload finds no stored attempt.
    user = await profiles.lock_user(db, user_id)
    attempt = await history.find_attempt(db, user_id, upload.id)
    if attempt is None:
        certification = await get_certification(db, upload.certification_id)
        entitlement = await entitlements.get_entitlement(db, user_id, now)
        question_ids = [answer.question_id for answer in upload.answers]
        versions = await load_question_versions(db, question_ids)
        validate_upload(upload, versions, premium_until=entitlement.expires_at)
        attempt = grade_upload(upload, versions, certification.pass_mark_pct, now)
        await insert_attempt(db, user, attempt)
        await credit_xp(db, user, attempt, now)
        await progress.recompute_mistakes(db, user_id, question_ids)
        await progress.recompute_streak(db, user)
    return AttemptUploadResult(attempt=attempt, progress=await progress.get_progress(db, user, now))


async def insert_attempt(db: AsyncSession, user: UserRow, attempt: Attempt) -> None:
    attempt_row = {
        **attempt.model_dump(exclude={"answers"}),
        "user_id": user.id,
        "sequence_number": user.attempt_count + 1,
        "active_date": get_active_date(
            attempt.submitted_at,
            attempt.utc_offset_minutes,
            has_answer=any(answer.selected_keys for answer in attempt.answers),
        ),
    }
    answer_rows = [
        {**answer.model_dump(), "user_id": user.id, "attempt_id": attempt.id, "position": position}
        for position, answer in enumerate(attempt.answers)
    ]
    await insert_rows(db, AttemptRow, [attempt_row])
    await insert_rows(db, AnswerRow, answer_rows)
    user.attempt_count += 1


async def credit_xp(db: AsyncSession, user: UserRow, attempt: Attempt, now: datetime) -> None:
    if attempt.rejection_reason or attempt.xp_earned == 0:
        return
    user.total_xp += attempt.xp_earned
    if get_week_start(min(attempt.submitted_at, now)) == get_week_start(now):
        await ranking.add_weekly_xp(db, user.id, attempt.xp_earned, now)
