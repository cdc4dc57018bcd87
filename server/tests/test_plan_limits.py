import pytest
from sqlalchemy import update

from festoon.db.models import User
from tests.fixtures.concurrency import get_sorted_status_codes, run_concurrently
from tests.fixtures.factories import build_guests, create_id, create_instant
from tests.fixtures.host import get_error, get_token, read_json


def open_invitation(host, token):
    return host.client.post(f"/g/{token}/opened")


def test_fourth_guest_returns_402(free_host):
    event = free_host.create_event()
    free_host.save_guests(event["id"], build_guests(3))

    response = free_host.try_save_guests(event["id"], build_guests(1))

    assert get_error(response) == (402, "guest_limit")


def test_bulk_add_over_the_limit_adds_nobody(free_host):
    event = free_host.create_event()

    response = free_host.try_save_guests(event["id"], build_guests(4))

    assert get_error(response) == (402, "guest_limit")
    assert free_host.get_event(event["id"])["guests"] == []


def test_guest_can_be_replaced_at_the_limit(free_host):
    event = free_host.create_invited_event(build_guests(3))

    result = free_host.save_guests(event.id, build_guests(1), deleted_ids=event.guest_ids[:1])

    assert len(result["guests"]) == 3


def test_purchase_lifts_both_limits(free_host):
    free_host.create_sent_event()

    free_host.unlock()

    assert len(free_host.create_invited_event(build_guests(4)).tokens) == 4


def test_concurrent_adds_never_pass_the_limit(free_host):
    event = free_host.create_event()

    def add_guest_with_retries(guest):
        while (response := free_host.try_save_guests(event["id"], [guest])).status_code == 409:
            pass
        return response

    responses = run_concurrently(add_guest_with_retries, build_guests(8))

    assert get_sorted_status_codes(responses) == [200] * 3 + [402] * 5
    assert free_host.get_event(event["id"])["guestCount"] == 3


def test_host_add_and_group_join_share_the_limit(free_host):
    event = free_host.create_invited_event(build_guests(2))
    join = {"idempotencyKey": create_id(), "name": "Bo"}
    calls = [
        lambda: free_host.try_save_guests(event.id, build_guests(1)),
        lambda: free_host.client.post(f"/g/{event.group_token}/join", json=join),
    ]

    responses = run_concurrently(lambda call: call(), calls)

    assert sum(response.is_success for response in responses) == 1
    assert free_host.get_event(event.id)["guestCount"] == 3


@pytest.mark.parametrize(
    "send",
    [
        lambda host, event: host.record_sent(event.id, event.guest_ids[:1]),
        lambda host, event: host.post(f"/events/{event.id}/group-link/shared"),
        lambda host, event: open_invitation(host, event.tokens[0]),
    ],
    ids=["sent_record", "group_link_shared", "guest_open"],
)
def test_second_event_returns_402_once_the_first_is_sent(free_host, send):
    send(free_host, free_host.create_invited_event())

    response = free_host.try_issue_links(free_host.create_event()["id"])

    assert get_error(response) == (402, "event_limit")


def test_past_event_counts_against_the_limit(free_host):
    free_host.create_past_event()

    response = free_host.try_issue_links(free_host.create_event()["id"])

    assert get_error(response) == (402, "event_limit")


def test_links_of_the_sent_event_can_be_requested_again(free_host):
    event = free_host.create_past_event()

    assert free_host.try_issue_links(event.id).status_code == 200


def test_unsent_draft_gives_up_its_slot(free_host):
    first_event = free_host.create_invited_event()

    second_event = free_host.create_invited_event()

    assert free_host.get_event(first_event.id)["linksIssuedAt"] is None
    assert open_invitation(free_host, first_event.tokens[0]).status_code == 410
    assert open_invitation(free_host, second_event.tokens[0]).status_code == 204


def test_refused_links_leave_the_other_drafts_slot(free_host):
    first_event = free_host.create_invited_event()

    free_host.try_issue_links(free_host.create_event(title="")["id"])

    assert open_invitation(free_host, first_event.tokens[0]).status_code == 204


def test_late_sent_record_is_accepted_without_restoring_the_links(free_host):
    first_event = free_host.create_invited_event()
    free_host.create_sent_event()

    free_host.record_sent(first_event.id, first_event.guest_ids)

    assert free_host.get_guest_statuses(first_event.id) == ["unopened", "unopened"]
    assert get_error(free_host.try_issue_links(first_event.id)) == (402, "event_limit")


def test_revoked_links_work_again_when_reissued(free_host):
    first_event = free_host.create_invited_event()
    free_host.create_sent_event()
    free_host.unlock()

    free_host.issue_links(first_event.id)

    assert open_invitation(free_host, first_event.tokens[0]).status_code == 204


def test_concurrent_sends_leave_one_event_with_working_links(free_host):
    event_ids = [free_host.create_event()["id"] for _ in range(6)]
    for event_id in event_ids:
        free_host.save_guests(event_id, build_guests(1))

    def send_and_open(event_id):
        response = free_host.try_issue_links(event_id)
        if not response.is_success:
            return response
        return open_invitation(free_host, get_token(response.json()["guests"][0]["url"]))

    responses = run_concurrently(send_and_open, event_ids)

    events = read_json(free_host.get("/events"))["events"]
    assert get_sorted_status_codes(responses).count(204) == 1
    assert set(get_sorted_status_codes(responses)) <= {204, 402, 410}
    assert [event["status"] for event in events if event["linksIssuedAt"]] == ["sent"]


def test_reused_draft_is_refused_only_at_send(free_host):
    original = free_host.create_past_event()
    body = {"id": create_id(), "startAt": create_instant(days=7)}
    draft = read_json(free_host.post(f"/events/{original.id}/reuse", json=body))

    free_host.update_event(draft["id"], title="Again")

    assert get_error(free_host.try_issue_links(draft["id"])) == (402, "event_limit")


@pytest.fixture
def draft_over_the_limit(host, database):
    event = host.create_event()
    host.save_guests(event["id"], build_guests(5))
    database.execute(update(User).values(unlock_purchased_at=None))
    return host.get_event(event["id"])


def test_links_are_refused_for_a_draft_over_the_guest_limit(host, draft_over_the_limit):
    assert get_error(host.try_issue_links(draft_over_the_limit["id"])) == (402, "guest_limit")


def test_guest_can_be_removed_while_over_the_limit(host, draft_over_the_limit):
    deleted_id = draft_over_the_limit["guests"][0]["id"]

    result = host.save_guests(draft_over_the_limit["id"], deleted_ids=[deleted_id])

    assert len(result["guests"]) == 4
