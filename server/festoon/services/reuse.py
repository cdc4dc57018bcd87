from uuid import UUID

from sqlalchemy import func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from festoon.db.models import Dish, Event, Guest, User
from festoon.errors import ConflictError
from festoon.schemas.events import ReuseEventRequest
from festoon.services.documents import check_creatable, find_document, get_document, lock_user
from festoon.services.events import add_event, get_editable_values


async def reuse_event(
    session: AsyncSession, user: User, original_id: UUID, request: ReuseEventRequest
) -> Event:
    """The free plan is not checked here: the draft meets it when its links are issued."""
    await lock_user(session, user)
    draft = await find_document(session, Event, user, request.id, lock=False)
    if draft is not None and draft.reused_from_id == original_id:
        return draft
    original = await get_document(session, Event, user, original_id, lock=True)
    if draft is not None:
        raise ConflictError("That copy couldn't be made. Please try again.", code="id_in_use")
    await check_creatable(session, Event, user, request.id, base_revision=0)

    dates = {"start_at": request.start_at, "end_at": request.end_at}
    draft = Event(
        id=request.id,
        owner_id=user.id,
        reused_from_id=original.id,
        guests_revision=1,
        **get_editable_values(original) | dates,
    )
    await add_event(session, draft)
    await copy_dishes(session, original.id, draft.id)
    await copy_guests(session, original.id, draft.id, request.guest_ids)
    return draft


async def copy_dishes(session: AsyncSession, original_id: UUID, draft_id: UUID) -> None:
    columns = [Dish.position, Dish.name, Dish.quantity_needed]
    dishes = select(literal(draft_id), func.gen_random_uuid(), *columns).where(
        Dish.event_id == original_id
    )
    await session.execute(insert(Dish).from_select([Dish.event_id, Dish.id, *columns], dishes))


async def copy_guests(
    session: AsyncSession, original_id: UUID, draft_id: UUID, guest_ids: list[UUID] | None
) -> None:
    columns = [Guest.position, Guest.name, Guest.phone, Guest.email, Guest.note, Guest.source]
    guests = select(literal(draft_id), func.gen_random_uuid(), *columns).where(
        Guest.event_id == original_id
    )
    if guest_ids is not None:
        guests = guests.where(Guest.id.in_(guest_ids))
    await session.execute(insert(Guest).from_select([Guest.event_id, Guest.id, *columns], guests))
