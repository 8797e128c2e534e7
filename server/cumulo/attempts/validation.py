"""Checks of an upload against the question bank and the account's entitlement."""

from datetime import datetime

from cumulo.attempts.schemas import AnswerUpload, AttemptUpload
from cumulo.errors import (
    CertificationMismatchError,
    DuplicateQuestionError,
    InvalidOptionError,
    PremiumRequiredError,
    UnknownQuestionError,
)
from cumulo.questions.versions import QuestionVersion, QuestionVersions

MAX_FREE_LENGTH = 20


def validate_upload(
    upload: AttemptUpload, versions: QuestionVersions, premium_until: datetime | None
) -> None:
    """`premium_until` can be in the past. It is None if the account never had premium."""
    if premium_until is None and len(upload.answers) > MAX_FREE_LENGTH:
        raise PremiumRequiredError(f"answers: more than {MAX_FREE_LENGTH} require premium")

    seen_ids: set[str] = set()
    for index, answer in enumerate(upload.answers):
        path = f"answers.{index}"
        error_prefix = f"{path}.questionId: {answer.question_id}"
        if answer.question_id in seen_ids:
            raise DuplicateQuestionError(f"{error_prefix} is repeated")
        seen_ids.add(answer.question_id)

        version = versions.get((answer.question_id, answer.question_version))
        if version is None:
            raise UnknownQuestionError(
                f"{error_prefix} with questionVersion {answer.question_version} does not exist"
            )
        if version.certification_id != upload.certification_id:
            raise CertificationMismatchError(f"{error_prefix} is not in {upload.certification_id}")
        if not is_accessible_version(version, premium_until):
            raise PremiumRequiredError(f"{error_prefix} requires premium")
        validate_option_keys(path, answer, version)


def is_accessible_version(version: QuestionVersion, premium_until: datetime | None) -> bool:
    return version.is_free or (premium_until is not None and version.published_at <= premium_until)


def validate_option_keys(path: str, answer: AnswerUpload, version: QuestionVersion) -> None:
    option_keys = set(version.option_keys)
    if set(answer.option_order) != option_keys:
        raise InvalidOptionError(
            f"{path}.optionOrder: must be a permutation of {version.option_keys}"
        )
    if not option_keys.issuperset(answer.selected_keys):
        raise InvalidOptionError(f"{path}.selectedKeys: must be among {version.option_keys}")
    if len(answer.selected_keys) > len(version.correct_keys):
        raise InvalidOptionError(
            f"{path}.selectedKeys: exceeds requiredCount {len(version.correct_keys)}"
        )
