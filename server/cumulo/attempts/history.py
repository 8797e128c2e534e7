from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from cumulo.attempts.schemas import Attempt, AttemptPage, AttemptQuestions
from cumulo.errors import NotFoundError
from cumulo.explanations import service as explanations
from cumulo.models import AnswerRow, AttemptRow, QuestionRow, UserRow
from cumulo.questions.schemas import Question

PAGE_SIZE = 50

SELECT_ATTEMPTS = select(AttemptRow).options(selectinload(AttemptRow.answers))
SELECT_ATTEMPT = SELECT_ATTEMPTS.filter_by(user_id=bindparam("user_id"), id=bindparam("attempt_id"))


async def find_attempt(db: AsyncSession, user_id: UUID, attempt_id: UUID) -> Attempt | None:
    row = await db.scalar(SELECT_ATTEMPT, {"user_id": user_id, "attempt_id": attempt_id})
    return Attempt.model_validate(row) if row else None


async def get_attempt_page(db: AsyncSession, user: UserRow, cursor: int) -> AttemptPage:
    # After a restore from a backup, a device's cursor can be ahead and would skip new attempts.
    if cursor > user.attempt_count:
        cursor = 0
    result = await db.scalars(
        SELECT_ATTEMPTS.where(AttemptRow.user_id == user.id, AttemptRow.sequence_number > cursor)
        .order_by(AttemptRow.sequence_number)
        .limit(PAGE_SIZE + 1)
    )
    rows = result.all()
    page_rows = rows[:PAGE_SIZE]
    return AttemptPage(
        attempts=[Attempt.model_validate(row) for row in page_rows],
        cursor=page_rows[-1].sequence_number if page_rows else cursor,
        has_more=len(rows) > PAGE_SIZE,
    )


async def get_attempt_questions(
    db: AsyncSession, user_id: UUID, attempt_id: UUID
) -> AttemptQuestions:
    rows = await db.scalars(
        select(QuestionRow)
        .join(AnswerRow, AnswerRow.question_id == QuestionRow.id)
        .where(AnswerRow.user_id == user_id, AnswerRow.attempt_id == attempt_id)
        .order_by(AnswerRow.position)
    )
    questions = [Question.model_validate(row) for row in rows]
    if not questions:
        raise NotFoundError(f"id: attempt {attempt_id} does not exist")
    question_ids = [question.id for question in questions]
    return AttemptQuestions(
        questions=questions,
        explanations=await explanations.list_explanations(db, user_id, question_ids),
    )
