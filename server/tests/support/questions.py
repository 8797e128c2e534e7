"""The small question bank that every API test starts with."""

from cumulo.content.schemas import QuestionContent

CORRECT = ["B"]
WRONG = ["A"]
UNANSWERED = []

FREE_IDS = [f"clf-1.1-{number:03}" for number in range(1, 26)]
PREMIUM_IDS = [f"clf-3.1-{number:03}" for number in range(1, 66)]
SAA_IDS = [f"saa-1.1-{number:03}" for number in range(1, 11)]
FREE_ID = FREE_IDS[0]
PREMIUM_ID = PREMIUM_IDS[0]
MULTI_SELECT_ID = "clf-2.1-001"


def build_options(keys):
    return [
        {"key": key, "text": f"Service {number}", "rationale": f"Rationale {number}."}
        for number, key in enumerate(keys, start=1)
    ]


def build_question_data(question_id=FREE_ID, **overrides):
    return {
        "id": question_id,
        "task_id": question_id.split("-")[1],
        "topic": "Storing files",
        "difficulty": "medium",
        "is_free": question_id not in PREMIUM_IDS,
        "stem": f"Which service fits scenario {question_id}?",
        "options": build_options("ABCD"),
        "correct_keys": list(CORRECT),
        "explanation": "Object storage keeps files in a bucket.",
        "keywords": ["object storage", "bucket"],
        "reference": {"title": "Storage guide", "url": "https://docs.example.com/storage.html"},
        **overrides,
    }


def build_question(question_id=FREE_ID, **overrides):
    return QuestionContent(**build_question_data(question_id, **overrides))


BANK = [
    *map(build_question, FREE_IDS + PREMIUM_IDS + SAA_IDS),
    build_question(MULTI_SELECT_ID, options=build_options("ABCDE"), correct_keys=["B", "D"]),
]
