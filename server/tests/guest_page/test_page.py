import pytest
from sqlalchemy import func, select

from festoon.services.guest_page import queries
from tests.fixtures.factories import build_dish, build_guest, build_guests, create_instant
from tests.fixtures.host import read_json
from tests.guest_page.helpers import ParsedPage, open_page, reply_and_claim

MARKUP = """"'></title></textarea><b x=y>{{ 7 * 7 }}&amp;"""
UNKNOWN_TOKEN = "a" * 22


def test_page_holds_the_details_and_the_personal_note(client, host):
    guest = build_guest(name="Ann Whitfield", note="Bring the dog")
    event = host.create_sent_event([guest], startAt="2099-07-17T22:00:00Z")

    text = open_page(client, event.tokens[0]).text

    for expected in (
        "Hi Ann",
        "Bring the dog",
        "Come hungry.",
        "Friday, July 17, 2099 at 6 PM",
        "Hosted by Priya",
        "48 Alder Lane",
    ):
        assert expected in text


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_link_preview_fetch_does_not_mark_the_guest_opened(client, host, method):
    event = host.create_invited_event()

    assert client.request(method, f"/g/{event.tokens[0]}").status_code == 200

    assert host.get_guest_statuses(event.id) == ["unsent", "unsent"]
    assert host.get_event(event.id)["status"] == "draft"


def test_opened_report_marks_the_guest_opened_and_the_event_sent(client, host):
    event = host.create_invited_event()

    read_json(client.post(f"/g/{event.tokens[0]}/opened"))

    assert host.get_guest_statuses(event.id) == ["waiting", "unsent"]
    assert host.get_event(event.id)["status"] == "sent"


@pytest.mark.parametrize(("sent_via", "expected"), [("sms", "immediate"), ("email", "delayed")])
def test_opened_report_is_delayed_only_for_email(client, host, sent_via, expected):
    event = host.create_invited_event()
    host.record_sent(event.id, event.guest_ids, sentVia=sent_via)

    [body] = open_page(client, event.tokens[0]).find_attributes("body")

    assert body["data-report-opened"] == expected


def test_preview_tags_hold_the_title_and_an_image_that_the_server_serves(client, host):
    event = host.create_sent_event()

    tags = open_page(client, event.tokens[0]).get_preview_tags()

    assert tags["og:title"] == "Backyard barbecue"
    assert tags["og:image"].startswith("https://festoon.example.com/assets/barbecue-dusk")
    assert client.get(tags["og:image"]).headers["Content-Type"] == "image/jpeg"


def test_preview_tags_omit_the_guest_the_note_and_the_place(client, host):
    event = host.create_sent_event([build_guest(name="Ann", note="Private")])

    contents = " ".join(open_page(client, event.tokens[0]).get_preview_tags().values())

    assert not [word for word in ("Ann", "Private", "Alder") if word in contents]


@pytest.mark.parametrize("token", ["guest", "unknown"])
def test_page_sends_the_security_headers(client, host, token):
    token = host.create_sent_event().tokens[0] if token == "guest" else UNKNOWN_TOKEN

    headers = client.get(f"/g/{token}").headers

    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["X-Robots-Tag"] == "noindex"
    assert headers["Cache-Control"] == "no-store"
    assert "default-src 'none'" in headers["Content-Security-Policy"]
    assert "unsafe" not in headers["Content-Security-Policy"]


@pytest.mark.parametrize("path", ["{guest}", "{guest}?edit", "{guest}/attendees", "{group}"])
def test_typed_markup_stays_text(client, host, path):
    dish = build_dish(MARKUP, 2)
    event = host.create_sent_event(
        [build_guest(name=MARKUP, note=MARKUP), build_guest(name=MARKUP)],
        **dict.fromkeys(["title", "hostName", "place", "message"], MARKUP),
        dishes=[dish],
        showAttendees=True,
    )
    for token in event.tokens:
        reply_and_claim(
            client, token, dish, partySize=2, companionNames=[MARKUP], noteToHost=MARKUP
        )

    page = open_page(client, path.format(guest=event.tokens[0], group=event.group_token))

    assert MARKUP in page.text
    assert page.find_attributes("b") == []


def test_change_of_place_shows_updated(client, host):
    event = host.create_sent_event()
    assert "Updated" not in open_page(client, event.tokens[0]).text

    host.update_event(event.id, place="The park")

    assert "Updated" in open_page(client, event.tokens[0]).text


def test_ended_event_has_no_reply_form(client, host):
    event = host.create_past_event()

    page = open_page(client, event.tokens[0])

    assert "This event has ended" in page.text
    assert page.find_attributes("form") == []


def test_event_without_an_end_takes_replies_for_six_hours(client, host):
    event = host.create_sent_event()

    host.update_event(event.id, startAt=create_instant(hours=-5, minutes=-59))

    assert "Can you make it?" in open_page(client, event.tokens[0]).text


def test_revoked_and_unknown_tokens_get_the_same_410_page(client, host):
    deleted_event, event = host.create_sent_event(), host.create_sent_event()
    host.delete_event(deleted_event.id)
    host.save_guests(event.id, deleted_ids=event.guest_ids[:1])
    tokens = [deleted_event.tokens[0], event.tokens[0], UNKNOWN_TOKEN, "short", "%00"]

    responses = [client.get(f"/g/{token}") for token in tokens]

    assert {response.status_code for response in responses} == {410}
    [html] = {response.text for response in responses}
    assert "This invitation is no longer available" in html


def test_link_with_trailing_punctuation_redirects_to_the_invitation(client, host):
    event = host.create_sent_event()

    response = client.get(f"/g/{event.tokens[0]}).")

    assert (response.status_code, response.url.path) == (200, f"/g/{event.tokens[0]}")


def test_unknown_design_is_replaced_by_one_of_its_occasion(client, host):
    event = host.create_sent_event(occasionId="diwali", designId="diwali-from-a-newer-app")

    [html] = open_page(client, event.tokens[0]).find_attributes("html")

    assert html["data-design"].startswith("diwali-")


def test_page_view_is_one_query(client, database, host):
    dish = build_dish(quantity_needed=20)
    event = host.create_sent_event(build_guests(15), dishes=[dish], showAttendees=True)
    for token in event.tokens:
        reply_and_claim(client, token, dish)

    with database.record_queries() as statements:
        open_page(client, event.tokens[0])

    assert len(statements) == 1


def test_page_view_returns_its_connection_with_autocommit_off(client, database, host):
    event = host.create_sent_event()
    database.call(database.context.engine.dispose)
    open_page(client, event.tokens[0])

    async def count_transaction_ids():
        async with database.context.engine.connect() as connection:
            return len({await connection.scalar(select(func.txid_current())) for _ in range(2)})

    assert database.call(count_transaction_ids) == 1


def test_database_outage_answers_with_a_page(client, monkeypatch):
    async def refuse_connection(*_arguments):
        raise ConnectionRefusedError

    monkeypatch.setattr(queries, "load_invitation", refuse_connection)

    response = client.get(f"/g/{UNKNOWN_TOKEN}")

    assert response.status_code == 503
    assert "Try again" in ParsedPage(response.text).text
