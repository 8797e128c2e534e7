"""Three-way merge of two edits that started from the same version of a question."""

import re
from dataclasses import dataclass
from difflib import SequenceMatcher
from typing import Literal, NamedTuple

from cumulo.admin.editor.values import FormValues


class DiffSegment(NamedTuple):
    kind: Literal["equal", "deleted", "inserted"]
    text: str


@dataclass(frozen=True)
class FieldChange:
    """A field that the other editor changed. `submitted_diff` is set if both editors changed it."""

    field_name: str
    stored_diff: list[DiffSegment]
    submitted_diff: list[DiffSegment] | None


@dataclass(frozen=True)
class Conflict:
    merged_values: FormValues
    changes: list[FieldChange]


def diff_words(old_text: str, new_text: str) -> list[DiffSegment]:
    old_words, new_words = (re.findall(r"\S+|\n", text) for text in (old_text, new_text))
    matcher = SequenceMatcher(a=old_words, b=new_words)
    segments = []
    for operation, old_start, old_end, new_start, new_end in matcher.get_opcodes():
        old_part = " ".join(old_words[old_start:old_end])
        new_part = " ".join(new_words[new_start:new_end])
        if operation == "equal":
            segments.append(DiffSegment("equal", old_part))
        else:
            segments += [DiffSegment("deleted", old_part), DiffSegment("inserted", new_part)]
    return [segment for segment in segments if segment.text]


def find_conflict(
    original: FormValues, stored: FormValues, submitted: FormValues
) -> Conflict | None:
    """Return None if saving `submitted` would undo nothing that was stored since `original`."""
    merged_values: FormValues = {}
    changes = []
    for name in stored | submitted:
        original_text, stored_text, submitted_text = (
            values.get(name, "") for values in (original, stored, submitted)
        )
        is_edited = submitted_text != original_text
        if merged_text := submitted_text if is_edited else stored_text:
            merged_values[name] = merged_text
        if stored_text not in (original_text, submitted_text):
            submitted_diff = diff_words(original_text, submitted_text) if is_edited else None
            changes.append(
                FieldChange(name, diff_words(original_text, stored_text), submitted_diff)
            )
    return Conflict(merged_values, changes) if changes else None
