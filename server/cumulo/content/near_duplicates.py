import math
import re
from collections import Counter, defaultdict
from collections.abc import Iterator, Mapping, Sequence
from itertools import chain
from typing import NamedTuple

from cumulo.content.schemas import QuestionContent

NEAR_DUPLICATE_SIMILARITY = 0.7
PREFIX_OVERLAP = 4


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


def find_candidate_pairs(words_by_id: Mapping[str, set[str]]) -> Iterator[tuple[str, str]]:
    """Yield every pair of ids that can be near-duplicates, by prefix filtering.

    In such a pair, at most 30% of either question's words are not shared. With words ordered rarest
    first, the first PREFIX_OVERLAP shared words are then within a short prefix of both.
    """
    frequencies = Counter(chain.from_iterable(words_by_id.values()))
    ids_by_word: defaultdict[str, list[str]] = defaultdict(list)
    for question_id, words in words_by_id.items():
        min_shared_count = math.ceil(NEAR_DUPLICATE_SIMILARITY * len(words))
        rarest_first = sorted(words, key=lambda word: (frequencies[word], word))
        prefix = rarest_first[: len(words) - min_shared_count + PREFIX_OVERLAP]
        min_overlap = min(PREFIX_OVERLAP, min_shared_count)
        overlap_by_id = Counter(chain.from_iterable(ids_by_word[word] for word in prefix))
        for earlier_id, overlap in overlap_by_id.items():
            if overlap >= min_overlap:
                yield earlier_id, question_id
        for word in prefix:
            ids_by_word[word].append(question_id)


def find_near_duplicates(questions: Sequence[QuestionContent]) -> list[NearDuplicate]:
    words_by_id = {question.id: extract_words(question) for question in questions}
    near_duplicates = []
    for first_id, second_id in find_candidate_pairs(words_by_id):
        similarity = calculate_jaccard_similarity(words_by_id[first_id], words_by_id[second_id])
        if similarity >= NEAR_DUPLICATE_SIMILARITY:
            near_duplicates.append(NearDuplicate(first_id, second_id, similarity))
    return near_duplicates
