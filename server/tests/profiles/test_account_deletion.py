from datetime import timedelta

import pytest
from psycopg import sql

from tests.support.authenticator import SoftwareAuthenticator, register_passkey
from tests.support.clients import EMAIL, get_error, start_sign_in
from tests.support.fakes import START_TIME
from tests.support.questions import FREE_ID


@pytest.fixture
def user_id(client, learner, sign_in):
    """The id of `learner`, who is given a row in every table that can refer to a user."""
    sign_in(premium_until=START_TIME + timedelta(days=1))
    start_sign_in(client)
    register_passkey(learner, SoftwareAuthenticator())
    learner.post("/passkeys/challenge")
    learner.upload_attempt()
    learner.request_explanation()
    learner.post(f"/questions/{FREE_ID}/reports", json={"questionVersion": 1, "reason": "typo"})
    return learner.get_json("/profile")["id"]


def list_tables(connection, column_pattern=".*"):
    rows = connection.execute(
        "SELECT table_name FROM information_schema.columns"
        " WHERE table_schema = 'public' AND column_name ~ %s",
        [column_pattern],
    )
    return {table_name for (table_name,) in rows}


def find_tables_with_text(connection, *texts):
    query = sql.SQL("SELECT 1 FROM {} AS record WHERE record::text ~ %s")
    return {
        table_name
        for table_name in list_tables(connection)
        if connection.execute(query.format(sql.Identifier(table_name)), ["|".join(texts)]).rowcount
    }


def test_the_fixture_covers_every_table_that_can_refer_to_a_user(connection, user_id):
    expected_tables = list_tables(connection, "user_id|email")

    assert find_tables_with_text(connection, user_id, EMAIL) == expected_tables


def test_deletion_leaves_no_row_with_the_id_or_address(connection, learner, user_id):
    learner.delete("/account").raise_for_status()

    assert find_tables_with_text(connection, user_id, EMAIL) == set()


def test_another_device_learns_that_the_account_was_deleted(learner, sign_in):
    second_device = sign_in()

    learner.delete("/account")

    assert get_error(second_device.get("/progress")) == (401, "account_deleted")


def test_signing_in_again_starts_a_new_empty_account(learner, user_id, sign_in):
    learner.delete("/account")

    new_learner = sign_in()

    assert new_learner.get_json("/profile")["id"] != user_id
    assert new_learner.get_json("/progress")["totalXp"] == 0
    assert new_learner.get_json("/attempts")["attempts"] == []


def test_deletion_keeps_the_data_of_other_users(learner, other_learner):
    attempt = other_learner.upload_attempt()["attempt"]

    learner.delete("/account")

    assert other_learner.get_json("/attempts")["attempts"] == [attempt]
