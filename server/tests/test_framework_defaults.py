"""FastAPI's and Uvicorn's defaults that would lose or leak data."""

import json
import logging

import pytest
from sqlalchemy import text

from festoon import limits
from tests.fixtures.factories import build_event, build_guest, create_id
from tests.fixtures.host import PASSWORD, get_error, get_field_errors

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def failing_commit(database):
    """A deferred trigger that fails the commit of any new event, quoting the event's place."""
    database.execute(
        text("""
            CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql
            AS $$ BEGIN RAISE 'refused %', NEW.place; END $$
        """)
    )
    database.execute(
        text("""
            CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON events
            INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_commit()
        """)
    )
    yield
    database.execute(text("DROP FUNCTION fail_commit CASCADE"))


def put_event_text(host, **fields):
    """`json.dumps` writes NaN and lone surrogates, which the HTTP client refuses to encode."""
    content = json.dumps(build_event(**fields))
    return host.put(f"/events/{create_id()}", content=content, headers=JSON_HEADERS)


def test_failed_commit_returns_500(host, failing_commit):
    response = host.put(f"/events/{create_id()}", json=build_event())

    assert get_error(response) == (500, "internal_error")


def test_database_error_is_logged_without_values(host, failing_commit, caplog):
    response = host.put(f"/events/{create_id()}", json=build_event(place="7 Private Road"))

    assert response.headers["X-Request-ID"] in caplog.text
    assert "7 Private Road" not in caplog.text + response.text


def test_engine_hides_parameters_in_errors(database):
    with pytest.raises(Exception, match="parameters hidden"):
        database.execute(text("SELECT 1 / :divisor").bindparams(divisor=0))


def test_422_does_not_echo_the_password(client):
    response = client.post("/auth/signup", json={"password": PASSWORD})

    assert response.status_code == 422
    assert response.json() == {
        "code": "invalid_input",
        "message": "This is required.",
        "fields": [{"field": "email", "message": "This is required."}],
    }


@pytest.mark.parametrize("title", ["Party \ud83c", "Party\x00", float("nan")], ids=repr)
def test_unstorable_text_returns_422(host, title):
    response = put_event_text(host, title=title)

    assert response.status_code == 422
    assert list(get_field_errors(response)) == ["title"]


@pytest.mark.parametrize("field", ["name", "note", "phone", "email"])
def test_nul_in_a_guest_returns_422(host, field):
    event = host.create_event()

    response = host.try_save_guests(event["id"], [build_guest(**{field: "a\x00"})])

    assert list(get_field_errors(response)) == [f"guests.0.{field}"]


def test_nul_in_a_path_returns_422(host):
    assert host.get("/events/%00").status_code == 422


def test_malformed_json_returns_422(client):
    response = client.post("/auth/login", content='{"email": ', headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_input")


def test_request_log_holds_the_route_template_and_no_token(client, host, caplog):
    token = host.create_invited_event().tokens[0]

    with caplog.at_level(logging.INFO, "festoon.requests"):
        client.post(f"/g/{token}/opened")

    assert "POST /g/{token}/opened 204" in caplog.text
    assert token not in caplog.text


def test_body_over_the_limit_returns_413(client):
    content = b" " * (limits.MAX_JSON_BODY_BYTES + 1)

    assert client.post("/auth/login", content=content, headers=JSON_HEADERS).status_code == 413


def test_chunked_body_over_the_limit_returns_413(client):
    chunks = iter([b" " * limits.MAX_JSON_BODY_BYTES, b" "])

    response = client.post("/auth/login", content=chunks, headers=JSON_HEADERS)

    assert get_error(response) == (413, "too_large")


@pytest.mark.parametrize("path", ["/docs", "/redoc", "/openapi.json", "/dev/inbox"])
def test_development_page_is_not_served(client, path):
    assert get_error(client.get(path)) == (404, "not_found")


def test_responses_are_not_cacheable_by_default(host):
    assert host.get("/me").headers["Cache-Control"] == "no-store"
