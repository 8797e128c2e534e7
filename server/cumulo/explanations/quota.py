"""The number of AI explanations that an account may generate per UTC day."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.entitlements import service as entitlements
from cumulo.errors import AiQuotaExceededError
from cumulo.explanations.schemas import AiUsage
from cumulo.models import AiUsageRow

FREE_DAILY_LIMIT = 3


async def get_daily_limit(db: AsyncSession, user_id: UUID, now: datetime) -> int | None:
    entitlement = await entitlements.get_entitlement(db, user_id, now)
    return None if entitlement.is_premium else FREE_DAILY_LIMIT


async def get_usage(db: AsyncSession, user_id: UUID, now: datetime) -> AiUsage:
    count = await db.scalar(
        select(AiUsageRow.count).filter_by(user_id=user_id, utc_date=now.date())
    )
    return AiUsage(date=now.date(), count=count or 0, limit=await get_daily_limit(db, user_id, now))


async def consume_quota(db: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Check and count in one statement, so that simultaneous requests cannot exceed the limit."""
    limit = await get_daily_limit(db, user_id, now)
    count = await db.scalar(
        insert(AiUsageRow)
        .values(user_id=user_id, utc_date=now.date(), count=1)
        .on_conflict_do_update(
            index_elements=[AiUsageRow.user_id, AiUsageRow.utc_date],
            set_={"count": AiUsageRow.count + 1},
            where=None if limit is None else AiUsageRow.count < limit,
        )
        .returning(AiUsageRow.count)
    )
    if count is None:
        raise AiQuotaExceededError(f"The limit of {limit} AI explanations per UTC day is used up.")


async def refund_quota(db: AsyncSession, user_id: UUID, consumed_at: datetime) -> None:
    await db.execute(
        update(AiUsageRow)
        .filter_by(user_id=user_id, utc_date=consumed_at.date())
        .values(count=AiUsageRow.count - 1)
    )
