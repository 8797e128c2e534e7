from collections.abc import Sequence
from datetime import datetime
from itertools import takewhile

from cumulo.progress.schemas import Mistake

CORRECT_COUNT_TO_CLEAR = 2


def calculate_mistake(
    question_id: str, outcomes: Sequence[bool], last_seen_at: datetime
) -> Mistake | None:
    """`outcomes` says, oldest first, whether each answer to the question was correct."""
    wrong_count = outcomes.count(False)
    if wrong_count == 0:
        return None
    consecutive_correct = len(list(takewhile(bool, reversed(outcomes))))
    return Mistake(
        question_id=question_id,
        wrong_count=wrong_count,
        consecutive_correct=consecutive_correct,
        cleared=consecutive_correct >= CORRECT_COUNT_TO_CLEAR,
        last_seen_at=last_seen_at,
    )
