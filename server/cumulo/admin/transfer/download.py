"""Writes questions in the format that `parse_question_files` reads."""

from collections.abc import Iterable

import yaml
from yaml.representer import SafeRepresenter

from cumulo.content.schemas import QuestionContent

# A width that no text reaches, since a folded line is easy to break by hand.
LINE_WIDTH = 1_000_000
MAX_INLINE_TEXT_LENGTH = 60


class QuestionDumper(yaml.CSafeDumper):
    """Writes prose as a block, where any punctuation is safe, and string lists on one line."""


def represent_text(dumper: SafeRepresenter, text: str) -> yaml.Node:
    is_prose = "\n" in text or (" " in text and len(text) > MAX_INLINE_TEXT_LENGTH)
    return dumper.represent_scalar("tag:yaml.org,2002:str", text, "|" if is_prose else None)


def represent_list(dumper: SafeRepresenter, items: list[object]) -> yaml.Node:
    is_inline = all(isinstance(item, str) for item in items)
    return dumper.represent_sequence("tag:yaml.org,2002:seq", items, flow_style=is_inline)


QuestionDumper.add_representer(str, represent_text)
QuestionDumper.add_representer(list, represent_list)


def dump_question(question: QuestionContent) -> str:
    entry = {
        "id": question.id,
        "version": question.version,
        **question.model_dump(mode="json", exclude_defaults=True),
    }
    return yaml.dump(
        [entry], Dumper=QuestionDumper, sort_keys=False, allow_unicode=True, width=LINE_WIDTH
    )


def dump_questions(questions: Iterable[QuestionContent]) -> str:
    return "\n".join(map(dump_question, questions)) or "[]\n"
