from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from cumulo.errors import NotFoundError, UnknownCertificationError
from cumulo.models import (
    CertificationRow,
    ContentRevisionRow,
    QuestionReportRow,
    QuestionRow,
    QuestionVersionRow,
)
from cumulo.questions.schemas import (
    Certification,
    Domain,
    Question,
    QuestionDelta,
    QuestionReportCreate,
)


async def get_certification(db: AsyncSession, certification_id: str) -> CertificationRow:
    certification = await db.get(CertificationRow, certification_id)
    if certification is None:
        raise UnknownCertificationError(f"certificationId: {certification_id} does not exist")
    return certification


async def list_certifications(db: AsyncSession) -> list[Certification]:
    active_count = select(func.count()).where(
        QuestionRow.certification_id == CertificationRow.id, ~QuestionRow.retired
    )
    result = await db.execute(
        select(
            CertificationRow,
            active_count.scalar_subquery(),
            active_count.where(QuestionRow.is_free).scalar_subquery(),
        )
        .options(selectinload(CertificationRow.domains))
        .order_by(CertificationRow.id)
    )
    return [
        Certification(
            id=row.id,
            code=row.code,
            name=row.name,
            pass_mark_pct=row.pass_mark_pct,
            time_limit_min=row.time_limit_min,
            full_length=row.full_length,
            question_count=question_count,
            free_question_count=free_question_count,
            domains=[Domain.model_validate(domain) for domain in row.domains],
        )
        for row, question_count, free_question_count in result
    ]


def parse_cursor(cursor: str | None, scope: str, current_revision: int) -> int | None:
    """Return the revision of `cursor`, or None if a delta cannot continue from it.

    That is so for a cursor of another certification or tier, and for one that is ahead of the
    database, as it is after a restore from a backup.
    """
    cursor_scope, _, revision = (cursor or "").rpartition(":")
    if cursor_scope == scope and revision.isdecimal() and int(revision) <= current_revision:
        return int(revision)
    return None


async def get_question_delta(
    db: AsyncSession, certification_id: str, cursor: str | None, *, is_premium: bool
) -> QuestionDelta:
    if await db.get(CertificationRow, certification_id) is None:
        raise NotFoundError(f"cert: {certification_id} does not exist")

    # The revision is read first: a change that commits in between is then sent twice, not missed.
    current_revision = (await db.scalars(select(ContentRevisionRow.revision))).one()
    scope = f"{certification_id}:{'premium' if is_premium else 'free'}"
    since_revision = parse_cursor(cursor, scope, current_revision)

    is_drawable = ~QuestionRow.retired if is_premium else ~QuestionRow.retired & QuestionRow.is_free
    changed_questions = (
        select(QuestionRow)
        .where(
            QuestionRow.certification_id == certification_id,
            QuestionRow.revision > (since_revision or 0),
        )
        .order_by(QuestionRow.id)
    )
    rows = await db.scalars(changed_questions.where(is_drawable))
    removed_ids: list[str] = []
    if since_revision is not None:
        removed_ids += await db.scalars(
            changed_questions.with_only_columns(QuestionRow.id).where(~is_drawable)
        )
    return QuestionDelta(
        questions=[Question.model_validate(row) for row in rows],
        removed_ids=removed_ids,
        cursor=f"{scope}:{current_revision}",
        is_snapshot=since_revision is None,
    )


async def create_report(
    db: AsyncSession, user_id: UUID, question_id: str, report: QuestionReportCreate, now: datetime
) -> None:
    if await db.get(QuestionVersionRow, (question_id, report.question_version)) is None:
        raise NotFoundError(
            f"questionVersion: {question_id} version {report.question_version} does not exist"
        )
    db.add(
        QuestionReportRow(
            user_id=user_id,
            question_id=question_id,
            question_version=report.question_version,
            reason=report.reason,
            comment=report.comment or None,
            created_at=now,
        )
    )
