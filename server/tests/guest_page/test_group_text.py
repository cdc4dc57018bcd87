import pytest

from festoon.routes.guest_actions import MATCH_ADDRESS_LIMIT
from tests.fixtures.concurrency import get_sorted_status_codes, run_concurrently
from tests.fixtures.factories import build_guest, create_id
from tests.fixtures.host import get_error, read_json
from tests.guest_page.helpers import open_page, send_reply, try_match

ANN_PHONE = "+12025550142"
BO_PHONE = "+447700900123"
NOT_TEXTED_PHONE = "+12025550199"


@pytest.fixture
def event(host):
    guests = [
        build_guest(name="Ann", phone=ANN_PHONE, note="A private note"),
        build_guest(name="Bo", phone=BO_PHONE),
        build_guest(name="Rosa", phone=NOT_TEXTED_PHONE),
    ]
    event = host.create_invited_event(guests)
    host.record_sent(event.id, event.guest_ids[:2], groupText=True)
    return event


@pytest.mark.parametrize(
    ("typed", "expected_name"),
    [
        ("(202) 555-0142", "Ann"),
        ("1 202 555 0142", "Ann"),
        ("\u202a+1 202\u2011555\u20110142\u202c", "Ann"),
        ("٢٠٢٥٥٥٠١٤٢", "Ann"),
        ("07700 900123", "Bo"),
    ],
)
def test_number_matches_however_it_is_typed(client, event, typed, expected_name):
    assert read_json(try_match(client, event, typed))["name"] == expected_name


@pytest.mark.parametrize("typed", [NOT_TEXTED_PHONE, "555-0142", "0142", "303 555 0142", "", "%"])
def test_partial_or_other_number_does_not_match(client, event, typed):
    assert get_error(try_match(client, event, typed)) == (422, "no_match")


def test_matched_token_replies_as_the_existing_guest(client, host, event):
    token = read_json(try_match(client, event, ANN_PHONE))["token"]

    send_reply(client, token)

    assert host.get_guest_statuses(event.id) == ["yes", "unopened", "unsent"]


def test_matched_token_hides_the_personal_note(client, event):
    token = read_json(try_match(client, event, ANN_PHONE))["token"]

    assert "A private note" not in open_page(client, token).text
    assert "A private note" in open_page(client, event.tokens[0]).text


def test_same_browser_matches_again(client, event):
    key = create_id()

    first, second = (read_json(try_match(client, event, ANN_PHONE, key)) for _ in range(2))

    assert first == second


def test_one_browser_can_match_two_guests(client, event):
    key = create_id()

    matches = [read_json(try_match(client, event, phone, key)) for phone in (ANN_PHONE, BO_PHONE)]

    assert [match["name"] for match in matches] == ["Ann", "Bo"]


def test_only_one_of_several_browsers_is_bound(client, event):
    responses = run_concurrently(lambda _: try_match(client, event, ANN_PHONE), range(6))

    assert get_sorted_status_codes(responses) == [200] + [409] * 5


def test_attempts_are_rate_limited(client, event):
    for _ in range(MATCH_ADDRESS_LIMIT.max_request_count):
        try_match(client, event, NOT_TEXTED_PHONE)

    assert get_error(try_match(client, event, ANN_PHONE)) == (429, "rate_limited")


def test_tokens_work_only_under_their_own_prefix(client, event):
    assert client.get(f"/t/{event.group_text_token}").status_code == 200
    assert client.get(f"/g/{event.group_text_token}").status_code == 410
    assert client.get(f"/t/{event.tokens[0]}").status_code == 410
