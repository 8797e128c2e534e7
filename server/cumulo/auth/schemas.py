from typing import Annotated, Self

from pydantic import StringConstraints, model_validator

from cumulo.enums import Locale
from cumulo.profiles.schemas import Profile
from cumulo.schemas import ApiModel, EmailAddress, Token

EmailCode = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class EmailStartRequest(ApiModel):
    email: EmailAddress
    locale: Locale = Locale.ENGLISH


class EmailStartResponse(ApiModel):
    request_token: str


class EmailVerifyRequest(ApiModel):
    request_token: Token
    code: EmailCode | None = None
    link_token: Token | None = None

    @model_validator(mode="after")
    def require_one_secret(self) -> Self:
        if (self.code is None) == (self.link_token is None):
            raise ValueError("exactly one of code and linkToken is required")
        return self


class SignInResponse(ApiModel):
    session_token: str
    profile: Profile
