from datetime import UTC, datetime

import icalendar

from tests.fixtures.factories import create_instant


def download_entry(client, token):
    response = client.get(f"/g/{token}/ics")
    assert response.headers["Content-Type"] == "text/calendar; charset=utf-8"
    [entry] = icalendar.Calendar.from_ical(response.content).events
    return entry


def test_event_without_an_end_lasts_six_hours_in_utc(client, host):
    event = host.create_sent_event(startAt="2099-07-17T22:00:00Z")

    entry = download_entry(client, event.tokens[0])

    assert entry.start == datetime(2099, 7, 17, 22, tzinfo=UTC)
    assert entry.end == datetime(2099, 7, 18, 4, tzinfo=UTC)


def test_change_of_time_keeps_the_uid_and_raises_the_sequence(client, host):
    event = host.create_sent_event()
    before = download_entry(client, event.tokens[0])

    host.update_event(event.id, startAt=create_instant(days=11))

    after = download_entry(client, event.tokens[0])
    assert after["UID"] == before["UID"]
    assert after["SEQUENCE"] == before["SEQUENCE"] + 1


def test_all_links_of_an_event_share_one_uid(client, host):
    event = host.create_sent_event()

    uids = {download_entry(client, token)["UID"] for token in [*event.tokens, event.group_token]}

    assert len(uids) == 1


def test_file_holds_no_token(client, host):
    token = host.create_sent_event().tokens[0]

    assert token not in client.get(f"/g/{token}/ics").text.replace("\r\n ", "")


def test_emoji_commas_and_line_breaks_survive(client, host):
    title = "🎂👩‍👩‍👧 Cake; games, more \\ " * 4 + "ليلى"
    place = "48 Alder Lane, rear\nEND:VEVENT\nBEGIN:VEVENT"
    event = host.create_sent_event(title=title, place=place, message="One\r\nTwo\rThree\x07")

    entry = download_entry(client, event.tokens[0])

    assert entry["SUMMARY"] == title
    assert entry["LOCATION"] == place
    assert entry["DESCRIPTION"] == "One\nTwo\nThree\n\nHosted by Priya"


def test_deleted_event_has_no_file(client, host):
    event = host.create_sent_event()
    host.delete_event(event.id)

    assert client.get(f"/g/{event.tokens[0]}/ics").status_code == 410
