from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from festoon.db import models
from festoon.services import event_status
from tests.fixtures.concurrency import get_sorted_status_codes, run_concurrently
from tests.fixtures.factories import (
    build_dish,
    build_event,
    build_guest,
    build_guests,
    create_id,
    create_instant,
)
from tests.fixtures.host import get_error, get_field_errors, read_json


@pytest.fixture
def path():
    return f"/events/{create_id()}"


def test_new_event_is_a_draft_at_revision_1(host):
    event = host.create_event()

    assert (event["status"], event["revision"], event["guestsRevision"]) == ("draft", 1, 0)


def test_fields_are_returned_exactly_as_saved(host, path):
    fields = build_event(
        title="  Zoë’s 🎉 ",
        place="Line 1\r\nLine 2\n",
        message="<b>مرحبا</b> %s '; --",
        startAt="2027-03-20T23:00:00.000Z",
        dishes=[build_dish("Pie"), build_dish(""), build_dish("Ale ", 20)],
    )
    host.put(path, json=fields)

    event = read_json(host.get(path))

    del fields["baseRevision"]
    assert {name: event[name] for name in fields} == fields


def test_instant_with_an_offset_is_returned_in_utc(host):
    event = host.create_event(startAt="2027-03-20T19:00:00-04:00")

    assert event["startAt"] == "2027-03-20T23:00:00.000Z"


def test_message_length_is_counted_in_code_points(host):
    assert host.create_event(message="🎉" * 1000)["message"] == "🎉" * 1000


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"message": "🎉" * 1001}, {"message": "Use 1,000 characters or fewer."}),
        ({"title": "a" * 121}, {"title": "Use 120 characters or fewer."}),
        ({"timezone": "Mars/Olympus"}, {"timezone": "Choose a time zone from the list."}),
        ({"startAt": "2027-03-20T19:00:00"}, {"startAt": "This isn't valid."}),
        ({"startAt": "9999-12-31T23:00:00Z"}, {"startAt": "Choose a date between 1970 and 2200."}),
        (
            {"dishes": [build_dish(quantity_needed=21)]},
            {"dishes.0.quantityNeeded": "This can't be more than 20."},
        ),
        ({"dishes": [build_dish()] * 2}, {"dishes": "The same item is in this list twice."}),
        (
            {"dishes": [build_dish() for _ in range(101)]},
            {"dishes": "There can be up to 100 of these."},
        ),
    ],
)
def test_invalid_field_is_named_with_a_message(host, path, fields, expected_errors):
    assert get_field_errors(host.put(path, json=build_event(**fields))) == expected_errors


def test_draft_may_be_incomplete_and_end_before_its_start(host):
    event = host.create_event(title="", place="", endAt=create_instant(days=1))

    assert event["status"] == "draft"


def test_stale_save_returns_409_with_the_current_event(host):
    event = host.create_event()
    current = host.update_event(event["id"], title="From the tablet")

    response = host.try_update_event(event["id"], title="From the phone", baseRevision=1)

    assert get_error(response) == (409, "revision_conflict")
    assert response.json()["current"] == current


def test_retried_save_keeps_the_revision(host, path):
    fields = build_event(dishes=[build_dish()])
    expected_event = read_json(host.put(path, json=fields))

    assert read_json(host.put(path, json=fields)) == expected_event


def test_one_of_concurrent_saves_wins(host, path):
    responses = run_concurrently(
        lambda title: host.put(path, json=build_event(title=title)), "ABCDEF"
    )

    assert get_sorted_status_codes(responses) == [200] + [409] * 5


def test_reordering_dishes_is_a_change(host):
    dishes = [build_dish("Pie"), build_dish("Ale")]
    event = host.create_event(dishes=dishes)

    updated_event = host.update_event(event["id"], dishes=dishes[::-1])

    assert (updated_event["revision"], updated_event["dishes"]) == (2, dishes[::-1])


def test_save_of_an_unknown_event_with_a_revision_returns_410(host, path):
    assert get_error(host.put(path, json=build_event(baseRevision=3))) == (410, "gone")


@pytest.mark.parametrize(
    "fields", [{"title": " "}, {"startAt": None}, {"endAt": create_instant(days=1)}], ids=str
)
def test_event_with_issued_links_must_stay_complete(host, fields):
    response = host.try_update_event(host.create_invited_event().id, **fields)

    assert get_error(response) == (422, "event_incomplete")
    assert get_field_errors(response).keys() == fields.keys()


@pytest.mark.parametrize(
    ("fields", "expected_sequence"),
    [({"place": "The park"}, 1), ({"startAt": create_instant(days=3)}, 1), ({"message": "Hi"}, 0)],
    ids=["place", "start", "message"],
)
def test_calendar_sequence_rises_with_time_or_place(host, database, fields, expected_sequence):
    host.update_event(host.create_sent_event().id, **fields)

    assert database.execute(select(models.Event.calendar_sequence)).scalar() == expected_sequence


