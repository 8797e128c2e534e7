"""The weekly ranking. Scores are keyed by week, so it resets without a job."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.models import UserRow, WeeklyScoreRow
from cumulo.progress.ranks import get_rank_id
from cumulo.ranking.schemas import Ranking, RankingEntry
from cumulo.ranking.weeks import get_reset_time, get_week_start

ENTRY_COUNT = 50

SELECT_SCORE = select(WeeklyScoreRow).filter_by(
    user_id=bindparam("user_id"), week_start=bindparam("week_start")
)
INSERT_SCORE = insert(WeeklyScoreRow)
ADD_TO_SCORE = INSERT_SCORE.on_conflict_do_update(
    index_elements=[WeeklyScoreRow.user_id, WeeklyScoreRow.week_start],
    set_={
        "xp": WeeklyScoreRow.xp + INSERT_SCORE.excluded.xp,
        "xp_updated_at": INSERT_SCORE.excluded.xp_updated_at,
    },
)


async def add_weekly_xp(db: AsyncSession, user_id: UUID, xp: int, now: datetime) -> None:
    score = {"user_id": user_id, "week_start": get_week_start(now), "xp": xp, "xp_updated_at": now}
    await db.execute(ADD_TO_SCORE, score)


async def find_weekly_score(
    db: AsyncSession, user_id: UUID, week_start: date
) -> WeeklyScoreRow | None:
    return await db.scalar(SELECT_SCORE, {"user_id": user_id, "week_start": week_start})


async def get_ranking(db: AsyncSession, user: UserRow, now: datetime) -> Ranking:
    week_start = get_week_start(now)
    score = await find_weekly_score(db, user.id, week_start)
    return Ranking(
        entries=await list_top_entries(db, week_start),
        current_user=RankingEntry(
            position=await get_position(db, score) if score else None,
            display_name=user.display_name,
            rank_id=get_rank_id(user.total_xp),
            xp=score.xp if score else 0,
        ),
        resets_at=get_reset_time(week_start),
    )


async def list_top_entries(db: AsyncSession, week_start: date) -> list[RankingEntry]:
    rows = await db.execute(
        select(UserRow.display_name, UserRow.total_xp, WeeklyScoreRow.xp)
        .join_from(WeeklyScoreRow, UserRow)
        .where(WeeklyScoreRow.week_start == week_start)
        .order_by(WeeklyScoreRow.xp.desc(), WeeklyScoreRow.xp_updated_at, WeeklyScoreRow.user_id)
        .limit(ENTRY_COUNT)
    )
    return [
        RankingEntry(position=position, display_name=name, rank_id=get_rank_id(total_xp), xp=xp)
        for position, (name, total_xp, xp) in enumerate(rows, start=1)
    ]


async def get_position(db: AsyncSession, score: WeeklyScoreRow) -> int:
    # Each count is one range of the ranking index. A single count with OR would not be.
    week_count = select(func.count()).where(WeeklyScoreRow.week_start == score.week_start)
    higher_count = week_count.where(WeeklyScoreRow.xp > score.xp)
    earlier_tie_count = week_count.where(
        WeeklyScoreRow.xp == score.xp,
        tuple_(WeeklyScoreRow.xp_updated_at, WeeklyScoreRow.user_id)
        < (score.xp_updated_at, score.user_id),
    )
    counts = await db.execute(
        select(higher_count.scalar_subquery(), earlier_tie_count.scalar_subquery())
    )
    ahead_count: int = sum(counts.one())
    return ahead_count + 1
