from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from cumulo.enums import CodePurpose, EntitlementSource, Locale, SessionScope
from cumulo.models.base import Base, CertificationId, GeneratedId, UserId


class UserRow(Base):
    __tablename__ = "users"

    id: Mapped[GeneratedId]
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    certification_id: Mapped[CertificationId | None]
    reminder_time: Mapped[str | None]
    locale: Mapped[Locale]
    is_editor: Mapped[bool] = mapped_column(default=False)
    total_xp: Mapped[int] = mapped_column(BigInteger, default=0)
    streak_days: Mapped[int] = mapped_column(default=0)
    last_active_date: Mapped[date | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]


class SessionRow(Base):
    __tablename__ = "sessions"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    # Null after account deletion, which lets the user's other devices learn of it.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    scope: Mapped[SessionScope]
    expires_at: Mapped[datetime]


class SignInRequestRow(Base):
    __tablename__ = "sign_in_requests"

    request_token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose]
    email: Mapped[str]
    locale: Mapped[Locale]
    code_hash: Mapped[bytes]
    link_token_hash: Mapped[bytes]
    failure_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class PasskeyRow(Base):
    __tablename__ = "passkeys"

    id: Mapped[GeneratedId]
    user_id: Mapped[UserId] = mapped_column(index=True)
    credential_id: Mapped[bytes] = mapped_column(unique=True)
    public_key: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime | None]


class PasskeyChallengeRow(Base):
    __tablename__ = "passkey_challenges"

    id: Mapped[GeneratedId]
    # Set for a registration, and null for a sign-in.
    user_id: Mapped[UserId | None]
    challenge: Mapped[bytes]
    expires_at: Mapped[datetime]


class RateLimitRow(Base):
    __tablename__ = "rate_limits"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    count: Mapped[int]
    expires_at: Mapped[datetime]


class EntitlementRow(Base):
    """One subscription or manual grant. A user's entitlement is their row that expires last."""

    __tablename__ = "entitlements"
    __table_args__ = (UniqueConstraint("source", "transaction_id"),)

    id: Mapped[GeneratedId]
    user_id: Mapped[UserId] = mapped_column(index=True)
    source: Mapped[EntitlementSource]
    # Null for a manual grant, and once the subscription has moved to another account.
    transaction_id: Mapped[str | None]
    product_id: Mapped[str | None]
    expires_at: Mapped[datetime]
    updated_at: Mapped[datetime]
