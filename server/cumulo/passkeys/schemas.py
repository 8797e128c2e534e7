from typing import Any
from uuid import UUID

from cumulo.schemas import ApiModel, Timestamp


class PasskeyChallenge(ApiModel):
    challenge_id: UUID
    options: dict[str, Any]


class PasskeyVerification(ApiModel):
    challenge_id: UUID
    credential: dict[str, Any]


class Passkey(ApiModel):
    id: UUID
    created_at: Timestamp
    last_used_at: Timestamp | None
