from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from cumulo.errors import UnknownCertificationError
from cumulo.models import CertificationRow, QuestionRow
from cumulo.questions.schemas import Certification, Domain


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
