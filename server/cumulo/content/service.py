"""Saves questions. Every change to a question goes through `save_questions`."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from enum import Enum, auto
from typing import Any

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.bulk_statements import insert_rows, match_any, upsert_rows
from cumulo.content.blueprints import load_blueprints
from cumulo.content.schemas import OptionContent, QuestionContent, ReferenceContent
from cumulo.models import (
    CertificationRow,
    ContentRevisionRow,
    DomainRow,
    QuestionRow,
    QuestionVersionRow,
)


class Origin(Enum):
    SHIPPED_BANK = auto()
    EDITOR = auto()


@dataclass
class SaveResult:
    added_ids: list[str] = field(default_factory=list)
    changed_ids: list[str] = field(default_factory=list)
    unchanged_ids: list[str] = field(default_factory=list)
    # Shipped questions that were not saved, because that would overwrite an editor's edit.
    skipped_ids: list[str] = field(default_factory=list)


def extract_content(row: QuestionRow) -> QuestionContent:
    """Read `row` without validation, since it may predate a rule that it breaks."""
    fields = {name: getattr(row, name) for name in QuestionContent.model_fields}
    fields["options"] = [OptionContent.model_construct(**option) for option in row.options]
    fields["reference"] = ReferenceContent.model_construct(**row.reference)
    return QuestionContent.model_construct(**fields)


async def lock_content(db: AsyncSession) -> ContentRevisionRow:
    """Block other content changes until the transaction ends."""
    return await db.get_one(ContentRevisionRow, 1, with_for_update=True, populate_existing=True)


async def save_questions(
    db: AsyncSession, questions: Sequence[QuestionContent], origin: Origin, now: datetime
) -> SaveResult:
    """Add or update `questions`, whose ids must be unique. Only a real change raises a version.

    A QuestionRow that `db` has already loaded is stale afterwards, until it is refreshed.
    """
    counter = await lock_content(db)
    revision = counter.revision + 1
    stored_rows = await db.scalars(
        select(QuestionRow)
        .where(match_any(QuestionRow.id, [question.id for question in questions]))
        .execution_options(populate_existing=True)
    )
    stored_by_id = {row.id: row for row in stored_rows}
    is_shipped = origin is Origin.SHIPPED_BANK

    result = SaveResult()
    rows = []
    for question in questions:
        digest = question.calculate_digest()
        stored = stored_by_id.get(question.id)
        if stored is None:
            result.added_ids.append(question.id)
            rows.append(
                build_question_row(question, 1, revision, digest if is_shipped else None, now)
            )
            continue
        stored_digest = extract_content(stored).calculate_digest()
        shipped_digest = digest if is_shipped else stored.shipped_digest
        if digest == stored_digest:
            result.unchanged_ids.append(question.id)
            stored.shipped_digest = shipped_digest
        elif is_shipped and stored_digest != stored.shipped_digest:
            result.skipped_ids.append(question.id)
        else:
            result.changed_ids.append(question.id)
            rows.append(
                build_question_row(question, stored.version + 1, revision, shipped_digest, now)
            )

    if rows:
        counter.revision = revision
        await upsert_rows(db, QuestionRow, rows)
        await insert_rows(db, QuestionVersionRow, [build_version_row(row) for row in rows])
    return result


def build_question_row(
    question: QuestionContent,
    version: int,
    revision: int,
    shipped_digest: str | None,
    now: datetime,
) -> dict[str, Any]:
    return {
        **question.model_dump(),
        "certification_id": question.certification_id,
        "domain_id": question.domain_id,
        "version": version,
        "revision": revision,
        "shipped_digest": shipped_digest,
        "updated_at": now,
    }


def build_version_row(question_row: dict[str, Any]) -> dict[str, Any]:
    shared_columns = ("version", "certification_id", "domain_id", "correct_keys", "is_free")
    return {
        **{column: question_row[column] for column in shared_columns},
        "question_id": question_row["id"],
        "option_keys": [option["key"] for option in question_row["options"]],
        "published_at": question_row["updated_at"],
    }


async def save_blueprints(db: AsyncSession) -> None:
    blueprints = load_blueprints()
    domain_rows = [
        {**domain.model_dump(), "certification_id": blueprint.id}
        for blueprint in blueprints
        for domain in blueprint.domains
    ]
    await upsert_rows(db, CertificationRow, [blueprint.model_dump() for blueprint in blueprints])
    await upsert_rows(db, DomainRow, domain_rows)


async def import_shipped_banks(
    db: AsyncSession, questions: Sequence[QuestionContent], now: datetime
) -> SaveResult:
    """Save the certifications and `questions`, and retire what the banks no longer hold."""
    await save_blueprints(db)
    await lock_content(db)
    dropped_rows = await db.scalars(
        select(QuestionRow).where(
            QuestionRow.shipped_digest.is_not(None),
            ~QuestionRow.retired,
            ~match_any(QuestionRow.id, [question.id for question in questions]),
        )
    )
    retirements = [
        extract_content(row).model_copy(update={"retired": True}) for row in dropped_rows
    ]
    return await save_questions(db, [*questions, *retirements], Origin.SHIPPED_BANK, now)
