"""Rules for a whole bank, beyond what `QuestionContent` requires of each question."""

from collections.abc import Iterable

from cumulo.content.near_duplicates import find_near_duplicates
from cumulo.content.question_files import Fault, ParseResult, QuestionFile, parse_question_files

EXAM_OPTION_COUNT_BY_CORRECT_COUNT = {1: 4, 2: 5, 3: 6}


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
