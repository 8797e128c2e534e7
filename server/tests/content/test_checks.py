import yaml

from cumulo.content.blueprints import load_blueprints
from cumulo.content.checks import check_question_files
from cumulo.content.figures import measure_bank
from cumulo.content.question_files import QuestionFile, read_shipped_files
from tests.support.questions import (
    BANK,
    FREE_IDS,
    build_options,
    build_question,
    build_question_data,
)


def check_entries(*entries):
    data = yaml.safe_dump(list(entries)).encode()
    return [str(fault) for fault in check_question_files([QuestionFile("bank.yaml", data)]).faults]


def get_figure(name, questions):
    figure = next(
        item for item in measure_bank(load_blueprints()[0], questions) if item.name == name
    )
    return figure.value, figure.target, figure.is_met


def build_question_with_key_text(question_id, text):
    options = build_options("ABCD")
    options[1]["text"] = text
    return build_question(question_id, options=options)


def test_the_shipped_banks_have_no_faults():
    result = check_question_files(read_shipped_files())

    assert [str(fault) for fault in result.faults] == []
    assert {question.certification_id for question in result.questions} == {"clf-c02", "saa-c03"}


def test_a_near_duplicate_is_a_fault():
    faults = check_entries(
        build_question_data(FREE_IDS[0], stem="Which one stores large files cheaply?"),
        build_question_data(FREE_IDS[1], stem="Which one stores large files very durably?"),
    )

    assert faults == [
        "bank.yaml: clf-1.1-002: stem: near-duplicate of clf-1.1-001 (similarity 0.70)"
    ]


def test_distinct_questions_are_no_fault():
    faults = check_entries(
        build_question_data(FREE_IDS[0], stem="Which one stores large files cheaply?"),
        build_question_data(FREE_IDS[1], stem="Which one runs code without servers?"),
    )

    assert faults == []


def test_an_option_count_that_the_exam_does_not_use_is_a_fault():
    [fault] = check_entries(build_question_data(correct_keys=["A", "B"]))

    assert fault.startswith("bank.yaml: clf-1.1-001: options: 2 of 4 correct")


def test_the_size_counts_only_the_certifications_questions():
    assert get_figure("Questions", BANK) == ("91", "520", False)


def test_retired_questions_are_not_counted():
    assert get_figure("Questions", [build_question(retired=True)]) == ("0", "520", False)


def test_the_free_target_of_a_domain_is_its_weight():
    assert get_figure("Free questions in clf-1", BANK[:24]) == ("24", "24", True)


def test_the_multi_select_share_is_measured():
    assert get_figure("Multi-select", [*BANK[:4], BANK[-1]]) == ("20.0%", "15 to 22%", True)


def test_a_key_is_longest_or_shortest_only_without_a_tie():
    key_texts = ["The longest text", "S3", "S3", "Service 9"]
    questions = list(map(build_question_with_key_text, FREE_IDS, key_texts))

    assert get_figure("Key is the longest option", questions) == ("25.0%", "15 to 30%", True)
    assert get_figure("Key is the shortest option", questions) == ("50.0%", "15 to 30%", False)


def test_the_word_count_includes_the_rationales():
    figure = get_figure("Median words, explanation and rationales", BANK)

    assert figure == ("15", "120 or more", False)
