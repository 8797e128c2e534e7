"""The published versions of questions, against which uploads are validated and scored."""

from collections.abc import Mapping
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.models import QuestionVersionRow


class QuestionVersion(NamedTuple):
    """A tuple loads and reads much faster than an ORM object, and each answer needs one."""

    question_id: str
    version: int
    certification_id: str
    domain_id: str
    option_keys: list[str]
    correct_keys: list[str]
    is_free: bool
    published_at: datetime


QuestionVersions = Mapping[tuple[str, int], QuestionVersion]

SELECT_VERSIONS = select(
    *(getattr(QuestionVersionRow, name) for name in QuestionVersion._fields)
).where(QuestionVersionRow.question_id == any_(bindparam("question_ids")))


async def load_question_versions(db: AsyncSession, question_ids: list[str]) -> QuestionVersions:
    """Return every version of `question_ids`, by question id and version number."""
    rows = await db.execute(SELECT_VERSIONS, {"question_ids": question_ids})
    versions = map(QuestionVersion._make, rows)
    return {(version.question_id, version.version): version for version in versions}
