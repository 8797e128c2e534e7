from itertools import combinations

from hypothesis import given, settings
from hypothesis import strategies as st

from cumulo.content.near_duplicates import (
    NEAR_DUPLICATE_SIMILARITY,
    calculate_jaccard_similarity,
    find_candidate_pairs,
)

WORDS = set("abcdefghijklmnopqrst")
# A long set lacks only a few of the words, so that many pairs are close to the threshold.
long_word_sets = st.sets(st.sampled_from(sorted(WORDS)), max_size=10).map(WORDS.difference)
short_word_sets = st.sets(st.sampled_from("abcd"))
word_sets = long_word_sets | short_word_sets


@settings(max_examples=300, derandomize=True, deadline=None)
@given(words_by_id=st.dictionaries(st.uuids().map(str), word_sets, min_size=2))
def test_every_similar_pair_is_a_candidate(words_by_id):
    expected_pairs = {
        (first_id, second_id)
        for (first_id, first), (second_id, second) in combinations(words_by_id.items(), 2)
        if calculate_jaccard_similarity(first, second) >= NEAR_DUPLICATE_SIMILARITY
    }

    assert expected_pairs <= set(find_candidate_pairs(words_by_id))


def test_a_pair_that_shares_only_common_words_is_no_candidate():
    words_by_id = {"first": set("abcdeuvw"), "second": set("abcdexyz")}

    assert list(find_candidate_pairs(words_by_id)) == []
