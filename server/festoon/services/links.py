from sqlalchemy import insert, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from festoon.clock import get_current_time
from festoon.config import Settings
from festoon.db.lookups import PERSONAL_TOKEN_OF_GUEST
from festoon.db.models import Event, Guest, GuestToken, User
from festoon.enums import GuestTokenKind
from festoon.errors import ConflictError, PlanLimitError
from festoon.schemas.sending import EventLinks, GuestLink
from festoon.services.event_status import mark_event_sent
from festoon.services.event_summaries import load_event_summary
from festoon.services.events import check_event_complete, raise_event_revision
from festoon.services.plan import check_guest_count
from festoon.services.tokens import build_guest_url, create_link_token


async def issue_links(
    session: AsyncSession, settings: Settings, user: User, event: Event
) -> EventLinks:
    """The caller holds the locks on `user` and `event`."""
    check_event_complete(event, require_future_start=event.sent_at is None)
    if event.links_issued_at is None and not user.unlocked:
        await take_free_event_slot(session, event)
    guest_links = await issue_guest_links(session, settings, user, event)

    # A draft that lost the free slot keeps its tokens, so links already out work again now.
    event.group_token = event.group_token or create_link_token()
    event.group_text_token = event.group_text_token or create_link_token()
    if event.links_issued_at is None:
        event.links_issued_at = get_current_time()
        await raise_event_revision(session, event)

    group_url = build_guest_url(settings, event.group_token)
    return EventLinks(
        guests=guest_links,
        group_url=group_url if event.group_link_enabled else None,
        group_text_url=settings.build_public_url(f"/t/{event.group_text_token}"),
        event=await load_event_summary(session, event),
    )


async def take_free_event_slot(session: AsyncSession, event: Event) -> None:
    """Refuse when another event was sent, and revoke the links of one that was not."""
    other_events = await session.scalars(
        select(Event)
        .where(
            Event.owner_id == event.owner_id,
            Event.id != event.id,
            or_(Event.links_issued_at.is_not(None), Event.sent_at.is_not(None)),
        )
        .with_for_update()
    )
    for other_event in other_events.all():
        if other_event.sent_at is not None:
            raise PlanLimitError(
                "You've sent your free event. Unlock All to send as many as you like.",
                code="event_limit",
            )
        other_event.links_issued_at = None
        await raise_event_revision(session, other_event)


async def issue_guest_links(
    session: AsyncSession, settings: Settings, user: User, event: Event
) -> list[GuestLink]:
    rows = await session.execute(
        select(Guest.id, PERSONAL_TOKEN_OF_GUEST.token)
        .outerjoin_from(Guest, PERSONAL_TOKEN_OF_GUEST, true())
        .where(Guest.event_id == event.id)
        .order_by(Guest.position)
    )
    tokens = dict(rows.all())
    check_guest_count(user, len(tokens))

    new_tokens = {guest_id: create_link_token() for guest_id in tokens if not tokens[guest_id]}
    if new_tokens:
        await session.execute(
            insert(GuestToken).values(event_id=event.id, kind=GuestTokenKind.PERSONAL),
            [{"guest_id": guest_id, "token": token} for guest_id, token in new_tokens.items()],
        )
    return [
        GuestLink(guest_id=guest_id, url=build_guest_url(settings, token))
        for guest_id, token in (tokens | new_tokens).items()
    ]


def check_links_were_issued(event: Event) -> None:
    """Passes for a draft that has since lost the free slot: its links may have gone out."""
    if event.group_token is None:
        raise ConflictError("This invitation isn't ready to send yet.", code="links_not_issued")


async def record_group_link_shared(session: AsyncSession, event: Event) -> None:
    check_links_were_issued(event)
    event.group_link_shared_at = event.group_link_shared_at or get_current_time()
    await mark_event_sent(session, event)


def replace_group_link(settings: Settings, event: Event, revoked_url: str) -> str:
    check_links_were_issued(event)
    if event.group_token is None or revoked_url.endswith(event.group_token):
        event.group_token = create_link_token()
    return build_guest_url(settings, event.group_token)
