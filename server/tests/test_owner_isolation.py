"""Enumerates the OpenAPI document, so a new route is covered, or fails, without being listed."""

import pytest

from festoon.openapi import build_openapi
from tests.fixtures.factories import (
    build_dish,
    build_event,
    build_guest,
    build_list,
    build_sent_record,
    create_id,
    encode_image,
)
from tests.fixtures.host import get_error, read_json, sign_up

OPERATIONS = {
    operation["operationId"]: (method.upper(), path, operation)
    for path, operations in build_openapi()["paths"].items()
    for method, operation in operations.items()
}
PUBLIC_PATH_PREFIXES = ("/g/", "/t/", "/health", "/auth/signup", "/auth/login", "/auth/magic")
HOST_OPERATION_IDS = [
    operation_id
    for operation_id, (_, path, _) in OPERATIONS.items()
    if not path.startswith(PUBLIC_PATH_PREFIXES)
]
RESOURCE_OPERATION_IDS = [
    operation_id
    for operation_id in HOST_OPERATION_IDS
    if "{" in OPERATIONS[operation_id][1] or operation_id == "saveList"
]

REQUEST_BUILDERS = {
    "saveEvent": lambda ids: {"json": build_event(baseRevision=ids["revision"])},
    "deleteEvent": lambda ids: {"params": {"baseRevision": ids["revision"]}},
    "reuseEvent": lambda ids: {"json": {"id": create_id()}},
    "saveGuests": lambda ids: {"json": {"baseRevision": 1, "guests": [build_guest()]}},
    "mergeGuest": lambda ids: {"json": {"intoGuestId": ids["otherGuestId"]}},
    "recordReply": lambda ids: {"json": {"status": "yes"}},
    "addSentRecord": lambda ids: {"json": build_sent_record([ids["guestId"]])},
    "replaceGroupLink": lambda ids: {"json": {"groupUrl": ids["groupUrl"]}},
    "saveThankYou": lambda ids: {"json": {"message": "Thanks"}},
    "uploadPhoto": lambda ids: {"content": encode_image()},
    "saveList": lambda ids: {"json": build_list(id=ids["listId"], baseRevision=1)},
    "deleteList": lambda ids: {"params": {"baseRevision": 1}},
}


@pytest.fixture
def ids(host):
    """The IDs of one of everything that `host` can own."""
    event = host.create_past_event(dishes=[build_dish()])
    return {
        "eventId": event.id,
        "revision": host.get_event(event.id)["revision"],
        "guestId": event.guest_ids[0],
        "otherGuestId": event.guest_ids[1],
        "recordId": host.record_sent(event.id, event.guest_ids, kind="reminder")["id"],
        "photoId": host.upload_photo(event.id)["id"],
        "groupUrl": host.issue_links(event.id)["groupUrl"],
        "listId": host.create_list()["id"],
    }


@pytest.fixture
def other_host(client):
    other_host = sign_up(client, "other@example.com")
    other_host.unlock()
    return other_host


def call_operation(caller, operation_id, ids):
    method, path, _ = OPERATIONS[operation_id]
    options = REQUEST_BUILDERS.get(operation_id, lambda _ids: {})(ids)
    return caller.request(method, path.format(**ids), **options)


def read_account_state(host, ids):
    event_path = f"/events/{ids['eventId']}"
    paths = [event_path, f"{event_path}/replies", f"{event_path}/thank-you", "/lists"]
    return [read_json(host.get(path)) for path in paths], host.issue_links(ids["eventId"])


@pytest.mark.parametrize("operation_id", HOST_OPERATION_IDS)
def test_operation_without_a_session_returns_401(client, operation_id):
    method, path, operation = OPERATIONS[operation_id]
    ids = {parameter["name"]: create_id() for parameter in operation.get("parameters", [])}

    assert get_error(client.request(method, path.format(**ids))) == (401, "unauthorized")


@pytest.mark.parametrize("operation_id", RESOURCE_OPERATION_IDS)
def test_operation_succeeds_only_for_the_owner(host, other_host, ids, operation_id):
    expected_state = read_account_state(host, ids)

    assert get_error(call_operation(other_host, operation_id, ids)) == (404, "not_found")
    assert read_account_state(host, ids) == expected_state
    assert call_operation(host, operation_id, ids).is_success


@pytest.mark.parametrize(
    ("path", "key"), [("/events", "events"), ("/lists", "lists"), ("/lists/revisions", "lists")]
)
def test_collection_omits_other_hosts_documents(other_host, ids, path, key):
    assert read_json(other_host.get(path)) == {key: []}


def test_reused_child_ids_do_not_touch_the_other_hosts_rows(host, other_host, ids):
    expected_state = read_account_state(host, ids)
    dish = host.get_event(ids["eventId"])["dishes"][0] | {"name": "Changed"}

    event = other_host.create_past_event([build_guest(id=ids["guestId"])], dishes=[dish])
    other_host.record_reply(event.id, ids["guestId"])
    other_host.save_guests(event.id, deleted_ids=[ids["guestId"], ids["otherGuestId"]])
    other_host.delete(f"/events/{event.id}/sent/{ids['recordId']}")
    other_host.delete(f"/events/{event.id}/thank-you/photos/{ids['photoId']}")

    assert read_account_state(host, ids) == expected_state


def test_other_hosts_photo_is_not_served_through_an_own_event(other_host, ids):
    event = other_host.create_past_event()

    response = other_host.get(f"/events/{event.id}/thank-you/photos/{ids['photoId']}")

    assert response.status_code == 404


def test_reuse_cannot_take_the_id_of_another_hosts_event(other_host, ids):
    event = other_host.create_event()

    response = other_host.post(f"/events/{event['id']}/reuse", json={"id": ids["eventId"]})

    assert response.status_code == 404


def test_deleted_event_of_another_host_returns_404(host, other_host, ids):
    host.delete_event(ids["eventId"])

    assert other_host.get(f"/events/{ids['eventId']}").status_code == 404


@pytest.mark.parametrize(
    "operation_id",
    [
        operation_id
        for operation_id in RESOURCE_OPERATION_IDS
        if operation_id not in ("deleteEvent", "deleteList")
    ],
)
def test_operation_on_a_deleted_document_returns_410(host, ids, operation_id):
    host.delete_event(ids["eventId"])
    host.delete(f"/lists/{ids['listId']}", params={"baseRevision": 1})

    assert get_error(call_operation(host, operation_id, ids)) == (410, "gone")
