"""Each test holds a row lock, queues two requests behind it in a known order, then commits."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import delete, func, select, text, update

from festoon.db.models import Event, Guest, User, UserSession
from tests.fixtures.factories import build_guests
from tests.fixtures.waiting import wait_until
from tests.guest_page.helpers import try_join, try_reply

COUNT_BLOCKED_BACKENDS = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


@pytest.fixture
def run_behind_lock(database):
    def wait_until_blocked(backend_count):
        wait_until(lambda: database.execute(COUNT_BLOCKED_BACKENDS).scalar() == backend_count)

    def get_status_codes(locking_statement, *requests):
        futures = []
        with ThreadPoolExecutor() as executor, database.hold_locks(locking_statement):
            for request in requests:
                futures.append(executor.submit(request))
                wait_until_blocked(len(futures))
        return [future.result().status_code for future in futures]

    return get_status_codes


def test_account_deletion_during_the_first_join_does_not_deadlock(client, host, run_behind_lock):
    event = host.create_invited_event()

    status_codes = run_behind_lock(
        select(Event).with_for_update(), lambda: try_join(client, event), lambda: host.delete("/me")
    )

    assert status_codes == [200, 204]


def test_account_deletion_during_a_magic_sign_in_does_not_deadlock(
    client, host, inbox, run_behind_lock
):
    client.post("/auth/magic", json={"email": host.user["email"]})
    body = {"email": host.user["email"], "code": inbox.find_code()}

    status_codes = run_behind_lock(
        select(User).with_for_update(),
        lambda: host.delete("/me"),
        lambda: client.post("/auth/magic/verify", json=body),
    )

    assert status_codes == [204, 401]


def test_reply_during_a_merge_is_saved_for_the_merged_guest(client, host, run_behind_lock):
    event = host.create_sent_event()
    target_id, duplicate_id = event.guest_ids
    merge_path = f"/events/{event.id}/guests/{duplicate_id}/merge"

    status_codes = run_behind_lock(
        select(Guest).where(Guest.id == target_id).with_for_update(),
        lambda: host.post(merge_path, json={"intoGuestId": target_id}),
        lambda: try_reply(client, event.tokens[1]),
    )

    assert status_codes == [200, 204]
    assert host.get_guest_statuses(event.id) == ["yes"]


def test_reply_during_the_guests_removal_returns_410(client, host, run_behind_lock):
    event = host.create_sent_event()

    status_codes = run_behind_lock(
        select(Guest).with_for_update(),
        lambda: host.try_save_guests(event.id, deleted_ids=event.guest_ids),
        lambda: try_reply(client, event.tokens[0]),
    )

    assert status_codes == [200, 410]


def test_host_edit_during_the_first_replies_does_not_deadlock(client, host, run_behind_lock):
    event = host.create_invited_event(build_guests(3))

    status_codes = run_behind_lock(
        select(Event).with_for_update(key_share=True),
        lambda: try_reply(client, event.tokens[0]),
        lambda: host.try_update_event(event.id, title="Renamed"),
        lambda: try_reply(client, event.tokens[1]),
        lambda: try_reply(client, event.tokens[2]),
    )

    assert status_codes == [204, 200, 204, 204]


def test_session_revoked_while_it_is_extended_returns_401(host, database, run_behind_lock):
    database.execute(update(UserSession).values(expires_at=func.now() + timedelta(days=1)))

    assert run_behind_lock(delete(UserSession), lambda: host.get("/me")) == [401]
