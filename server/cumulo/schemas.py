"""The base model and the constrained types that all API schemas share."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAX_INT32 = 2**31 - 1
MAX_OPTION_COUNT = 6
# PostgreSQL cannot store NUL in text. Any pattern also makes Pydantic refuse lone surrogates.
WITHOUT_NUL = r"^[^\x00]*$"


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


def format_timestamp(value: datetime) -> str:
    """Format `value` like JavaScript's `toISOString`, so that timestamps sort as strings."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def normalize_email(email: str) -> str:
    # Mail software decodes a MIME encoded word, and would then deliver to another address.
    if "=?" in email:
        raise ValueError("must not contain a MIME encoded word")
    return email.lower()


def require_unique_keys(keys: list[str]) -> list[str]:
    if len(set(keys)) != len(keys):
        raise ValueError("must not repeat a key")
    return keys


Timestamp = Annotated[
    AwareDatetime,
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
EmailAddress = Annotated[EmailStr, AfterValidator(normalize_email)]
Token = Annotated[str, StringConstraints(min_length=1, max_length=200)]
ContentId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9][A-Za-z0-9._-]{0,63}$")]
VersionNumber = Annotated[int, Field(ge=1, le=MAX_INT32)]
OptionKey = Annotated[str, StringConstraints(pattern=r"^[A-Z]$")]
OptionKeys = Annotated[
    list[OptionKey], Field(max_length=MAX_OPTION_COUNT), AfterValidator(require_unique_keys)
]
