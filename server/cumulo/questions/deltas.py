from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.errors import NotFoundError
from cumulo.models import CertificationRow, ContentRevisionRow, QuestionRow
from cumulo.questions.schemas import Question, QuestionDelta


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
