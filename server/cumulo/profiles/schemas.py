from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, StringConstraints

from cumulo.enums import Locale
from cumulo.profiles.display_names import normalize_display_name
from cumulo.schemas import ApiModel, ContentId, Timestamp

DisplayName = Annotated[
    str, StringConstraints(max_length=200), AfterValidator(normalize_display_name)
]
ReminderTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class Profile(ApiModel):
    id: UUID
    email: str
    display_name: str
    certification_id: str | None
    reminder_time: str | None
    locale: Locale
    created_at: Timestamp


class ProfileUpdate(ApiModel):
    """An omitted field keeps its value. A null `reminderTime` turns the reminder off."""

    display_name: DisplayName | MISSING = MISSING
    certification_id: ContentId | MISSING = MISSING
    reminder_time: ReminderTime | MISSING | None = MISSING
    locale: Locale | MISSING = MISSING
