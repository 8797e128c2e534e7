from datetime import timedelta

import pytest

from tests.support.attempts import build_answer
from tests.support.fakes import NEXT_MONDAY
from tests.support.questions import FREE_ID, UNANSWERED


@pytest.fixture
def add_competitor(sign_in):
    def sign_in_competitor(name, weekly_xp=0, **seed):
        return sign_in(f"{name}@example.com", display_name=name, weekly_xp=weekly_xp, **seed)

    return sign_in_competitor


def fetch_ranking(learner):
    return learner.get_json("/ranking/weekly")


def fetch_names(learner):
    return [entry["displayName"] for entry in fetch_ranking(learner)["entries"]]


def test_an_empty_week_still_has_the_users_own_row(add_competitor):
    assert fetch_ranking(add_competitor("coldstart")) == {
        "entries": [],
        "currentUser": {"position": None, "displayName": "coldstart", "rankId": "bronze", "xp": 0},
        "resetsAt": "2027-01-11T00:00:00.000Z",
    }


def test_entries_are_ordered_by_xp(learner, add_competitor):
    add_competitor("second", 100, total_xp=3000)
    add_competitor("first", 200)

    assert fetch_ranking(learner)["entries"] == [
        {"position": 1, "displayName": "first", "rankId": "bronze", "xp": 200},
        {"position": 2, "displayName": "second", "rankId": "gold", "xp": 100},
    ]


def test_an_entry_exposes_no_id_or_address(add_competitor):
    [entry] = fetch_ranking(add_competitor("coldstart", 100))["entries"]

    assert set(entry) == {"position", "displayName", "rankId", "xp"}


def test_ties_are_ordered_by_who_reached_the_xp_first(learner, add_competitor, clock):
    names = ["delta", "alpha", "echo", "charlie", "bravo"]
    competitors = {name: add_competitor(name, 10) for name in sorted(names)}

    for name in names:
        clock.advance(seconds=1)
        competitors[name].upload_attempt()

    assert fetch_names(learner) == names


@pytest.mark.parametrize("interval_seconds", [0, 1])
def test_the_own_row_matches_the_list_in_a_tie(learner, add_competitor, clock, interval_seconds):
    competitors = []
    for number in range(4):
        clock.advance(seconds=interval_seconds)
        competitors.append(add_competitor(f"user{number}", 100))

    own_rows = [fetch_ranking(competitor)["currentUser"] for competitor in competitors]

    assert sorted(own_rows, key=lambda row: row["position"]) == fetch_ranking(learner)["entries"]


def test_a_user_below_the_top_50_gets_their_position(add_competitor):
    for number in range(52):
        add_competitor(f"user{number}", 100 + number)

    ranking = fetch_ranking(add_competitor("last", 10))

    assert (len(ranking["entries"]), ranking["currentUser"]["position"]) == (50, 53)


def test_a_rename_shows_at_once(add_competitor):
    competitor = add_competitor("before", 100)

    competitor.patch("/profile", json={"displayName": "after"})

    assert fetch_names(competitor) == ["after"]


def test_an_attempt_with_no_xp_does_not_enter_the_ranking(learner):
    learner.upload_attempt([build_answer(FREE_ID, UNANSWERED)])

    assert fetch_names(learner) == []


@pytest.mark.parametrize(("offset_ms", "expected_xp"), [(-1, 96), (0, 0)])
def test_weekly_xp_resets_on_monday_at_midnight_utc(learner, clock, offset_ms, expected_xp):
    learner.upload_attempt()

    clock.time = NEXT_MONDAY + timedelta(milliseconds=offset_ms)

    progress = learner.get_json("/progress")
    assert (progress["weeklyXp"], progress["totalXp"]) == (expected_xp, 96)
    assert fetch_ranking(learner)["currentUser"]["xp"] == expected_xp


def test_last_weeks_attempt_uploaded_on_monday_adds_only_total_xp(learner, clock):
    clock.time = NEXT_MONDAY

    progress = learner.upload_attempt(submitted_at=NEXT_MONDAY - timedelta(seconds=1))["progress"]

    assert (progress["weeklyXp"], progress["totalXp"]) == (0, 96)


def test_an_attempt_dated_next_week_counts_for_this_week(learner, clock):
    clock.time = NEXT_MONDAY - timedelta(minutes=1)

    progress = learner.upload_attempt(submitted_at=NEXT_MONDAY)["progress"]

    assert (progress["weekStart"], progress["weeklyXp"]) == ("2027-01-04", 96)
