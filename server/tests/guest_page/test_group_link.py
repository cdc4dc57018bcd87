import pytest

from tests.fixtures.concurrency import get_sorted_status_codes, run_concurrently
from tests.fixtures.factories import build_guest, build_guests, create_id
from tests.fixtures.host import get_error, get_field_errors, read_json
from tests.guest_page.helpers import open_page, try_join


def test_join_adds_a_group_guest_with_their_own_page(client, host):
    event = host.create_invited_event([])

    token = read_json(try_join(client, event, name="  Rosa   Ramos "))["token"]

    [guest] = host.get_replies(event.id)["guests"]
    assert (guest["name"], guest["source"], guest["status"]) == ("Rosa Ramos", "group", "waiting")
    assert "Your own link" in open_page(client, token).text


def test_join_raises_the_guests_revision(client, host):
    event = host.create_sent_event()
    revision = host.get_event(event.id)["guestsRevision"]

    read_json(try_join(client, event))

    assert host.get_event(event.id)["guestsRevision"] == revision + 1


def test_simultaneous_retries_of_one_join_add_one_guest(client, host):
    event = host.create_invited_event([])
    keys = [create_id()] * 5

    responses = run_concurrently(lambda key: try_join(client, event, idempotencyKey=key), keys)

    assert len({read_json(response)["token"] for response in responses}) == 1
    assert len(host.get_guest_statuses(event.id)) == 1


def test_join_never_continues_as_an_existing_guest(client, host):
    event = host.create_sent_event([build_guest(name="Ann", email="ann@example.com")])

    token = read_json(try_join(client, event, name="Ann", email="ann@example.com"))["token"]

    assert token != event.tokens[0]
    assert len(host.get_guest_statuses(event.id)) == 2


def test_simultaneous_joins_never_pass_the_free_limit(client, free_host):
    event = free_host.create_sent_event(build_guests(1))

    responses = run_concurrently(lambda _: try_join(client, event), range(12))

    assert get_sorted_status_codes(responses) == [200] * 2 + [409] * 10
    assert len(free_host.get_guest_statuses(event.id)) == 3


def test_full_event_is_refused_without_mention_of_the_plan(client, free_host):
    event = free_host.create_sent_event(build_guests(3))

    response = try_join(client, event)
    page = open_page(client, event.group_token)

    assert response.json() == {"code": "event_full", "message": "This guest list is full"}
    assert "This guest list is full" in page.text
    assert "Unlock" not in page.text


@pytest.mark.parametrize(
    ("timezone", "typed", "expected"),
    [
        ("America/New_York", "(202) 555-0142", "+12025550142"),
        ("America/New_York", "+44 7700 900123", "+447700900123"),
        ("Europe/London", "07700 900123", "+447700900123"),
        ("Asia/Kolkata", "098765 43210", "+919876543210"),
        ("Asia/Calcutta", "98765-43210", "+919876543210"),
        ("UTC", "+1 202 555 0142", "+12025550142"),
        ("America/New_York", " ", None),
    ],
)
def test_phone_is_read_in_the_country_of_the_event(client, host, timezone, typed, expected):
    event = host.create_invited_event([], timezone=timezone)

    read_json(try_join(client, event, phone=typed))

    assert host.get_replies(event.id)["guests"][0]["phone"] == expected


@pytest.mark.parametrize(
    ("field", "value"), [("name", " "), ("phone", "555-0142"), ("phone", "soon"), ("email", "a@")]
)
def test_invalid_join_names_its_field(client, host, field, value):
    response = try_join(client, host.create_sent_event(), **{field: value})

    assert list(get_field_errors(response)) == [field]


def test_disabled_group_link_is_gone(client, host):
    event = host.create_sent_event()

    host.update_event(event.id, groupLinkEnabled=False)

    assert client.get(f"/g/{event.group_token}").status_code == 410
    assert get_error(try_join(client, event)) == (410, "gone")


def test_ended_event_refuses_a_join(client, host):
    assert get_error(try_join(client, host.create_past_event())) == (409, "event_ended")
