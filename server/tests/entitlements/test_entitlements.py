from datetime import timedelta

import pytest

from tests.support.clients import get_error, run_concurrently
from tests.support.fakes import START_TIME

EXPIRES_AT = "2027-01-20T12:00:00.000Z"
RENEWED_EXPIRES_AT = "2027-02-20T12:00:00.000Z"


def post_receipt(learner, receipt):
    return learner.post("/entitlement/verify", json={"source": "apple", "receipt": receipt})


def verify_purchase(learner, expires_at=EXPIRES_AT):
    return post_receipt(learner, f"fake|1001|monthly|{expires_at}").raise_for_status().json()


def is_premium(learner):
    return learner.get_json("/entitlement")["isPremium"]


def test_a_new_user_has_no_entitlement(learner):
    expected = {"isPremium": False, "productId": None, "expiresAt": None, "source": None}

    assert learner.get_json("/entitlement") == expected


def test_a_verified_receipt_grants_premium(learner):
    expected = {
        "isPremium": True,
        "productId": "monthly",
        "expiresAt": EXPIRES_AT,
        "source": "apple",
    }

    assert verify_purchase(learner) == learner.get_json("/entitlement") == expected


def test_premium_ends_at_its_expiry(learner, clock):
    verify_purchase(learner)

    clock.advance(days=14)

    assert not is_premium(learner)


def test_a_renewal_extends_premium(learner):
    verify_purchase(learner)

    assert verify_purchase(learner, RENEWED_EXPIRES_AT)["expiresAt"] == RENEWED_EXPIRES_AT


def test_the_receipt_of_an_earlier_period_does_not_shorten_premium(learner):
    verify_purchase(learner, RENEWED_EXPIRES_AT)

    assert verify_purchase(learner)["expiresAt"] == RENEWED_EXPIRES_AT


def test_a_purchase_does_not_shorten_a_manual_grant(sign_in):
    learner = sign_in(premium_until=START_TIME + timedelta(days=365))

    assert verify_purchase(learner)["expiresAt"] == "2028-01-06T12:00:00.000Z"


def test_an_expired_receipt_grants_no_premium(learner):
    assert not verify_purchase(learner, "2026-01-01T00:00:00Z")["isPremium"]


def test_a_receipt_moves_to_the_account_that_presents_it(learner, other_learner):
    verify_purchase(learner)

    verify_purchase(other_learner)

    assert (is_premium(learner), is_premium(other_learner)) == (False, True)


def test_the_previous_account_keeps_the_end_date_of_its_premium(learner, other_learner):
    verify_purchase(learner)

    verify_purchase(other_learner)

    assert learner.get_json("/entitlement")["expiresAt"] == "2027-01-06T12:00:00.000Z"


def test_a_receipt_presented_by_many_accounts_at_once_serves_one(sign_in):
    learners = [sign_in(f"learner{number}@example.com") for number in range(8)]

    run_concurrently(verify_purchase, learners)

    assert sum(map(is_premium, learners)) == 1


@pytest.mark.parametrize("receipt", ["forged", "fake|1001|monthly|tomorrow"])
def test_a_refused_receipt_grants_nothing(learner, receipt):
    assert get_error(post_receipt(learner, receipt)) == (400, "invalid_receipt")
    assert not is_premium(learner)


def test_refused_receipts_are_rate_limited(learner):
    for _ in range(30):
        post_receipt(learner, "forged")

    assert get_error(post_receipt(learner, "forged")) == (429, "rate_limited")
