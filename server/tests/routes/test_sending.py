import re

import pytest

from tests.fixtures.factories import build_guests, build_sent_record, create_id, create_instant
from tests.fixtures.host import get_error, get_field_errors, read_json


@pytest.fixture
def event(host):
    return host.create_invited_event()


def get_first_guest(host, event):
    return host.get_replies(event.id)["guests"][0]


def test_links_are_distinct_urls_with_22_letters_and_digits(host, event):
    links = host.issue_links(event.id)

    urls = {link["url"] for link in links["guests"]} | {links["groupUrl"], links["groupTextUrl"]}
    assert len(urls) == 4
    for url in urls:
        assert re.fullmatch(r"https://festoon\.example\.com/[gt]/[A-Za-z0-9]{22}", url)


def test_repeated_request_returns_the_same_links_and_revision(host):
    event_id = host.create_event()["id"]
    host.save_guests(event_id, build_guests(2))
    expected_links = host.issue_links(event_id)

    assert host.issue_links(event_id) == expected_links
    assert expected_links["event"]["revision"] == 2


def test_guest_added_later_gets_a_link(host, event):
    host.save_guests(event.id, build_guests(1))

    assert len(host.issue_links(event.id)["guests"]) == 3


def test_no_token_leaves_the_server_except_in_the_links(host, event):
    paths = ["/events", f"/events/{event.id}", f"/events/{event.id}/replies"]

    bodies = "".join(host.get(path).text for path in paths)

    tokens = [*event.tokens, event.group_token, event.group_text_token]
    assert [token for token in tokens if token in bodies] == []


def test_group_url_is_null_while_the_group_link_is_off(host):
    assert host.create_invited_event(groupLinkEnabled=False).group_token is None


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"title": " "}, "Add a title."),
        ({"startAt": None}, "Choose a date and time."),
        ({"startAt": create_instant(minutes=-1)}, "That time has passed. Choose a new date."),
        ({"endAt": create_instant(days=1)}, "The end must be after the start."),
    ],
)
def test_links_for_an_incomplete_event_return_422(host, fields, expected_message):
    response = host.try_issue_links(host.create_event(**fields)["id"])

    assert get_field_errors(response) == dict.fromkeys(fields, expected_message)


def test_issuing_links_leaves_the_event_a_draft(host, event):
    assert host.get_event(event.id)["status"] == "draft"


def test_sent_record_marks_only_its_guests(host, event):
    host.record_sent(event.id, event.guest_ids[:1], sentVia="email")

    assert host.get_guest_statuses(event.id) == ["unopened", "unsent"]
    assert get_first_guest(host, event)["sentVia"] == "email"
    assert host.get_event(event.id)["status"] == "sent"


def test_sent_record_before_links_returns_409(host):
    event_id = host.create_event()["id"]

    response = host.post(f"/events/{event_id}/sent", json=build_sent_record([create_id()]))

    assert get_error(response) == (409, "links_not_issued")


def test_sent_record_skips_a_removed_guest(host, event):
    host.record_sent(event.id, [create_id(), event.guest_ids[1]])

    assert host.get_guest_statuses(event.id) == ["unsent", "unopened"]


def test_retried_reminder_counts_once(host, event):
    record = host.record_sent(event.id, event.guest_ids, kind="reminder")

    host.record_sent(event.id, event.guest_ids, kind="reminder", id=record["id"])

    assert get_first_guest(host, event)["reminderCount"] == 1


def test_each_reminder_counts_and_keeps_the_first_channel(host, event):
    host.record_sent(event.id, event.guest_ids, sentVia="link")

    for kind in ("reminder", "update", "reminder"):
        host.record_sent(event.id, event.guest_ids, kind=kind)

    guest = get_first_guest(host, event)
    assert (guest["reminderCount"], guest["sentVia"]) == (2, "link")


def test_group_text_marks_its_guests(host, event):
    host.record_sent(event.id, event.guest_ids[:1], groupText=True)
    host.record_sent(event.id, event.guest_ids[1:])

    guests = host.get_replies(event.id)["guests"]

    assert [guest["groupTextedAt"] is not None for guest in guests] == [True, False]


def test_group_text_to_11_guests_returns_422(host, event):
    record = build_sent_record([create_id() for _ in range(11)], groupText=True)

    response = host.post(f"/events/{event.id}/sent", json=record)

    assert response.json()["message"] == "A group text goes to at most 10 people."


def test_undoing_the_only_record_restores_the_draft(host, event):
    record = host.record_sent(event.id, event.guest_ids, groupText=True)

    host.delete(f"/events/{event.id}/sent/{record['id']}")

    guest = get_first_guest(host, event)
    assert (guest["status"], guest["sentVia"], guest["groupTextedAt"]) == ("unsent", None, None)
    assert host.get_event(event.id)["status"] == "draft"


@pytest.mark.parametrize(
    "reach_guest",
    [
        lambda host, event: host.record_sent(event.id, event.guest_ids[1:]),
        lambda host, event: host.client.post(f"/g/{event.tokens[0]}/opened"),
        lambda host, event: host.post(f"/events/{event.id}/group-link/shared"),
    ],
    ids=["other_record", "guest_open", "group_link_shared"],
)
def test_undo_keeps_an_event_sent_that_reached_someone(host, event, reach_guest):
    record = host.record_sent(event.id, event.guest_ids[:1])
    reach_guest(host, event)

    host.delete(f"/events/{event.id}/sent/{record['id']}")

    assert host.get_event(event.id)["status"] == "sent"


def test_retry_does_not_restore_an_undone_record(host, event):
    record = host.record_sent(event.id, event.guest_ids)
    host.delete(f"/events/{event.id}/sent/{record['id']}")

    host.record_sent(event.id, event.guest_ids, id=record["id"])

    assert host.get_guest_statuses(event.id) == ["unsent", "unsent"]


def test_marking_one_guest_unsent_keeps_the_other_recipients(host, event):
    host.record_sent(event.id, event.guest_ids)
    host.record_sent(event.id, event.guest_ids, kind="reminder")

    host.delete(f"/events/{event.id}/guests/{event.guest_ids[0]}/sent")

    assert host.get_guest_statuses(event.id) == ["unsent", "unopened"]


def replace_group_link(host, event, group_url):
    path = f"/events/{event.id}/group-link/replace"
    return read_json(host.post(path, json={"groupUrl": group_url}))["groupUrl"]


def test_replacing_the_group_link_revokes_only_the_old_one(client, host, event):
    old_url = host.issue_links(event.id)["groupUrl"]

    new_url = replace_group_link(host, event, old_url)

    urls = [old_url, new_url, f"/g/{event.tokens[0]}"]
    assert [client.get(url).status_code for url in urls] == [410, 200, 200]


def test_retried_replacement_returns_the_same_new_link(host, event):
    old_url = host.issue_links(event.id)["groupUrl"]
    expected_url = replace_group_link(host, event, old_url)

    assert replace_group_link(host, event, old_url) == expected_url
