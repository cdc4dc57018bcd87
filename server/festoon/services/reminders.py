"""The one email that a guest who has not answered gets before the event."""

import smtplib
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import exists, func, or_, select, true, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from festoon.clock import get_current_time
from festoon.config import Settings
from festoon.db.engine import SessionFactory
from festoon.db.lookups import PERSONAL_TOKEN_OF_GUEST
from festoon.db.models import Event, Guest, ReminderOptOut, Reply
from festoon.enums import SentKind, SentVia
from festoon.schemas.sending import SentRecordRequest
from festoon.services.guest_page.schedule import format_schedule
from festoon.services.mail import Mail, MailDeliveryError, create_mail, send_mail
from festoon.services.sent_records import add_sent_record
from festoon.services.signed_tokens import sign_token
from festoon.services.tokens import build_guest_url

REMINDER_LEAD_TIME = timedelta(days=2)
RETRY_DELAY = timedelta(minutes=10)
REFUSED_RECIPIENT_RETRY_DELAY = timedelta(hours=12)

EMAIL_HASH = func.encode(func.sha256(func.convert_to(func.lower(Guest.email), "UTF8")), "hex")
SELECT_DUE_GUEST = (
    select(Guest, Event, PERSONAL_TOKEN_OF_GUEST.token, EMAIL_HASH)
    .join(Event, Event.id == Guest.event_id)
    .join(PERSONAL_TOKEN_OF_GUEST, true())
    .where(
        Event.email_reminders_enabled,
        Event.links_issued_at.is_not(None),
        Event.start_at.between(func.now(), func.now() + REMINDER_LEAD_TIME),
        Guest.email.is_not(None),
        Guest.sent_at.is_not(None),
        Guest.reminder_mailed_at.is_(None),
        or_(Guest.reminder_retry_at.is_(None), Guest.reminder_retry_at <= func.now()),
        ~exists().where(Reply.event_id == Guest.event_id, Reply.guest_id == Guest.id),
        ~exists().where(ReminderOptOut.email_hash == EMAIL_HASH),
    )
    .limit(1)
    .with_for_update(of=Guest, key_share=True, skip_locked=True)
)


@dataclass(frozen=True)
class DueReminder:
    guest: Guest
    event: Event
    token: str
    email_hash: str


async def send_due_reminders(session_factory: SessionFactory, settings: Settings) -> None:
    """Safe to run in every worker at once. No row stays locked while SMTP is in use."""
    while reminder := await claim_due_reminder(session_factory):
        try:
            await send_mail(settings, create_reminder_mail(settings, reminder))
        except MailDeliveryError as error:
            if isinstance(error.__cause__, smtplib.SMTPRecipientsRefused):
                await postpone_reminder(session_factory, reminder.guest)
        else:
            await record_reminder_mailed(session_factory, reminder.guest)


async def claim_due_reminder(session_factory: SessionFactory) -> DueReminder | None:
    """The claim expires after RETRY_DELAY, which covers an SMTP failure and a killed worker."""
    async with session_factory.begin() as session:
        row = (await session.execute(SELECT_DUE_GUEST)).one_or_none()
        if row is None:
            return None
        reminder = DueReminder(*row)
        reminder.guest.reminder_retry_at = get_current_time() + RETRY_DELAY
        return reminder


async def postpone_reminder(session_factory: SessionFactory, guest: Guest) -> None:
    async with session_factory.begin() as session:
        retry_at = get_current_time() + REFUSED_RECIPIENT_RETRY_DELAY
        await update_guest(session, guest, reminder_retry_at=retry_at)


async def record_reminder_mailed(session_factory: SessionFactory, guest: Guest) -> None:
    async with session_factory.begin() as session:
        event = await session.get(Event, guest.event_id, with_for_update=True)
        if event is None:
            return
        await update_guest(session, guest, reminder_mailed_at=get_current_time())
        record = SentRecordRequest(
            id=uuid4(), kind=SentKind.REMINDER, sent_via=SentVia.EMAIL, guest_ids=[guest.id]
        )
        await add_sent_record(session, event, record)


async def update_guest(session: AsyncSession, guest: Guest, **values: object) -> None:
    """By key and not through the ORM, because the host may have removed the guest meanwhile."""
    await session.execute(
        update(Guest).where(Guest.event_id == guest.event_id, Guest.id == guest.id).values(values)
    )


def create_reminder_mail(settings: Settings, reminder: DueReminder) -> Mail:
    event, guest = reminder.event, reminder.guest
    if event.start_at is None or guest.email is None:
        raise ValueError(f"guest_id={guest.id} has no start_at or no email")
    schedule = format_schedule(event.start_at, None, event.timezone, get_current_time().year)
    opt_out_token = sign_token(settings, "stop-reminders", reminder.email_hash)
    opt_out_url = settings.build_public_url(f"/stop-reminders/{opt_out_token}")
    mail = create_mail(
        settings,
        guest.email,
        f"Can you make it? {event.title}",
        "reminder",
        title=event.title.strip(),
        guest_name=guest.name,
        host_name=event.host_name.strip() or "your host",
        start_text=f"{schedule.start} {schedule.zone_abbreviation}",
        place=event.place.strip(),
        url=build_guest_url(settings, reminder.token),
        opt_out_url=opt_out_url,
    )
    # Assigning the header would fold the long URL into encoded words, which mail clients ignore.
    mail.message.set_raw("List-Unsubscribe", f"<{opt_out_url}>")
    mail.message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    return mail


async def opt_out_of_reminders(session: AsyncSession, email_hash: str) -> None:
    await session.execute(
        insert(ReminderOptOut).values(email_hash=email_hash).on_conflict_do_nothing()
    )
