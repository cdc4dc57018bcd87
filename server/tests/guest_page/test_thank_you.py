import pytest

from tests.fixtures.factories import build_guest, create_instant
from tests.fixtures.host import read_json
from tests.guest_page.helpers import open_page

MESSAGE = "You made our <b>night</b>."


@pytest.fixture
def event(host):
    event = host.create_past_event([build_guest(name="Ann Whitfield"), build_guest()])
    read_json(host.put(f"/events/{event.id}/thank-you", json={"message": MESSAGE}))
    return event


@pytest.fixture
def photo_id(host, event):
    return host.upload_photo(event.id)["id"]


def send_card(host, event):
    host.record_sent(event.id, event.guest_ids, kind="thankYou")


def get_photo_status(client, token, photo_id):
    return client.get(f"/g/{token}/photos/{photo_id}").status_code


def test_sent_card_replaces_the_invitation(client, host, event):
    send_card(host, event)

    assert f"Dear Ann, {MESSAGE} Priya" in open_page(client, event.tokens[0]).text


def test_photos_are_linked_in_the_hosts_order(client, host, event, photo_id):
    photo_ids = [host.upload_photo(event.id)["id"], photo_id]
    body = {"message": MESSAGE, "photoIds": photo_ids}
    read_json(host.put(f"/events/{event.id}/thank-you", json=body))
    send_card(host, event)

    links = open_page(client, event.tokens[0]).find_attributes("a")

    urls = [link["href"] for link in links if link.get("class") == "print"]
    assert [url.rpartition("/")[2] for url in urls] == photo_ids
    assert client.get(urls[0]).headers["Content-Type"] == "image/jpeg"


def test_unsent_card_and_its_photos_are_private(client, event, photo_id):
    assert "This event has ended" in open_page(client, event.tokens[0]).text
    assert get_photo_status(client, event.tokens[0], photo_id) == 404


def test_group_link_reaches_neither_the_card_nor_its_photos(client, host, event, photo_id):
    send_card(host, event)

    assert "This event has ended" in open_page(client, event.group_token).text
    assert get_photo_status(client, event.group_token, photo_id) == 410


def test_removed_guest_loses_the_photos(client, host, event, photo_id):
    send_card(host, event)

    host.save_guests(event.id, deleted_ids=event.guest_ids[:1])

    assert get_photo_status(client, event.tokens[0], photo_id) == 410
    assert get_photo_status(client, event.tokens[1], photo_id) == 200


def test_guest_of_another_event_cannot_load_the_photo(client, host, event, photo_id):
    other_event = host.create_past_event()
    read_json(host.put(f"/events/{other_event.id}/thank-you", json={"message": "Thanks"}))
    send_card(host, event)
    send_card(host, other_event)

    assert get_photo_status(client, other_event.tokens[0], photo_id) == 404


def test_event_moved_to_a_later_date_shows_the_invitation_again(client, host, event):
    send_card(host, event)

    host.update_event(event.id, startAt=create_instant(days=5))

    assert "Can you make it?" in open_page(client, event.tokens[0]).text
