from datetime import datetime

from fastapi import HTTPException
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.content.schemas import QuestionContent
from cumulo.content.service import Origin, extract_content, lock_content, save_questions
from cumulo.models import QuestionRow, QuestionVersionRow


async def get_question(db: AsyncSession, question_id: str) -> QuestionRow:
    question = await db.get(QuestionRow, question_id)
    if question is None:
        raise HTTPException(404)
    return question


async def lock_question(db: AsyncSession, question_id: str) -> QuestionRow:
    """Return the question, which nobody else can change until the transaction ends."""
    await lock_content(db)
    return await get_question(db, question_id)


async def get_published_option_keys(db: AsyncSession, question_id: str) -> set[str]:
    query = select(QuestionVersionRow.option_keys).filter_by(question_id=question_id)
    return {key for keys in await db.scalars(query) for key in keys}


async def add_question(db: AsyncSession, draft: QuestionContent, now: datetime) -> str:
    """Save `draft` under the first unused id of the form `<draft.id>-e001`, and return that id.

    The "e" keeps it apart from the ids that a later release of the shipped banks adds.
    """
    await lock_content(db)
    id_prefix = f"{draft.id}-e"
    rows = await db.scalars(select(QuestionRow).where(QuestionRow.id.startswith(id_prefix)))
    digest_by_id = {row.id: extract_content(row).calculate_digest() for row in rows}
    for number in range(1, len(digest_by_id) + 2):
        question = draft.model_copy(update={"id": f"{id_prefix}{number:03}"})
        # An equal digest means that the same form was submitted twice.
        if digest_by_id.get(question.id) in (None, question.calculate_digest()):
            break
    await save_questions(db, [question], Origin.EDITOR, now)
    return question.id


async def set_retired(db: AsyncSession, question_id: str, now: datetime, *, retired: bool) -> None:
    question = extract_content(await lock_question(db, question_id))
    await save_questions(db, [question.model_copy(update={"retired": retired})], Origin.EDITOR, now)
