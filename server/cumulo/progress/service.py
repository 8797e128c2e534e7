from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.bulk_statements import match_any, upsert_rows
from cumulo.models import AnswerRow, AttemptRow, MistakeRow, UserRow
from cumulo.progress.mistakes import calculate_mistake
from cumulo.progress.ranks import get_rank_id
from cumulo.progress.schemas import Mistake, Progress
from cumulo.progress.streaks import calculate_streak
from cumulo.ranking import service as ranking
from cumulo.ranking.weeks import get_week_start


async def get_progress(db: AsyncSession, user: UserRow, now: datetime) -> Progress:
    week_start = get_week_start(now)
    weekly_score = await ranking.find_weekly_score(db, user.id, week_start)
    mistakes = await db.execute(
        select(MistakeRow.__table__)
        .where(MistakeRow.user_id == user.id, ~MistakeRow.cleared)
        .order_by(MistakeRow.last_seen_at, MistakeRow.question_id)
    )
    return Progress(
        total_xp=user.total_xp,
        rank_id=get_rank_id(user.total_xp),
        week_start=week_start,
        weekly_xp=weekly_score.xp if weekly_score else 0,
        streak_days=user.streak_days,
        last_active_date=user.last_active_date,
        mistakes=[Mistake.model_validate(row._asdict()) for row in mistakes],
    )


async def recompute_mistakes(db: AsyncSession, user_id: UUID, question_ids: list[str]) -> None:
    """Derive the entries from all stored answers, so that the upload order does not matter."""
    histories = await db.execute(
        select(
            AnswerRow.question_id,
            func.array_agg(AnswerRow.is_correct).aggregate_order_by(
                AttemptRow.submitted_at, AttemptRow.id
            ),
            func.max(AttemptRow.submitted_at),
        )
        .join_from(AnswerRow, AttemptRow)
        .where(AnswerRow.user_id == user_id, match_any(AnswerRow.question_id, question_ids))
        .group_by(AnswerRow.question_id)
    )
    rows = [
        {"user_id": user_id, **mistake.model_dump()}
        for question_id, outcomes, last_seen_at in histories
        if (mistake := calculate_mistake(question_id, outcomes, last_seen_at))
    ]
    await upsert_rows(db, MistakeRow, rows)


async def recompute_streak(db: AsyncSession, user: UserRow) -> None:
    active_dates = await db.scalars(
        select(AttemptRow.active_date).where(AttemptRow.user_id == user.id).distinct()
    )
    user.streak_days, user.last_active_date = calculate_streak(active_dates)
