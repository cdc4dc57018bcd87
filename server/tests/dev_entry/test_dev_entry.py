import ast
import asyncio
from collections import Counter

import pytest
from sqlalchemy import make_url

from dev.sample_data import SAMPLE_EMAIL, SAMPLE_PASSWORD, seed_sample_data
from festoon.config import SERVER_DIRECTORY
from festoon.db.models import Event
from tests.fixtures.host import log_in, read_json, sign_up
from tests.fixtures.process import get_unreachable_database_url, run_module, start_server


@pytest.fixture(scope="module")
def dev_client(database_url, tmp_path_factory):
    """The dev entry, started on a database that does not exist yet."""
    url = make_url(database_url)
    new_url = url.set(database=f"{url.database}_dev").render_as_string(hide_password=False)
    environment = {"DATABASE_URL": new_url}
    log_path = tmp_path_factory.mktemp("dev") / "server.log"
    with start_server("dev", environment, log_path) as (client, _pid):
        yield client
    assert run_module("dev.drop_database", environment).returncode == 0


@pytest.fixture(scope="module")
def sample_host(dev_client):
    return log_in(dev_client, SAMPLE_EMAIL, SAMPLE_PASSWORD)


def test_test_login_has_events_of_every_status_and_lists(sample_host):
    events = read_json(sample_host.get("/events"))["events"]

    assert Counter(event["status"] for event in events) == {"sent": 2, "past": 2, "draft": 1}
    assert len(read_json(sample_host.get("/lists"))["lists"]) == 3


def test_inbox_lists_a_mail_as_json_and_html(dev_client):
    dev_client.post("/auth/magic", json={"email": "ann@example.com"})

    [mail] = dev_client.get("/dev/inbox.json", params={"to": "ann@example.com"}).json()

    assert mail["subject"] in dev_client.get("/dev/inbox").text


def test_end_route_moves_a_sent_event_into_the_past(dev_client):
    host = sign_up(dev_client, "bo@example.com")
    event = host.create_sent_event()

    host.post(f"/dev/events/{event.id}/end")

    assert host.get_event(event.id)["status"] == "past"


def test_browser_preview_may_call_the_api(dev_client):
    headers = {
        "Origin": "http://localhost:8081",
        "Access-Control-Request-Method": "PUT",
        "Access-Control-Request-Headers": "authorization",
    }

    assert dev_client.options("/lists", headers=headers).status_code == 200


def test_docs_are_served(dev_client):
    assert "/openapi.json" in dev_client.get("/docs").text
    assert "/events" in dev_client.get("/openapi.json").json()["paths"]


def test_sample_data_is_seeded_once(database, settings):
    for _ in range(2):
        asyncio.run(seed_sample_data(settings))

    assert database.count_rows(Event) == 5


def test_unreachable_database_prints_one_line():
    result = run_module("dev", {"DATABASE_URL": get_unreachable_database_url()})

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert "Start PostgreSQL, or set DATABASE_URL" in line


def test_production_code_does_not_import_dev():
    imported_packages = {
        (node.module or "").partition(".")[0]
        for path in (SERVER_DIRECTORY / "festoon").rglob("*.py")
        for node in ast.walk(ast.parse(path.read_text(encoding="utf-8")))
        if isinstance(node, ast.ImportFrom)
    }

    assert "festoon" in imported_packages
    assert imported_packages.isdisjoint({"dev", "tests"})
