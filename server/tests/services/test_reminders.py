import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select, update

from dev.receipts import verify_dev_receipt
from festoon.app import create_app
from festoon.db.models import Guest
from festoon.services.reminders import REFUSED_RECIPIENT_RETRY_DELAY, send_due_reminders
from tests.fixtures.concurrency import run_concurrently
from tests.fixtures.factories import build_guest, build_guests, create_instant
from tests.fixtures.waiting import wait_until

EMAIL = "ann@example.com"


@pytest.fixture
def create_due_event(host, inbox):
    inbox.reset()

    def create_event(guests=None, **fields):
        defaults = {"startAt": create_instant(hours=47), "emailRemindersEnabled": True}
        guests = guests or [build_guest(name="Ann", email=EMAIL)]
        return host.create_sent_event(guests, **defaults | fields)

    return create_event


@pytest.fixture
def run_job(database, settings):
    return lambda: database.call(send_due_reminders, database.context.session_factory, settings)


def get_recipients(inbox):
    return sorted(mail.to for mail in inbox.mails)


def test_reminder_holds_the_details_and_the_guests_link(create_due_event, run_job, inbox):
    event = create_due_event()

    run_job()

    [mail] = inbox.mails
    assert (mail.to, mail.subject) == (EMAIL, "Can you make it? Backyard barbecue")
    for part in (mail.text, mail.html):
        assert f"https://festoon.example.com/g/{event.tokens[0]}" in part
        assert "48 Alder Lane" in part


def test_reminder_raises_the_reminder_count(host, create_due_event, run_job):
    event = create_due_event()

    run_job()

    assert host.get_replies(event.id)["guests"][0]["reminderCount"] == 1


def test_only_sent_unanswered_guests_with_an_email_are_mailed(
    host, create_due_event, run_job, inbox
):
    guests = [*build_guests(3), build_guest(email=None, phone="+14155550101")]
    event = create_due_event(guests)
    host.record_reply(event.id, event.guest_ids[1], "maybe")
    host.delete(f"/events/{event.id}/guests/{event.guest_ids[2]}/sent")

    run_job()

    assert get_recipients(inbox) == [guests[0]["email"]]


@pytest.mark.parametrize(
    "fields",
    [
        {"emailRemindersEnabled": False},
        {"startAt": create_instant(days=3)},
        {"startAt": create_instant(hours=-1)},
    ],
    ids=["turned_off", "too_early", "started"],
)
def test_event_that_is_not_due_sends_nothing(host, create_due_event, run_job, inbox, fields):
    host.update_event(create_due_event().id, **fields)

    run_job()

    assert inbox.mails == []


def test_reminder_is_not_repeated_after_its_claim_expires(
    create_due_event, run_job, inbox, database
):
    create_due_event()
    run_job()
    database.execute(update(Guest).values(reminder_retry_at=func.now()))

    run_job()

    assert get_recipients(inbox) == [EMAIL]


def test_concurrent_workers_mail_each_guest_once(create_due_event, run_job, inbox):
    guests = build_guests(12)
    create_due_event(guests)

    run_concurrently(lambda _: run_job(), range(4))

    assert get_recipients(inbox) == sorted(guest["email"] for guest in guests)


def test_reminder_is_retried_after_an_smtp_failure(create_due_event, run_job, inbox, database):
    create_due_event()
    inbox.failure_reply = "451 Try again later"
    run_job()
    inbox.reset()
    database.execute(update(Guest).values(reminder_retry_at=func.now()))

    run_job()

    assert get_recipients(inbox) == [EMAIL]


def test_refused_recipient_waits_longer_and_blocks_nobody(
    create_due_event, run_job, inbox, database
):
    refused_guest, other_guest = build_guests(2)
    create_due_event([refused_guest, other_guest])
    inbox.refused_recipients.add(refused_guest["email"])

    run_job()

    delay = database.execute(select(func.max(Guest.reminder_retry_at) - func.now())).scalar()
    assert delay > REFUSED_RECIPIENT_RETRY_DELAY / 2
    assert get_recipients(inbox) == [other_guest["email"]]


def test_host_text_stays_text_in_headers_and_html(create_due_event, run_job, inbox):
    create_due_event(title="🎉 <b>Party</b>\r\nBcc: other@example.com")

    run_job()

    [mail] = inbox.mails
    assert mail.subject == "Can you make it? 🎉 <b>Party</b> Bcc: other@example.com"
    assert mail.message["Bcc"] is None
    assert "<b>" not in mail.html


@pytest.mark.parametrize(("method", "expected_mail_count"), [("GET", 2), ("POST", 1)])
def test_confirmed_opt_out_stops_reminders_for_later_events(
    client, create_due_event, run_job, inbox, method, expected_mail_count
):
    create_due_event()
    run_job()

    assert client.request(method, inbox.find_link("/stop-reminders/")).status_code == 200
    create_due_event([build_guest(email=EMAIL.upper())])
    run_job()

    assert len(inbox.mails) == expected_mail_count


def test_unsubscribe_header_holds_the_unencoded_link(create_due_event, run_job, inbox):
    create_due_event()

    run_job()

    raw_headers = dict(inbox.mails[0].message.raw_items())
    expected_url = f"https://festoon.example.com{inbox.find_link('/stop-reminders/')}"
    assert raw_headers["List-Unsubscribe"] == f"<{expected_url}>"


def test_forged_opt_out_link_returns_410(client):
    assert client.post("/stop-reminders/forged").status_code == 410


def test_running_app_sends_reminders_on_schedule(create_due_event, settings, inbox):
    create_due_event()
    frequent_settings = settings.model_copy(update={"reminder_interval_seconds": 0.2})

    with TestClient(create_app(frequent_settings, verify_dev_receipt)):
        wait_until(lambda: inbox.mails)

    assert get_recipients(inbox) == [EMAIL]
