from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from cumulo import errors
from cumulo.attempts import history, upload
from cumulo.attempts.schemas import (
    AttemptPage,
    AttemptQuestions,
    AttemptUpload,
    AttemptUploadResult,
)
from cumulo.auth.dependencies import SESSION_ERRORS, CurrentUser
from cumulo.dependencies import Database, Now
from cumulo.schemas import MAX_INT32

router = APIRouter(prefix="/attempts", tags=["attempts"], responses=SESSION_ERRORS)


@router.post(
    "",
    responses=errors.document_errors(
        errors.PremiumRequiredError,
        errors.UnknownCertificationError,
        errors.UnknownQuestionError,
        errors.DuplicateQuestionError,
        errors.CertificationMismatchError,
        errors.InvalidOptionError,
    ),
)
async def upload_attempt(
    body: AttemptUpload, user: CurrentUser, db: Database, now: Now
) -> AttemptUploadResult:
    """Score and store a finished attempt. Repeating an `id` returns the stored attempt."""
    return await upload.upload_attempt(db, user.id, body, now)


@router.get("")
async def list_attempts(
    user: CurrentUser,
    db: Database,
    since: Annotated[
        int, Query(ge=0, le=MAX_INT32, description="The `cursor` of the previous page.")
    ] = 0,
) -> AttemptPage:
    return await history.get_attempt_page(db, user, since)


@router.get("/{id}/questions", responses=errors.document_errors(errors.NotFoundError))
async def get_attempt_questions(id: UUID, user: CurrentUser, db: Database) -> AttemptQuestions:
    """Return the current text of the attempt's questions, and the user's AI explanations."""
    return await history.get_attempt_questions(db, user.id, id)
