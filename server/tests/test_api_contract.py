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
def event(host):
    return host.create_sent_event(dishes=[build_dish()])


def get_path_values(case, event):
    """Random IDs and tokens would stop every request at a 404 or 410."""
    token = event.tokens[0]
    if case.path.startswith("/t/"):
        token = event.group_text_token
    elif case.path.endswith("/join"):
        token = event.group_token
    return {"eventId": event.id, "guestId": event.guest_ids[0], "token": token}


def get_body_values(case, host, event):
    """Random values of these fields would stop every request at a 409 or 422."""
    values = {"timezone": "Europe/Dublin", "email": host.user["email"], "baseRevision": 0}
    if case.path.startswith("/events/") and "baseRevision" in case.body:
        revision_key = "guestsRevision" if case.path.endswith("/guests") else "revision"
        values["baseRevision"] = host.get_event(event.id)[revision_key]
    return values


def replace_present_values(target, values):
    target.update({name: values[name] for name in target.keys() & values.keys()})


@schema.exclude(operation_id="uploadPhoto").parametrize()
@settings(
    max_examples=12,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_response_is_documented_and_not_a_server_error(case, host, event):
    replace_present_values(case.path_parameters, get_path_values(case, event))
    if isinstance(case.body, dict):
        replace_present_values(case.body, get_body_values(case, host, event))
    request = case.as_transport_kwargs(base_url="http://testserver")

    response = host.request(
        case.method,
        case.formatted_path,
        params=request["params"],
        json=request.get("json"),
    )

    assert not response.is_server_error
    case.validate_response(response, checks=[status_code_conformance, response_schema_conformance])
