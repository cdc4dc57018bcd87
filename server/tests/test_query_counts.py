import pytest
from sqlalchemy import insert

from festoon import limits
from festoon.db.models import Event
from festoon.schemas.events import EventFields
from festoon.services.events import get_editable_values
from tests.fixtures.factories import (
    build_event,
    create_id,
)
from tests.fixtures.workload import build_workload


def count_queries_by_call(host, database, guest_count):
    return {
        call.name: count_queries(host, database, call.method, call.path, call.body)
        for call in build_workload(guest_count)
    }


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
