import pytest

from tests.fixtures.concurrency import run_concurrently
from tests.fixtures.factories import build_dish, build_guest, build_guests, create_id
from tests.fixtures.host import get_error, get_field_errors


def test_counts_are_disjoint_and_only_yes_adds_to_the_headcount(client, host):
    event = host.create_invited_event(build_guests(6))
    host.record_sent(event.id, event.guest_ids[:5])
    for guest_id, status in zip(event.guest_ids, ["yes", "maybe", "no"], strict=False):
        host.record_reply(event.id, guest_id, status, partySize=3)
    client.post(f"/g/{event.tokens[3]}/opened")

    replies = host.get_replies(event.id)

    statuses = ["yes", "maybe", "no", "waiting", "unopened", "unsent"]
    assert [guest["status"] for guest in replies["guests"]] == statuses
    assert replies["counts"] == dict.fromkeys(statuses, 1)
    assert (replies["headcount"], replies["maybeHeadcount"]) == (3, 3)


def test_recorded_reply_lists_companions_without_blanks(host):
    event = host.create_sent_event()

    replies = host.record_reply(
        event.id, event.guest_ids[0], partySize=3, companionNames=[" Joel ", ""], noteToHost="Hi"
    )

    guest = replies["guests"][0]
    assert (guest["partySize"], guest["companionNames"], guest["noteToHost"]) == (3, ["Joel"], "Hi")


def test_more_companions_than_the_party_size_allows_returns_422(host):
    event = host.create_sent_event()

    response = host.try_record_reply(
        event.id, event.guest_ids[0], partySize=2, companionNames=["Joel", "Mia"]
    )

    assert list(get_field_errors(response)) == ["companionNames"]


def test_reply_for_an_unknown_guest_returns_404(host):
    response = host.try_record_reply(host.create_sent_event().id, create_id())

    assert get_error(response) == (404, "guest_not_found")


def test_reply_raises_no_revision(host):
    event = host.create_sent_event()

    host.record_reply(event.id, event.guest_ids[0])

    summary = host.get_event(event.id)
    assert (summary["revision"], summary["guestsRevision"]) == (2, 1)


@pytest.fixture
def dish():
    return build_dish("Pie", 1)


@pytest.fixture
def claims(dish):
    return [{"dishId": dish["id"], "quantity": 1}]


@pytest.fixture
def potluck(host, dish, claims):
    """The first guest has claimed the only dish."""
    event = host.create_sent_event(dishes=[dish])
    host.record_reply(event.id, event.guest_ids[0], claims=claims)
    return event


def test_dish_table_shows_claimed_against_needed(host, potluck, dish):
    assert host.get_replies(potluck.id)["dishes"] == [dish | {"quantityClaimed": 1}]


def test_claim_over_quantity_returns_409(host, potluck, claims):
    response = host.try_record_reply(potluck.id, potluck.guest_ids[1], claims=claims)

    assert get_error(response) == (409, "already_covered")


def test_reply_without_claims_keeps_the_current_ones(host, potluck, claims):
    replies = host.record_reply(potluck.id, potluck.guest_ids[0], partySize=2)

    assert replies["guests"][0]["claims"] == claims


@pytest.mark.parametrize("status", ["no", "maybe"])
def test_answer_other_than_yes_releases_the_claims(host, potluck, status):
    replies = host.record_reply(potluck.id, potluck.guest_ids[0], status)

    assert (replies["headcount"], replies["dishes"][0]["quantityClaimed"]) == (0, 0)


def test_deleting_the_guest_releases_the_claims(host, potluck):
    host.save_guests(potluck.id, deleted_ids=potluck.guest_ids[:1])

    assert host.get_replies(potluck.id)["dishes"][0]["quantityClaimed"] == 0


def test_lowering_a_quantity_during_claims_never_leaves_a_surplus(client, host):
    dish = build_dish("Pie", 8)
    event = host.create_sent_event(build_guests(8), dishes=[dish])
    for guest_id in event.guest_ids:
        host.record_reply(event.id, guest_id)
    body = {"claims": [{"dishId": dish["id"], "quantity": 1}]}

    def claim_or_lower(token):
        if token is None:
            return host.try_update_event(event.id, dishes=[dish | {"quantityNeeded": 4}])
        return client.post(f"/g/{token}/claims", json=body)

    responses = run_concurrently(claim_or_lower, [None, *event.tokens])

    [progress] = host.get_replies(event.id)["dishes"]
    assert not any(response.is_server_error for response in responses)
    assert progress["quantityClaimed"] == progress["quantityNeeded"]


def test_deleting_the_event_during_replies_fails_no_request(client, host):
    event = host.create_sent_event(build_guests(8))

    def reply_or_delete(token):
        if token is None:
            return host.delete(f"/events/{event.id}?baseRevision=2")
        return client.put(f"/g/{token}/reply", json={"status": "yes"})

    responses = run_concurrently(reply_or_delete, [None, *event.tokens])

    assert {response.status_code for response in responses} <= {204, 410}


@pytest.mark.parametrize(
    ("fields", "is_flagged"),
    [
        ({"name": "zoe  O'NEILL"}, True),
        ({"name": "Z", "phone": "+14155550101"}, True),
        ({"name": "Z", "email": "ZOE@example.com"}, True),
        ({"name": "Zoë Smith"}, False),
    ],
)
def test_group_link_guest_is_flagged_as_a_likely_duplicate(host, fields, is_flagged):
    invited = build_guest(name="Zoë O’Neill", phone="+14155550101", email="zoe@example.com")
    event = host.create_invited_event([build_guest(source="group", **fields), invited])

    guests = host.get_replies(event.id)["guests"]

    expected_ids = [invited["id"] if is_flagged else None, None]
    assert [guest["likelyDuplicateOfId"] for guest in guests] == expected_ids


def test_invited_guests_with_one_name_are_not_flagged(host):
    event = host.create_invited_event([build_guest(name="Ann"), build_guest(name="Ann")])

    guests = host.get_replies(event.id)["guests"]

    assert [guest["likelyDuplicateOfId"] for guest in guests] == [None, None]
