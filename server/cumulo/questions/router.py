from typing import Annotated

from fastapi import APIRouter, Query

from cumulo.auth.dependencies import SESSION_ERRORS, CurrentUser
from cumulo.dependencies import AppIntegrations, Database, Now
from cumulo.entitlements import service as entitlements
from cumulo.errors import NotFoundError, RateLimitedError, document_errors
from cumulo.questions import certifications, deltas, reports
from cumulo.questions.schemas import Certification, QuestionDelta, QuestionReportCreate
from cumulo.rate_limits import consume_rate_limit
from cumulo.schemas import ContentId

router = APIRouter(tags=["questions"], responses=SESSION_ERRORS)


@router.get("/certifications")
async def list_certifications(_: CurrentUser, db: Database) -> list[Certification]:
    return await certifications.list_certifications(db)


@router.get("/questions", responses=document_errors(NotFoundError))
async def get_questions(
    user: CurrentUser,
    db: Database,
    now: Now,
    cert: ContentId,
    since: Annotated[
        str | None, Query(max_length=200, description="The `cursor` of the previous response.")
    ] = None,
) -> QuestionDelta:
    entitlement = await entitlements.get_entitlement(db, user.id, now)
    return await deltas.get_question_delta(db, cert, since, is_premium=entitlement.is_premium)


@router.post(
    "/questions/{id}/reports",
    status_code=204,
    responses=document_errors(NotFoundError, RateLimitedError),
)
async def report_question(
    id: ContentId,
    body: QuestionReportCreate,
    user: CurrentUser,
    db: Database,
    integrations: AppIntegrations,
    now: Now,
) -> None:
    await consume_rate_limit(db, integrations.rate_limits.question_reports, user.id, now)
    await reports.create_report(db, user.id, id, body, now)
