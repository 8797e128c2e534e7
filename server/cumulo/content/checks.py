"""Rules for a whole bank, beyond what `QuestionContent` requires of each question."""

import re
from collections.abc import Iterable, Sequence
from itertools import combinations
from typing import NamedTuple

from cumulo.content.question_files import Fault, ParseResult, QuestionFile, parse_question_files
from cumulo.content.schemas import QuestionContent

NEAR_DUPLICATE_SIMILARITY = 0.7
EXAM_OPTION_COUNT_BY_CORRECT_COUNT = {1: 4, 2: 5, 3: 6}


class NearDuplicate(NamedTuple):
    first_id: str
    second_id: str
    similarity: float


def extract_words(question: QuestionContent) -> set[str]:
    key_texts = [option.text for option in question.options if option.key in question.correct_keys]
    return set(re.findall(r"\w+", " ".join([question.stem, *key_texts]).lower()))


def calculate_jaccard_similarity(first: set[str], second: set[str]) -> float:
    shared_count = len(first & second)
    return shared_count / (len(first) + len(second) - shared_count) if shared_count else 0


def find_near_duplicates(questions: Sequence[QuestionContent]) -> list[NearDuplicate]:
    words_by_id = {question.id: extract_words(question) for question in questions}
    near_duplicates = []
    for first_id, second_id in combinations(words_by_id, 2):
        similarity = calculate_jaccard_similarity(words_by_id[first_id], words_by_id[second_id])
        if similarity >= NEAR_DUPLICATE_SIMILARITY:
            near_duplicates.append(NearDuplicate(first_id, second_id, similarity))
    return near_duplicates


def check_question_files(files: Iterable[QuestionFile]) -> ParseResult:
    result = parse_question_files(files)

    def add_fault(question_id: str, field: str, message: str) -> None:
        file_name = result.file_name_by_question_id[question_id]
        result.faults.append(Fault(file_name, question_id, field, message))

    for question in result.questions:
        correct_count, option_count = len(question.correct_keys), len(question.options)
        if EXAM_OPTION_COUNT_BY_CORRECT_COUNT.get(correct_count) != option_count:
            message = (
                f"{correct_count} of {option_count} correct; expected 1 of 4, 2 of 5 or 3 of 6"
            )
            add_fault(question.id, "options", message)
    for first_id, second_id, similarity in find_near_duplicates(result.questions):
        add_fault(second_id, "stem", f"near-duplicate of {first_id} (similarity {similarity:.2f})")
    return result
