from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(referred_table_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

# Enumerations are stored as text, so that a new member needs no migration.
ENUM_AS_TEXT = Enum(
    StrEnum,
    native_enum=False,
    length=32,
    values_callable=lambda members: [member.value for member in members],
)


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            list[str]: ARRAY(Text, dimensions=1),
            datetime: DateTime(timezone=True),
            StrEnum: ENUM_AS_TEXT,
        },
    )


GeneratedId = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
# Account deletion relies on this cascade.
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
QuestionId = Annotated[str, mapped_column(ForeignKey("questions.id"))]
CertificationId = Annotated[str, mapped_column(ForeignKey("certifications.id"))]
