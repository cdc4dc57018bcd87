"""Writes that guests and hosts share.

The caller holds at least FOR KEY SHARE on the event's row. A host's edit takes FOR UPDATE on it,
so it never overlaps these writes, while guests do not wait for one another. The lock order after
that is guest, reply, dishes.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from festoon.clock import get_current_time
from festoon.db.models import Dish, DishClaim, Event, Guest, Reply
from festoon.enums import ChangeSubject, ReplyStatus
from festoon.errors import AlreadyCoveredError, ConflictError
from festoon.schemas.replies import Claim, ReplyFields
from festoon.services.changes import notify_change
from festoon.services.event_status import mark_event_sent


async def record_guest_open(session: AsyncSession, event: Event, guest_id: UUID) -> None:
    await mark_event_sent(session, event)
    opened_guest_id = await session.scalar(
        update(Guest)
        .where(Guest.event_id == event.id, Guest.id == guest_id, Guest.opened_at.is_(None))
        .values(opened_at=get_current_time())
        .returning(Guest.id)
    )
    if opened_guest_id is not None:
        await notify_change(session, event.owner_id, ChangeSubject.REPLIES, event.id)


async def save_reply(
    session: AsyncSession, event: Event, guest_id: UUID, reply: ReplyFields
) -> None:
    is_declined = reply.status is ReplyStatus.NO
    values = {
        "status": reply.status,
        "party_size": 1 if is_declined else reply.party_size,
        "companion_names": [] if is_declined else reply.companion_names,
        "note_to_host": reply.note_to_host.strip(),
        "updated_at": get_current_time(),
    }
    await session.execute(
        insert(Reply)
        .values(event_id=event.id, guest_id=guest_id, **values)
        .on_conflict_do_update(index_elements=[Reply.event_id, Reply.guest_id], set_=values)
    )
    if reply.status is not ReplyStatus.YES:
        await release_claims(session, event.id, guest_id)
    await notify_change(session, event.owner_id, ChangeSubject.REPLIES, event.id)


async def save_claims(
    session: AsyncSession, event: Event, guest_id: UUID, claims: Sequence[Claim]
) -> None:
    """Replace the guest's whole set of claims, or raise and change nothing."""
    quantities = {claim.dish_id: claim.quantity for claim in claims}
    reply_status = await session.scalar(
        select(Reply.status)
        .where(Reply.event_id == event.id, Reply.guest_id == guest_id)
        .with_for_update()
    )
    if quantities and reply_status is not ReplyStatus.YES:
        raise ConflictError("Reply yes before choosing a dish.", code="reply_required")
    if quantities:
        await check_dishes_available(session, event, guest_id, quantities)

    await release_claims(session, event.id, guest_id)
    if quantities:
        await session.execute(
            insert(DishClaim),
            [
                {"event_id": event.id, "guest_id": guest_id, "dish_id": dish_id, "quantity": count}
                for dish_id, count in quantities.items()
            ],
        )
    await notify_change(session, event.owner_id, ChangeSubject.REPLIES, event.id)


async def check_dishes_available(
    session: AsyncSession, event: Event, guest_id: UUID, quantities: dict[UUID, int]
) -> None:
    locked_dishes = await session.execute(
        select(Dish.id, Dish.quantity_needed)
        .where(Dish.event_id == event.id, Dish.id.in_(quantities))
        .order_by(Dish.id)
        .with_for_update(key_share=True)
    )
    needed_quantities = dict(locked_dishes.all())
    if not event.potluck or len(needed_quantities) < len(quantities):
        raise ConflictError("That dish is no longer on the list.", code="dish_removed")

    # A separate statement, because its snapshot must be taken after the locks were granted.
    claimed_by_others = await session.execute(
        select(DishClaim.dish_id, func.sum(DishClaim.quantity))
        .where(
            DishClaim.event_id == event.id,
            DishClaim.dish_id.in_(quantities),
            DishClaim.guest_id != guest_id,
        )
        .group_by(DishClaim.dish_id)
    )
    claimed_quantities = dict(claimed_by_others.all())
    covered_dishes = {
        str(dish_id): AlreadyCoveredError.message
        for dish_id, quantity in quantities.items()
        if claimed_quantities.get(dish_id, 0) + quantity > needed_quantities[dish_id]
    }
    if covered_dishes:
        raise AlreadyCoveredError(fields=covered_dishes)


async def release_claims(session: AsyncSession, event_id: UUID, guest_id: UUID) -> None:
    await session.execute(
        delete(DishClaim).where(DishClaim.event_id == event_id, DishClaim.guest_id == guest_id)
    )
