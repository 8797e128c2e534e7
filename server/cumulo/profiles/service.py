from datetime import datetime
from uuid import UUID

from pydantic import MISSING
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.enums import Locale
from cumulo.errors import AccountDeletedError
from cumulo.models import SignInRequestRow, UserRow
from cumulo.profiles.display_names import generate_display_name
from cumulo.profiles.schemas import ProfileUpdate
from cumulo.questions.certifications import get_certification


async def find_user_by_email(db: AsyncSession, email: str) -> UserRow | None:
    return await db.scalar(select(UserRow).where(UserRow.email == email))


async def get_or_create_user(
    db: AsyncSession, email: str, locale: Locale, now: datetime
) -> UserRow:
    users = await db.scalars(
        insert(UserRow)
        .values(email=email, display_name=generate_display_name(), locale=locale, created_at=now)
        # Unlike DO NOTHING, this no-op update returns the existing row.
        .on_conflict_do_update(index_elements=[UserRow.email], set_={"email": email})
        .returning(UserRow)
    )
    return users.one()


async def lock_user(db: AsyncSession, user_id: UUID) -> UserRow:
    """Reload the user's row under a lock, which serializes changes to one account."""
    user = await db.get(
        UserRow, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise AccountDeletedError
    return user


async def update_profile(db: AsyncSession, user_id: UUID, changes: ProfileUpdate) -> UserRow:
    if changes.certification_id is not MISSING:
        await get_certification(db, changes.certification_id)
    user = await lock_user(db, user_id)
    for field, value in changes.model_dump().items():
        setattr(user, field, value)
    return user


async def set_editor_role(db: AsyncSession, user_id: UUID, *, is_editor: bool) -> None:
    user = await lock_user(db, user_id)
    user.is_editor = is_editor


async def delete_account(db: AsyncSession, email: str) -> None:
    """Delete every row of the account with `email`, if there is one. Foreign keys cascade."""
    await db.execute(delete(SignInRequestRow).where(SignInRequestRow.email == email))
    await db.execute(delete(UserRow).where(UserRow.email == email))
