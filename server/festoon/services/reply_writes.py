"""Writes that guests and hosts share.

The caller holds at least FOR KEY SHARE on the event's row. A host's edit takes FOR UPDATE on it,
so it never overlaps these writes, while guests do not wait for one another. The lock order after
that is guest, reply, dishes.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, BindParameter, Uuid, any_, bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from festoon.clock import get_current_time
from festoon.db.models import Dish, DishClaim, Event, Guest, Reply
from festoon.enums import ChangeSubject, ReplyStatus
from festoon.errors import AlreadyCoveredError, ConflictError
from festoon.schemas.replies import Claim, ReplyFields
from festoon.services.changes import notify_change
from festoon.services.event_status import mark_event_sent

# The statements are built once: building them costs a reply more CPU time than running them.
EVENT_ID: BindParameter[UUID] = bindparam("event")
GUEST_ID: BindParameter[UUID] = bindparam("guest")
ANY_DISH_ID = any_(bindparam("dishes", type_=ARRAY(Uuid)))

MARK_OPENED = (
    update(Guest)
    .where(Guest.event_id == EVENT_ID, Guest.id == GUEST_ID, Guest.opened_at.is_(None))
    .values(opened_at=func.now())
    .returning(Guest.id)
)
INSERT_REPLY = insert(Reply)
UPSERT_REPLY = INSERT_REPLY.on_conflict_do_update(
    index_elements=[Reply.event_id, Reply.guest_id],
    set_={name: INSERT_REPLY.excluded[name] for name in [*ReplyFields.model_fields, "updated_at"]},
)
LOCK_REPLY = (
    select(Reply.status)
    .where(Reply.event_id == EVENT_ID, Reply.guest_id == GUEST_ID)
    .with_for_update()
)
LOCK_DISHES = (
    select(Dish.id, Dish.quantity_needed)
    .where(Dish.event_id == EVENT_ID, Dish.id == ANY_DISH_ID)
    .order_by(Dish.id)
    .with_for_update(key_share=True)
)
SUM_OTHER_GUESTS_CLAIMS = (
    select(DishClaim.dish_id, func.sum(DishClaim.quantity))
    .where(
        DishClaim.event_id == EVENT_ID,
        DishClaim.dish_id == ANY_DISH_ID,
        DishClaim.guest_id != GUEST_ID,
    )
    .group_by(DishClaim.dish_id)
)
DELETE_CLAIMS = delete(DishClaim).where(
    DishClaim.event_id == EVENT_ID, DishClaim.guest_id == GUEST_ID
)
INSERT_CLAIM = insert(DishClaim)


async def record_guest_open(session: AsyncSession, event: Event, guest_id: UUID) -> None:
    await mark_event_sent(session, event)
    connection = await session.connection()
    if await connection.scalar(MARK_OPENED, {"event": event.id, "guest": guest_id}):
        await notify_change(session, event.owner_id, ChangeSubject.REPLIES, event.id)


async def save_reply(
    session: AsyncSession, event: Event, guest_id: UUID, reply: ReplyFields
) -> None:
    is_declined = reply.status is ReplyStatus.NO
    connection = await session.connection()
    await connection.execute(
        UPSERT_REPLY,
        {
            "event_id": event.id,
            "guest_id": guest_id,
            "status": reply.status,
            "party_size": 1 if is_declined else reply.party_size,
            "companion_names": [] if is_declined else reply.companion_names,
            "note_to_host": reply.note_to_host.strip(),
            "updated_at": get_current_time(),
        },
    )
    if reply.status is not ReplyStatus.YES:
        await release_claims(session, event.id, guest_id)
    await notify_change(session, event.owner_id, ChangeSubject.REPLIES, event.id)


async def save_claims(
    session: AsyncSession, event: Event, guest_id: UUID, claims: Sequence[Claim]
) -> None:
    """Replace the guest's whole set of claims. A refusal raises, and the caller rolls back."""
    quantities = {claim.dish_id: claim.quantity for claim in claims}
    connection = await session.connection()
    reply_status = await connection.scalar(LOCK_REPLY, {"event": event.id, "guest": guest_id})
    if quantities and reply_status is not ReplyStatus.YES:
        raise ConflictError("Reply yes before choosing a dish.", code="reply_required")

    # These come before the dish locks, for which other guests wait until the commit.
    await release_claims(session, event.id, guest_id)
    await notify_change(session, event.owner_id, ChangeSubject.REPLIES, event.id)
    if quantities:
        await check_dishes_available(connection, event, guest_id, quantities)
        await connection.execute(
            INSERT_CLAIM,
            [
                {"event_id": event.id, "guest_id": guest_id, "dish_id": dish_id, "quantity": count}
                for dish_id, count in quantities.items()
            ],
        )


async def check_dishes_available(
    connection: AsyncConnection, event: Event, guest_id: UUID, quantities: dict[UUID, int]
) -> None:
    parameters = {"event": event.id, "guest": guest_id, "dishes": list(quantities)}
    locked_dishes = await connection.execute(LOCK_DISHES, parameters)
    needed_quantities = dict(locked_dishes.all())
    if not event.potluck or len(needed_quantities) < len(quantities):
        raise ConflictError("That dish is no longer on the list.", code="dish_removed")

    # A separate statement, because its snapshot must be taken after the locks were granted.
    other_claims = await connection.execute(SUM_OTHER_GUESTS_CLAIMS, parameters)
    claimed_quantities = dict(other_claims.all())
    covered_dishes = {
        str(dish_id): AlreadyCoveredError.message
        for dish_id, quantity in quantities.items()
        if claimed_quantities.get(dish_id, 0) + quantity > needed_quantities[dish_id]
    }
    if covered_dishes:
        raise AlreadyCoveredError(fields=covered_dishes)


async def release_claims(session: AsyncSession, event_id: UUID, guest_id: UUID) -> None:
    connection = await session.connection()
    await connection.execute(DELETE_CLAIMS, {"event": event_id, "guest": guest_id})
