"""Resolves link tokens for writes. An unknown token and a revoked one raise the same error."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Text, and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from festoon.db.models import Event, GuestToken
from festoon.errors import ConflictError, GoneError
from festoon.services.event_status import has_event_ended
from festoon.services.tokens import is_link_token

TOKEN = bindparam("token", type_=Text)
HAS_LINKS = Event.links_issued_at.is_not(None)
MATCHES_GUEST_TOKEN = and_(GuestToken.token == TOKEN, HAS_LINKS)
MATCHES_GROUP_TOKEN = and_(Event.group_token == TOKEN, Event.group_link_enabled, HAS_LINKS)
MATCHES_GROUP_TEXT_TOKEN = and_(Event.group_text_token == TOKEN, HAS_LINKS)

# The token's row is locked too, so that a guest removed during the wait for the event's lock
# yields no row.
LOCK_GUEST_LINK = (
    select(Event, GuestToken.guest_id)
    .join(GuestToken, GuestToken.event_id == Event.id)
    .where(MATCHES_GUEST_TOKEN)
    .with_for_update(read=True, key_share=True, of=[Event, GuestToken])
)
LOCK_GROUP_EVENT = select(Event).where(MATCHES_GROUP_TOKEN).with_for_update()
LOCK_GROUP_TEXT_EVENT = (
    select(Event).where(MATCHES_GROUP_TEXT_TOKEN).with_for_update(read=True, key_share=True)
)


class LinkGoneError(GoneError):
    message = "This invitation is no longer available"


class EventEndedError(ConflictError):
    code = "event_ended"
    message = "This event has ended"


@dataclass(frozen=True)
class GuestLink:
    event: Event
    guest_id: UUID


def create_token_parameters(token: str) -> dict[str, str]:
    """A malformed `token`, which can hold a NUL, never reaches the database."""
    if not is_link_token(token):
        raise LinkGoneError
    return {"token": token}


def check_event_not_ended(event: Event) -> None:
    if has_event_ended(event.start_at, event.end_at):
        raise EventEndedError


async def lock_guest_link(session: AsyncSession, token: str) -> GuestLink:
    row = (await session.execute(LOCK_GUEST_LINK, create_token_parameters(token))).one_or_none()
    if row is None:
        raise LinkGoneError
    return GuestLink(*row)


async def lock_group_event(session: AsyncSession, token: str) -> Event:
    """The lock is exclusive, as for a host's edit, because a join changes the guest count."""
    event = await session.scalar(LOCK_GROUP_EVENT, create_token_parameters(token))
    if event is None:
        raise LinkGoneError
    return event


async def lock_group_text_event(session: AsyncSession, token: str) -> Event:
    event = await session.scalar(LOCK_GROUP_TEXT_EVENT, create_token_parameters(token))
    if event is None:
        raise LinkGoneError
    return event
