"""Reads question files, each a YAML list in the format of `QuestionContent`."""

import re
from collections.abc import Hashable, Iterable, Iterator
from dataclasses import dataclass, field
from typing import Any

import yaml
from pydantic import ValidationError

from cumulo.content.blueprints import CONTENT_DIRECTORY, load_blueprints
from cumulo.content.error_messages import describe_content_error, describe_yaml_error
from cumulo.content.schemas import QuestionContent

MAX_NESTING_DEPTH = 10


@dataclass(frozen=True)
class QuestionFile:
    name: str
    data: bytes


@dataclass(frozen=True)
class Fault:
    """`question` and `field` are empty for a fault of the whole file."""

    file_name: str
    question: str
    field: str
    message: str

    def __str__(self) -> str:
        return ": ".join(filter(None, (self.file_name, self.question, self.field, self.message)))


@dataclass
class ParseResult:
    questions: list[QuestionContent] = field(default_factory=list)
    file_name_by_question_id: dict[str, str] = field(default_factory=dict)
    faults: list[Fault] = field(default_factory=list)


class QuestionLoader(yaml.CBaseLoader):
    """Keeps every scalar a string. The safe loader reads `No` as False and `1.10` as 1.1."""

    def construct_mapping(self, node: yaml.MappingNode, deep: bool = False) -> dict[Hashable, Any]:
        mapping = super().construct_mapping(node, deep)
        # PyYAML keeps the last of repeated keys, so a missing "- " would silently drop a question.
        if len(mapping) != len(node.value):
            raise yaml.MarkedYAMLError(
                problem="a field is repeated in this entry", problem_mark=node.start_mark
            )
        return mapping


def find_ambiguous_comments(data: bytes) -> set[tuple[int, int]]:
    """Return the line and column of each " #" that may be meant as text, as in "the #1 cause"."""
    return {
        (index, match.start())
        for index, line in enumerate(data.decode(errors="replace").splitlines())
        for match in re.finditer(r" #\S", line)
    }


def check_structure(data: bytes) -> None:
    """Refuse valid YAML that would do harm.

    Deep nesting overflows the loader's stack, aliases multiply data, and a comment truncates text.
    """
    ambiguous_comments = find_ambiguous_comments(data)
    depth = 0
    for event in yaml.parse(data, Loader=QuestionLoader):
        mark = event.end_mark
        if mark and (mark.line, mark.column) in ambiguous_comments:
            raise ValueError(
                f'"#" at line {mark.line + 1} would cut off the text; put the text in '
                'quotes, or start a comment with "# "'
            )
        if isinstance(event, yaml.AliasEvent):
            raise ValueError(f"alias *{event.anchor} is not supported; quote it if it is text")
        if isinstance(event, yaml.CollectionStartEvent):
            depth += 1
        elif isinstance(event, yaml.CollectionEndEvent):
            depth -= 1
        if depth > MAX_NESTING_DEPTH:
            raise ValueError(f"nesting exceeds {MAX_NESTING_DEPTH} levels")


def load_entries(data: bytes) -> list[object]:
    """Return the entries of the YAML list in `data`, or raise ValueError with the cause."""
    try:
        check_structure(data)
        entries = yaml.load(data, Loader=QuestionLoader)
    except yaml.MarkedYAMLError as error:
        raise ValueError(describe_yaml_error(error)) from error
    except yaml.reader.ReaderError as error:
        raise ValueError(f"not UTF-8 text at byte {error.position}: {error.reason}") from error
    if not isinstance(entries, list):
        raise ValueError('must be a list of questions, each starting with "- id:"')
    return entries


def parse_question_file(file: QuestionFile) -> Iterator[QuestionContent | Fault]:
    try:
        entries = load_entries(file.data)
    except ValueError as error:
        yield Fault(file.name, "", "", str(error))
        return
    for number, entry in enumerate(entries, start=1):
        try:
            yield QuestionContent.model_validate(entry)
        except ValidationError as error:
            question_id = entry.get("id") if isinstance(entry, dict) else None
            label = str(question_id or f"question {number}")
            for field_error in error.errors():
                yield Fault(file.name, label, *describe_content_error(field_error))


def parse_question_files(files: Iterable[QuestionFile]) -> ParseResult:
    """Return the valid questions of `files`, and a fault for everything else in them."""
    result = ParseResult()
    for file in files:
        for item in parse_question_file(file):
            if isinstance(item, Fault):
                result.faults.append(item)
            elif item.id in result.file_name_by_question_id:
                message = f"already used in {result.file_name_by_question_id[item.id]}"
                result.faults.append(Fault(file.name, item.id, "id", message))
            else:
                result.questions.append(item)
                result.file_name_by_question_id[item.id] = file.name
    return result


def read_shipped_files() -> Iterator[QuestionFile]:
    for blueprint in load_blueprints():
        paths = (CONTENT_DIRECTORY / blueprint.id).iterdir()
        for path in sorted(paths, key=lambda path: path.name):
            if path.name.endswith(".yaml"):
                yield QuestionFile(f"{blueprint.id}/{path.name}", path.read_bytes())
