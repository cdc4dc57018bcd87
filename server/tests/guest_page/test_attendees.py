import pytest

from tests.fixtures.factories import build_dish, build_guest, build_guests
from tests.guest_page.helpers import open_page, reply_and_claim, send_reply

BO = {
    "name": "Bo Lindqvist",
    "phone": "+12025550142",
    "email": "bo@example.com",
    "note": "A note for one guest",
}


@pytest.fixture
def create_event(client, host):
    """An event at which the second guest, Bo, has said yes and claimed the only dish."""

    def create(**fields):
        dish = build_dish()
        event = host.create_sent_event([build_guest(), build_guest(**BO)], dishes=[dish], **fields)
        reply_and_claim(
            client, event.tokens[1], dish, partySize=3, companionNames=["Joel"], noteToHost="Secret"
        )
        return event

    return create


def read_everything(client, token):
    paths = ["", "?edit", "/attendees", "/dishes", "/ics"]
    return "".join(client.get(f"/g/{token}{path}").text for path in paths)


def test_shown_attendees_have_names_party_sizes_and_dishes(client, create_event):
    text = open_page(client, create_event(showAttendees=True).tokens[0]).text

    assert "Bo Lindqvist +2" in text
    assert "3 people" in text
    assert "Potato salad Bo Lindqvist" in text


def test_shown_attendees_reveal_no_contact_details_notes_or_tokens(client, create_event):
    event = create_event(showAttendees=True)
    send_reply(client, event.tokens[0])

    content = read_everything(client, event.tokens[0])

    private_values = ["5550142", BO["email"], BO["note"], "Joel", "Secret", event.guest_ids[1]]
    private_values += [event.tokens[1], event.group_token, event.group_text_token]
    assert [value for value in private_values if value in content] == []


def test_hidden_attendees_are_named_nowhere(client, create_event):
    event = create_event(showAttendees=False)
    send_reply(client, event.tokens[0])

    assert "Lindqvist" not in read_everything(client, event.tokens[0])


def test_shared_links_name_no_guest(client, create_event):
    event = create_event(showAttendees=True)

    content = read_everything(client, event.group_token)
    content += client.get(f"/t/{event.group_text_token}").text

    assert "Lindqvist" not in content


def test_only_yes_replies_are_listed(client, host):
    guests = [build_guest(name=name) for name in ("Ann", "Marcus", "Nadia")]
    event = host.create_sent_event(guests, showAttendees=True)
    send_reply(client, event.tokens[1], "maybe")
    send_reply(client, event.tokens[2], "no")

    content = read_everything(client, event.tokens[0])

    assert "Marcus" not in content
    assert "Nadia" not in content


def test_contact_details_typed_as_a_name_are_not_listed(client, host):
    guests = [build_guest(), build_guest(name="bo@example.com")]
    event = host.create_sent_event(guests, showAttendees=True)
    send_reply(client, event.tokens[1])

    assert "bo@example.com" not in read_everything(client, event.tokens[0])


def test_page_lists_twelve_attendees_with_the_viewer_first(client, host):
    event = host.create_sent_event(build_guests(14), showAttendees=True)
    for token in event.tokens:
        send_reply(client, token)

    page = open_page(client, event.tokens[-1])

    assert len(page.find_attributes("li")) == 12
    assert "14 people GYou" in page.text
