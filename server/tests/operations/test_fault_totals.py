"""The fault test's checks must notice each kind of failure."""

from uuid import UUID, uuid4

import pytest

from benchmarks.server import Server
from benchmarks.totals import AcknowledgedUpload, check_totals


@pytest.fixture
def upload(learner):
    attempt = learner.upload_attempt()["attempt"]
    return AcknowledgedUpload(learner.session_token, UUID(attempt["id"]), 10, 96, was_retried=False)


def list_failed_checks(client, *uploads):
    server = Server(url="", database_url=None, pid=None, log_path=None, client=client)
    return [result.name for result in check_totals(server, uploads) if not result.is_met]


def test_an_upload_that_was_credited_once_passes(client, upload):
    assert list_failed_checks(client, upload) == []


def test_a_lost_attempt_fails(client, upload):
    lost_upload = upload._replace(attempt_id=uuid4())

    assert "Attempts lost or incomplete" in list_failed_checks(client, upload, lost_upload)


@pytest.mark.parametrize("field", ["total_xp", "weekly_xp"])
def test_a_double_credit_fails(client, upload, sign_in, field):
    sign_in(**{field: 2 * upload.xp_earned})

    assert "Accounts with wrong total or weekly XP" in list_failed_checks(client, upload)
