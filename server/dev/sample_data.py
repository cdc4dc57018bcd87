"""Builds the test login's account through the same services that the API calls."""

from calendar import SATURDAY
from datetime import UTC, datetime, time, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_content import (
    CONTACT_DETAILS,
    SAMPLE_EVENTS,
    SAMPLE_LISTS,
    SampleEvent,
    SampleGuest,
)
from festoon.clock import get_current_time
from festoon.config import Settings
from festoon.db.engine import create_database_engine, create_session_factory
from festoon.db.models import Event, User
from festoon.enums import GuestStatus, ReplyStatus, SentKind, SentVia
from festoon.schemas.events import Dish, SaveEventRequest
from festoon.schemas.guests import ContactInput, GuestInput, SaveGuestsRequest
from festoon.schemas.lists import SaveListRequest
from festoon.schemas.replies import Claim, RecordReplyRequest
from festoon.schemas.sending import SentRecordRequest
from festoon.schemas.thank_yous import SaveThankYouRequest
from festoon.services.accounts import create_user, mark_email_verified
from festoon.services.events import save_event
from festoon.services.guests import save_guests
from festoon.services.links import issue_links
from festoon.services.lists import save_list
from festoon.services.purchases import record_purchase
from festoon.services.replies import record_reply
from festoon.services.reply_writes import record_guest_open
from festoon.services.sent_records import add_sent_record
from festoon.services.thank_yous import save_thank_you

SAMPLE_EMAIL = "priya@example.com"
SAMPLE_PASSWORD = "festoon-party"  # noqa: S105
TIME_ZONE = ZoneInfo("America/Los_Angeles")
EVENT_DURATION = timedelta(hours=4)


async def seed_sample_data(settings: Settings) -> None:
    """Does nothing when the test login exists."""
    engine = create_database_engine(settings.database_url)
    async with create_session_factory(engine).begin() as session:
        if not await session.scalar(select(User.id).where(User.email == SAMPLE_EMAIL)):
            await create_sample_account(session, settings)
    await engine.dispose()


async def create_sample_account(session: AsyncSession, settings: Settings) -> None:
    user = await create_user(session, SAMPLE_EMAIL, SAMPLE_PASSWORD)
    await mark_email_verified(session, user)
    await record_purchase(session, user, "dev", "dev-sample-account")
    for list_name, names in SAMPLE_LISTS.items():
        entries = [create_contact(name) for name in names]
        request = SaveListRequest(id=uuid4(), base_revision=0, name=list_name, entries=entries)
        await save_list(session, user, request)
    for sample in SAMPLE_EVENTS:
        await create_sample_event(session, settings, user, sample)


def create_contact(name: str) -> ContactInput:
    phone, email = CONTACT_DETAILS[name]
    return ContactInput(id=uuid4(), name=name, phone=phone, email=email)


def get_start(week_offset: int, start_hour: int) -> datetime:
    today = get_current_time().astimezone(TIME_ZONE).date()
    day = today + timedelta(days=(SATURDAY - today.weekday()) % 7, weeks=week_offset)
    return datetime.combine(day, time(start_hour), TIME_ZONE).astimezone(UTC)


async def create_sample_event(
    session: AsyncSession, settings: Settings, user: User, sample: SampleEvent
) -> None:
    dishes = [
        Dish(id=uuid4(), name=name, quantity_needed=quantity)
        for name, quantity in sample.dish_quantities.items()
    ]
    request = SaveEventRequest(
        base_revision=0,
        occasion_id=sample.occasion_id,
        design_id=sample.design_id,
        title=sample.title,
        host_name="Priya",
        start_at=None,
        end_at=None,
        timezone=TIME_ZONE.key,
        place=sample.place,
        message=sample.message,
        potluck=bool(dishes),
        show_attendees=True,
        group_link_enabled=True,
        email_reminders_enabled=False,
        dishes=dishes,
    )
    summary = await save_event(session, user, uuid4(), request)
    event = await session.get_one(Event, summary.id)
    guests = [
        GuestInput(**dict(create_contact(guest.name)), note=guest.note) for guest in sample.guests
    ]
    await save_guests(session, user, event, SaveGuestsRequest(base_revision=0, guests=guests))
    if sample.week_offset is None:
        return

    # Links are issued only for a future event, so a past one gets its date afterwards.
    event.start_at = get_current_time() + timedelta(days=1)
    await issue_links(session, settings, user, event)
    event.start_at = get_start(sample.week_offset, sample.start_hour)
    event.end_at = event.start_at + EVENT_DURATION

    dish_ids = {dish.name: dish.id for dish in dishes}
    for guest, sample_guest in zip(guests, sample.guests, strict=True):
        await invite_guest(session, event, guest, sample_guest, dish_ids)
    if sample.thank_you_message:
        await save_thank_you(session, event, SaveThankYouRequest(message=sample.thank_you_message))
        for guest in guests:
            await record_message(session, event, guest, SentKind.THANK_YOU)


async def record_message(
    session: AsyncSession, event: Event, guest: GuestInput, kind: SentKind
) -> None:
    sent_via = SentVia.SMS if guest.phone else SentVia.EMAIL
    record = SentRecordRequest(id=uuid4(), kind=kind, sent_via=sent_via, guest_ids=[guest.id])
    await add_sent_record(session, event, record)


async def invite_guest(
    session: AsyncSession,
    event: Event,
    guest: GuestInput,
    sample: SampleGuest,
    dish_ids: dict[str, UUID],
) -> None:
    if sample.status is GuestStatus.UNSENT:
        return
    await record_message(session, event, guest, SentKind.INVITATION)
    if sample.status is GuestStatus.UNOPENED:
        return
    await record_guest_open(session, event, guest.id)
    if sample.status is GuestStatus.WAITING:
        return
    reply = RecordReplyRequest(
        status=ReplyStatus(sample.status),
        party_size=1 + len(sample.companion_names),
        companion_names=list(sample.companion_names),
        note_to_host=sample.note_to_host,
        claims=[Claim(dish_id=dish_ids[sample.dish_name], quantity=1)] if sample.dish_name else [],
    )
    await record_reply(session, event, guest.id, reply)
