"""Enumerations that the tables, the rules and the API share."""

from enum import StrEnum, auto


class Locale(StrEnum):
    ENGLISH = "en"
    BRAZILIAN_PORTUGUESE = "pt-BR"
    SPANISH = "es"


class CodePurpose(StrEnum):
    """What an e-mail code authorizes. A code is refused for any other purpose."""

    SIGN_IN = auto()
    ACCOUNT_DELETION = auto()
    BACK_OFFICE_SIGN_IN = auto()


class SessionScope(StrEnum):
    """Where a session token is accepted."""

    API = auto()
    BACK_OFFICE = auto()


class QuestionType(StrEnum):
    SINGLE = auto()
    MULTI = auto()


class Difficulty(StrEnum):
    EASY = auto()
    MEDIUM = auto()
    HARD = auto()


class ReportReason(StrEnum):
    WRONG_ANSWER = auto()
    UNCLEAR = auto()
    OUTDATED = auto()
    TYPO = auto()
    OTHER = auto()


class AttemptMode(StrEnum):
    SIMULATION = auto()
    QUICK = auto()
    REVIEW = auto()


class AttemptState(StrEnum):
    SUBMITTED = auto()
    EXPIRED = auto()


class RejectionReason(StrEnum):
    TOO_FAST = auto()
    XP_LIMIT = auto()


class RankId(StrEnum):
    BRONZE = auto()
    SILVER = auto()
    GOLD = auto()
    PLATINUM = auto()
    DIAMOND = auto()


class Store(StrEnum):
    APPLE = auto()
    GOOGLE = auto()


class EntitlementSource(StrEnum):
    APPLE = auto()
    GOOGLE = auto()
    MANUAL = auto()
