import re

import pytest
from sqlalchemy import insert

from festoon import limits
from festoon.db.models import Event, Guest
from festoon.schemas.events import EventFields
from festoon.services.events import get_editable_values
from tests.fixtures.factories import build_event, build_guests, create_id
from tests.fixtures.workload import (
    add_small_events,
    build_reply_insert,
    run_event_workload,
    run_list_workload,
)


def count_queries_by_call(host, database, guest_count):
    query_counts = {}

    def send(name, *request):
        with database.record_queries() as statements:
            result = host.send(*request)
        query_counts[name] = len(statements)
        return result

    run_event_workload(send, database.execute, guest_count)
    run_list_workload(send, guest_count)
    return query_counts


def test_query_counts_are_equal_for_20_and_2000_guests(host, database):
    expected_counts = count_queries_by_call(host, database, 20)

    assert count_queries_by_call(host, database, limits.MAX_GUEST_COUNT) == expected_counts


@pytest.mark.parametrize("event_count", [1, 500])
def test_event_list_takes_three_queries(host, database, event_count):
    values = get_editable_values(EventFields.model_validate(build_event()))
    rows = [values | {"id": create_id(), "owner_id": host.user["id"]} for _ in range(event_count)]
    database.execute(insert(Event).values(rows))

    with database.record_queries() as statements:
        events = host.send("GET", "/events")["events"]

    assert (len(statements), len(events)) == (3, event_count)


@pytest.mark.parametrize(("method", "path"), [("GET", ""), ("GET", "/replies"), ("POST", "/links")])
def test_large_event_among_small_ones_needs_no_quadratic_join(host, database, method, path):
    add_small_events(database.execute, host.create_sent_event(build_guests(3)).id, 500)
    guest_count = 100
    event = host.create_sent_event(build_guests(guest_count))
    database.execute(build_reply_insert(Guest.event_id == event.id))

    with database.record_queries() as queries:
        host.send(method, f"/events/{event.id}{path}")

    plans = "\n".join(map(database.explain_query, queries))
    discarded_row_counts = map(int, re.findall(r"Rows Removed by Join Filter: (\d+)", plans))
    assert sum(discarded_row_counts) < guest_count
