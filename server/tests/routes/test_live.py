import asyncio
from contextlib import contextmanager

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text
from starlette.websockets import WebSocketDisconnect

from dev.receipts import verify_dev_receipt
from festoon.app import create_app
from festoon.routes import live
from festoon.schemas.live import LiveChange
from festoon.services.live import MAX_QUEUE_SIZE, READY, enqueue_message
from tests.fixtures.factories import build_event, build_guests, create_id
from tests.fixtures.host import log_in
from tests.fixtures.process import get_unreachable_database_url

TERMINATE_OTHER_CONNECTIONS = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()
""")


@contextmanager
def connect(host):
    with host.client.websocket_connect("/live") as websocket:
        websocket.send_text(host.token)
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket


def build_change(subject, subject_id, revision=None):
    return {"type": "changed", "subject": subject, "id": subject_id, "revision": revision}


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


@pytest.mark.parametrize("message", [{"text": "not a token"}, {"bytes": b"\x00"}], ids=str)
def test_invalid_token_closes_with_4401(client, message):
    with client.websocket_connect("/live") as websocket:
        websocket.send({"type": "websocket.receive"} | message)

        assert receive_close_code(websocket) == 4401


def test_missing_token_closes_with_4408(client, monkeypatch):
    monkeypatch.setattr(live, "TOKEN_TIMEOUT_SECONDS", 0.01)

    with client.websocket_connect("/live") as websocket:
        assert receive_close_code(websocket) == 4408


def test_database_outage_closes_with_1013(host, settings):
    offline_settings = settings.model_copy(update={"database_url": get_unreachable_database_url()})

    with (
        TestClient(create_app(offline_settings, verify_dev_receipt)) as client,
        client.websocket_connect("/live") as websocket,
    ):
        websocket.send_text(host.token)

        assert receive_close_code(websocket) == 1013


def test_event_save_reaches_every_device(client, host):
    second_device = log_in(client, host.user["email"])

    with connect(host) as first_socket, connect(second_device) as second_socket:
        expected_change = build_change("event", host.create_event()["id"], 1)

        assert [first_socket.receive_json(), second_socket.receive_json()] == [expected_change] * 2


def test_guest_save_announces_guests_and_replies(host):
    event_id = host.create_event()["id"]

    with connect(host) as websocket:
        host.save_guests(event_id, build_guests(1))

        assert websocket.receive_json() == build_change("guests", event_id, 1)
        assert websocket.receive_json() == build_change("replies", event_id)


def test_guest_reply_announces_replies(client, host):
    event = host.create_sent_event()

    with connect(host) as websocket:
        client.put(f"/g/{event.tokens[0]}/reply", json={"status": "yes"})

        assert websocket.receive_json() == build_change("replies", event.id)


def test_list_deletion_is_announced_without_a_revision(host):
    list_id = host.create_list()["id"]

    with connect(host) as websocket:
        host.delete(f"/lists/{list_id}?baseRevision=1")

        assert websocket.receive_json() == build_change("list", list_id)


def test_purchase_announces_the_account(free_host):
    with connect(free_host) as websocket:
        free_host.unlock()

        assert websocket.receive_json() == build_change("account", free_host.user["id"])


def test_other_hosts_changes_and_refused_writes_are_not_announced(host, free_host):
    with connect(host) as websocket:
        free_host.create_event()
        host.put(f"/events/{create_id()}", json=build_event(baseRevision=7))
        list_id = host.create_list()["id"]

        assert websocket.receive_json() == build_change("list", list_id, 1)


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/logout"), ("DELETE", "/me")])
def test_revoked_session_closes_with_4401(host, method, path):
    with connect(host) as websocket:
        host.request(method, path)

        assert receive_close_code(websocket) == 4401


def test_idle_socket_receives_pings(host, monkeypatch):
    monkeypatch.setattr(live, "PING_INTERVAL_SECONDS", 0.01)

    with connect(host) as websocket:
        assert websocket.receive_json() == {"type": "ping"}


def test_socket_survives_the_loss_of_the_database_connections(host, database):
    with connect(host) as websocket:
        database.execute(TERMINATE_OTHER_CONNECTIONS)

        assert websocket.receive_json() == {"type": "ready"}
        list_id = host.create_list()["id"]
        assert websocket.receive_json() == build_change("list", list_id, 1)


def test_full_queue_is_replaced_by_one_ready():
    queue = asyncio.Queue()

    for _ in range(MAX_QUEUE_SIZE + 1):
        enqueue_message(queue, LiveChange(**build_change("list", create_id())))

    assert (queue.qsize(), queue.get_nowait()) == (1, READY)
