import math
from dataclasses import dataclass
from typing import Annotated, Literal
from urllib.parse import urlencode

from pydantic import BaseModel, PositiveInt, StringConstraints
from sqlalchemy import ColumnElement, func, literal, select
from sqlalchemy.dialects.postgresql import JSONPATH
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.admin.reports import IS_OPEN
from cumulo.models import DomainRow, QuestionReportRow, QuestionRow
from cumulo.schemas import WITHOUT_NUL

PAGE_SIZE = 25

OPEN_REPORT_COUNT = (
    select(func.count())
    .where(QuestionReportRow.question_id == QuestionRow.id, IS_OPEN)
    .correlate(QuestionRow)
    .scalar_subquery()
)
SEARCHED_TEXT = func.concat_ws(
    " ",
    QuestionRow.id,
    QuestionRow.topic,
    QuestionRow.stem,
    QuestionRow.explanation,
    func.jsonb_path_query_array(QuestionRow.options, literal("$[*].*").cast(JSONPATH)),
)

FilterText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=200, pattern=WITHOUT_NUL)
]


class QuestionQuery(BaseModel):
    """A filter with its default value matches every question."""

    search: FilterText = ""
    certification: FilterText = ""
    domain: FilterText = ""
    tier: Literal["", "free", "premium"] = ""
    status: Literal["", "live", "retired"] = ""
    reported: bool = False
    page: PositiveInt = 1

    def encode_filters(self) -> str:
        return urlencode(self.model_dump(exclude_defaults=True, exclude={"page"}))

    def encode_page(self, page: int) -> str:
        return urlencode(self.model_dump(exclude_defaults=True) | {"page": page})

    def build_conditions(self) -> list[ColumnElement[bool]]:
        conditions: list[ColumnElement[bool]] = [
            SEARCHED_TEXT.icontains(word, autoescape=True) for word in self.search.split()
        ]
        if self.certification:
            conditions.append(QuestionRow.certification_id == self.certification)
        if self.domain:
            conditions.append(QuestionRow.domain_id == self.domain)
        if self.tier:
            conditions.append(QuestionRow.is_free.is_(self.tier == "free"))
        if self.status:
            conditions.append(QuestionRow.retired.is_(self.status == "retired"))
        if self.reported:
            conditions.append(OPEN_REPORT_COUNT > 0)
        return conditions


@dataclass(frozen=True)
class ListItem:
    question: QuestionRow
    domain_name: str
    open_report_count: int


@dataclass(frozen=True)
class Page:
    items: list[ListItem]
    number: int
    page_count: int
    offset: int
    total_count: int


async def search_questions(db: AsyncSession, query: QuestionQuery) -> Page:
    """A `query.page` beyond the last page gives the last page."""
    conditions = query.build_conditions()
    total_count = (await db.scalars(select(func.count(QuestionRow.id)).where(*conditions))).one()
    page_count = max(math.ceil(total_count / PAGE_SIZE), 1)
    number = min(query.page, page_count)
    offset = (number - 1) * PAGE_SIZE
    rows = await db.execute(
        select(QuestionRow, DomainRow.name, OPEN_REPORT_COUNT)
        .join_from(QuestionRow, DomainRow)
        .where(*conditions)
        .order_by(QuestionRow.id)
        .offset(offset)
        .limit(PAGE_SIZE)
    )
    return Page([ListItem(*row) for row in rows], number, page_count, offset, total_count)


async def list_matching_questions(db: AsyncSession, query: QuestionQuery) -> list[QuestionRow]:
    """Return the questions of every page."""
    statement = select(QuestionRow).where(*query.build_conditions()).order_by(QuestionRow.id)
    return list(await db.scalars(statement))
