import pytest

from festoon.routes.guest_actions import REPLY_LIMIT
from tests.fixtures.concurrency import run_concurrently
from tests.fixtures.factories import build_dish, build_guests
from tests.fixtures.host import get_error, get_field_errors, read_json
from tests.guest_page.helpers import reply_and_claim, send_reply, try_claim, try_reply


def get_claimed_quantities(host, event):
    return [dish["quantityClaimed"] for dish in host.get_replies(event.id)["dishes"]]


def test_yes_adds_the_party_to_the_headcount(client, host):
    event = host.create_sent_event()

    send_reply(client, event.tokens[0], partySize=3, companionNames=["Joel"])

    replies = host.get_replies(event.id)
    assert replies["headcount"] == 3
    assert replies["guests"][0]["companionNames"] == ["Joel"]


def test_reply_counts_as_opened(client, host):
    event = host.create_invited_event()

    send_reply(client, event.tokens[0], "maybe")

    assert host.get_replies(event.id)["guests"][0]["openedAt"] is not None
    assert host.get_event(event.id)["status"] == "sent"


def test_yes_changed_to_no_frees_the_dish_and_lowers_the_headcount(client, host):
    dish = build_dish()
    event = host.create_sent_event(dishes=[dish])
    reply_and_claim(client, event.tokens[0], dish, partySize=3)

    send_reply(client, event.tokens[0], "no")

    assert host.get_replies(event.id)["headcount"] == 0
    assert get_claimed_quantities(host, event) == [0]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"partySize": 0}, "partySize"),
        ({"partySize": 21}, "partySize"),
        ({"partySize": 2, "companionNames": ["Joel", "Mia"]}, "companionNames"),
        ({"noteToHost": "x" * 301}, "noteToHost"),
        ({"noteToHost": "\x00"}, "noteToHost"),
    ],
)
def test_invalid_reply_names_its_field(client, host, fields, expected_field):
    event = host.create_sent_event()

    response = try_reply(client, event.tokens[0], **fields)

    assert list(get_field_errors(response)) == [expected_field]


def test_ended_event_refuses_replies_and_claims(client, host):
    token = host.create_past_event().tokens[0]

    assert get_error(try_reply(client, token)) == (409, "event_ended")
    assert get_error(try_claim(client, token)) == (409, "event_ended")


def test_group_token_cannot_reply(client, host):
    event = host.create_sent_event()

    assert get_error(try_reply(client, event.group_token)) == (410, "gone")


def test_twenty_guests_claiming_the_last_dish_give_one_claim(client, host):
    dish = build_dish()
    event = host.create_sent_event(build_guests(20), dishes=[dish])
    for token in event.tokens:
        send_reply(client, token)

    responses = run_concurrently(lambda token: try_claim(client, token, dish), event.tokens)

    refusals = [response.json()["message"] for response in responses if not response.is_success]
    assert refusals == ["Already covered"] * 19
    assert get_claimed_quantities(host, event) == [1]


def test_retry_of_a_successful_claim_succeeds_and_changes_nothing(client, host):
    dish = build_dish()
    event = host.create_sent_event(dishes=[dish])
    reply_and_claim(client, event.tokens[0], dish)

    read_json(try_claim(client, event.tokens[0], dish))

    assert get_claimed_quantities(host, event) == [1]


def test_refused_claim_keeps_the_reply_and_earlier_claims(client, host):
    salad, cobbler = build_dish("Salad"), build_dish("Cobbler")
    event = host.create_sent_event(dishes=[salad, cobbler])
    reply_and_claim(client, event.tokens[0], salad)
    reply_and_claim(client, event.tokens[1], cobbler)

    response = try_claim(client, event.tokens[1], salad, cobbler)

    assert get_error(response) == (409, "already_covered")
    assert host.get_guest_statuses(event.id) == ["yes", "yes"]
    assert get_claimed_quantities(host, event) == [1, 1]


def test_dish_of_another_event_cannot_be_claimed(client, host):
    other_dish = build_dish()
    host.create_sent_event(dishes=[other_dish])
    event = host.create_sent_event(dishes=[build_dish()])
    send_reply(client, event.tokens[0])

    assert get_error(try_claim(client, event.tokens[0], other_dish)) == (409, "dish_removed")


def test_availability_subtracts_only_the_claims_of_others(client, host):
    dish = build_dish(quantity_needed=3)
    event = host.create_sent_event(dishes=[dish, build_dish(name=" ")])
    for token in event.tokens:
        reply_and_claim(client, token, dish)

    availability = read_json(client.get(f"/g/{event.tokens[0]}/dishes"))

    assert availability == [{"id": dish["id"], "availableQuantity": 2}]


def test_replies_racing_a_removal_are_saved_or_gone(client, host):
    event = host.create_invited_event(build_guests(12))

    def reply_or_remove(token):
        if token is None:
            return host.try_save_guests(event.id, deleted_ids=event.guest_ids)
        return try_reply(client, token)

    removal, *replies = run_concurrently(reply_or_remove, [None, *event.tokens])

    assert removal.status_code == 200
    assert {response.status_code for response in replies} <= {204, 410}


def test_rate_limit_applies_per_guest(client, host):
    event = host.create_sent_event()
    for _ in range(REPLY_LIMIT.max_request_count):
        send_reply(client, event.tokens[0])

    assert get_error(try_reply(client, event.tokens[0])) == (429, "rate_limited")
    assert try_reply(client, event.tokens[1]).status_code == 204