@pytest.fixture
def claimed_dish(host):
    dish = build_dish("Pie", 3)
    event = host.create_sent_event(dishes=[dish])
    claims = [{"dishId": dish["id"], "quantity": 2}]
    host.record_reply(event.id, event.guest_ids[0], claims=claims)
    return event.id, dish


def test_quantity_below_claimed_returns_422(host, claimed_dish):
    event_id, dish = claimed_dish

    response = host.try_update_event(event_id, dishes=[dish | {"quantityNeeded": 1}])

    assert get_field_errors(response) == {
        "dishes.0.quantityNeeded": "Guests are already bringing 2 of “Pie”."
    }


def test_renamed_dish_keeps_its_claims(host, claimed_dish):
    event_id, dish = claimed_dish

    event = host.update_event(event_id, dishes=[dish | {"name": "Tart", "quantityNeeded": 2}])

    assert event["claimedQuantities"] == {dish["id"]: 2}


def test_deleted_dish_releases_its_claims(host, claimed_dish):
    event_id, _ = claimed_dish

    host.update_event(event_id, dishes=[])

    assert host.get_replies(event_id)["guests"][0]["claims"] == []


def test_summary_is_the_event_without_its_guests(host):
    path = f"/events/{host.create_invited_event(build_guests(2)).id}"
    event = read_json(host.get(path))

    del event["guests"]
    assert read_json(host.get(f"{path}/summary")) == event


def test_summary_totals_the_guests(host):
    names = ["Ann", "Bo", "Cy", "Di", "Ed", "Flo", "Gus", "Hal"]
    event = host.create_invited_event([build_guest(name=name) for name in names])
    host.record_sent(event.id, event.guest_ids[:7])
    host.record_reply(event.id, event.guest_ids[0], "maybe", partySize=5)
    for guest_id in event.guest_ids[1:6]:
        host.record_reply(event.id, guest_id, partySize=2)

    [summary] = read_json(host.get("/events"))["events"]

    expected_totals = {
        "guestCount": 8,
        "sentCount": 7,
        "repliedCount": 6,
        "yesCount": 5,
        "headcount": 10,
        "attendeeNames": ["Bo", "Cy", "Di", "Ed"],
    }
    assert {name: summary[name] for name in expected_totals} == expected_totals


@pytest.mark.parametrize(
    ("start_hours", "end_hours", "expected_status"),
    [(-5.9, None, "sent"), (-6.1, None, "past"), (-2, -1, "past"), (-9, 1, "sent")],
)
def test_sent_event_is_past_after_its_end(host, start_hours, end_hours, expected_status):
    event = host.update_event(
        host.create_sent_event().id,
        startAt=create_instant(hours=start_hours),
        endAt=end_hours and create_instant(hours=end_hours),
    )

    assert event["status"] == expected_status


@pytest.mark.parametrize(("minute", "expected_status"), [(29, "sent"), (30, "past")])
def test_default_duration_ignores_daylight_saving(host, monkeypatch, minute, expected_status):
    event = host.create_sent_event()
    host.update_event(event.id, startAt="2027-03-13T22:30:00-05:00")
    now = datetime(2027, 3, 14, 9, minute, tzinfo=UTC)
    monkeypatch.setattr(event_status, "get_current_time", lambda: now)

    assert host.get_event(event.id)["status"] == expected_status


def test_draft_with_a_passed_date_stays_a_draft(host):
    assert host.create_event(startAt=create_instant(days=-3))["status"] == "draft"


def test_deletion_removes_every_child_row(host, database):
    dish = build_dish()
    event = host.create_past_event(build_guests(1), dishes=[dish])
    host.record_reply(event.id, event.guest_ids[0], claims=[{"dishId": dish["id"], "quantity": 1}])
    host.record_sent(event.id, event.guest_ids, kind="thankYou")
    host.upload_photo(event.id)
    child_tables = [table for table in models.Base.metadata.sorted_tables if "event_id" in table.c]
    assert {database.count_rows(table) > 0 for table in child_tables} == {True}

    host.delete_event(event.id)

    assert {database.count_rows(table) for table in child_tables} == {0}


def test_repeated_deletion_returns_204(host):
    event = host.create_event()
    host.delete_event(event["id"])

    assert host.delete(f"/events/{event['id']}?baseRevision=1").status_code == 204


def test_deletion_of_a_draft_whose_links_were_issued_since_returns_409(host):
    event = host.create_event()
    host.issue_links(event["id"])

    response = host.delete(f"/events/{event['id']}?baseRevision={event['revision']}")

    assert get_error(response) == (409, "revision_conflict")
    assert response.json()["current"]["linksIssuedAt"] is not None


def test_first_save_that_arrives_after_the_deletion_returns_410(host, path):
    host.delete(f"{path}?baseRevision=0")

    assert get_error(host.put(path, json=build_event())) == (410, "gone")
