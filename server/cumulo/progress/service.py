from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.bulk_statements import upsert_rows
from cumulo.models import AnswerRow, AttemptRow, MistakeRow, UserRow
from cumulo.progress.mistakes import calculate_mistake
from cumulo.progress.ranks import get_rank_id
from cumulo.progress.schemas import Mistake, Progress
from cumulo.progress.streaks import calculate_streak
from cumulo.ranking import service as ranking
from cumulo.ranking.weeks import get_week_start

# Building a statement costs about half as much as running it, so frequent ones are built once.
SELECT_OPEN_MISTAKES = (
    select(
        MistakeRow.question_id,
        MistakeRow.wrong_count,
        MistakeRow.consecutive_correct,
        MistakeRow.last_seen_at,
    )
    .where(MistakeRow.user_id == bindparam("user_id"), ~MistakeRow.cleared)
    .order_by(MistakeRow.last_seen_at, MistakeRow.question_id)
)
SELECT_ANSWER_HISTORIES = (
    select(
        AnswerRow.question_id,
        func.array_agg(AnswerRow.is_correct).aggregate_order_by(
            AttemptRow.submitted_at, AttemptRow.id
        ),
        func.max(AttemptRow.submitted_at),
    )
    .join_from(AnswerRow, AttemptRow)
    .where(
        AnswerRow.user_id == bindparam("user_id"),
        AnswerRow.question_id == any_(bindparam("question_ids")),
    )
    .group_by(AnswerRow.question_id)
)
SELECT_ACTIVE_DATES = (
    select(AttemptRow.active_date).where(AttemptRow.user_id == bindparam("user_id")).distinct()
)


async def get_progress(db: AsyncSession, user: UserRow, now: datetime) -> Progress:
    week_start = get_week_start(now)
    weekly_score = await ranking.find_weekly_score(db, user.id, week_start)
    return Progress(
        total_xp=user.total_xp,
        rank_id=get_rank_id(user.total_xp),
        week_start=week_start,
        weekly_xp=weekly_score.xp if weekly_score else 0,
        streak_days=user.streak_days,
        last_active_date=user.last_active_date,
        mistakes=await list_open_mistakes(db, user.id),
    )


async def list_open_mistakes(db: AsyncSession, user_id: UUID) -> list[Mistake]:
    rows = await db.execute(SELECT_OPEN_MISTAKES, {"user_id": user_id})
    return [
        Mistake(
            question_id=question_id,
            wrong_count=wrong_count,
            consecutive_correct=consecutive_correct,
            cleared=False,
            last_seen_at=last_seen_at,
        )
        for question_id, wrong_count, consecutive_correct, last_seen_at in rows
    ]


async def recompute_mistakes(db: AsyncSession, user_id: UUID, question_ids: list[str]) -> None:
    """Derive the entries from all stored answers, so that the upload order does not matter."""
    histories = await db.execute(
        SELECT_ANSWER_HISTORIES, {"user_id": user_id, "question_ids": question_ids}
    )
    rows = [
        {"user_id": user_id, **mistake.model_dump()}
        for question_id, outcomes, last_seen_at in histories
        if (mistake := calculate_mistake(question_id, outcomes, last_seen_at))
    ]
    await upsert_rows(db, MistakeRow, rows)


async def recompute_streak(db: AsyncSession, user: UserRow) -> None:
    active_dates = await db.scalars(SELECT_ACTIVE_DATES, {"user_id": user.id})
    user.streak_days, user.last_active_date = calculate_streak(active_dates)
