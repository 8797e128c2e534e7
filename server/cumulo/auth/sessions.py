from datetime import datetime, timedelta

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.auth.schemas import SignInResponse
from cumulo.enums import SessionScope
from cumulo.errors import AccountDeletedError, UnauthorizedError
from cumulo.models import SessionRow, UserRow
from cumulo.profiles.schemas import Profile
from cumulo.tokens import generate_token, hash_secret

IDLE_TIMEOUT = timedelta(days=30)
# Extending a session on every request would turn each read into a write.
EXTENSION_INTERVAL = timedelta(hours=1)

SELECT_SESSION = (
    select(SessionRow.expires_at, UserRow)
    .outerjoin_from(SessionRow, UserRow)
    .where(SessionRow.token_hash == bindparam("token_hash"), SessionRow.scope == bindparam("scope"))
)


async def create_session(
    db: AsyncSession, user: UserRow, now: datetime, scope: SessionScope = SessionScope.API
) -> SignInResponse:
    token = generate_token()
    db.add(
        SessionRow(
            token_hash=hash_secret(token),
            user_id=user.id,
            scope=scope,
            expires_at=now + IDLE_TIMEOUT,
        )
    )
    return SignInResponse(session_token=token, profile=Profile.model_validate(user))


async def authenticate_session(
    db: AsyncSession, token: str, now: datetime, scope: SessionScope = SessionScope.API
) -> UserRow:
    """Return the user of `token`. Call it before any write, since extending the session commits."""
    token_hash = hash_secret(token)
    result = await db.execute(SELECT_SESSION, {"token_hash": token_hash, "scope": scope})
    expires_at, user = result.one_or_none() or (None, None)
    if expires_at is None or expires_at <= now:
        raise UnauthorizedError("The session token is unknown or has expired.")
    if user is None:
        raise AccountDeletedError
    if expires_at <= now + IDLE_TIMEOUT - EXTENSION_INTERVAL:
        await db.execute(
            update(SessionRow)
            .filter_by(token_hash=token_hash)
            .values(expires_at=now + IDLE_TIMEOUT)
        )
        await db.commit()
    return user


async def delete_session(db: AsyncSession, token: str) -> None:
    await db.execute(delete(SessionRow).where(SessionRow.token_hash == hash_secret(token)))
