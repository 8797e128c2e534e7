"""Score, XP and rejection rules. The app applies the same rules offline."""

from collections.abc import Collection
from datetime import timedelta

from cumulo.enums import AttemptMode, AttemptState, RejectionReason

FULL_LENGTH = 65

CORRECT_ANSWER_XP = 10
WRONG_ANSWER_XP = 2
FULL_SIMULATION_XP = 50
PASS_XP = 20

MAX_CLAIMED_XP = 2000
MIN_DURATION_PER_QUESTION = timedelta(seconds=5)


def is_correct_answer(selected_keys: Collection[str], correct_keys: Collection[str]) -> bool:
    return set(selected_keys) == set(correct_keys)


def calculate_score_pct(correct_count: int, length: int) -> int:
    # Integer arithmetic rounds halves up, as the app does. `round` would round them to even.
    return (200 * correct_count + length) // (2 * length)


def calculate_xp(
    *,
    mode: AttemptMode,
    state: AttemptState,
    length: int,
    correct_count: int,
    attempted_count: int,
    passed: bool,
) -> int:
    """`attempted_count` counts the answers with a selected key, correct or not."""
    xp = CORRECT_ANSWER_XP * correct_count + WRONG_ANSWER_XP * (attempted_count - correct_count)
    if mode == AttemptMode.SIMULATION and state == AttemptState.SUBMITTED and length == FULL_LENGTH:
        xp += FULL_SIMULATION_XP
    if passed:
        xp += PASS_XP
    return xp // 2 if mode == AttemptMode.REVIEW else xp


def get_rejection_reason(
    duration: timedelta, length: int, claimed_xp: int
) -> RejectionReason | None:
    if duration < MIN_DURATION_PER_QUESTION * length:
        return RejectionReason.TOO_FAST
    if claimed_xp > MAX_CLAIMED_XP:
        return RejectionReason.XP_LIMIT
    return None
