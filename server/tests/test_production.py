import json

import pytest
from fastapi.testclient import TestClient
from websockets.sync.client import connect

from dev.receipts import verify_dev_receipt
from festoon.app import create_app
from festoon.production import check_configuration
from tests.fixtures.factories import create_id
from tests.fixtures.host import get_error, sign_up
from tests.fixtures.process import (
    create_production_environment,
    get_unreachable_database_url,
    start_server,
)
from tests.fixtures.waiting import TIMEOUT_SECONDS

REQUIRED_NAMES = ["DATABASE_URL", "SECRET_KEY", "PUBLIC_URL", "SMTP_HOST", "MAIL_FROM"]


@pytest.fixture(scope="module")
def environment(database_url, running_inbox):
    return create_production_environment(database_url, running_inbox) | {"WORKER_COUNT": "2"}


@pytest.fixture
def get_startup_error(monkeypatch, environment):
    def check_environment(overrides):
        for name, value in (environment | overrides).items():
            monkeypatch.setenv(name, value)
        with pytest.raises(SystemExit) as error:
            check_configuration()
        return str(error.value)

    return check_environment


@pytest.mark.parametrize("name", REQUIRED_NAMES)
def test_missing_setting_is_named(get_startup_error, name):
    assert f"{name}: Field required" in get_startup_error({name: ""})


@pytest.mark.parametrize("secret_key", ["hunter2-hunter2", "changeme" * 5])
def test_weak_secret_is_refused_without_being_printed(get_startup_error, secret_key):
    message = get_startup_error({"SECRET_KEY": secret_key})

    assert "SECRET_KEY must be" in message
    assert secret_key not in message


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("GOOGLE_LICENSE_KEY", "not a key"),
        ("APPLE_ROOT_CERTIFICATE", __file__),
        ("GUEST_PAGE_DIRECTORY", "missing"),
        ("DATABASE_URL", "festoon"),
        ("MAIL_FROM", "Festoon"),
        ("PUBLIC_URL", "https://example.com/festoon"),
    ],
)
def test_unusable_setting_is_named(get_startup_error, name, value):
    assert name in get_startup_error({name: value})


def test_health_returns_503_while_the_database_is_unreachable(settings):
    offline_settings = settings.model_copy(update={"database_url": get_unreachable_database_url()})

    with TestClient(create_app(offline_settings, verify_dev_receipt)) as client:
        assert get_error(client.get("/health")) == (503, "unavailable")


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("production") / "server.log"


@pytest.fixture(scope="module")
def production_client(environment, log_path):
    with start_server("festoon", environment, log_path) as (client, _pid):
        yield client


@pytest.fixture
def production_host(production_client):
    return sign_up(production_client, f"{create_id()}@example.com")


def test_dev_receipt_is_refused(production_host):
    response = production_host.post("/purchase/verify", json={"store": "dev", "receipt": "dev-1"})

    assert get_error(response) == (422, "invalid_receipt")


def test_log_holds_no_token_or_address(production_client, production_host, log_path):
    token = production_host.create_invited_event().tokens[0]

    production_client.get(f"/g/{token}")
    production_client.get("/magic-link", params={"email": "ann@example.com", "code": "123456"})

    log = log_path.read_text()
    assert "POST /events/{eventId}/links 200" in log
    assert [text for text in (token, production_host.token, "example.com") if text in log] == []


def test_live_update_arrives_over_a_real_socket(production_client, production_host):
    url = production_client.base_url.copy_with(scheme="ws", path="/live")

    with connect(str(url), proxy=None) as websocket:
        websocket.send(production_host.token)
        websocket.recv(TIMEOUT_SECONDS)
        list_id = production_host.create_list()["id"]

        assert json.loads(websocket.recv(TIMEOUT_SECONDS))["id"] == list_id
