"""Statements that take many rows or values in one parameter.

Their SQL is the same for any row count, so SQLAlchemy compiles it and PostgreSQL plans it once.
"""

from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Executable,
    Text,
    any_,
    bindparam,
    func,
    literal,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from cumulo.models import Base

Rows = Sequence[Mapping[str, Any]]


def match_any(column: InstrumentedAttribute[str], values: list[str]) -> ColumnElement[bool]:
    return column == any_(literal(values, ARRAY(Text)))


async def insert_rows(db: AsyncSession, model: type[Base], rows: Rows) -> None:
    """Insert `rows`, which must hold every column of `model`, with one statement."""
    await db.execute(build_bulk_insert(model), {"rows": rows})


async def upsert_rows(db: AsyncSession, model: type[Base], rows: Rows) -> None:
    """Like `insert_rows`, but a row replaces the one that has its primary key."""
    await db.execute(build_bulk_upsert(model), {"rows": rows})


@cache
def build_bulk_insert(model: type[Base]) -> Insert:
    table = Base.metadata.tables[model.__tablename__]
    column_names = table.columns.keys()
    records = func.jsonb_populate_recordset(
        literal_column(f"NULL::{table.name}"), bindparam("rows", type_=JSONB)
    ).table_valued(*column_names)
    return insert(table).from_select(column_names, select(records))


@cache
def build_bulk_upsert(model: type[Base]) -> Executable:
    statement = build_bulk_insert(model)
    columns = statement.table.columns
    return statement.on_conflict_do_update(
        index_elements=[column.name for column in columns if column.primary_key],
        set_={
            column.name: statement.excluded[column.name]
            for column in columns
            if not column.primary_key
        },
    )
