"""Fixed-window rate limits, counted in PostgreSQL so that all workers share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.errors import RateLimitedError
from cumulo.models import RateLimitRow
from cumulo.tokens import hash_secret


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta

    def hash_key(self, subject: str | UUID) -> bytes:
        # Subjects include e-mail and IP addresses, and rows outlive a deleted account.
        return hash_secret(f"{self.name}:{subject}")


@dataclass(frozen=True)
class RateLimits:
    client_requests: RateLimit = RateLimit("sign-in requests", 60, timedelta(minutes=15))
    emails: RateLimit = RateLimit("e-mails to this address", 5, timedelta(minutes=15))
    wrong_codes: RateLimit = RateLimit("wrong codes for this address", 20, timedelta(days=1))
    question_reports: RateLimit = RateLimit("question reports", 30, timedelta(hours=1))
    ai_requests: RateLimit = RateLimit("AI requests", 30, timedelta(minutes=1))
    purchase_verifications: RateLimit = RateLimit("purchase verifications", 30, timedelta(hours=1))


async def consume_rate_limit(
    db: AsyncSession, limit: RateLimit, subject: str | UUID, now: datetime
) -> None:
    """Count one use of `limit` by `subject`, or raise RateLimitedError.

    The count is part of the caller's transaction, so it holds only if that commits.
    """
    window_end = now + limit.window
    is_expired = RateLimitRow.expires_at <= now
    result = await db.execute(
        insert(RateLimitRow)
        .values(key_hash=limit.hash_key(subject), count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitRow.key_hash],
            set_={
                "count": case((is_expired, 1), else_=RateLimitRow.count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitRow.expires_at),
            },
        )
        .returning(RateLimitRow.count, RateLimitRow.expires_at)
    )
    count, expires_at = result.one()
    if count > limit.max_count:
        retry_seconds = math.ceil((expires_at - now).total_seconds())
        raise RateLimitedError(
            f"Too many {limit.name}. Retry in {retry_seconds} seconds.",
            {"Retry-After": str(retry_seconds)},
        )


async def refund_rate_limit(db: AsyncSession, limit: RateLimit, subject: str | UUID) -> None:
    await db.execute(
        update(RateLimitRow)
        .where(RateLimitRow.key_hash == limit.hash_key(subject))
        .values(count=RateLimitRow.count - 1)
    )
