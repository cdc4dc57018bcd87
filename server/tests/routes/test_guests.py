import pytest

from festoon import limits
from tests.fixtures.factories import build_dish, build_guest, build_guests, create_id
from tests.fixtures.host import get_error, get_field_errors, read_json

PHONE = "+14155550101"


@pytest.fixture
def event_id(host):
    return host.create_event()["id"]


def test_guests_keep_their_insertion_order_through_edits(host, event_id):
    ann, bo, cy, di = build_guests(4)
    host.save_guests(event_id, [ann, bo, cy])
    edited_ann = ann | {"name": " Ånn ", "note": "Hi\n", "email": "Ann@Example.com"}

    result = host.save_guests(event_id, [di, edited_ann], deleted_ids=[bo["id"]])

    assert result == {"revision": 2, "guests": [edited_ann, cy, di]}
    assert read_json(host.get(f"/events/{event_id}/guests")) == result


def test_saving_guests_keeps_the_events_revision(host, event_id):
    host.save_guests(event_id, build_guests(1))

    event = host.get_event(event_id)

    assert (event["revision"], event["guestsRevision"]) == (1, 1)


def test_stale_save_returns_409_with_the_current_guests(host, event_id):
    current = host.save_guests(event_id, build_guests(1))

    response = host.try_save_guests(event_id, build_guests(1), base_revision=0)

    assert get_error(response) == (409, "revision_conflict")
    assert response.json()["current"] == current


def test_retried_save_keeps_the_revision(host, event_id):
    ann, bo = build_guests(2)
    host.save_guests(event_id, [ann])
    expected_result = host.save_guests(event_id, [bo], deleted_ids=[ann["id"]])

    response = host.try_save_guests(event_id, [bo], [ann["id"]], base_revision=1)

    assert read_json(response) == expected_result


@pytest.mark.parametrize(
    ("fields", "field_name"), [({"phone": PHONE}, "phone"), ({"email": "ANN@example.com"}, "email")]
)
def test_duplicate_contact_returns_422(host, event_id, fields, field_name):
    host.save_guests(event_id, [build_guest(name="Ann", phone=PHONE, email="ann@example.com")])

    response = host.try_save_guests(event_id, [build_guest(name="Bo", **fields)])

    assert get_error(response) == (422, "duplicate_contact")
    assert get_field_errors(response) == {
        f"guests.0.{field_name}": f"Bo has the same {field_name} as Ann."
    }


def test_two_guests_can_exchange_numbers(host, event_id):
    ann, bo = build_guest(phone=PHONE), build_guest(phone="+14155550102")
    host.save_guests(event_id, [ann, bo])
    exchanged = [ann | {"phone": bo["phone"]}, bo | {"phone": ann["phone"]}]

    assert host.save_guests(event_id, exchanged)["guests"] == exchanged


@pytest.mark.parametrize(
    ("fields", "field_name"),
    [
        ({"email": None}, "phone"),
        ({"phone": "415 555 0101"}, "phone"),
        ({"email": "ann@"}, "email"),
        ({"name": "  "}, "name"),
        ({"note": "a" * 301}, "note"),
    ],
)
def test_one_invalid_guest_refuses_the_whole_save(host, event_id, fields, field_name):
    response = host.try_save_guests(event_id, [build_guest(), build_guest(**fields)])

    assert list(get_field_errors(response)) == [f"guests.1.{field_name}"]
    assert host.get_event(event_id)["guests"] == []


def test_group_link_guest_needs_no_unique_contact(host, event_id):
    guests = [
        build_guest(phone=PHONE),
        build_guest(phone=PHONE, source="group"),
        build_guest(email=None, source="group"),
    ]

    assert host.save_guests(event_id, guests)["guests"] == guests


def test_guest_over_the_maximum_returns_422(host, event_id, monkeypatch):
    monkeypatch.setattr(limits, "MAX_GUEST_COUNT", 5)
    host.save_guests(event_id, build_guests(5))

    assert get_error(host.try_save_guests(event_id, build_guests(1))) == (422, "too_many_guests")


def test_edit_keeps_the_guests_link_and_sent_state(host):
    guest = build_guest()
    event = host.create_sent_event([guest])

    host.save_guests(event.id, [guest | {"name": "Renamed"}])

    assert host.issue_links(event.id)["guests"][0]["url"].endswith(event.tokens[0])
    assert host.get_guest_statuses(event.id) == ["unopened"]


def test_deleted_guests_link_returns_410(client, host):
    event = host.create_sent_event()

    host.save_guests(event.id, deleted_ids=event.guest_ids[:1])

    assert client.post(f"/g/{event.tokens[0]}/opened").status_code == 410


@pytest.fixture
def duplicates(host):
    """An event whose second guest joined through the group link and is really the first."""
    guests = [
        build_guest(name="Ann", phone=PHONE, email=None),
        build_guest(name="Annie", email="ann@example.com", source="group"),
    ]
    return host.create_invited_event(guests, dishes=[build_dish("Pie", 2)])


def try_merge(host, event, target_id=None):
    path = f"/events/{event.id}/guests/{event.guest_ids[1]}/merge"
    return host.post(path, json={"intoGuestId": target_id or event.guest_ids[0]})


def test_merge_keeps_the_name_and_fills_missing_fields(host, duplicates):
    result = read_json(try_merge(host, duplicates))

    [guest] = result["guests"]
    assert (guest["name"], guest["phone"], guest["email"]) == ("Ann", PHONE, "ann@example.com")
    assert result["revision"] == 2


@pytest.mark.parametrize("token_index", [0, 1])
def test_both_links_reply_for_the_merged_guest(client, host, duplicates, token_index):
    try_merge(host, duplicates)

    client.put(f"/g/{duplicates.tokens[token_index]}/reply", json={"status": "maybe"})

    assert host.get_guest_statuses(duplicates.id) == ["maybe"]


@pytest.mark.parametrize("reply_order", [1, -1], ids=["duplicate_is_newer", "target_is_newer"])
def test_merge_keeps_the_newest_reply_and_its_claims(host, duplicates, reply_order):
    claims = [{"dishId": host.get_event(duplicates.id)["dishes"][0]["id"], "quantity": 1}]
    older_id, newer_id = duplicates.guest_ids[::reply_order]
    host.record_reply(duplicates.id, older_id, partySize=2, claims=claims)
    host.record_reply(duplicates.id, newer_id, partySize=5, claims=claims)

    try_merge(host, duplicates)

    replies = host.get_replies(duplicates.id)
    assert (replies["headcount"], replies["guests"][0]["claims"]) == (5, claims)


def test_merge_keeps_the_duplicates_sent_records(host, duplicates):
    host.record_sent(duplicates.id, duplicates.guest_ids, kind="reminder")
    host.record_sent(duplicates.id, duplicates.guest_ids[1:], kind="reminder")

    try_merge(host, duplicates)

    assert host.get_replies(duplicates.id)["guests"][0]["reminderCount"] == 2


def test_retried_merge_changes_nothing(host, duplicates):
    expected_result = read_json(try_merge(host, duplicates))

    assert read_json(try_merge(host, duplicates)) == expected_result


def test_merge_into_an_unknown_guest_returns_404(host, duplicates):
    assert get_error(try_merge(host, duplicates, create_id())) == (404, "guest_not_found")


def test_merge_into_the_same_guest_returns_422(host, duplicates):
    assert try_merge(host, duplicates, duplicates.guest_ids[1]).status_code == 422
