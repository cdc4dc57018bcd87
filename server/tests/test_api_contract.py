"""Schemathesis generates valid and invalid requests for every operation in the OpenAPI file."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from festoon.openapi import build_openapi
from tests.fixtures.factories import build_dish

config = schemathesis.Config.from_dict(
    {"phases": {"examples": {"enabled": False}, "coverage": {"enabled": False}}}
)
schema = schemathesis.openapi.from_dict(build_openapi(), config=config)


@pytest.fixture
def existing_ids(host):
    """Random IDs would stop every request at a 404."""
    event = host.create_sent_event(dishes=[build_dish()])
    return {"eventId": event.id, "guestId": event.guest_ids[0], "token": event.tokens[0]}


@schema.exclude(operation_id="uploadPhoto").parametrize()
@settings(
    max_examples=12,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_response_is_documented_and_not_a_server_error(case, host, existing_ids):
    for name in case.path_parameters.keys() & existing_ids.keys():
        case.path_parameters[name] = existing_ids[name]
    request = case.as_transport_kwargs(base_url="http://testserver")

    response = host.request(
        case.method,
        case.formatted_path,
        params=request["params"],
        json=request.get("json"),
    )

    assert not response.is_server_error
    case.validate_response(response, checks=[status_code_conformance, response_schema_conformance])
