from datetime import datetime

from pydantic import AwareDatetime, NonNegativeInt
from sqlalchemy import delete, text
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.entitlements.service import grant_premium
from cumulo.enums import Locale
from cumulo.models import AiUsageRow, UserRow, WeeklyScoreRow
from cumulo.profiles.schemas import DisplayName, ProfileUpdate
from cumulo.profiles.service import get_or_create_user, update_profile
from cumulo.ranking.service import add_weekly_xp
from cumulo.ranking.weeks import get_week_start
from cumulo.schemas import ApiModel, ContentId, EmailAddress
from dev.history import seed_history

DEFAULT_CERTIFICATION_ID = "clf-c02"


class AccountSeed(ApiModel, extra="forbid"):
    """An omitted field keeps its value. `totalXp` and `weeklyXp` override what history earned."""

    email: EmailAddress
    display_name: DisplayName | None = None
    certification_id: ContentId | None = None
    locale: Locale | None = None
    total_xp: NonNegativeInt | None = None
    weekly_xp: NonNegativeInt | None = None
    premium_until: AwareDatetime | None = None
    ai_usage_count: NonNegativeInt | None = None
    is_editor: bool | None = None
    attempt_count: NonNegativeInt | None = None


async def seed_account(db: AsyncSession, seed: AccountSeed, now: datetime) -> UserRow:
    user = await get_or_create_user(db, seed.email, Locale.ENGLISH, now)
    profile_fields = seed.model_dump(include=set(ProfileUpdate.model_fields), exclude_none=True)
    await update_profile(db, user.id, ProfileUpdate(**profile_fields))

    if seed.premium_until is not None:
        await grant_premium(db, user.id, seed.premium_until, now)
    if seed.attempt_count:
        user.certification_id = user.certification_id or DEFAULT_CERTIFICATION_ID
        await seed_history(db, user, user.certification_id, seed.attempt_count, now)
    if seed.total_xp is not None:
        user.total_xp = seed.total_xp
    if seed.weekly_xp is not None:
        await set_weekly_xp(db, user, seed.weekly_xp, now)
    if seed.ai_usage_count is not None:
        await db.merge(AiUsageRow(user_id=user.id, utc_date=now.date(), count=seed.ai_usage_count))
    if seed.is_editor is not None:
        user.is_editor = seed.is_editor
    return user


async def set_weekly_xp(db: AsyncSession, user: UserRow, xp: int, now: datetime) -> None:
    week_start = get_week_start(now)
    await db.execute(delete(WeeklyScoreRow).filter_by(user_id=user.id, week_start=week_start))
    if xp > 0:
        await add_weekly_xp(db, user.id, xp, now)


async def delete_all_accounts(db: AsyncSession) -> None:
    # Waits for requests in progress, whose row locks could deadlock with the cascade.
    await db.execute(text("LOCK TABLE users"))
    await db.execute(delete(UserRow))
