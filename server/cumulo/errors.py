"""The errors that the API reports as `{code, message}`."""

from collections import defaultdict
from collections.abc import Mapping
from typing import Any, ClassVar

from cumulo.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: str
    message: str


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.headers = headers


class InvalidCodeError(ApiError):
    status_code = 400
    code = "invalid_code"


class SignInExpiredError(ApiError):
    status_code = 400
    code = "sign_in_expired"


class InvalidPasskeyError(ApiError):
    status_code = 400
    code = "invalid_passkey"


class InvalidReceiptError(ApiError):
    status_code = 400
    code = "invalid_receipt"


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"

    def __init__(self, message: str) -> None:
        super().__init__(message, {"WWW-Authenticate": "Bearer"})


class AccountDeletedError(UnauthorizedError):
    code = "account_deleted"

    def __init__(self) -> None:
        super().__init__("The account of this session was deleted.")


class PremiumRequiredError(ApiError):
    status_code = 403
    code = "premium_required"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class InvalidRequestError(ApiError):
    status_code = 422
    code = "validation_error"


class UnknownCertificationError(InvalidRequestError):
    code = "unknown_certification"


class UnknownQuestionError(InvalidRequestError):
    code = "unknown_question"


class DuplicateQuestionError(InvalidRequestError):
    code = "duplicate_question"


class CertificationMismatchError(InvalidRequestError):
    code = "certification_mismatch"


class InvalidOptionError(InvalidRequestError):
    code = "invalid_option"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class AiQuotaExceededError(ApiError):
    status_code = 429
    code = "ai_quota_exceeded"


class AiFailedError(ApiError):
    status_code = 502
    code = "ai_failed"


class MailFailedError(ApiError):
    status_code = 502
    code = "mail_failed"


class AiUnavailableError(ApiError):
    status_code = 503
    code = "ai_unavailable"


class BillingUnavailableError(ApiError):
    status_code = 503
    code = "billing_unavailable"


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"


def document_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build a route's OpenAPI `responses`, with the codes of `error_types` under their status."""
    documented_types: list[type[ApiError]] = [InvalidRequestError, *error_types]
    codes_by_status = defaultdict(list)
    for error_type in documented_types:
        codes_by_status[error_type.status_code].append(f"`{error_type.code}`")
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(codes)}
        for status_code, codes in codes_by_status.items()
    }


def describe_field_error(error: Mapping[str, Any]) -> tuple[str, str]:
    """Return the field path and the message of a Pydantic `error`, and never its input."""
    field = ".".join(str(part) for part in error["loc"])
    return field, error["msg"].removeprefix("Value error, ")
