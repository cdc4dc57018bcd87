import unicodedata
from collections import Counter, defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.ext.asyncio import AsyncSession

from festoon.db.lookups import REPLY_OF_GUEST
from festoon.db.models import DishClaim, Event, Guest, Reply
from festoon.enums import GuestSource, GuestStatus
from festoon.schemas.replies import Claim, GuestReply, RecordReplyRequest, Replies, ReplyCounts
from festoon.services.contacts import get_contact_keys
from festoon.services.dishes import load_dishes_by_event
from festoon.services.guests import get_guest
from festoon.services.reply_writes import save_claims, save_reply


def get_guest_status(guest: Guest, reply: Reply | None) -> GuestStatus:
    if reply is not None:
        return GuestStatus(reply.status)
    if guest.opened_at is not None:
        return GuestStatus.WAITING
    return GuestStatus.UNSENT if guest.sent_at is None else GuestStatus.UNOPENED


def normalize_name(name: str) -> str:
    """Drop case, accents, punctuation and spaces."""
    return "".join(
        character
        for character in unicodedata.normalize("NFKD", name.casefold())
        if not unicodedata.category(character).startswith(("Mn", "P", "Z", "C"))
    )


def find_likely_duplicates(guests: Sequence[Guest]) -> dict[UUID, UUID]:
    """Map each group-link guest to an invited or earlier guest who looks like the same person."""
    if all(guest.source is not GuestSource.GROUP for guest in guests):
        return {}
    guest_ids_by_key: dict[tuple[str, str], UUID] = {}
    duplicates = {}
    for guest in sorted(guests, key=lambda guest: guest.source is GuestSource.GROUP):
        keys = [*get_contact_keys(guest), ("name", normalize_name(guest.name))]
        matching_ids = [guest_ids_by_key[key] for key in keys if key in guest_ids_by_key]
        if matching_ids and guest.source is GuestSource.GROUP:
            duplicates[guest.id] = matching_ids[0]
            continue
        for key in keys:
            guest_ids_by_key.setdefault(key, guest.id)
    return duplicates


def describe_guest_reply(
    guest: Guest, reply: Reply | None, claims: list[Claim], likely_duplicate_of_id: UUID | None
) -> GuestReply:
    return GuestReply(
        id=guest.id,
        name=guest.name,
        phone=guest.phone,
        email=guest.email,
        source=guest.source,
        status=get_guest_status(guest, reply),
        party_size=reply.party_size if reply else 0,
        companion_names=reply.companion_names if reply else [],
        note_to_host=reply.note_to_host if reply else "",
        claims=claims,
        replied_at=reply.updated_at if reply else None,
        sent_at=guest.sent_at,
        sent_via=guest.sent_via,
        group_texted_at=guest.group_texted_at,
        opened_at=guest.opened_at,
        reminder_count=guest.reminder_count,
        thanked_at=guest.thanked_at,
        likely_duplicate_of_id=likely_duplicate_of_id,
    )


async def load_claims_by_guest(
    session: AsyncSession, event_id: UUID
) -> defaultdict[UUID, list[Claim]]:
    claims: defaultdict[UUID, list[Claim]] = defaultdict(list)
    for claim in await session.scalars(select(DishClaim).where(DishClaim.event_id == event_id)):
        claims[claim.guest_id].append(Claim.model_validate(claim))
    return claims


async def load_replies(session: AsyncSession, event: Event) -> Replies:
    result = await session.execute(
        select(Guest, REPLY_OF_GUEST)
        .outerjoin_from(Guest, REPLY_OF_GUEST, true())
        .where(Guest.event_id == event.id)
        .order_by(Guest.position)
    )
    rows = result.all()
    claims = await load_claims_by_guest(session, event.id)
    dishes = await load_dishes_by_event(session, Event.id == event.id)
    duplicates = find_likely_duplicates([guest for guest, _ in rows])
    guests = [
        describe_guest_reply(guest, reply, claims[guest.id], duplicates.get(guest.id))
        for guest, reply in rows
    ]
    status_counts = Counter(guest.status for guest in guests)
    return Replies(
        headcount=sum(guest.party_size for guest in guests if guest.status is GuestStatus.YES),
        maybe_headcount=sum(
            guest.party_size for guest in guests if guest.status is GuestStatus.MAYBE
        ),
        counts=ReplyCounts(**{status.value: status_counts[status] for status in GuestStatus}),
        guests=guests,
        dishes=dishes[event.id],
    )


async def record_reply(
    session: AsyncSession, event: Event, guest_id: UUID, request: RecordReplyRequest
) -> None:
    guest = await get_guest(session, event, guest_id)
    await save_reply(session, event, guest.id, request)
    if request.claims is not None:
        await save_claims(session, event, guest.id, request.claims)
