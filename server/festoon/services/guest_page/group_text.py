import phonenumbers
from phonenumbers import MatchType
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from festoon.db.models import Event, Guest, GuestToken
from festoon.enums import GuestTokenKind
from festoon.errors import ConflictError, InvalidInputError
from festoon.schemas.guest_page import MatchRequest, MatchResponse
from festoon.services.guest_page.links import lock_group_text_event
from festoon.services.tokens import create_link_token

# A shorter match, such as a number without its area code, would be easy to guess.
FULL_MATCH_TYPES = (MatchType.EXACT_MATCH, MatchType.NSN_MATCH)
SUFFIX_LENGTH = 4


class AlreadyMatchedError(ConflictError):
    code = "already_matched"
    message = "That number was already used in another browser. Ask the host for your own link."


async def lock_matching_guest(session: AsyncSession, event: Event, typed_phone: str) -> Guest:
    """`typed_phone` is read in each guest's own country, so it needs no country code."""
    suffix = phonenumbers.normalize_digits_only(typed_phone)[-SUFFIX_LENGTH:]
    if len(suffix) == SUFFIX_LENGTH:
        candidates = await session.scalars(
            select(Guest)
            .where(
                Guest.event_id == event.id,
                Guest.group_texted_at.is_not(None),
                Guest.phone.endswith(suffix),
            )
            .order_by(Guest.position)
            .with_for_update(key_share=True)
        )
        for guest in candidates:
            if phonenumbers.is_number_match(guest.phone or "", typed_phone) in FULL_MATCH_TYPES:
                return guest
    raise InvalidInputError(
        {"phone": "That number isn’t on this invitation. Check it, including the area code."},
        code="no_match",
    )


async def match_guest(session: AsyncSession, token: str, request: MatchRequest) -> MatchResponse:
    """The first match binds the guest to `request.idempotency_key`, which identifies a browser."""
    event = await lock_group_text_event(session, token)
    guest = await lock_matching_guest(session, event, request.phone)
    idempotency_key = f"match {guest.id} {request.idempotency_key}"

    guest_token = await session.scalar(
        select(GuestToken)
        .where(
            GuestToken.event_id == event.id,
            GuestToken.guest_id == guest.id,
            GuestToken.kind == GuestTokenKind.GROUP_TEXT,
        )
        .order_by(GuestToken.idempotency_key != idempotency_key)
    )
    if guest_token is None:
        guest_token = GuestToken(
            token=create_link_token(),
            event_id=event.id,
            guest_id=guest.id,
            kind=GuestTokenKind.GROUP_TEXT,
            idempotency_key=idempotency_key,
        )
        session.add(guest_token)
    elif guest_token.idempotency_key != idempotency_key:
        raise AlreadyMatchedError
    return MatchResponse(token=guest_token.token, name=guest.name)
