import pytest
from sqlalchemy import insert

from festoon import limits
from festoon.db.models import Event
from festoon.schemas.events import EventFields
from festoon.services.events import get_editable_values
from tests.fixtures.factories import (
    build_contact,
    build_dish,
    build_event,
    build_guest,
    build_list,
    build_sent_record,
    create_id,
)


def build_mixed_guests(guest_count):
    """Alternates the null columns, at which an ORM bulk insert would start a new statement."""
    return [
        build_guest(phone=f"+1415555{index:04}", email=None) if index % 2 else build_guest()
        for index in range(guest_count)
    ]


def count_queries_by_call(host, database, guest_count):
    dishes = [build_dish() for _ in range(guest_count // 20)]
    guests = build_mixed_guests(guest_count)
    guest_ids = [guest["id"] for guest in guests]
    edited_guests = [guest | {"note": "Hello"} for guest in guests]
    record = build_sent_record(guest_ids)
    guest_list = build_list(entries=[build_contact() for _ in range(guest_count)])
    event = f"/events/{create_id()}"
    calls = [
        ("PUT", event, build_event(dishes=dishes)),
        ("POST", f"{event}/guests", {"baseRevision": 0, "guests": guests}),
        ("POST", f"{event}/guests", {"baseRevision": 1, "guests": edited_guests}),
        ("POST", f"{event}/links", None),
        ("POST", f"{event}/sent", record),
        ("PUT", f"{event}/guests/{guest_ids[0]}/reply", {"status": "yes"}),
        ("GET", event, None),
        ("GET", f"{event}/replies", None),
        ("POST", f"{event}/reuse", {"id": create_id(), "guestIds": guest_ids}),
        ("POST", f"{event}/guests/{guest_ids[0]}/merge", {"intoGuestId": guest_ids[1]}),
        ("DELETE", f"{event}/sent/{record['id']}", None),
        (
            "POST",
            f"{event}/guests",
            {"baseRevision": 3, "guests": [], "deletedGuestIds": guest_ids[10:]},
        ),
        ("DELETE", f"{event}?baseRevision=2", None),
        ("PUT", "/lists", guest_list),
        ("GET", "/lists", None),
    ]
    return [count_queries(host, database, *call) for call in calls]


def count_queries(host, database, method, path, body=None):
    with database.record_queries() as statements:
        response = host.request(method, path, json=body)
    assert response.is_success, response.text
    return len(statements)


def test_query_counts_are_equal_for_20_and_2000_guests(host, database):
    expected_counts = count_queries_by_call(host, database, 20)

    assert count_queries_by_call(host, database, limits.MAX_GUEST_COUNT) == expected_counts


@pytest.mark.parametrize("event_count", [1, 500])
def test_event_list_takes_three_queries(host, database, event_count):
    values = get_editable_values(EventFields.model_validate(build_event()))
    rows = [values | {"id": create_id(), "owner_id": host.user["id"]} for _ in range(event_count)]
    database.execute(insert(Event).values(rows))

    assert count_queries(host, database, "GET", "/events") == 3
    assert len(host.get("/events").json()["events"]) == event_count
