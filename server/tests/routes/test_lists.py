import pytest

from festoon import limits
from tests.fixtures.concurrency import get_sorted_status_codes, run_concurrently
from tests.fixtures.factories import build_contact, build_list
from tests.fixtures.host import get_error, get_field_errors, log_in, read_json


def test_list_appears_on_a_second_device(client, host):
    entries = [build_contact(name="Zoë", phone="+14155550101", email=None), build_contact()]
    saved_list = host.create_list(name=" Family ", entries=entries)

    second_device = log_in(client, host.user["email"])

    assert (saved_list["name"], saved_list["entries"]) == (" Family ", entries)
    assert read_json(second_device.get("/lists")) == {"lists": [saved_list]}
    assert read_json(second_device.get(f"/lists/{saved_list['id']}")) == saved_list


@pytest.mark.parametrize("list_count", [0, 3])
def test_all_lists_are_returned_in_creation_order(host, monkeypatch, list_count):
    monkeypatch.setattr(limits, "MAX_SPOOLED_MEMORY_BYTES", 100)
    expected_lists = [host.create_list() for _ in range(list_count)]

    assert read_json(host.get("/lists")) == {"lists": expected_lists}


def test_edit_raises_the_listed_revision(host):
    list_id = host.create_list()["id"]

    host.put("/lists", json=build_list(id=list_id, baseRevision=1))

    assert read_json(host.get("/lists/revisions")) == {"lists": [{"id": list_id, "revision": 2}]}


def test_stale_save_returns_409_with_the_current_list(host):
    current = host.create_list()

    response = host.put("/lists", json=build_list(id=current["id"]))

    assert get_error(response) == (409, "revision_conflict")
    assert response.json()["current"] == current


def test_retried_save_keeps_the_revision(host):
    body = build_list()
    expected_list = read_json(host.put("/lists", json=body))

    assert read_json(host.put("/lists", json=body)) == expected_list


def test_stale_deletion_returns_409(host):
    list_id = host.create_list()["id"]

    assert get_error(host.delete(f"/lists/{list_id}?baseRevision=0")) == (409, "revision_conflict")


def test_repeated_deletion_returns_204(host):
    path = f"/lists/{host.create_list()['id']}?baseRevision=1"

    assert [host.delete(path).status_code for _ in range(2)] == [204, 204]
    assert read_json(host.get("/lists")) == {"lists": []}


def test_free_plan_does_not_limit_a_list(free_host):
    entries = [build_contact() for _ in range(10)]

    assert free_host.create_list(entries=entries)["entries"] == entries


def test_duplicate_entries_return_422(host):
    entries = [build_contact(email="ann@example.com"), build_contact(email="Ann@example.com")]

    response = host.put("/lists", json=build_list(entries=entries))

    assert list(get_field_errors(response)) == ["entries.1.email"]


def test_2001_entries_return_422(host):
    entries = [build_contact() for _ in range(limits.MAX_GUEST_COUNT + 1)]

    response = host.put("/lists", json=build_list(entries=entries))

    assert get_field_errors(response) == {"entries": "There can be up to 2,000 of these."}


def test_concurrent_saves_never_pass_the_list_limit(host, monkeypatch):
    monkeypatch.setattr(limits, "MAX_LIST_COUNT", 2)

    responses = run_concurrently(lambda _: host.put("/lists", json=build_list()), range(5))

    assert get_sorted_status_codes(responses) == [200, 200, 422, 422, 422]
