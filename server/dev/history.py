"""Generates a learner's past attempts, and scores and stores them like uploads."""

import math
from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import cycle, islice
from random import Random
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.attempts.grading import grade_upload
from cumulo.attempts.schemas import AnswerUpload, AttemptUpload
from cumulo.attempts.scoring import FULL_LENGTH
from cumulo.attempts.upload import credit_xp, insert_attempt
from cumulo.attempts.validation import MAX_FREE_LENGTH
from cumulo.entitlements.service import get_entitlement
from cumulo.enums import AttemptMode, AttemptState
from cumulo.models import UserRow
from cumulo.progress.service import recompute_mistakes, recompute_streak
from cumulo.questions.certifications import get_certification
from cumulo.questions.deltas import get_question_delta
from cumulo.questions.schemas import Question
from cumulo.questions.versions import load_question_versions

FIRST_ACCURACY = 0.5
LAST_ACCURACY = 0.85
ACCURACY_NOISE = 0.06
WEAK_DOMAIN_SUFFIX = "-4"
WEAK_DOMAIN_PENALTY = 0.2

STREAK_DAYS = 6
MAX_ACTIVE_DAY_COUNT = 120
DURATION_PER_QUESTION = timedelta(seconds=50)
FORMATS = [
    (AttemptMode.QUICK, 10),
    (AttemptMode.SIMULATION, 20),
    (AttemptMode.QUICK, 10),
    (AttemptMode.SIMULATION, FULL_LENGTH),
]


def get_submission_time(later_count: int, attempt_count: int, now: datetime) -> datetime:
    """Date the attempt that `later_count` attempts follow. A day off precedes the streak."""
    attempts_per_day = math.ceil(attempt_count / MAX_ACTIVE_DAY_COUNT)
    day_index, index_in_day = divmod(later_count, attempts_per_day)
    days_ago = day_index if day_index < STREAK_DAYS else day_index + 1
    return now - timedelta(days=days_ago, minutes=1 + 60 * index_in_day)


def choose_correct_ids(questions: Sequence[Question], accuracy: float, random: Random) -> set[str]:
    def draw_difficulty(question: Question) -> float:
        is_weak = question.domain_id.endswith(WEAK_DOMAIN_SUFFIX)
        return random.random() + (WEAK_DOMAIN_PENALTY if is_weak else 0)

    correct_count = round(accuracy * len(questions))
    return {question.id for question in sorted(questions, key=draw_difficulty)[:correct_count]}


def build_answer(
    question: Question, answered_at: datetime, random: Random, *, is_correct: bool
) -> AnswerUpload:
    option_order = [option.key for option in question.options]
    random.shuffle(option_order)
    wrong_key = next(key for key in option_order if key not in question.correct_keys)
    wrong_selection = [wrong_key, *question.correct_keys[1:]]
    return AnswerUpload(
        question_id=question.id,
        question_version=question.version,
        option_order=option_order,
        selected_keys=question.correct_keys if is_correct else wrong_selection,
        flagged=random.random() < 0.1,
        answered_at=answered_at,
    )


def build_attempt(
    mode: AttemptMode,
    questions: Sequence[Question],
    accuracy: float,
    submitted_at: datetime,
    random: Random,
) -> AttemptUpload:
    started_at = submitted_at - DURATION_PER_QUESTION * len(questions)
    correct_ids = choose_correct_ids(questions, accuracy, random)
    return AttemptUpload(
        id=uuid4(),
        certification_id=questions[0].certification_id,
        mode=mode,
        timed=mode == AttemptMode.SIMULATION,
        state=AttemptState.SUBMITTED,
        started_at=started_at,
        submitted_at=submitted_at,
        utc_offset_minutes=0,
        xp_earned=0,
        answers=[
            build_answer(
                question,
                started_at + DURATION_PER_QUESTION * number,
                random,
                is_correct=question.id in correct_ids,
            )
            for number, question in enumerate(questions, start=1)
        ],
    )


async def seed_history(
    db: AsyncSession, user: UserRow, certification_id: str, attempt_count: int, now: datetime
) -> None:
    """Add attempts, with improving scores, until `user` has `attempt_count`."""
    is_premium = (await get_entitlement(db, user.id, now)).is_premium
    bank = (await get_question_delta(db, certification_id, None, is_premium=is_premium)).questions
    if not bank:
        return
    certification = await get_certification(db, certification_id)
    question_ids = [question.id for question in bank]
    versions = await load_question_versions(db, question_ids)

    random = Random(user.email)
    random.shuffle(bank)
    question_cycle = cycle(bank)
    max_length = min(len(bank), FULL_LENGTH if is_premium else MAX_FREE_LENGTH)

    for index in range(user.attempt_count, attempt_count):
        mode, length = FORMATS[index % len(FORMATS)]
        questions = list(islice(question_cycle, min(length, max_length)))
        improvement = (LAST_ACCURACY - FIRST_ACCURACY) * index / max(attempt_count - 1, 1)
        accuracy = FIRST_ACCURACY + improvement + random.uniform(-ACCURACY_NOISE, ACCURACY_NOISE)
        submitted_at = get_submission_time(attempt_count - 1 - index, attempt_count, now)
        upload = build_attempt(mode, questions, accuracy, submitted_at, random)
        attempt = grade_upload(upload, versions, certification.pass_mark_pct, now)
        await insert_attempt(db, user, attempt)
        await credit_xp(db, user, attempt, now)
    await recompute_mistakes(db, user.id, question_ids)
    await recompute_streak(db, user)
