"""The problems that learners report. Editors do not see who reported one."""

from uuid import UUID

from fastapi import APIRouter, HTTPException, Response
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.admin.responses import build_redirect
from cumulo.dependencies import Database, Now
from cumulo.models import QuestionReportRow, QuestionRow

IS_OPEN = QuestionReportRow.resolved_at.is_(None)
NEWEST_FIRST = (QuestionReportRow.created_at.desc(), QuestionReportRow.id)

router = APIRouter()


async def count_open_reports(db: AsyncSession) -> int:
    return (await db.scalars(select(func.count(QuestionReportRow.id)).where(IS_OPEN))).one()


async def list_latest_open_reports(
    db: AsyncSession, max_count: int
) -> list[tuple[QuestionReportRow, str]]:
    """Return each report with the topic of its question."""
    rows = await db.execute(
        select(QuestionReportRow, QuestionRow.topic)
        .join(QuestionRow, QuestionRow.id == QuestionReportRow.question_id)
        .where(IS_OPEN)
        .order_by(*NEWEST_FIRST)
        .limit(max_count)
    )
    return [(report, topic) for report, topic in rows]


async def list_question_reports(db: AsyncSession, question_id: str) -> list[QuestionReportRow]:
    query = select(QuestionReportRow).filter_by(question_id=question_id).order_by(*NEWEST_FIRST)
    return list(await db.scalars(query))


@router.post("/reports/{report_id}/resolve")
async def resolve_report(report_id: UUID, db: Database, now: Now) -> Response:
    report = await db.get(QuestionReportRow, report_id)
    if report is None:
        raise HTTPException(404)
    report.resolved_at = report.resolved_at or now
    return build_redirect(f"/admin/questions/{report.question_id}")
