from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKeyConstraint, Index, UniqueConstraint, desc
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cumulo.enums import AttemptMode, AttemptState, Locale, RejectionReason
from cumulo.models.base import Base, CertificationId, QuestionId, UserId
from cumulo.models.content import create_version_foreign_key


class AnswerRow(Base):
    __tablename__ = "attempt_answers"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "attempt_id"], ["attempts.user_id", "attempts.id"], ondelete="CASCADE"
        ),
        create_version_foreign_key(),
        # Covers the query that recomputes mistakes, which reads every past answer to a question.
        Index(None, "user_id", "question_id", postgresql_include=["attempt_id", "is_correct"]),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    attempt_id: Mapped[UUID] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    question_id: Mapped[str]
    question_version: Mapped[int]
    domain_id: Mapped[str]
    option_order: Mapped[list[str]]
    selected_keys: Mapped[list[str]]
    flagged: Mapped[bool]
    is_correct: Mapped[bool]
    answered_at: Mapped[datetime | None]


class AttemptRow(Base):
    __tablename__ = "attempts"
    __table_args__ = (UniqueConstraint("user_id", "sequence_number"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    # The device chooses the id, so it is unique only within an account.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The upload order within the account, which is the history cursor.
    sequence_number: Mapped[int]
    certification_id: Mapped[CertificationId]
    mode: Mapped[AttemptMode]
    length: Mapped[int]
    timed: Mapped[bool]
    state: Mapped[AttemptState]
    started_at: Mapped[datetime]
    submitted_at: Mapped[datetime]
    utc_offset_minutes: Mapped[int]
    # The local date that counts toward the streak. Null if no question was answered.
    active_date: Mapped[date | None]
    score_pct: Mapped[int]
    passed: Mapped[bool]
    xp_earned: Mapped[int]
    rejection_reason: Mapped[RejectionReason | None]

    answers: Mapped[list[AnswerRow]] = relationship(
        lazy="raise", order_by=AnswerRow.position, viewonly=True
    )


class MistakeRow(Base):
    __tablename__ = "mistakes"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    question_id: Mapped[QuestionId] = mapped_column(primary_key=True)
    wrong_count: Mapped[int]
    consecutive_correct: Mapped[int]
    cleared: Mapped[bool]
    last_seen_at: Mapped[datetime]


class WeeklyScoreRow(Base):
    __tablename__ = "weekly_scores"
    __table_args__ = (
        Index("ix_weekly_scores_ranking", "week_start", desc("xp"), "xp_updated_at", "user_id"),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    week_start: Mapped[date] = mapped_column(primary_key=True)
    xp: Mapped[int] = mapped_column(BigInteger)
    xp_updated_at: Mapped[datetime]


class AiExplanationRow(Base):
    __tablename__ = "ai_explanations"
    __table_args__ = (create_version_foreign_key(),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    question_id: Mapped[str] = mapped_column(primary_key=True)
    question_version: Mapped[int] = mapped_column(primary_key=True)
    # The sorted keys as one string, such as "BD".
    selection: Mapped[str] = mapped_column(primary_key=True)
    locale: Mapped[Locale] = mapped_column(primary_key=True)
    text: Mapped[str]
    created_at: Mapped[datetime]

    @property
    def selected_keys(self) -> list[str]:
        return list(self.selection)


class AiUsageRow(Base):
    __tablename__ = "ai_usage"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    utc_date: Mapped[date] = mapped_column(primary_key=True)
    count: Mapped[int]
