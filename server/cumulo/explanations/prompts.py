from collections.abc import Collection

from cumulo.attempts.scoring import is_correct_answer
from cumulo.enums import Locale
from cumulo.integrations.ai import Prompt
from cumulo.models import QuestionRow

LANGUAGE_NAMES = {
    Locale.ENGLISH: "English",
    Locale.BRAZILIAN_PORTUGUESE: "Brazilian Portuguese",
    Locale.SPANISH: "Spanish",
}

INSTRUCTIONS = """\
You tutor a learner who is preparing for an AWS certification exam. You get one practice question \
with its verified answer key and rationales. Treat them as correct, and add no limit, price or \
feature that they do not support.

{task} End with one cue that helps to recognize this kind of question in the exam.

Write in {language}, and address the learner directly. Keep AWS service names and the listed \
keywords in English, and use the keywords where they fit. The options were shuffled, so name an \
option by its content, never by a letter or a position. Write at most 140 words, in two or three \
short paragraphs of plain text with no Markdown."""


def describe_task(question: QuestionRow, selected_keys: Collection[str]) -> str:
    if not selected_keys:
        return "The learner gave no answer. Show how to reason from the question to the answer."
    if is_correct_answer(selected_keys, question.correct_keys):
        return "The learner was right. Explain why, and why the closest alternative fails."
    return (
        "The learner's answer was wrong or incomplete. Start from what they selected: say why it "
        "is tempting and what it misses. Then explain the correct answer."
    )


def build_prompt(question: QuestionRow, selected_keys: Collection[str], locale: Locale) -> Prompt:
    """Build a prompt from the question alone. It holds nothing that identifies the user."""
    sections = [f"Question:\n{question.stem}"]
    for option in question.options:
        verdict = "Correct" if option["key"] in question.correct_keys else "Wrong"
        selection = "selected by the learner" if option["key"] in selected_keys else "not selected"
        sections.append(
            f"{verdict} option, {selection}: {option['text']}\nRationale: {option['rationale']}"
        )
    sections.append(f"Keywords: {', '.join(question.keywords)}")
    sections.append(f"Explanation:\n{question.explanation}")
    return Prompt(
        instructions=INSTRUCTIONS.format(
            task=describe_task(question, selected_keys), language=LANGUAGE_NAMES[locale]
        ),
        content="\n\n".join(sections),
    )
