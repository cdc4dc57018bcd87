import phonenumbers
from babel.core import get_global
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from festoon.clock import get_current_time
from festoon.db.models import Event, Guest, GuestToken, User
from festoon.enums import GuestSource, GuestTokenKind
from festoon.errors import ConflictError, InvalidInputError
from festoon.schemas.guest_page import JoinRequest
from festoon.services.event_status import mark_event_sent
from festoon.services.guest_page.links import check_event_not_ended, lock_group_event
from festoon.services.guests import raise_guests_revision
from festoon.services.plan import get_max_guest_count
from festoon.services.tokens import create_link_token


class EventFullError(ConflictError):
    """Deliberately not a 402: a guest learns nothing about the host's plan."""

    code = "event_full"
    message = "This guest list is full"


def parse_phone(text: str, timezone: str) -> str:
    """Return E.164. A number without a country code is read in the country of `timezone`."""
    canonical_zone = get_global("zone_aliases").get(timezone, timezone)
    region = get_global("zone_territories").get(canonical_zone)
    try:
        number = phonenumbers.parse(text, region)
    except phonenumbers.NumberParseException:
        number = None
    if (
        number is None
        or phonenumbers.is_possible_number_with_reason(number)
        != phonenumbers.ValidationResult.IS_POSSIBLE
    ):
        raise InvalidInputError(
            {"phone": "Enter an email, or a full phone number like +1 212 555 0123."}
        )
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


async def add_group_guest(session: AsyncSession, event: Event, request: JoinRequest) -> Guest:
    owner = await session.get_one(User, event.owner_id)
    counts = await session.execute(
        select(func.count(), func.coalesce(func.max(Guest.position), -1)).where(
            Guest.event_id == event.id
        )
    )
    guest_count, last_position = counts.one()
    if guest_count >= get_max_guest_count(owner):
        raise EventFullError

    typed_phone = (request.phone or "").strip()
    guest = Guest(
        event_id=event.id,
        position=last_position + 1,
        name=" ".join(request.name.split()),
        phone=parse_phone(typed_phone, event.timezone) if typed_phone else None,
        email=request.email,
        source=GuestSource.GROUP,
        opened_at=get_current_time(),
    )
    session.add(guest)
    await session.flush()
    return guest


async def join_event(session: AsyncSession, group_token: str, request: JoinRequest) -> str:
    """Add a guest and return their token. A repeated request returns the same token."""
    event = await lock_group_event(session, group_token)
    idempotency_key = f"join {request.idempotency_key}"
    existing_token = await session.scalar(
        select(GuestToken.token).where(
            GuestToken.event_id == event.id, GuestToken.idempotency_key == idempotency_key
        )
    )
    if existing_token is not None:
        return existing_token

    check_event_not_ended(event)
    guest = await add_group_guest(session, event, request)
    guest_token = GuestToken(
        token=create_link_token(),
        event_id=event.id,
        guest_id=guest.id,
        kind=GuestTokenKind.PERSONAL,
        idempotency_key=idempotency_key,
    )
    session.add(guest_token)
    await mark_event_sent(session, event)
    await raise_guests_revision(session, event)
    return guest_token.token
