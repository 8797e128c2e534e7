"""Measures a certification's bank against the targets for its size and balance."""

from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from statistics import median

from cumulo.content.blueprints import Blueprint
from cumulo.content.near_duplicates import find_near_duplicates
from cumulo.content.schemas import QuestionContent
from cumulo.enums import Difficulty

FREE_QUESTION_COUNT = 100
MULTI_SELECT_PCT_RANGE = (15, 22)
PCT_RANGE_BY_DIFFICULTY = {
    Difficulty.EASY: (20, 30),
    Difficulty.MEDIUM: (45, 55),
    Difficulty.HARD: (20, 30),
}
KEY_LENGTH_PCT_RANGE = (15, 30)
MIN_MEDIAN_WORD_COUNT = 120

Bank = Sequence[QuestionContent]


@dataclass(frozen=True)
class Figure:
    name: str
    value: str
    target: str
    is_met: bool


def measure_count(name: str, count: int, target_count: int) -> Figure:
    return Figure(name, str(count), str(target_count), count == target_count)


def measure_share(name: str, matches: Sequence[bool], pct_range: tuple[int, int]) -> Figure:
    min_pct, max_pct = pct_range
    pct = 100 * sum(matches) / len(matches) if matches else 0
    return Figure(name, f"{pct:.1f}%", f"{min_pct} to {max_pct}%", min_pct <= pct <= max_pct)


def measure_size(blueprint: Blueprint, bank: Bank) -> Iterator[Figure]:
    target_count = sum(domain.target_question_count for domain in blueprint.domains)
    yield measure_count("Questions", len(bank), target_count)
    counts = Counter(question.domain_id for question in bank)
    for domain in blueprint.domains:
        name = f"Questions in {domain.id}"
        yield measure_count(name, counts[domain.id], domain.target_question_count)


def measure_free_tier(blueprint: Blueprint, bank: Bank) -> Iterator[Figure]:
    free_questions = [question for question in bank if question.is_free]
    yield measure_count("Free questions", len(free_questions), FREE_QUESTION_COUNT)
    counts = Counter(question.domain_id for question in free_questions)
    for domain in blueprint.domains:
        target_count = FREE_QUESTION_COUNT * domain.weight_pct // 100
        yield measure_count(f"Free questions in {domain.id}", counts[domain.id], target_count)
    task_count = len({question.task_id for question in free_questions})
    yield measure_count(
        "Tasks with a free question", task_count, len(blueprint.domain_id_by_task_id)
    )


def measure_mix(bank: Bank) -> Iterator[Figure]:
    is_multi_select = [len(question.correct_keys) > 1 for question in bank]
    yield measure_share("Multi-select", is_multi_select, MULTI_SELECT_PCT_RANGE)
    for difficulty, pct_range in PCT_RANGE_BY_DIFFICULTY.items():
        matches = [question.difficulty == difficulty for question in bank]
        yield measure_share(difficulty.capitalize(), matches, pct_range)


def measure_key_lengths(bank: Bank) -> Iterator[Figure]:
    is_longest, is_shortest = [], []
    for question in bank:
        if len(question.correct_keys) == 1:
            lengths = {option.key: len(option.text) for option in question.options}
            key_length = lengths.pop(question.correct_keys[0])
            is_longest.append(key_length > max(lengths.values()))
            is_shortest.append(key_length < min(lengths.values()))
    yield measure_share("Key is the longest option", is_longest, KEY_LENGTH_PCT_RANGE)
    yield measure_share("Key is the shortest option", is_shortest, KEY_LENGTH_PCT_RANGE)


def count_explanation_words(question: QuestionContent) -> int:
    texts = [question.explanation, *(option.rationale for option in question.options)]
    return sum(len(text.split()) for text in texts)


def measure_explanations(bank: Bank) -> Figure:
    word_count = median(map(count_explanation_words, bank)) if bank else 0
    return Figure(
        "Median words, explanation and rationales",
        f"{word_count:g}",
        f"{MIN_MEDIAN_WORD_COUNT} or more",
        word_count >= MIN_MEDIAN_WORD_COUNT,
    )


def measure_bank(blueprint: Blueprint, questions: Sequence[QuestionContent]) -> list[Figure]:
    """Measure those of `questions` that belong to `blueprint` and are not retired."""
    bank = [
        question
        for question in questions
        if question.certification_id == blueprint.id and not question.retired
    ]
    return [
        *measure_size(blueprint, bank),
        *measure_free_tier(blueprint, bank),
        *measure_mix(bank),
        *measure_key_lengths(bank),
        measure_explanations(bank),
        measure_count("Near-duplicate pairs", len(find_near_duplicates(bank)), 0),
    ]
