"""Sends valid and invalid requests that Schemathesis generates from the OpenAPI document."""

from functools import cache

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from cumulo.api import create_api
from cumulo.integrations.clock import SystemClock
from dev.app import create_dev_app
from dev.settings import DevSettings

schema = schemathesis.openapi.from_dict(create_api().openapi())


@cache
def get_shared_app(database_url):
    """Schemathesis runs an app on its own event loop until the process exits, so there is one.

    The development entry has every integration, and no rate limit that would hide a route.
    """
    return create_dev_app(DevSettings(database_url=database_url))


@pytest.fixture
def clock():
    return SystemClock()


@pytest.fixture
def call_options(database_url, learner):
    return {"app": get_shared_app(database_url), "headers": learner.headers}


def test_generated_requests_are_authenticated(call_options):
    assert schema["/profile"]["GET"].Case().call(**call_options).status_code == 200


@schema.parametrize()
@settings(max_examples=40, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_a_generated_request_gets_a_documented_response_and_no_500(case, call_options):
    checks = [not_a_server_error, status_code_conformance, response_schema_conformance]

    case.call_and_validate(**call_options, checks=checks)
