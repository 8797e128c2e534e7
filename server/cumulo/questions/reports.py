from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.errors import NotFoundError
from cumulo.models import QuestionReportRow, QuestionVersionRow
from cumulo.questions.schemas import QuestionReportCreate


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
