"""What the app's Question Review would show for a form, which need not be valid yet."""

import re
from dataclasses import dataclass
from typing import NamedTuple

from cumulo.admin.editor.form import QuestionForm
from cumulo.content.schemas import compile_keyword_pattern


class TextSegment(NamedTuple):
    text: str
    is_keyword: bool


@dataclass(frozen=True)
class Preview:
    domain_name: str | None
    stem_paragraphs: list[str]
    explanation_segments: list[TextSegment]


def split_by_keywords(text: str, keywords: list[str]) -> list[TextSegment]:
    # With one capture group, `split` returns the matches at the odd indexes.
    parts = compile_keyword_pattern(keywords).split(text) if keywords else [text]
    return [TextSegment(part, index % 2 == 1) for index, part in enumerate(parts) if part]


def build_preview(form: QuestionForm) -> Preview:
    return Preview(
        domain_name=form.domain_name_by_task.get(form.task.data),
        stem_paragraphs=list(filter(None, re.split(r"\n\s*\n", form.stem.data or ""))),
        explanation_segments=split_by_keywords(form.explanation.data or "", form.keyword_list),
    )
