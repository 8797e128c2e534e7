from collections.abc import Sequence
from datetime import datetime

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.bulk_statements import match_any
from cumulo.content.question_files import Fault, ParseResult, QuestionFile, parse_question_files
from cumulo.content.service import Origin, SaveResult, extract_content, lock_content, save_questions
from cumulo.models import QuestionRow


class InvalidUploadError(Exception):
    def __init__(self, faults: list[Fault]) -> None:
        super().__init__(f"The upload has {len(faults)} faults.")
        self.faults = faults


async def find_version_faults(db: AsyncSession, parsed: ParseResult) -> list[Fault]:
    """Report each question that would overwrite a change made after it was downloaded."""
    downloaded_by_id = {question.id: question for question in parsed.questions if question.version}
    rows = await db.scalars(
        select(QuestionRow)
        .where(match_any(QuestionRow.id, list(downloaded_by_id)))
        .order_by(QuestionRow.id)
    )
    faults = []
    for row in rows:
        question = downloaded_by_id[row.id]
        if (
            question.version != row.version
            and question.calculate_digest() != extract_content(row).calculate_digest()
        ):
            message = (
                f"is {question.version}, but the question has changed since; download it again, "
                f"or write version {row.version} to replace that change"
            )
            faults.append(
                Fault(parsed.file_name_by_question_id[row.id], row.id, "version", message)
            )
    return faults


async def import_files(
    db: AsyncSession, files: Sequence[QuestionFile], now: datetime
) -> SaveResult:
    """Save every question of `files`, or save none and raise InvalidUploadError."""
    parsed = await run_in_threadpool(parse_question_files, files)
    await lock_content(db)
    if faults := parsed.faults + await find_version_faults(db, parsed):
        raise InvalidUploadError(faults)
    return await save_questions(db, parsed.questions, Origin.EDITOR, now)
