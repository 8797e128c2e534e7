from datetime import datetime
from typing import TypedDict

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cumulo.enums import Difficulty, QuestionType, ReportReason
from cumulo.models.base import Base, CertificationId, GeneratedId, QuestionId, UserId


class OptionData(TypedDict):
    key: str
    text: str
    rationale: str


class ReferenceData(TypedDict):
    title: str
    url: str


def create_version_foreign_key() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["question_id", "question_version"],
        ["question_versions.question_id", "question_versions.version"],
    )


class DomainRow(Base):
    __tablename__ = "domains"

    id: Mapped[str] = mapped_column(primary_key=True)
    certification_id: Mapped[CertificationId]
    name: Mapped[str]
    weight_pct: Mapped[int]


class CertificationRow(Base):
    __tablename__ = "certifications"

    id: Mapped[str] = mapped_column(primary_key=True)
    code: Mapped[str]
    name: Mapped[str]
    pass_mark_pct: Mapped[int]
    time_limit_min: Mapped[int]
    full_length: Mapped[int]

    domains: Mapped[list[DomainRow]] = relationship(lazy="raise", order_by=DomainRow.id)


class ContentRevisionRow(Base):
    """A single-row counter. Its lock orders content changes as they commit; a sequence can't."""

    __tablename__ = "content_revision"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    revision: Mapped[int]


class QuestionRow(Base):
    """The current version of a question. Rows are retired, and never deleted."""

    __tablename__ = "questions"
    __table_args__ = (Index(None, "certification_id", "revision"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    certification_id: Mapped[CertificationId]
    domain_id: Mapped[str] = mapped_column(ForeignKey("domains.id"))
    task_id: Mapped[str]
    topic: Mapped[str]
    difficulty: Mapped[Difficulty]
    is_free: Mapped[bool]
    stem: Mapped[str]
    options: Mapped[list[OptionData]] = mapped_column(JSONB)
    correct_keys: Mapped[list[str]]
    explanation: Mapped[str]
    keywords: Mapped[list[str]]
    reference: Mapped[ReferenceData] = mapped_column(JSONB)
    retired: Mapped[bool]
    version: Mapped[int]
    revision: Mapped[int]
    # The digest of the content last taken from the shipped banks. Content that no longer has this
    # digest is an editor's edit. Null for a question that an editor added.
    shipped_digest: Mapped[str | None]
    updated_at: Mapped[datetime]

    @property
    def required_count(self) -> int:
        return len(self.correct_keys)

    @property
    def type(self) -> QuestionType:
        return QuestionType.SINGLE if self.required_count == 1 else QuestionType.MULTI


class QuestionVersionRow(Base):
    """What scoring and access control need from every version that was ever published."""

    __tablename__ = "question_versions"

    question_id: Mapped[QuestionId] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    certification_id: Mapped[CertificationId]
    domain_id: Mapped[str] = mapped_column(ForeignKey("domains.id"))
    option_keys: Mapped[list[str]]
    correct_keys: Mapped[list[str]]
    is_free: Mapped[bool]
    published_at: Mapped[datetime]


class QuestionReportRow(Base):
    __tablename__ = "question_reports"
    __table_args__ = (create_version_foreign_key(),)

    id: Mapped[GeneratedId]
    user_id: Mapped[UserId] = mapped_column(index=True)
    question_id: Mapped[str] = mapped_column(index=True)
    question_version: Mapped[int]
    reason: Mapped[ReportReason]
    comment: Mapped[str | None]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]
